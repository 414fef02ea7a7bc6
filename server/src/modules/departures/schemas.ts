import { z } from 'zod';
import { createQueryListSchema, createQueryNumberSchema, dateTimeSchema } from '../../http/schemas.js';
import { DEPARTURE_RULES } from '../live/rules.js';

const instantSchema = z.iso.datetime();

export const departureQuerySchema = z.object({
  stopId: createQueryListSchema(z.array(z.string().min(1)).min(1).max(DEPARTURE_RULES.maxStopCount)),
  startTime: dateTimeSchema.optional().describe('Defaults to one minute before now.'),
  limit: createQueryNumberSchema(z.int().min(1).max(DEPARTURE_RULES.maxLimit))
    .optional()
    .describe('Departures per stop. Defaults to 5.'),
});

const tripIdentitySchema = z.object({
  tripId: z.string(),
  serviceDate: z.iso.date(),
  routeId: z.string(),
  routeNumber: z.string().describe('Empty for a route with no number, as most trains are.'),
  routeColor: z.string().optional(),
  mode: z.enum(['bus', 'train']),
});

const departureSchema = z
  .object({
    stopId: z.string().describe('The requested stop.'),
    ...tripIdentitySchema.shape,
    stopPosition: z.int().describe("Index of this call in the trip's stops."),
    platform: z.string().optional(),
    destination: z.string(),
    scheduled: instantSchema,
    expected: instantSchema.optional().describe('Present when isLive is true.'),
    isLive: z.boolean(),
    isCancelled: z.boolean().describe('The trip is cancelled, or will not call at this stop.'),
  })
  .meta({ id: 'Departure' });

export const departureListSchema = z
  .object({
    departures: z
      .array(departureSchema)
      .describe('Grouped by stop in request order, then by expected time. They continue onto later days.'),
  })
  .meta({ id: 'DepartureList' });

const tripStopSchema = z
  .object({
    stopId: z.string(),
    name: z.string(),
    scheduledArrival: instantSchema,
    scheduledDeparture: instantSchema,
    expectedArrival: instantSchema.optional(),
    expectedDeparture: instantSchema.optional(),
    isLive: z.boolean(),
    isSkipped: z.boolean(),
    canBoard: z.boolean(),
    canAlight: z.boolean(),
  })
  .meta({ id: 'TripStop' });

export const tripDetailSchema = z
  .object({
    ...tripIdentitySchema.shape,
    operator: z.string(),
    headsign: z.string(),
    isCancelled: z.boolean(),
    stops: z.array(tripStopSchema),
  })
  .meta({ id: 'TripDetail' });

export type DepartureQuery = z.infer<typeof departureQuerySchema>;
export type TripIdentity = z.infer<typeof tripIdentitySchema>;
export type Departure = z.infer<typeof departureSchema>;
export type TripDetail = z.infer<typeof tripDetailSchema>;
