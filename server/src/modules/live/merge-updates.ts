import { getOrInsert } from '../../collections/maps.js';
import type { ServiceDate } from '../../routing/transit/calendar.js';
import type { LiveTrip, LiveUpdates } from '../../routing/transit/live-updates.js';
import type { MatchedTrip } from './apply-message.js';
import { DEPARTURE_RULES } from './rules.js';

export interface MergedUpdates {
  liveUpdates: LiveUpdates;
  /** Epoch seconds after which the oldest included update is stale. */
  validUntil: number;
}

export function getExpiryTime(trip: MatchedTrip): number {
  return trip.observedAt + DEPARTURE_RULES.maxLiveAgeSeconds;
}

/**
 * Drops updates that are stale at `now`, in epoch seconds. Of several updates for one trip, those with its own id win
 * over those with a duplicate's, and then the newest wins.
 */
export function mergeUpdates(trips: MatchedTrip[], now: number): MergedUpdates {
  const freshTrips = trips
    .filter((trip) => now <= getExpiryTime(trip))
    .sort((a, b) => Number(b.isDuplicate) - Number(a.isDuplicate) || a.observedAt - b.observedAt);
  const liveUpdates = new Map<ServiceDate, Map<number, LiveTrip>>();
  for (const { serviceDate, tripIndex, liveTrip } of freshTrips) {
    getOrInsert(liveUpdates, serviceDate, () => new Map<number, LiveTrip>()).set(tripIndex, liveTrip);
  }
  return { liveUpdates, validUntil: freshTrips.reduce((time, trip) => Math.min(time, getExpiryTime(trip)), Infinity) };
}
