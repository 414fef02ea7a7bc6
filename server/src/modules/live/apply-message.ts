import { setImmediate } from 'node:timers/promises';
import type { ServiceDate } from '../../routing/transit/calendar.js';
import type { LiveTrip } from '../../routing/transit/live-updates.js';
import type { Timetable } from '../../routing/transit/timetable.js';
import { decodeTripUpdate, type FeedMessage, type TripUpdate } from './feed-message.js';
import { buildLiveTrip } from './live-trip.js';
import type { UnmatchedReason, UnmatchedTrip } from './schemas.js';
import { matchTrip } from './trip-matcher.js';

/** Entities decoded and matched between two turns of the event loop. */
const ENTITIES_PER_SLICE = 25;

export interface MatchedTrip {
  tripIndex: number;
  serviceDate: ServiceDate;
  liveTrip: LiveTrip;
  /** Epoch seconds from which the age of the update counts. */
  observedAt: number;
  /** The update names a duplicate that the import merged into this trip. */
  isDuplicate: boolean;
}

export interface AppliedMessage {
  matchedTrips: MatchedTrip[];
  unmatchedTrips: UnmatchedTrip[];
}

interface MessageOptions {
  feed: string;
  /** Epoch seconds at which the message was generated. */
  messageTime: number;
}

/** Matches every TripUpdate of a message to the timetable, yielding to other requests as it goes. */
export async function applyMessage(
  timetable: Timetable,
  message: FeedMessage,
  options: MessageOptions,
): Promise<AppliedMessage> {
  const applied: AppliedMessage = { matchedTrips: [], unmatchedTrips: [] };
  for (const [index, entity] of message.entities.entries()) {
    if (index % ENTITIES_PER_SLICE === 0) await setImmediate();
    const update = decodeTripUpdate(entity);
    if (!update) continue;
    const result = applyTripUpdate(timetable, update, options);
    if (typeof result === 'object') applied.matchedTrips.push(result);
    else applied.unmatchedTrips.push({ entityId: update.entityId, tripId: update.tripId, reason: result });
  }
  return applied;
}

function applyTripUpdate(
  timetable: Timetable,
  update: TripUpdate,
  options: MessageOptions,
): MatchedTrip | UnmatchedReason {
  const { messageTime } = options;
  const run = matchTrip(timetable, update, options);
  if (typeof run === 'string') return run;
  const liveTrip = buildLiveTrip(timetable, run, update, messageTime);
  if (typeof liveTrip === 'string') return liveTrip;

  // A cancelled trip has no vehicle to renew its timestamp, so it holds for as long as its source repeats it.
  const observedAt = liveTrip.isCancelled ? messageTime : Math.min(update.timestamp ?? messageTime, messageTime);
  const isDuplicate = update.tripId !== undefined && update.tripId !== timetable.trips[run.tripIndex].gtfsId;
  return { tripIndex: run.tripIndex, serviceDate: run.serviceDay.date, liveTrip, observedAt, isDuplicate };
}
