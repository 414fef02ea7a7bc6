import {
  canBoardAt,
  getDepartureTime,
  isServiceRunning,
  listPatternStops,
  toEpochMs,
  type RouteTimetable,
  type TimetableCalendar,
} from '@/features/departures';

export interface NextTrip {
  tripId: string;
  directionIndex: number;
  dayIndex: number;
  timeMs: number;
  /** The stop that `timeMs` applies to, unless it is the trip's first. */
  laterStopName?: string;
}

interface NextTripQuery {
  startMs: number;
  /** A trip's time is that of its first boarding call at one of these stops. */
  stopIds: ReadonlySet<string>;
}

/** Returns the next trip of each direction that has one, however far ahead it is. */
export function listNextTrips(
  calendar: TimetableCalendar,
  route: RouteTimetable,
  { startMs, stopIds }: NextTripQuery,
): NextTrip[] {
  const nextTrips = new Map<number, NextTrip>();
  for (const pattern of route.patterns) {
    const stops = listPatternStops(route, pattern);
    const position = stops.findIndex((stop, index) => stopIds.has(stop.id) && canBoardAt(pattern, index));
    const { directionIndex } = pattern;
    const laterStopName = position > 0 ? stops[position]?.name : undefined;
    for (const trip of position === -1 ? [] : pattern.trips) {
      const time = getDepartureTime(pattern, trip, position);
      const dayIndex = calendar.origins.findIndex(
        (_, index) =>
          isServiceRunning(calendar, trip.serviceIndex, index) && toEpochMs(calendar, index, time) >= startMs,
      );
      if (dayIndex === -1) continue;
      const timeMs = toEpochMs(calendar, dayIndex, time);
      if (timeMs < (nextTrips.get(directionIndex)?.timeMs ?? Infinity)) {
        nextTrips.set(directionIndex, { tripId: trip.id, directionIndex, dayIndex, timeMs, laterStopName });
      }
    }
  }
  return [...nextTrips.values()].sort((a, b) => a.directionIndex - b.directionIndex);
}
