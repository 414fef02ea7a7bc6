import { getOrInsert, memoizeByObject } from '../../collections/maps.js';
import { formatInstant, SECONDS_PER_DAY } from '../../routing/transit/calendar.js';
import type { LiveTrip, LiveUpdates } from '../../routing/transit/live-updates.js';
import { getServiceDay, getTimetableDayNumber, type ServiceDay } from '../../routing/transit/service-days.js';
import { getDepartureTime, getHeadsign, getStopIndexesById, type Timetable } from '../../routing/transit/timetable.js';
import { MAX_DEVIATION_SECONDS } from '../live/live-trip.js';
import { DEPARTURE_RULES } from '../live/rules.js';
import type { Departure } from './schemas.js';
import { describeTrip } from './trip-detail.js';

export interface BoardQuery {
  stopId: string;
  /** The GTFS stops that make up the stop, such as a station's platforms. */
  boardingStopIds: string[];
  /** Epoch seconds. */
  startTime: number;
  limit: number;
}

/** A trip's call at a stop where travellers may board. */
interface Call {
  tripIndex: number;
  serviceIndex: number;
  position: number;
  departureTime: number;
}

interface DatedCall {
  call: Call;
  serviceDay: ServiceDay;
  liveTrip: LiveTrip | undefined;
  /** Epoch seconds: expected where live, otherwise scheduled. */
  time: number;
}

/** Returns a stop's next departures in order of expected time, continuing onto later days. */
export function listStopDepartures(timetable: Timetable, liveUpdates: LiveUpdates, query: BoardQuery): Departure[] {
  const { startTime, limit } = query;
  const calls = new Array<Call>().concat(...query.boardingStopIds.map((stopId) => getCalls(timetable, stopId)));
  if (calls.length === 0) return [];

  const today = getTimetableDayNumber(timetable, startTime);
  const latestCallTime = calls.reduce((latest, call) => Math.max(latest, call.departureTime), 0);
  const firstDay = today - Math.ceil((latestCallTime + MAX_DEVIATION_SECONDS) / SECONDS_PER_DAY);

  const board: DatedCall[] = [];
  // Once there are `limit` candidates, no call later than all of them can be on the board.
  let cutoffTime = Infinity;
  for (let dayNumber = firstDay; dayNumber <= today + DEPARTURE_RULES.lookaheadDays; dayNumber++) {
    const serviceDay = getServiceDay(timetable, dayNumber);
    const liveTrips = liveUpdates.get(serviceDay.date);
    if (!liveTrips && serviceDay.origin > cutoffTime) break;

    for (const call of calls) {
      if (!serviceDay.activeServices[call.serviceIndex]) continue;
      const liveTrip = liveTrips?.get(call.tripIndex);
      const isLive = liveTrip?.stopStatuses[call.position] === 'live';
      const time = serviceDay.origin + (isLive ? liveTrip.departureTimes[call.position] : call.departureTime);
      if (time < startTime || time > cutoffTime) continue;
      board.push({ call, serviceDay, liveTrip, time });
      if (board.length === limit) cutoffTime = Math.max(...board.map((candidate) => candidate.time));
    }
  }
  return board
    .sort((a, b) => a.time - b.time || compareTripIds(timetable, a.call, b.call))
    .slice(0, limit)
    .map((datedCall) => describeDeparture(timetable, query.stopId, datedCall));
}

/** Breaks ties in the same way as the app's offline board. */
function compareTripIds({ trips }: Timetable, a: Call, b: Call): number {
  if (a.tripIndex === b.tripIndex) return a.position - b.position;
  return trips[a.tripIndex].id < trips[b.tripIndex].id ? -1 : 1;
}

const getCallsByStopIndex = memoizeByObject<Timetable, Map<number, Call[]>>(() => new Map());

/** Lists a stop's calls on first use, so that a new import causes no long pause. */
function getCalls(timetable: Timetable, stopId: string): Call[] {
  const stopIndex = getStopIndexesById(timetable).get(stopId);
  if (stopIndex === undefined) return [];
  return getOrInsert(getCallsByStopIndex(timetable), stopIndex, () => listCalls(timetable, stopIndex));
}

function listCalls(timetable: Timetable, stopIndex: number): Call[] {
  const calls: Call[] = [];
  for (const { stopIndexes, canBoard, tripIndexes } of timetable.patterns) {
    // Nothing departs from a trip's last stop.
    for (let position = 0; position < stopIndexes.length - 1; position++) {
      if (stopIndexes[position] !== stopIndex || !canBoard[position]) continue;
      for (const tripIndex of tripIndexes) {
        const trip = timetable.trips[tripIndex];
        const departureTime = getDepartureTime(timetable, trip, position);
        calls.push({ tripIndex, serviceIndex: trip.serviceIndex, position, departureTime });
      }
    }
  }
  return calls.sort((a, b) => a.departureTime - b.departureTime);
}

function describeDeparture(
  timetable: Timetable,
  stopId: string,
  { call, serviceDay, liveTrip, time }: DatedCall,
): Departure {
  const trip = timetable.trips[call.tripIndex];
  const status = liveTrip?.stopStatuses[call.position];
  return {
    stopId,
    ...describeTrip(timetable, trip, serviceDay.date),
    stopPosition: call.position,
    platform: timetable.stops[timetable.patterns[trip.patternIndex].stopIndexes[call.position]].platformCode,
    destination: getHeadsign(timetable, trip, call.position),
    scheduled: formatInstant(serviceDay.origin + call.departureTime),
    expected: status === 'live' ? formatInstant(time) : undefined,
    isLive: status === 'live',
    isCancelled: liveTrip?.isCancelled === true || status === 'skipped',
  };
}
