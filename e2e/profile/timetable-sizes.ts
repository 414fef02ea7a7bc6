import type { Schema } from '@/shared/api/types';

type RouteTimetable = Schema<'RouteTimetable'>;

const STOP_COUNT = 80;
const TRIP_COUNT = 200;

function countStopTimes({ patterns }: RouteTimetable): number {
  return patterns.reduce((count, { trips, stopIndexes }) => count + trips.length * stopIndexes.length, 0);
}

export function findLargestBusRoute({ routes }: Schema<'Timetables'>): RouteTimetable {
  const [route] = routes.filter(({ mode }) => mode === 'bus').sort((a, b) => countStopTimes(b) - countStopTimes(a));
  if (!route) throw new Error('The region has no bus route');
  return route;
}

/** Adds bus 999, which has 200 trips of 80 stops every day. */
export function addStressRoute(timetables: Schema<'Timetables'>): Schema<'Timetables'> {
  const { calendar, routes } = timetables;
  const stopIndexes = Array.from({ length: STOP_COUNT }, (_, index) => index);
  const trips = Array.from({ length: TRIP_COUNT }, (_, index) => ({
    id: `stress-${index}`,
    headsign: 'Terminus',
    startTime: 5 * 3600 + index * 300,
    timingIndex: 0,
    serviceIndex: calendar.services.length,
  }));
  const timings = [{ departureOffsets: stopIndexes.map((index) => index * 60) }];
  const route = {
    ...findLargestBusRoute(timetables),
    id: 'stress',
    number: '999',
    directions: ['Terminus'],
    stops: stopIndexes.map((index) => ({ id: `stress-${index}`, name: `Stop ${index + 1}` })),
    patterns: [{ directionIndex: 0, stopIndexes, noPickupPositions: [], noDropOffPositions: [], timings, trips }],
  };
  return {
    calendar: { ...calendar, services: [...calendar.services, '1'.repeat(calendar.origins.length)] },
    routes: [...routes, route],
  };
}
