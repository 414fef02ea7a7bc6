import { computeDistanceM, type Coordinate } from '../../geo/index.js';
import type { TimetableRoute } from '../../routing/transit/timetable.js';
import type { StopTime } from './read-stop-times.js';

const MAX_SPEED_M_PER_SECOND = { bus: 35, train: 90 };
/** Allows for times that are rounded to the minute, or repeated from the last timing point. */
const DISTANCE_TOLERANCE_M = 5000;

/** Returns whether the whole trip, or a run of stops that share one time, is faster than the vehicle can be. */
export function hasImpossibleTimes(stopTimes: StopTime[], stops: Coordinate[], mode: TimetableRoute['mode']): boolean {
  function isTooFast(from: StopTime, to: StopTime): boolean {
    const reachM = (to.arrivalTime - from.departureTime) * MAX_SPEED_M_PER_SECOND[mode];
    return computeDistanceM(stops[from.stopIndex], stops[to.stopIndex]) > reachM + DISTANCE_TOLERANCE_M;
  }

  let runStart = stopTimes[0];
  for (let position = 1; position < stopTimes.length; position++) {
    const stopTime = stopTimes[position];
    if (stopTime.arrivalTime === runStart.departureTime && isTooFast(runStart, stopTime)) return true;
    if (stopTime.departureTime > runStart.departureTime) runStart = stopTime;
  }
  return isTooFast(stopTimes[0], stopTimes[stopTimes.length - 1]);
}
