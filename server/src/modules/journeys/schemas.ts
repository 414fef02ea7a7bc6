import { z } from 'zod';
import { dateTimeSchema, latitudeSchema, longitudeSchema } from '../../http/schemas.js';

const cycleProfileSchema = z.enum(['quickest', 'quietest', 'balanced']).meta({ id: 'CycleProfile' });

const journeyPointSchema = z
  .object({
    label: z.string().trim().min(1).max(200),
    lat: latitudeSchema,
    lon: longitudeSchema,
    stopId: z.string().min(1).max(200).optional().describe('The journey starts or ends at this stop.'),
  })
  .meta({ id: 'JourneyPoint' });

export const journeyRequestSchema = z
  .object({
    mode: z.enum(['transit', 'cycle']),
    from: journeyPointSchema,
    to: journeyPointSchema,
    when: dateTimeSchema.optional().describe('From 1 hour ago to 60 days ahead. The default is now.'),
    whenType: z.enum(['depart', 'arrive']).default('depart'),
    cycleProfile: cycleProfileSchema.default('balanced').describe('Cycle only: the profile of the first option.'),
    stepFree: z.boolean().default(false).describe('Transit only: no steps, and no stop or trip marked inaccessible.'),
    walkingPace: z.enum(['normal', 'slow']).default('normal').describe('Transit only.'),
    cursor: z
      .string()
      .max(200)
      .optional()
      .describe('Transit only: `earlierCursor` or `laterCursor` of a response to an otherwise equal request.'),
  })
  .meta({ id: 'JourneyRequest' });

const maneuverSchema = z
  .enum([
    'depart',
    'straight',
    'slightLeft',
    'left',
    'sharpLeft',
    'slightRight',
    'right',
    'sharpRight',
    'uTurn',
    'roundabout',
    'steps',
    'dismount',
    'remount',
    'arrive',
    'board',
    'stayAboard',
    'alight',
  ])
  .meta({ id: 'Maneuver' });

const stepSchema = z
  .object({
    maneuver: maneuverSchema,
    instruction: z.string(),
    streetName: z.string().optional(),
    lat: latitudeSchema,
    lon: longitudeSchema,
    polylineIndex: z.int().describe("Index in the leg's polyline of the point where the manoeuvre happens."),
    distanceM: z.int().describe('Distance from this step to the next.'),
  })
  .meta({ id: 'Step' });

const intermediateStopSchema = z
  .object({
    stopId: z.string(),
    name: z.string(),
    lat: latitudeSchema,
    lon: longitudeSchema,
    polylineIndex: z.int(),
    time: dateTimeSchema.describe('Departure time: expected where live, otherwise scheduled.'),
  })
  .meta({ id: 'IntermediateStop' });

const rideSchema = z
  .object({
    routeId: z.string(),
    routeColor: z.string().optional().describe('The GTFS colour as #RRGGBB.'),
    operator: z.string(),
    tripId: z.string(),
    serviceDate: z.iso.date(),
    headsign: z.string(),
    scheduledStart: dateTimeSchema,
    scheduledEnd: dateTimeSchema,
    isLive: z.boolean().describe('The start or end of the leg is an expected time from live data.'),
    staysAboard: z.boolean().describe('The vehicle of the previous leg continues as this trip: not a change.'),
    isAccessibilityUnconfirmed: z
      .boolean()
      .describe('Step-free was requested, and the timetable does not confirm it for the trip or one of its two stops.'),
    intermediateStops: z.array(intermediateStopSchema),
  })
  .partial();

const legSchema = z
  .object({
    mode: z.enum(['walk', 'bus', 'train', 'cycle']),
    routeNumber: z.string().optional().describe('Absent for a route with no number, as most trains are.'),
    fromName: z.string(),
    toName: z.string(),
    fromStopId: z.string().optional(),
    toStopId: z.string().optional(),
    fromStopLabel: z.string().optional().describe('Tells apart stops of one name, such as "Stand C".'),
    toStopLabel: z.string().optional(),
    start: dateTimeSchema.describe('Expected where live, otherwise scheduled.'),
    end: dateTimeSchema,
    distanceM: z.int(),
    polyline: z.array(z.tuple([latitudeSchema, longitudeSchema])).describe('[lat, lon] points.'),
    isStraightLine: z.boolean().describe('Some of the polyline joins stops directly and is not the real path.'),
    instructions: z.array(z.string()).describe('The `instruction` of each step.'),
    steps: z.array(stepSchema),
    ...rideSchema.shape,
  })
  .meta({ id: 'Leg', description: 'The fields from `routeId` on are present on bus and train legs only.' });

const journeyOptionSchema = z
  .object({
    id: z.string().describe('The same journey has the same id on every page.'),
    durationMin: z.int(),
    departAt: dateTimeSchema,
    arriveAt: dateTimeSchema,
    changes: z.int(),
    walkM: z.int().describe('Distance on foot; for a cycle route, the distance for which the bicycle is pushed.'),
    distanceM: z.int().optional(),
    climbM: z.int().optional().describe('Cycle only. Absent when the region has no elevation data.'),
    cycleProfiles: z.array(cycleProfileSchema).optional().describe('Cycle only: the profiles that give this route.'),
    elevationProfile: z
      .array(z.object({ distanceM: z.int(), elevationM: z.number() }).meta({ id: 'ElevationPoint' }))
      .optional()
      .describe('Cycle only. Absent when the region has no elevation data.'),
    roadMix: z
      .object({ trafficFreeM: z.int(), quietM: z.int(), busyM: z.int() })
      .meta({ id: 'RoadMix' })
      .optional()
      .describe('Cycle only.'),
    legs: z.array(legSchema),
  })
  .meta({ id: 'JourneyOption' });

export const journeyResponseSchema = z
  .object({
    options: z
      .array(journeyOptionSchema)
      .describe('Up to 6. They may be on another day when nothing more runs on the requested one.'),
    earlierCursor: z.string().optional(),
    laterCursor: z.string().optional(),
  })
  .meta({ id: 'JourneyResponse' });

export type JourneyPoint = z.infer<typeof journeyPointSchema>;
export type JourneyRequest = z.infer<typeof journeyRequestSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Leg = z.infer<typeof legSchema>;
export type JourneyOption = z.infer<typeof journeyOptionSchema>;
export type JourneyResponse = z.infer<typeof journeyResponseSchema>;
