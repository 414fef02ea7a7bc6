import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { createNotFoundError } from '../../http/problem.js';
import { EncodedJson } from '../../http/response-bodies.js';
import type { Region } from '../../region/region.js';
import { addDays, type ServiceDate } from '../../routing/transit/calendar.js';
import { compactTimetables } from './compact-timetables.js';
import { expandRouteTrips } from './route-trips.js';
import type { RouteTrips, Timetables } from './schemas.js';

const CALENDAR_DAY_COUNT = 400;
/** Trips of earlier service dates may still be running. */
const PAST_DAY_COUNT = 7;
const ROUTE_TRIPS_DAY_COUNT = 60;

interface BuiltTimetables {
  timetables: Timetables;
  body: EncodedJson<Timetables>;
}

const buildsByRegion = new WeakMap<Region, { firstDate: ServiceDate; build: Promise<BuiltTimetables> }>();

/** Built once per import. The calendar starts on the first of a month, so the ETag otherwise changes only monthly. */
export function getTimetables(context: AppContext): Promise<BuiltTimetables> {
  const region = context.regionStore.getRegion();
  const firstDate = `${addDays(getToday(context.clock), -PAST_DAY_COUNT).slice(0, 7)}-01`;
  const cached = buildsByRegion.get(region);
  if (cached?.firstDate === firstDate) return cached.build;

  const build = buildTimetables(region, firstDate);
  buildsByRegion.set(region, { firstDate, build });
  return build;
}

export async function getRouteTrips(context: AppContext, routeId: string): Promise<RouteTrips> {
  const { timetables } = await getTimetables(context);
  const route = timetables.routes.find(({ id }) => id === routeId);
  if (!route) throw createNotFoundError(`routeId "${routeId}" has no timetable`);
  const fromDate = getToday(context.clock);
  return expandRouteTrips(timetables.calendar, route, { fromDate, toDate: addDays(fromDate, ROUTE_TRIPS_DAY_COUNT) });
}

async function buildTimetables(region: Region, firstDate: ServiceDate): Promise<BuiltTimetables> {
  const stopIds = new Set(region.stops.flatMap((stop) => stop.boardingStopIds));
  const timetables = await compactTimetables(region.timetable, { stopIds, firstDate, dayCount: CALENDAR_DAY_COUNT });
  return { timetables, body: new EncodedJson(timetables) };
}
