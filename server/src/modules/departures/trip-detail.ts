import { memoizeByObject } from '../../collections/maps.js';
import {
  formatInstant,
  getServiceDateOrigin,
  isServiceActive,
  type ServiceDate,
} from '../../routing/transit/calendar.js';
import { getLiveTrip, type LiveUpdates } from '../../routing/transit/live-updates.js';
import { getArrivalTime, getDepartureTime, type Timetable, type Trip } from '../../routing/transit/timetable.js';
import type { TripDetail, TripIdentity } from './schemas.js';

export function describeTrip(timetable: Timetable, trip: Trip, serviceDate: ServiceDate): TripIdentity {
  const route = timetable.routes[timetable.patterns[trip.patternIndex].routeIndex];
  return {
    tripId: trip.id,
    serviceDate,
    routeId: route.id,
    routeNumber: route.number,
    routeColor: route.color,
    mode: route.mode,
  };
}

const getTripIndexesById = memoizeByObject(
  (timetable: Timetable) => new Map(timetable.trips.map((trip, tripIndex) => [trip.id, tripIndex])),
);

/** Returns undefined unless the trip exists and runs on `serviceDate`. */
export function findTripDetail(
  timetable: Timetable,
  liveUpdates: LiveUpdates,
  tripId: string,
  serviceDate: ServiceDate,
): TripDetail | undefined {
  const tripIndex = getTripIndexesById(timetable).get(tripId);
  if (tripIndex === undefined) return undefined;
  const trip = timetable.trips[tripIndex];
  if (!isServiceActive(timetable.services[trip.serviceIndex], serviceDate)) return undefined;

  const pattern = timetable.patterns[trip.patternIndex];
  const liveTrip = getLiveTrip(liveUpdates, serviceDate, tripIndex);
  const origin = getServiceDateOrigin(serviceDate, timetable.timeZone);
  return {
    ...describeTrip(timetable, trip, serviceDate),
    operator: timetable.routes[pattern.routeIndex].operator,
    headsign: trip.headsign,
    isCancelled: liveTrip?.isCancelled ?? false,
    stops: pattern.stopIndexes.map((stopIndex, position) => {
      const isLive = liveTrip?.stopStatuses[position] === 'live';
      return {
        stopId: timetable.stops[stopIndex].id,
        name: timetable.stops[stopIndex].name,
        scheduledArrival: formatInstant(origin + getArrivalTime(timetable, trip, position)),
        scheduledDeparture: formatInstant(origin + getDepartureTime(timetable, trip, position)),
        expectedArrival: isLive ? formatInstant(origin + liveTrip.arrivalTimes[position]) : undefined,
        expectedDeparture: isLive ? formatInstant(origin + liveTrip.departureTimes[position]) : undefined,
        isLive,
        isSkipped: liveTrip?.stopStatuses[position] === 'skipped',
        canBoard: pattern.canBoard[position],
        canAlight: pattern.canAlight[position],
      };
    }),
  };
}
