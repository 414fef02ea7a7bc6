import { NO_INDEX, type Timetable, type TransferRule } from '../../routing/transit/timetable.js';
import type { GtfsFeed } from './gtfs-feed.js';
import type { GtfsRow } from './gtfs-row.js';

const RULE_TYPES: Partial<Record<number, TransferRule['type']>> = { 1: 'timed', 2: 'minimumTime', 3: 'forbidden' };
const IN_SEAT_ALLOWED = 4;
const IN_SEAT_FORBIDDEN = 5;

/** Timetable indexes by GTFS id. */
export interface FeedIndexes {
  stop: Map<string, number>;
  route: Map<string, number>;
  trip: Map<string, number>;
}

/** Appends the rules of transfers.txt to the timetable. */
export async function readTransfers(feed: GtfsFeed, indexes: FeedIndexes, timetable: Timetable): Promise<void> {
  await feed.readRows('transfers.txt', ['transfer_type'], (row) => {
    const transferType = row.getInteger('transfer_type', { fallback: 0, max: IN_SEAT_FORBIDDEN });
    if (transferType === 0) return;

    const from = resolveReferences(row, 'from', indexes);
    const to = resolveReferences(row, 'to', indexes);
    if (!from || !to) return;

    const type = RULE_TYPES[transferType];
    if (type) {
      timetable.transferRules.push({
        fromStopIndex: from.stop ?? row.reject('from_stop_id', 'is empty'),
        toStopIndex: to.stop ?? row.reject('to_stop_id', 'is empty'),
        type,
        minimumSeconds: type === 'minimumTime' ? row.getInteger('min_transfer_time', { fallback: 0 }) : 0,
        fromRouteIndex: from.route,
        toRouteIndex: to.route,
        fromTripIndex: from.trip,
        toTripIndex: to.trip,
      });
    } else {
      timetable.inSeatTransferRules.push({
        fromTripIndex: from.trip ?? row.reject('from_trip_id', 'is empty'),
        toTripIndex: to.trip ?? row.reject('to_trip_id', 'is empty'),
        isAllowed: transferType === IN_SEAT_ALLOWED,
      });
    }
  });
}

/** Returns undefined, and reports the row, if it names something that is not in the timetable. */
function resolveReferences(row: GtfsRow, side: 'from' | 'to', indexes: FeedIndexes) {
  const references: Partial<Record<keyof FeedIndexes, number>> = {};
  for (const entity of ['stop', 'route', 'trip'] as const) {
    const column = `${side}_${entity}_id`;
    const gtfsId = row.getText(column);
    if (gtfsId === '') continue;
    references[entity] = indexes[entity].get(gtfsId) ?? NO_INDEX;
    if (references[entity] === NO_INDEX) {
      row.report('skipped', column, 'rows that name an unknown or skipped stop, route or trip');
      return undefined;
    }
  }
  return references;
}
