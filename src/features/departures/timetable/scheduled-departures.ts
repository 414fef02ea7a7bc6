import type { Departure, PatternTrip, RouteTimetable, TimetablePattern, Timetables } from '../types';
import { canBoardAt, getDepartureTime, listPatternStops } from './pattern';
import { getServiceDate, isServiceRunning, toEpochMs } from './service-calendar';

interface BoardingStop {
  id: string;
  boardingStopIds: string[];
}

interface TimeWindow {
  startMs: number;
  /** Exclusive. */
  endMs?: number;
  limit?: number;
}

/** A trip's call at a stop where travellers may board. */
interface Call {
  route: RouteTimetable;
  pattern: TimetablePattern;
  trip: PatternTrip;
  position: number;
  platform?: string;
  departureTime: number;
}

interface DatedCall {
  call: Call;
  dayIndex: number;
  timeMs: number;
}

/** Lists a stop's departures from the cached timetable, in the same form and order as GET /departures. */
export function listScheduledDepartures(
  { calendar, routes }: Timetables,
  stop: BoardingStop,
  { startMs, endMs = Infinity, limit = Infinity }: TimeWindow,
): Departure[] {
  const calls = routes.flatMap((route) => listCalls(route, stop.boardingStopIds));
  const latestCallTime = calls.reduce((latest, call) => Math.max(latest, call.departureTime), 0);

  let board: DatedCall[] = [];
  for (let dayIndex = 0; dayIndex < calendar.origins.length; dayIndex++) {
    if (toEpochMs(calendar, dayIndex, latestCallTime) < startMs) continue;
    if (toEpochMs(calendar, dayIndex, 0) > (board[limit - 1]?.timeMs ?? endMs)) break;

    const callsOfDay = calls
      .filter((call) => isServiceRunning(calendar, call.trip.serviceIndex, dayIndex))
      .map((call) => ({ call, dayIndex, timeMs: toEpochMs(calendar, dayIndex, call.departureTime) }))
      .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
    board = [...board, ...callsOfDay].sort(compareCalls).slice(0, limit);
  }

  return board.map(({ call: { route, pattern, trip, position, platform }, dayIndex, timeMs }) => ({
    stopId: stop.id,
    tripId: trip.id,
    serviceDate: getServiceDate(calendar, dayIndex),
    routeId: route.id,
    routeNumber: route.number,
    routeColor: route.color,
    mode: route.mode,
    stopPosition: position,
    platform,
    destination: pattern.stopHeadsigns?.[position] || trip.headsign,
    scheduled: new Date(timeMs).toISOString(),
    isLive: false,
    isCancelled: false,
  }));
}

function listCalls(route: RouteTimetable, stopIds: string[]): Call[] {
  if (!route.stops.some((stop) => stopIds.includes(stop.id))) return [];
  return route.patterns.flatMap((pattern) =>
    listPatternStops(route, pattern).flatMap(({ id, platform }, position) => {
      if (!stopIds.includes(id) || !canBoardAt(pattern, position)) return [];
      return pattern.trips.map((trip) => ({
        route,
        pattern,
        trip,
        position,
        platform,
        departureTime: getDepartureTime(pattern, trip, position),
      }));
    }),
  );
}

function compareCalls(a: DatedCall, b: DatedCall): number {
  if (a.timeMs !== b.timeMs) return a.timeMs - b.timeMs;
  if (a.call.trip === b.call.trip) return a.call.position - b.call.position;
  return a.call.trip.id < b.call.trip.id ? -1 : 1;
}
