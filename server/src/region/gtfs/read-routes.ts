import { IANAZone } from 'luxon';
import type { Timetable, TimetableRoute } from '../../routing/transit/timetable.js';
import { RegionFileError } from '../region-file-error.js';
import { tidyName } from '../tidy-name.js';
import type { GtfsFeed } from './gtfs-feed.js';
import type { GtfsRow } from './gtfs-row.js';

/** Inclusive ranges of the basic and extended `route_type` values. */
const ROUTE_TYPE_RANGES: { first: number; last: number; mode: TimetableRoute['mode'] }[] = [
  { first: 0, last: 2, mode: 'train' },
  { first: 3, last: 3, mode: 'bus' },
  { first: 5, last: 5, mode: 'train' },
  { first: 7, last: 7, mode: 'train' },
  { first: 11, last: 11, mode: 'bus' },
  { first: 12, last: 12, mode: 'train' },
  { first: 100, last: 199, mode: 'train' },
  { first: 200, last: 299, mode: 'bus' },
  { first: 300, last: 699, mode: 'train' },
  { first: 700, last: 899, mode: 'bus' },
  { first: 900, last: 999, mode: 'train' },
];

/** Appends a feed's routes to the timetable and sets its time zone. Returns the index of each `route_id`. */
export async function readRoutes(feed: GtfsFeed, timetable: Timetable): Promise<Map<string, number>> {
  const operatorsByAgencyId = await readAgencies(feed, timetable);
  const soleOperator = operatorsByAgencyId.size === 1 ? [...operatorsByAgencyId.values()][0] : undefined;
  const routeIndexes = new Map<string, number>();

  await feed.readRows('routes.txt', ['route_id', 'route_type'], (row) => {
    const gtfsId = row.getRequiredText('route_id');
    if (routeIndexes.has(gtfsId)) {
      row.report('skipped', 'route_id', 'rows that repeat a route_id');
      return;
    }
    const operator = operatorsByAgencyId.get(row.getText('agency_id')) ?? soleOperator;
    if (operator === undefined) {
      row.report('repaired', 'agency_id', 'routes with an unknown agency_id kept without an operator');
    }
    routeIndexes.set(gtfsId, timetable.routes.length);
    timetable.routes.push({
      id: feed.qualifyId(gtfsId),
      gtfsId,
      number: parseNumber(row, gtfsId),
      name: tidyName(row.getText('route_long_name')),
      operator: operator ?? '',
      mode: parseMode(row),
      color: parseColor(row),
    });
  });
  return routeIndexes;
}

async function readAgencies(feed: GtfsFeed, timetable: Timetable): Promise<Map<string, string>> {
  const operatorsByAgencyId = new Map<string, string>();
  await feed.readRows('agency.txt', ['agency_name', 'agency_timezone'], (row) => {
    const timeZone = row.getRequiredText('agency_timezone');
    if (!IANAZone.isValidZone(timeZone)) row.reject('agency_timezone', 'is not an IANA time zone');
    timetable.timeZone ||= timeZone;
    if (timeZone !== timetable.timeZone) {
      row.reject('agency_timezone', `differs from "${timetable.timeZone}"; all feeds must use one time zone`);
    }
    operatorsByAgencyId.set(row.getText('agency_id'), row.getText('agency_name'));
  });
  if (operatorsByAgencyId.size === 0) throw new RegionFileError(`${feed.archiveName}/agency.txt`, 'has no rows');
  return operatorsByAgencyId;
}

/** Tools that make route_short_name unique turn route 30 into "30-46673" by appending its route_id. */
function parseNumber(row: GtfsRow, gtfsId: string): string {
  const shortName = row.getText('route_short_name');
  const suffix = `-${gtfsId}`;
  const number = shortName.slice(0, -suffix.length);
  if (!shortName.endsWith(suffix) || !/\d/.test(number)) return shortName;
  row.report('repaired', 'route_short_name', 'route numbers that end in their route_id, shown without it');
  return number;
}

function parseMode(row: GtfsRow): TimetableRoute['mode'] {
  const routeType = row.getInteger('route_type');
  const range = ROUTE_TYPE_RANGES.find(({ first, last }) => routeType >= first && routeType <= last);
  if (!range) row.report('warning', 'route_type', 'routes that are neither road nor rail are shown as buses');
  return range?.mode ?? 'bus';
}

function parseColor(row: GtfsRow): string | undefined {
  const text = row.getText('route_color');
  if (/^#?[\da-f]{6}$/i.test(text)) return `#${text.slice(-6).toUpperCase()}`;
  if (text !== '') row.report('repaired', 'route_color', 'routes with an invalid route_color kept without one');
  return undefined;
}
