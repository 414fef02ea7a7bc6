import { computeDistanceM } from '../../geo/index.js';
import { SECONDS_PER_DAY, type ServiceDate } from './calendar.js';
import { applySkippedStops, type CallSequence } from './call-sequences.js';
import type { LiveUpdates } from './live-updates.js';
import { getServiceDay, getTimetableDayNumber, type ServiceDay } from './service-days.js';
import { getArrivalTime, getDepartureTime, type Timetable } from './timetable.js';

/** One trip on one service date, with live data applied. */
export interface DatedTrip {
  tripIndex: number;
  serviceDate: ServiceDate;
  /** Epoch seconds that the times count from. */
  origin: number;
  calls: CallSequence;
  /** The trip's times start at `firstTimeIndex` in these arrays. */
  arrivalTimes: Int32Array;
  departureTimes: Int32Array;
  firstTimeIndex: number;
}

/**
 * A dated trip, followed by those that its vehicle continues as. A passenger boards on the first and may alight on
 * any, so staying aboard is an ordinary ride to the search.
 */
export type Run = DatedTrip[];

interface Period {
  timetable: Timetable;
  /** Epoch seconds. */
  fromTime: number;
  toTime: number;
}

export interface RunInput extends Period {
  callSequences: CallSequence[];
  liveUpdates: LiveUpdates;
  isStepFree: boolean;
}

const MAX_TRIPS_PER_RUN = 3;
/** Beyond these, consecutive trips of a block are separated by a break or by running empty. */
const MAX_LAYOVER_SECONDS = 15 * 60;
const MAX_LAYOVER_DISTANCE_M = 150;
/** A long-distance trip can still be running two days after its service date. */
const MAX_TRIP_DAYS = 2;

/** Returns the runs that are on the road at some time between `fromTime` and `toTime`. */
export function listRuns(input: RunInput): Run[] {
  const datedTrips = listServiceDays(input).flatMap((serviceDay) => listDatedTrips(input, serviceDay));
  const continuations = findContinuations(input.timetable, datedTrips);
  return datedTrips.map((datedTrip) => {
    const run = [datedTrip];
    let next = continuations.get(datedTrip);
    for (; next && run.length < MAX_TRIPS_PER_RUN; next = continuations.get(next)) run.push(next);
    return run;
  });
}

/** Tells whether any trip that calls at one of `stopIndexes` is scheduled to be on the road during the period. */
export function hasScheduledTrip(period: Period, stopIndexes: Set<number>): boolean {
  const { timetable, fromTime, toTime } = period;
  const trips = timetable.patterns
    .filter((pattern) => pattern.stopIndexes.some((stopIndex) => stopIndexes.has(stopIndex)))
    .flatMap((pattern) => pattern.tripIndexes.map((tripIndex) => timetable.trips[tripIndex]));
  return listServiceDays(period).some(({ origin, activeServices }) =>
    trips.some(
      (trip) =>
        activeServices[trip.serviceIndex] &&
        origin + getDepartureTime(timetable, trip, 0) <= toTime &&
        origin + getArrivalTime(timetable, trip, timetable.patterns[trip.patternIndex].stopIndexes.length - 1) >=
          fromTime,
    ),
  );
}

/** Returns the service days whose trips can be on the road during the period. */
function listServiceDays({ timetable, fromTime, toTime }: Period): ServiceDay[] {
  const firstDayNumber = getTimetableDayNumber(timetable, fromTime) - MAX_TRIP_DAYS;
  const dayCount = getTimetableDayNumber(timetable, toTime) - firstDayNumber + 1;
  return Array.from({ length: dayCount }, (_, index) => getServiceDay(timetable, firstDayNumber + index));
}

function listDatedTrips(input: RunInput, { date: serviceDate, origin, activeServices }: ServiceDay): DatedTrip[] {
  const { timetable, callSequences, isStepFree, fromTime, toTime } = input;
  const liveTrips = input.liveUpdates.get(serviceDate);
  const datedTrips: DatedTrip[] = [];

  timetable.trips.forEach((trip, tripIndex) => {
    if (!activeServices[trip.serviceIndex] || !trip.isPlannable) return;
    if (isStepFree && trip.wheelchairAccess === 'inaccessible') return;
    const liveTrip = liveTrips?.get(tripIndex);
    if (liveTrip?.isCancelled) return;

    const calls = callSequences[tripIndex];
    const { arrivalTimes, departureTimes } = liveTrip ?? timetable;
    const start = liveTrip ? 0 : trip.firstStopTimeIndex;
    const end = start + calls.nodes.length;
    if (origin + arrivalTimes[end - 1] < fromTime || origin + departureTimes[start] > toTime) return;
    datedTrips.push({
      tripIndex,
      serviceDate,
      origin,
      calls: liveTrip ? applySkippedStops(calls, liveTrip) : calls,
      arrivalTimes,
      departureTimes,
      firstTimeIndex: start,
    });
  });
  return datedTrips;
}

export function getStartTime({ origin, departureTimes, firstTimeIndex }: DatedTrip): number {
  return origin + departureTimes[firstTimeIndex];
}

function getLayoverSeconds(from: DatedTrip, to: DatedTrip): number {
  return getStartTime(to) - (from.origin + from.arrivalTimes[from.firstTimeIndex + from.calls.nodes.length - 1]);
}

/** Maps a dated trip to the one that passengers can stay aboard for, by `block_id` or by `transfers.txt`. */
function findContinuations(timetable: Timetable, datedTrips: DatedTrip[]): Map<DatedTrip, DatedTrip> {
  const continuations = new Map<DatedTrip, DatedTrip>();
  const lastTripsByBlock = new Map<string, DatedTrip>();
  const getBlockId = ({ tripIndex }: DatedTrip) => timetable.trips[tripIndex].blockId ?? '';
  for (const next of datedTrips.filter(getBlockId).sort((a, b) => getStartTime(a) - getStartTime(b))) {
    const blockId = getBlockId(next);
    const previous = lastTripsByBlock.get(blockId);
    if (previous && canStayAboard(timetable, previous, next)) continuations.set(previous, next);
    lastTripsByBlock.set(blockId, next);
  }

  if (timetable.inSeatTransferRules.length === 0) return continuations;
  const datedTripsByIndex: DatedTrip[][] = timetable.trips.map(() => []);
  for (const datedTrip of datedTrips) datedTripsByIndex[datedTrip.tripIndex].push(datedTrip);
  for (const { fromTripIndex, toTripIndex, isAllowed } of timetable.inSeatTransferRules) {
    for (const previous of datedTripsByIndex[fromTripIndex]) {
      const next = datedTripsByIndex[toTripIndex].find((candidate) => getLayoverSeconds(previous, candidate) >= 0);
      if (!next || getLayoverSeconds(previous, next) > SECONDS_PER_DAY / 2) continue;
      if (isAllowed) continuations.set(previous, next);
      else if (continuations.get(previous) === next) continuations.delete(previous);
    }
  }
  return continuations;
}

function canStayAboard(timetable: Timetable, previous: DatedTrip, next: DatedTrip): boolean {
  const layoverSeconds = getLayoverSeconds(previous, next);
  if (layoverSeconds < 0 || layoverSeconds > MAX_LAYOVER_SECONDS) return false;
  const [previousStops, nextStops] = [previous, next].map(
    ({ tripIndex }) => timetable.patterns[timetable.trips[tripIndex].patternIndex].stopIndexes,
  );
  const lastStop = timetable.stops[previousStops[previousStops.length - 1]];
  return computeDistanceM(lastStop, timetable.stops[nextStops[0]]) <= MAX_LAYOVER_DISTANCE_M;
}
