import { setImmediate } from 'node:timers/promises';
import { getOrInsert } from '../../collections/maps.js';
import { addDays, getServiceDateOrigin, isServiceActive, type ServiceDate } from '../../routing/transit/calendar.js';
import {
  getArrivalTime,
  getDepartureTime,
  type Pattern,
  type Timetable,
  type Trip,
} from '../../routing/transit/timetable.js';
import { groupByDirection } from './directions.js';
import type { RouteTimetable, TimetablePattern, Timetables, Timing } from './schemas.js';

interface CompactOptions {
  /** Only patterns that call at one of these GTFS stops are included. */
  stopIds: Set<string>;
  firstDate: ServiceDate;
  dayCount: number;
}

/** Collects distinct values and gives each an index. */
class ValueTable<Value> {
  readonly values: Value[] = [];
  private readonly indexesByJson = new Map<string, number>();

  add(value: Value): number {
    return getOrInsert(this.indexesByJson, JSON.stringify(value), () => this.values.push(value) - 1);
  }
}

/** Returns a trip's index in the calendar's services, or undefined if it runs on none of the calendar's dates. */
type FindServiceIndex = (trip: Trip) => number | undefined;

/** Encodes the timetable as patterns, timings and start times, yielding to other requests between routes. */
export async function compactTimetables(timetable: Timetable, options: CompactOptions): Promise<Timetables> {
  const { stopIds, firstDate, dayCount } = options;
  const dates = Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
  const services = new ValueTable<string>();
  const serviceIndexes = new Map<number, number | undefined>();
  const findServiceIndex: FindServiceIndex = ({ serviceIndex }) => {
    if (!serviceIndexes.has(serviceIndex)) {
      const flags = dates.map((date) => Number(isServiceActive(timetable.services[serviceIndex], date))).join('');
      const runningDays = flags.slice(0, flags.lastIndexOf('1') + 1);
      serviceIndexes.set(serviceIndex, runningDays ? services.add(runningDays) : undefined);
    }
    return serviceIndexes.get(serviceIndex);
  };

  const localPatterns = timetable.patterns.filter((pattern) =>
    pattern.stopIndexes.some((stopIndex) => stopIds.has(timetable.stops[stopIndex].id)),
  );
  const routes: RouteTimetable[] = [];
  for (const routeIndex of new Set(localPatterns.map((pattern) => pattern.routeIndex))) {
    await setImmediate();
    const patterns = localPatterns.filter(
      (pattern) =>
        pattern.routeIndex === routeIndex &&
        pattern.tripIndexes.some((tripIndex) => findServiceIndex(timetable.trips[tripIndex]) !== undefined),
    );
    if (patterns.length > 0) routes.push(compactRoute(timetable, patterns, findServiceIndex));
  }

  const runningDayCount = services.values.reduce((count, runningDays) => Math.max(count, runningDays.length), 0);
  const origins = dates.slice(0, runningDayCount).map((date) => getServiceDateOrigin(date, timetable.timeZone));
  return { calendar: { firstDate, origins, services: services.values }, routes };
}

function compactRoute(timetable: Timetable, patterns: Pattern[], findServiceIndex: FindServiceIndex): RouteTimetable {
  const { id, number, name, operator, mode, color } = timetable.routes[patterns[0].routeIndex];
  const directions = groupByDirection(timetable, patterns);
  const stopIndexes = [...new Set(patterns.flatMap((pattern) => pattern.stopIndexes))];
  return {
    id,
    number,
    name,
    operator,
    mode,
    color,
    directions: directions.map((direction) => direction.name),
    stops: stopIndexes.map((stopIndex) => {
      const stop = timetable.stops[stopIndex];
      return { id: stop.id, name: stop.name, platform: stop.platformCode };
    }),
    patterns: directions.flatMap((direction, directionIndex) =>
      direction.patterns.map((pattern) => ({
        directionIndex,
        stopIndexes: pattern.stopIndexes.map((stopIndex) => stopIndexes.indexOf(stopIndex)),
        noPickupPositions: listFalsePositions(pattern.canBoard),
        noDropOffPositions: listFalsePositions(pattern.canAlight),
        stopHeadsigns: pattern.stopHeadsigns,
        ...compactTrips(timetable, pattern, findServiceIndex),
      })),
    ),
  };
}

function listFalsePositions(flags: boolean[]): number[] {
  return flags.flatMap((flag, position) => (flag ? [] : [position]));
}

function compactTrips(
  timetable: Timetable,
  pattern: Pattern,
  findServiceIndex: FindServiceIndex,
): Pick<TimetablePattern, 'timings' | 'trips'> {
  const timings = new ValueTable<Timing>();
  const trips = pattern.tripIndexes.flatMap((tripIndex) => {
    const trip = timetable.trips[tripIndex];
    const serviceIndex = findServiceIndex(trip);
    if (serviceIndex === undefined) return [];

    const startTime = getDepartureTime(timetable, trip, 0);
    const departureOffsets = pattern.stopIndexes.map(
      (_, position) => getDepartureTime(timetable, trip, position) - startTime,
    );
    const arrivalOffsets = pattern.stopIndexes.map(
      (_, position) => getArrivalTime(timetable, trip, position) - startTime,
    );
    const hasDwellTime = arrivalOffsets.some((offset, position) => offset !== departureOffsets[position]);
    const timingIndex = timings.add({ departureOffsets, arrivalOffsets: hasDwellTime ? arrivalOffsets : undefined });
    return [{ id: trip.id, headsign: trip.headsign, startTime, timingIndex, serviceIndex }];
  });
  return { timings: timings.values, trips };
}
