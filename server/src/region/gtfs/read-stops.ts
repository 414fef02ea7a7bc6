import { NO_INDEX, type TimetableStop } from '../../routing/transit/timetable.js';
import { tidyName } from '../tidy-name.js';
import type { GtfsFeed } from './gtfs-feed.js';
import type { GtfsRow } from './gtfs-row.js';

const STATION_LOCATION_TYPE = 1;

/**
 * Appends a feed's stops and stations to `stops`, except those that an earlier feed supplied.
 * Returns the index of every `stop_id` known so far, which is `NO_INDEX` for a skipped one.
 */
export async function readStops(feed: GtfsFeed, stops: TimetableStop[]): Promise<Map<string, number>> {
  const stopIndexes = new Map(stops.map((stop, index) => [stop.id, index]));
  const earlierStopCount = stops.length;
  const parentIds = new Map<TimetableStop, string>();

  await feed.readRows('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    const id = row.getRequiredText('stop_id');
    const knownIndex = stopIndexes.get(id);
    if (knownIndex !== undefined) {
      if (knownIndex >= earlierStopCount) row.report('skipped', 'stop_id', 'rows that repeat a stop_id');
      return;
    }
    const stop = parseStop(id, row);
    stopIndexes.set(id, stop ? stops.push(stop) - 1 : NO_INDEX);
    if (stop) parentIds.set(stop, row.getText('parent_station'));
  });

  for (const [stop, parentId] of parentIds) {
    if (parentId === '') continue;
    stop.parentIndex = stopIndexes.get(parentId) ?? NO_INDEX;
    if (stop.parentIndex === NO_INDEX) {
      feed.report('repaired', 'stops with an unknown parent_station kept without one', `stop_id "${stop.id}"`);
    } else if (stop.wheelchairAccess === 'unknown') {
      stop.wheelchairAccess = stops[stop.parentIndex].wheelchairAccess;
    }
  }
  return stopIndexes;
}

function parseStop(id: string, row: GtfsRow): TimetableStop | undefined {
  // Higher types are entrances and pathway nodes, at which no vehicle calls.
  if (row.getInteger('location_type', { fallback: 0, max: 4 }) > STATION_LOCATION_TYPE) return undefined;

  if (Number(row.getText('stop_lat')) === 0 && Number(row.getText('stop_lon')) === 0) {
    row.report('skipped', 'stop_id', 'stops with no position; their trips keep their other stops');
    return undefined;
  }
  const name = tidyName(row.getText('stop_name'));
  if (name === '') row.report('repaired', 'stop_id', 'stops with no stop_name named by their stop_id');
  const { lat, lon } = row.getCoordinate('stop_lat', 'stop_lon');

  return {
    id,
    code: row.getText('stop_code'),
    name: name || id,
    lat,
    lon,
    parentIndex: NO_INDEX,
    platformCode: row.getText('platform_code') || undefined,
    wheelchairAccess: row.getWheelchairAccess('wheelchair_boarding'),
  };
}
