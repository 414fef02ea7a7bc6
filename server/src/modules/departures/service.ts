import type { AppContext } from '../../context.js';
import { createNotFoundError, createRuleError } from '../../http/problem.js';
import type { ServiceDate } from '../../routing/transit/calendar.js';
import { getStopIndexesById } from '../../routing/transit/timetable.js';
import { DEPARTURE_RULES } from '../live/rules.js';
import { listStopDepartures } from './board.js';
import type { Departure, DepartureQuery, TripDetail } from './schemas.js';
import { findTripDetail } from './trip-detail.js';

const DEFAULT_LIMIT = 5;

export function listDepartures({ regionStore, liveStore, clock }: AppContext, query: DepartureQuery): Departure[] {
  const { timetable, stopsById } = regionStore.getRegion();
  const liveUpdates = liveStore.getLiveUpdates();
  const startTime = query.startTime
    ? Date.parse(query.startTime) / 1000
    : clock.now().getTime() / 1000 - DEPARTURE_RULES.graceSeconds;

  return [...new Set(query.stopId)].flatMap((stopId) => {
    const listedStop = stopsById.get(stopId);
    if (!listedStop && !getStopIndexesById(timetable).has(stopId)) {
      throw createRuleError('stopId', 'unknown_stop', `stopId "${stopId}" is not in the timetable`);
    }
    const boardingStopIds = listedStop?.boardingStopIds ?? [stopId];
    return listStopDepartures(timetable, liveUpdates, {
      stopId,
      boardingStopIds,
      startTime,
      limit: query.limit ?? DEFAULT_LIMIT,
    });
  });
}

export function getTripDetail(
  { regionStore, liveStore }: AppContext,
  tripId: string,
  serviceDate: ServiceDate,
): TripDetail {
  const detail = findTripDetail(regionStore.getRegion().timetable, liveStore.getLiveUpdates(), tripId, serviceDate);
  if (!detail) throw createNotFoundError(`No trip "${tripId}" runs on serviceDate ${serviceDate}`);
  return detail;
}
