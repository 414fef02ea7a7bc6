import { createHash } from 'node:crypto';
import bindings, { type transit_realtime as Realtime } from 'gtfs-realtime-bindings';
import { getOrInsert } from '../src/collections/maps.js';
import { getServiceDay, getTimetableDayNumber, type ServiceDay } from '../src/routing/transit/service-days.js';
import { getDepartureTime, type Timetable, type Trip } from '../src/routing/transit/timetable.js';
import { formatGtfsTime } from './format-gtfs-time.js';

const { FeedMessage, TripDescriptor } = bindings.transit_realtime;

/** A trip is reported from this long before its start until this long after its end. */
const TRACKING_MARGIN_SECONDS = 20 * 60;
const CANCELLED_SHARE = 0.03;
const TRACKED_SHARE = 0.8;
const MAX_DELAY_SECONDS = 420;

/** Returns one encoded FeedMessage per GTFS feed for the trips running at `now`, in epoch seconds. */
export function buildSimulatedMessages(timetable: Timetable, now: number): Map<string, Uint8Array<ArrayBuffer>> {
  const today = getTimetableDayNumber(timetable, now);
  const serviceDays = [today - 1, today, today + 1].map((dayNumber) => getServiceDay(timetable, dayNumber));
  const entitiesByFeed = new Map<string, Realtime.IFeedEntity[]>();

  for (const trip of timetable.trips) {
    const feed = trip.id.slice(0, trip.id.indexOf(':'));
    const entities = getOrInsert(entitiesByFeed, feed, () => []);
    for (const serviceDay of serviceDays) {
      const tripUpdate = isRunning(timetable, trip, serviceDay, now) && simulateTrip(timetable, trip, serviceDay, now);
      if (tripUpdate) entities.push({ id: `${serviceDay.date} ${trip.id}`, tripUpdate });
    }
  }

  const header = { gtfsRealtimeVersion: '2.0', timestamp: now };
  return new Map(
    [...entitiesByFeed].map(([feed, entity]) => [
      feed,
      new Uint8Array(FeedMessage.encode({ header, entity }).finish()),
    ]),
  );
}

function isRunning(timetable: Timetable, trip: Trip, { activeServices, origin }: ServiceDay, now: number): boolean {
  const lastPosition = timetable.patterns[trip.patternIndex].stopIndexes.length - 1;
  return (
    activeServices[trip.serviceIndex] &&
    now >= origin + getDepartureTime(timetable, trip, 0) - TRACKING_MARGIN_SECONDS &&
    now <= origin + getDepartureTime(timetable, trip, lastPosition) + TRACKING_MARGIN_SECONDS
  );
}

/** A trip's behaviour is a function of its id and date, so it is consistent from one push to the next. */
function simulateTrip(
  timetable: Timetable,
  trip: Trip,
  serviceDay: ServiceDay,
  now: number,
): Realtime.ITripUpdate | undefined {
  const digest = createHash('sha256').update(`${serviceDay.date} ${trip.id}`).digest();
  const [outcome, severity, phase] = [...digest].map((byte) => byte / 256);
  if (outcome >= TRACKED_SHARE) return undefined;

  const descriptor = {
    tripId: trip.gtfsId,
    startDate: serviceDay.date.replaceAll('-', ''),
    startTime: formatGtfsTime(getDepartureTime(timetable, trip, 0)),
  };
  if (outcome < CANCELLED_SHARE) {
    return { trip: { ...descriptor, scheduleRelationship: TripDescriptor.ScheduleRelationship.CANCELED } };
  }

  // Most trips are nearly on time. A delay builds up along the route and drifts as traffic changes.
  const finalDelay = MAX_DELAY_SECONDS * severity ** 2 * (1 + 0.2 * Math.sin(now / 300 + phase * 2 * Math.PI));
  const { stopSequences } = timetable.patterns[trip.patternIndex];
  return {
    trip: descriptor,
    timestamp: now,
    stopTimeUpdate: stopSequences.map((stopSequence, position) => ({
      stopSequence,
      departure: { delay: Math.round(finalDelay * (0.4 + (0.6 * position) / stopSequences.length)) },
    })),
  };
}
