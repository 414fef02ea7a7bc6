import type { Timetables, TripDetail, TripReference } from '../types';
import { getArrivalTime, getDepartureTime, listPatternStops } from './pattern';
import { getDayIndex, isServiceRunning, toEpochMs } from './service-calendar';

/** Reads one trip from the cached timetable, in the same form as GET /trips/{tripId}. */
export function findScheduledTrip(
  { calendar, routes }: Timetables,
  { tripId, serviceDate }: TripReference,
): TripDetail | undefined {
  const dayIndex = getDayIndex(calendar, serviceDate);
  for (const route of routes) {
    for (const pattern of route.patterns) {
      const trip = pattern.trips.find(({ id }) => id === tripId);
      if (!trip || !isServiceRunning(calendar, trip.serviceIndex, dayIndex)) continue;

      const toInstant = (time: number) => new Date(toEpochMs(calendar, dayIndex, time)).toISOString();
      return {
        tripId,
        serviceDate,
        routeId: route.id,
        routeNumber: route.number,
        routeColor: route.color,
        mode: route.mode,
        operator: route.operator,
        headsign: trip.headsign,
        isCancelled: false,
        stops: listPatternStops(route, pattern).map((stop, position) => ({
          stopId: stop.id,
          name: stop.name,
          scheduledArrival: toInstant(getArrivalTime(pattern, trip, position)),
          scheduledDeparture: toInstant(getDepartureTime(pattern, trip, position)),
          isLive: false,
          isSkipped: false,
          canBoard: !pattern.noPickupPositions.includes(position),
          canAlight: !pattern.noDropOffPositions.includes(position),
        })),
      };
    }
  }
  return undefined;
}
