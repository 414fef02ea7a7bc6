import type { LiveTrip } from '../../routing/transit/live-updates.js';
import type { Timetable } from '../../routing/transit/timetable.js';
import type { StopEvent, StopUpdate, TripUpdate } from './feed-message.js';
import type { UnmatchedReason } from './schemas.js';
import type { TripRun } from './trip-matcher.js';

/** A larger deviation from the timetable means that the update has the wrong day or unit. */
export const MAX_DEVIATION_SECONDS = 6 * 3600;

/** A trip's timetable on one service date. The arrays are indexed by stop position. */
interface Schedule {
  origin: number;
  stopIds: string[];
  stopSequences: number[];
  arrivalTimes: Int32Array;
  departureTimes: Int32Array;
}

/** Applies a TripUpdate to a trip's scheduled times. `messageTime` is in epoch seconds. */
export function buildLiveTrip(
  timetable: Timetable,
  run: TripRun,
  update: TripUpdate,
  messageTime: number,
): LiveTrip | UnmatchedReason {
  const schedule = readSchedule(timetable, run);
  const liveTrip: LiveTrip = {
    isCancelled: update.relationship === 'cancelled',
    stopStatuses: schedule.stopIds.map(() => 'scheduled'),
    arrivalTimes: schedule.arrivalTimes.slice(),
    departureTimes: schedule.departureTimes.slice(),
  };
  if (liveTrip.isCancelled) return liveTrip;

  const updatesByPosition = locateStopUpdates(schedule, update.stopUpdates, messageTime);
  if (update.stopUpdates.length > 0 && updatesByPosition.size === 0) return 'unknown_stop';

  const predictedPositions = new Set<number>();
  let delay = update.delay;
  for (let position = 0; position < schedule.stopIds.length; position++) {
    const stopUpdate = updatesByPosition.get(position);
    let arrivalDelay = delay;
    if (stopUpdate?.relationship === 'noData') delay = undefined;
    if (stopUpdate?.relationship === 'scheduled') {
      const statedArrival = computeDelay(stopUpdate.arrival, schedule.origin + schedule.arrivalTimes[position]);
      const statedDeparture = computeDelay(stopUpdate.departure, schedule.origin + schedule.departureTimes[position]);
      if ((statedArrival ?? statedDeparture) !== undefined) predictedPositions.add(position);
      arrivalDelay = statedArrival ?? statedDeparture ?? delay;
      delay = statedDeparture ?? arrivalDelay;
    }
    if (delay !== undefined && arrivalDelay !== undefined) {
      if (Math.max(Math.abs(delay), Math.abs(arrivalDelay)) > MAX_DEVIATION_SECONDS) return 'implausible_time';
      liveTrip.stopStatuses[position] = 'live';
      liveTrip.arrivalTimes[position] += arrivalDelay;
      liveTrip.departureTimes[position] += delay;
    }
    if (stopUpdate?.relationship === 'skipped') liveTrip.stopStatuses[position] = 'skipped';
  }
  removeTimeReversals(liveTrip, predictedPositions);
  return liveTrip;
}

function readSchedule(timetable: Timetable, { tripIndex, serviceDay }: TripRun): Schedule {
  const { patternIndex, firstStopTimeIndex } = timetable.trips[tripIndex];
  const { stopIndexes, stopSequences } = timetable.patterns[patternIndex];
  const endIndex = firstStopTimeIndex + stopIndexes.length;
  return {
    origin: serviceDay.origin,
    stopIds: stopIndexes.map((stopIndex) => timetable.stops[stopIndex].id),
    stopSequences,
    arrivalTimes: timetable.arrivalTimes.subarray(firstStopTimeIndex, endIndex),
    departureTimes: timetable.departureTimes.subarray(firstStopTimeIndex, endIndex),
  };
}

/** `time` takes precedence over `delay`, as the GTFS-Realtime reference requires. */
function computeDelay(event: StopEvent | undefined, scheduledTime: number): number | undefined {
  return event?.time === undefined ? event?.delay : event.time - scheduledTime;
}

function locateStopUpdates(
  schedule: Schedule,
  stopUpdates: StopUpdate[],
  messageTime: number,
): Map<number, StopUpdate> {
  const updatesByPosition = new Map<number, StopUpdate>();
  let previousPosition: number | undefined;
  for (const stopUpdate of stopUpdates) {
    const position = findPosition(schedule, stopUpdate, previousPosition, messageTime);
    if (position === undefined) continue;
    updatesByPosition.set(position, stopUpdate);
    previousPosition = position;
  }
  return updatesByPosition;
}

function findPosition(
  schedule: Schedule,
  { stopSequence, stopId, arrival, departure }: StopUpdate,
  previousPosition: number | undefined,
  messageTime: number,
): number | undefined {
  const sequencePosition = stopSequence === undefined ? -1 : schedule.stopSequences.indexOf(stopSequence);
  // Some publishers number stops differently from their own timetable, so stop_id wins when the two disagree.
  // A stop_id that the trip does not have is a change of platform.
  if (stopId === undefined || schedule.stopIds[sequencePosition] === stopId || !schedule.stopIds.includes(stopId)) {
    return sequencePosition === -1 ? undefined : sequencePosition;
  }

  const positions = schedule.stopIds.flatMap((id, position) => (id === stopId ? [position] : []));
  if (previousPosition !== undefined)
    return positions.find((position) => position > previousPosition) ?? positions.at(-1);

  const event = departure ?? arrival;
  const targetTime = (event?.time ?? messageTime) - (event?.delay ?? 0) - schedule.origin;
  const computeGap = (position: number) => Math.abs(schedule.departureTimes[position] - targetTime);
  return positions.sort((a, b) => computeGap(a) - computeGap(b))[0];
}

/**
 * Makes the times non-decreasing, as the router requires. A stated prediction wins over a derived time, and of two
 * contradictory predictions the earlier wins, because a traveller who is too early still catches the bus.
 */
function removeTimeReversals({ arrivalTimes, departureTimes }: LiveTrip, predictedPositions: Set<number>): void {
  let nextPredictedTime = Infinity;
  for (let position = arrivalTimes.length - 1; position >= 0; position--) {
    departureTimes[position] = Math.min(departureTimes[position], nextPredictedTime);
    arrivalTimes[position] = Math.min(arrivalTimes[position], departureTimes[position]);
    if (predictedPositions.has(position)) nextPredictedTime = arrivalTimes[position];
  }
  for (let position = 1; position < arrivalTimes.length; position++) {
    arrivalTimes[position] = Math.max(arrivalTimes[position], departureTimes[position - 1]);
    departureTimes[position] = Math.max(departureTimes[position], arrivalTimes[position]);
  }
}
