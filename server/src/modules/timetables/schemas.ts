import { z } from 'zod';
import { routeSummarySchema } from '../stops/schemas.js';

const timingSchema = z
  .object({
    departureOffsets: z.array(z.int()).describe("Seconds after the trip's startTime, by stop position."),
    arrivalOffsets: z.array(z.int()).optional().describe('Absent when equal to departureOffsets.'),
  })
  .meta({ id: 'Timing' });

const patternTripSchema = z
  .object({
    id: z.string(),
    headsign: z.string(),
    startTime: z.int().describe("Seconds from the service date's origin; may exceed 24 hours."),
    timingIndex: z.int(),
    serviceIndex: z.int().describe('Index in calendar.services.'),
  })
  .meta({ id: 'PatternTrip' });

const patternSchema = z
  .object({
    directionIndex: z.int().describe("Index in the route's directions."),
    stopIndexes: z.array(z.int()).describe("Indexes in the route's stops, in calling order."),
    noPickupPositions: z.array(z.int()),
    noDropOffPositions: z.array(z.int()),
    stopHeadsigns: z
      .array(z.string())
      .optional()
      .describe("By stop position; empty where the trip's headsign applies."),
    timings: z.array(timingSchema),
    trips: z.array(patternTripSchema),
  })
  .meta({ id: 'TimetablePattern' });

const routeSchema = z.object({ ...routeSummarySchema.shape, directions: z.array(z.string()) }).meta({ id: 'Route' });

const routeTimetableSchema = z
  .object({
    ...routeSchema.shape,
    stops: z.array(z.object({ id: z.string(), name: z.string(), platform: z.string().optional() })),
    patterns: z.array(patternSchema),
  })
  .meta({ id: 'RouteTimetable' });

const calendarSchema = z
  .object({
    firstDate: z.iso.date(),
    origins: z.array(z.int()).describe('For each date from firstDate, the epoch seconds that its times count from.'),
    services: z
      .array(z.string())
      .describe('For each service, one character per date from firstDate: 1 if it runs. Trailing zeros are omitted.'),
  })
  .meta({ id: 'TimetableCalendar' });

export const timetablesSchema = z
  .object({ calendar: calendarSchema, routes: z.array(routeTimetableSchema) })
  .meta({ id: 'Timetables' });

const timetableTripSchema = z
  .object({
    routeId: z.string(),
    direction: z.string(),
    dayType: z.enum(['weekday', 'saturday', 'sunday']),
    dates: z.array(z.iso.date()).describe('The dates of this day type on which the trip runs.'),
    times: z.array(z.object({ stopId: z.string(), time: z.string().describe('HH:mm') })),
  })
  .meta({ id: 'TimetableTrip' });

export const routeTripsSchema = z
  .object({ route: routeSchema, trips: z.array(timetableTripSchema) })
  .meta({ id: 'RouteTrips' });

export type Timing = z.infer<typeof timingSchema>;
export type TimetablePattern = z.infer<typeof patternSchema>;
export type RouteTimetable = z.infer<typeof routeTimetableSchema>;
export type Timetables = z.infer<typeof timetablesSchema>;
export type TimetableTrip = z.infer<typeof timetableTripSchema>;
export type RouteTrips = z.infer<typeof routeTripsSchema>;
