import { getOrInsert, memoizeByObject } from '../../collections/maps.js';
import type { ServiceDate } from '../../routing/transit/calendar.js';
import {
  getServiceDay,
  getTimetableDayNumber,
  parseDayNumber,
  type ServiceDay,
} from '../../routing/transit/service-days.js';
import { getArrivalTime, getDepartureTime, type Timetable, type Trip } from '../../routing/transit/timetable.js';
import type { TripUpdate } from './feed-message.js';
import type { UnmatchedReason } from './schemas.js';

/** Without `start_date`, an update refers to yesterday's or tomorrow's run only within this time of that run. */
const ADJACENT_DAY_MARGIN_SECONDS = 3 * 3600;

export interface TripRun {
  tripIndex: number;
  serviceDay: ServiceDay;
}

interface MatchOptions {
  /** Restricts the match to the trips of one GTFS feed; empty for all feeds. */
  feed: string;
  /** Epoch seconds at which the message was generated. */
  messageTime: number;
}

/** Finds the one trip and service date that an update's TripDescriptor refers to. */
export function matchTrip(timetable: Timetable, update: TripUpdate, options: MatchOptions): TripRun | UnmatchedReason {
  if (update.relationship === 'added') return 'added_trip';

  const tripIndexes = findCandidateTrips(timetable, update, options.feed);
  if (tripIndexes.length === 0) return 'unknown_trip';

  const runs = tripIndexes.flatMap((tripIndex) => {
    const trip = timetable.trips[tripIndex];
    const serviceDay = update.startDate
      ? findStatedDay(timetable, trip, update.startDate)
      : inferServiceDay(timetable, trip, findFirstEventTime(update) ?? options.messageTime);
    return serviceDay ? [{ tripIndex, serviceDay }] : [];
  });
  if (runs.length === 0) return 'not_running';
  return runs.length === 1 ? runs[0] : 'ambiguous_trip';
}

const getTripIndexes = memoizeByObject((timetable: Timetable) => {
  const byTripId = new Map<string, number[]>();
  const byRouteId = new Map<string, number[]>();
  timetable.trips.forEach((trip, tripIndex) => {
    for (const tripId of [trip.gtfsId, ...(trip.duplicateGtfsIds ?? [])])
      getOrInsert(byTripId, tripId, () => []).push(tripIndex);
    getOrInsert(byRouteId, getRouteId(timetable, trip), () => []).push(tripIndex);
  });
  return { byTripId, byRouteId };
});

function getRouteId(timetable: Timetable, trip: Trip): string {
  return timetable.routes[timetable.patterns[trip.patternIndex].routeIndex].gtfsId;
}

function findCandidateTrips(timetable: Timetable, update: TripUpdate, feed: string): number[] {
  const { byTripId, byRouteId } = getTripIndexes(timetable);
  const { tripId, routeId, directionId, startTime } = update;
  const indexed = tripId ? byTripId.get(tripId) : routeId && startTime ? byRouteId.get(routeId) : undefined;
  const candidates = (indexed ?? []).filter((index) => !feed || timetable.trips[index].id.startsWith(`${feed}:`));
  if (tripId && candidates.length === 1) return candidates;

  // Runs of a frequency-based trip share a trip_id, and so may trips of different feeds.
  const startSeconds = startTime?.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return candidates.filter((index) => {
    const trip = timetable.trips[index];
    const startTimes = [getArrivalTime(timetable, trip, 0), getDepartureTime(timetable, trip, 0)];
    return (
      (routeId === undefined || routeId === getRouteId(timetable, trip)) &&
      (directionId === undefined || directionId === timetable.patterns[trip.patternIndex].directionId) &&
      (startSeconds === undefined || startTimes.includes(startSeconds))
    );
  });
}

function findStatedDay(timetable: Timetable, trip: Trip, startDate: string): ServiceDay | undefined {
  const serviceDate: ServiceDate = startDate.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const dayNumber = parseDayNumber(serviceDate);
  if (dayNumber === undefined) return undefined;
  const serviceDay = getServiceDay(timetable, dayNumber);
  return serviceDay.activeServices[trip.serviceIndex] ? serviceDay : undefined;
}

function findFirstEventTime({ stopUpdates }: TripUpdate): number | undefined {
  const time = stopUpdates.map(({ arrival, departure }) => arrival?.time ?? departure?.time).find(Boolean);
  // A larger value is not in seconds; the caller reports it as an implausible time.
  return time !== undefined && Math.abs(time) < 2 ** 32 ? time : undefined;
}

/** Returns the day whose run of `trip` is nearest to `referenceTime`, in epoch seconds. */
function inferServiceDay(timetable: Timetable, trip: Trip, referenceTime: number): ServiceDay | undefined {
  const lastPosition = timetable.patterns[trip.patternIndex].stopIndexes.length - 1;
  const today = getTimetableDayNumber(timetable, referenceTime);

  const candidates = [today - 1, today, today + 1].flatMap((dayNumber) => {
    const serviceDay = getServiceDay(timetable, dayNumber);
    const startTime = serviceDay.origin + getDepartureTime(timetable, trip, 0);
    const endTime = serviceDay.origin + getArrivalTime(timetable, trip, lastPosition);
    const gapSeconds = Math.max(startTime - referenceTime, referenceTime - endTime, 0);
    const isPlausible = dayNumber === today || gapSeconds <= ADJACENT_DAY_MARGIN_SECONDS;
    return isPlausible && serviceDay.activeServices[trip.serviceIndex] ? [{ serviceDay, gapSeconds }] : [];
  });
  return candidates.sort((a, b) => a.gapSeconds - b.gapSeconds).at(0)?.serviceDay;
}
