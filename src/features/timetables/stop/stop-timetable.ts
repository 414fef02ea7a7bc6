import { listScheduledDepartures, type Departure, type Timetables } from '@/features/departures';
import { sortRoutes, type Stop } from '@/features/stops';
import { addDays, getLondonDate, getLondonEpochMs, getLondonTime, type LocalDate } from '@/shared/time/london-time';

export interface RouteFilter {
  /** The route number, or the operator for routes with none. */
  label: string;
  routeIds: string[];
}

export interface HourGroup {
  /** "08". */
  hour: string;
  departures: Departure[];
}

/** One filter per route number that serves the stop, in natural order. */
export function listRouteFilters({ routes }: Timetables, stop: Stop): RouteFilter[] {
  const stopRoutes = sortRoutes(
    routes.filter((route) => route.stops.some(({ id }) => stop.boardingStopIds.includes(id))),
  );
  const labels = new Set(stopRoutes.map((route) => route.number || route.operator));
  return [...labels].map((label) => ({
    label,
    routeIds: stopRoutes.filter((route) => (route.number || route.operator) === label).map((route) => route.id),
  }));
}

export function filterRoutes(timetables: Timetables, filter: RouteFilter | undefined): Timetables {
  return filter
    ? { ...timetables, routes: timetables.routes.filter((route) => filter.routeIds.includes(route.id)) }
    : timetables;
}

/** The departures from midnight to midnight, so a Friday trip at 24:30 is listed on Saturday. */
export function listDayDepartures(timetables: Timetables, stop: Stop, date: LocalDate): Departure[] {
  const window = { startMs: getLondonEpochMs(date, '00:00'), endMs: getLondonEpochMs(addDays(date, 1), '00:00') };
  return listScheduledDepartures(timetables, stop, window);
}

export function findNextRunningDate(timetables: Timetables, stop: Stop, date: LocalDate): LocalDate | undefined {
  const [departure] = listScheduledDepartures(timetables, stop, { startMs: getLondonEpochMs(date, '00:00'), limit: 1 });
  return departure && getLondonDate(departure.scheduled);
}

export function groupByHour(departures: Departure[]): HourGroup[] {
  const groups: HourGroup[] = [];
  for (const departure of departures) {
    const hour = getLondonTime(departure.scheduled).slice(0, 2);
    const group = groups.at(-1);
    if (group?.hour === hour) group.departures.push(departure);
    else groups.push({ hour, departures: [departure] });
  }
  return groups;
}
