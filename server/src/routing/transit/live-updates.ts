import type { ServiceDate } from './calendar.js';

/** `scheduled` means that the update says nothing about the stop, which is not the same as on time. */
export type LiveStopStatus = 'scheduled' | 'live' | 'skipped';

/** The current state of one trip on one service date. The arrays are indexed by stop position. */
export interface LiveTrip {
  isCancelled: boolean;
  stopStatuses: LiveStopStatus[];
  /** Seconds from the service date's origin, never decreasing: expected where live, otherwise scheduled. */
  arrivalTimes: Int32Array;
  departureTimes: Int32Array;
}

/**
 * Unexpired live data by service date and index in `Timetable.trips`. A value is immutable, and its producer returns
 * the same value until the data changes, so that a reader can key an index on its identity.
 */
export type LiveUpdates = ReadonlyMap<ServiceDate, ReadonlyMap<number, LiveTrip>>;

export const NO_LIVE_UPDATES: LiveUpdates = new Map();

export function getLiveTrip(
  liveUpdates: LiveUpdates,
  serviceDate: ServiceDate,
  tripIndex: number,
): LiveTrip | undefined {
  return liveUpdates.get(serviceDate)?.get(tripIndex);
}
