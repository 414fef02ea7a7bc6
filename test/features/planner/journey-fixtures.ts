import type { JourneyOption, JourneyRequest, Leg } from '@/features/planner/types';

export const LIBRARY = { label: 'Central Library', lat: 52.01, lon: -1.01 };

export const TRANSIT_REQUEST: JourneyRequest = {
  mode: 'transit',
  from: { label: 'Stow Hill', lat: 52, lon: -1 },
  to: LIBRARY,
};

/** "08:45" or "08:45:30" on the day of the test clock; a full date-time is kept as it is. */
export function formatInstant(time: string) {
  return time.includes('T') ? time : `2027-01-12T${time.length === 5 ? `${time}:00` : time}Z`;
}

export function buildWalk(start: string, end: string, overrides: Partial<Leg> = {}): Leg {
  return {
    mode: 'walk',
    fromName: 'Stow Hill',
    toName: 'Market Square',
    start: formatInstant(start),
    end: formatInstant(end),
    distanceM: 230,
    polyline: [
      [52, -1],
      [52.002, -1],
    ],
    isStraightLine: false,
    instructions: ['Head north on Bridge Street'],
    steps: [
      {
        maneuver: 'depart',
        instruction: 'Head north on Bridge Street',
        lat: 52,
        lon: -1,
        polylineIndex: 0,
        distanceM: 230,
      },
    ],
    ...overrides,
  };
}

export function buildRide(start: string, end: string, overrides: Partial<Leg> = {}): Leg {
  return buildWalk(start, end, {
    mode: 'bus',
    routeNumber: '73',
    headsign: 'Chepstow',
    fromName: 'Market Square',
    toName: 'Maindee Square',
    fromStopId: 'market',
    toStopId: 'maindee',
    scheduledStart: formatInstant(start),
    scheduledEnd: formatInstant(end),
    isLive: false,
    polyline: [
      [52.002, -1],
      [52.01, -1.01],
    ],
    intermediateStops: [
      { stopId: 'cenotaph', name: 'Cenotaph', lat: 52.005, lon: -1.005, polylineIndex: 0, time: formatInstant(start) },
    ],
    ...overrides,
  });
}

export function buildOption(legs: Leg[], overrides: Partial<JourneyOption> = {}): JourneyOption {
  const departAt = legs[0]?.start ?? '';
  const arriveAt = legs.at(-1)?.end ?? '';
  const durationMin = Math.round((Date.parse(arriveAt) - Date.parse(departAt)) / 60_000);
  return { id: departAt, departAt, arriveAt, durationMin, changes: 0, walkM: 380, legs, ...overrides };
}

export function buildBusOption(start: string, end: string, overrides: Partial<JourneyOption> = {}) {
  return buildOption([buildRide(start, end)], overrides);
}

export function buildCycleOption(overrides: Partial<JourneyOption> = {}) {
  return buildOption([buildWalk('08:42', '08:56', { mode: 'cycle' })], {
    id: 'quietest',
    cycleProfiles: ['quietest'],
    distanceM: 3100,
    climbM: 38,
    walkM: 0,
    roadMix: { trafficFreeM: 1800, quietM: 1050, busyM: 250 },
    elevationProfile: [
      { distanceM: 0, elevationM: 52 },
      { distanceM: 3100, elevationM: 20 },
    ],
    ...overrides,
  });
}
