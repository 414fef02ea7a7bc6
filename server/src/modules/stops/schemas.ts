import { z } from 'zod';

const facilityKindSchema = z
  .enum(['toilets', 'stepFree', 'parking', 'cycleStorage', 'ticketOffice', 'waitingRoom'])
  .meta({ id: 'FacilityKind' });

const stationFacilitySchema = z
  .object({ stopId: z.string(), kind: facilityKindSchema, note: z.string().optional() })
  .meta({ id: 'StationFacility' });

const parkRideSchema = z
  .object({
    stopId: z.string(),
    spaces: z.int().optional(),
    hours: z.string().optional(),
    routeIds: z.array(z.string()),
  })
  .meta({ id: 'ParkRide', description: 'An unknown value is omitted.' });

export const stopSchema = z
  .object({
    id: z.string().meta({ description: 'The GTFS stop_id, or `parkride:<id>` for a Park & Ride site.' }),
    code: z.string().meta({ description: 'The code on the stop flag. Empty if none; not unique.' }),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    type: z.enum(['bus', 'station', 'parkride']),
    routeIds: z.array(z.string()),
    boardingStopIds: z.array(z.string()).meta({
      description:
        "The GTFS stops whose departures belong to this stop: its own id, a station's platforms, or the stops that serve a Park & Ride site.",
    }),
    indicator: z.string().optional().meta({ example: 'Stand A' }),
    bearing: z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']).optional(),
    street: z.string().optional(),
    locality: z.string().optional(),
    directionLabel: z.string().optional().meta({
      description: 'Differs between neighbouring stops of the same name.',
      example: 'towards Maindee',
    }),
    facilities: z.array(stationFacilitySchema).optional().meta({ description: 'Stations only.' }),
    parkRide: parkRideSchema.optional(),
  })
  .meta({ id: 'Stop' });

export const routeSummarySchema = z
  .object({
    id: z.string(),
    number: z.string().meta({ description: 'Empty if the route has no number, as is usual for trains.' }),
    name: z.string().meta({ description: 'The long name. Empty if the route has none.' }),
    operator: z.string(),
    mode: z.enum(['bus', 'train']),
    color: z.string().optional().meta({ description: 'The GTFS colour.', example: '#2F6B45' }),
  })
  .meta({ id: 'RouteSummary' });

export const stopListSchema = z
  .object({ stops: z.array(stopSchema), routes: z.array(routeSummarySchema) })
  .meta({ id: 'StopList' });

export const regionSummarySchema = z
  .object({
    name: z.string(),
    councilName: z.string(),
    center: z.object({ lat: z.number(), lon: z.number() }),
    attributions: z.array(z.string()),
    timetableStartDate: z.iso.date(),
    timetableEndDate: z.iso.date(),
  })
  .meta({ id: 'RegionSummary' });

export type FacilityKind = z.infer<typeof facilityKindSchema>;
export type StationFacility = z.infer<typeof stationFacilitySchema>;
export type Stop = z.infer<typeof stopSchema>;
export type RouteSummary = z.infer<typeof routeSummarySchema>;
