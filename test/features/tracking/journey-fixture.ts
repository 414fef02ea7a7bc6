import type { TripDetail, TripStop } from '@/features/departures';
import type { JourneyOption, JourneyRequest, Leg } from '@/features/planner';
import { computeForecast } from '@/features/tracking/progress/forecast';
import { applyFix, createProgress } from '@/features/tracking/progress/progress';
import type { RideStatus } from '@/features/tracking/progress/ride-status';
import { METRES_PER_DEGREE } from '@/features/tracking/progress/route-matching';
import { buildTrackedRoute, type TrackedRoute } from '@/features/tracking/progress/tracked-route';
import { computeDistanceM, convertToRadians } from '@/shared/geo/coordinate';
import { TEST_NOW_MS } from '@test/support/clock';

/** Metres east and north of the fake region's centre. */
export type Point = [eastM: number, northM: number];

export function toCoordinate([eastM, northM]: Point) {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(convertToRadians(52));
  return { lat: 52 + northM / METRES_PER_DEGREE, lon: -1 + eastM / metresPerLonDegree };
}

export function toInstant(time: string) {
  return `2027-01-12T${time}:00.000Z`;
}

export function createFix(point: Point, accuracyM = 10) {
  return { ...toCoordinate(point), accuracyM, timestampMs: TEST_NOW_MS };
}

function createLeg(mode: Leg['mode'], points: Point[], start: string, end: string): Leg {
  const coordinates = points.map(toCoordinate);
  const distanceM = coordinates.reduce((sum, to, index) => sum + computeDistanceM(coordinates[index - 1] ?? to, to), 0);
  return {
    mode,
    fromName: 'Start',
    toName: 'End',
    start: toInstant(start),
    end: toInstant(end),
    distanceM,
    polyline: coordinates.map(({ lat, lon }) => [lat, lon]),
    isStraightLine: false,
    instructions: [],
    steps: [],
  };
}

/** Has one step at each point. `instructions` defaults to "Step 0", "Step 1" and so on. */
export function createStreetLeg(
  points: Point[],
  { mode = 'walk' as Leg['mode'], start = '08:42', end = '08:46', instructions = [] as string[] } = {},
): Leg {
  const steps = points.map((point, index): Leg['steps'][number] => ({
    ...toCoordinate(point),
    maneuver: index === 0 ? 'depart' : index === points.length - 1 ? 'arrive' : 'left',
    instruction: instructions[index] ?? `Step ${index}`,
    polylineIndex: index,
    distanceM: 0,
  }));
  return { ...createLeg(mode, points, start, end), steps };
}

/** Each call is a stop's name, its time and its position. A stop's id is its name. */
export function createRideLeg(routeNumber: string, calls: [string, string, Point][], fields: Partial<Leg> = {}): Leg {
  const [[fromName, start], [toName, end]] = [calls[0]!, calls.at(-1)!];
  const stops = calls.map(([name, time, point], polylineIndex) => ({
    ...toCoordinate(point),
    stopId: name,
    name,
    polylineIndex,
    time: toInstant(time),
  }));
  const points = calls.map(([, , point]) => point);
  return {
    ...createLeg('bus', points, start, end),
    routeNumber,
    fromName,
    toName,
    fromStopId: fromName,
    toStopId: toName,
    tripId: `trip-${routeNumber}`,
    serviceDate: '2027-01-12',
    headsign: 'Chepstow',
    scheduledStart: toInstant(start),
    scheduledEnd: toInstant(end),
    intermediateStops: stops.slice(1, -1),
    steps: [
      { ...stops[0]!, maneuver: 'board', instruction: `Take bus ${routeNumber}`, distanceM: 0 },
      { ...stops.at(-1)!, maneuver: 'alight', instruction: `Get off at ${toName}`, distanceM: 0 },
    ],
    ...fields,
  };
}

// prettier-ignore
export const WALK_TO_STOP = createStreetLeg([[0, 0], [200, 0], [200, 100]], {
  instructions: ['Head east on High Street', 'Turn left onto Bridge Street', 'Arrive at Market Square'],
});

export const BUS_73 = createRideLeg('73', [
  ['Market Square', '08:48', [200, 100]],
  ['Old Green', '08:50', [800, 100]],
  ['Cenotaph', '08:56', [1400, 100]],
  ['Maindee Square', '08:58', [2000, 100]],
]);

export const BUS_8 = createRideLeg('8', [
  ['Maindee Square', '09:02', [2000, 100]],
  ['Ringland', '09:10', [2000, 3100]],
]);

// prettier-ignore
const WALK_FROM_STOP = createStreetLeg([[2000, 100], [2000, 250]], { start: '08:58', end: '09:00' });

/** Walk 300 m, ride 1,800 m east, and walk 150 m north. */
export const BUS_LEGS = [WALK_TO_STOP, BUS_73, WALK_FROM_STOP];

export function createJourney(legs = BUS_LEGS): { option: JourneyOption; request: JourneyRequest } {
  return {
    option: {
      id: 'option',
      departAt: legs[0]!.start,
      arriveAt: legs.at(-1)!.end,
      durationMin: 18,
      changes: 0,
      walkM: 450,
      legs,
    },
    request: {
      mode: 'transit',
      from: { label: 'Home', ...toCoordinate([0, 0]) },
      to: { label: 'Maindee Library', ...toCoordinate([2000, 250]) },
      stepFree: true,
    },
  };
}

/** The progress after a fix at each of `points`. */
export function followPoints(route: TrackedRoute, points: Point[], nowMs = TEST_NOW_MS) {
  return points.reduce((progress, point) => applyFix(route, progress, createFix(point), nowMs), createProgress());
}

/** The state of a traveller who has just reached `point` at `time`. `statuses` is by leg index. */
export function createState(legs: Leg[], point: Point, time: string, statuses: Record<number, RideStatus> = {}) {
  const route = buildTrackedRoute({ legs });
  const nowMs = Date.parse(toInstant(time));
  const progress = followPoints(route, [point], nowMs);
  const statusMap = new Map(Object.entries(statuses).map(([index, status]) => [Number(index), status]));
  return { route, progress, statuses: statusMap, nowMs, forecast: computeForecast(route, progress, statusMap, nowMs) };
}

export function createLiveStatus(start: string, end: string, disruption?: RideStatus['disruption']): RideStatus {
  return { start: toInstant(start), end: toInstant(end), isLive: true, disruption };
}

export function createTripStop(name: string, time: string, expectedTime?: string): TripStop {
  const expected = expectedTime && toInstant(expectedTime);
  return {
    stopId: name,
    name,
    scheduledArrival: toInstant(time),
    scheduledDeparture: toInstant(time),
    expectedArrival: expected,
    expectedDeparture: expected,
    isLive: expected !== undefined,
    isSkipped: false,
    canBoard: true,
    canAlight: true,
  };
}

/** The trip of BUS_73, four minutes late. */
export const LATE_TRIP: TripDetail = {
  tripId: 'trip-73',
  serviceDate: '2027-01-12',
  routeId: '73',
  routeNumber: '73',
  mode: 'bus',
  operator: 'Borough Buses',
  headsign: 'Chepstow',
  isCancelled: false,
  stops: [createTripStop('Market Square', '08:48', '08:52'), createTripStop('Maindee Square', '08:58', '09:02')],
};
