import { computeDistanceM, type Coordinate } from '../../geo/index.js';
import { SECONDS_PER_DAY } from '../../routing/transit/calendar.js';
import { NO_TIME } from './gtfs-time.js';
import { orderStopTimes, type ReportTrip } from './order-stop-times.js';
import type { StopTime } from './read-stop-times.js';

/** A time this soon after the previous one, on the next day, has wrapped at midnight. */
const MAX_WRAP_GAP_SECONDS = 6 * 3600;

/**
 * Returns a trip's stop times with no empty or decreasing time, or undefined if the trip must be skipped.
 * Modifies the elements of `rawStopTimes`.
 */
export function repairStopTimes(
  rawStopTimes: StopTime[],
  stops: Coordinate[],
  report: ReportTrip,
): StopTime[] | undefined {
  const skipTrip = (description: string) => void report('skipped', description);

  const stopTimes = orderStopTimes(rawStopTimes, report);
  if (!stopTimes) return skipTrip('trips with different stop times under one stop_sequence');
  if (stopTimes.length < 2) return skipTrip('trips with fewer than two stop times');

  for (const stopTime of stopTimes) {
    if (stopTime.arrivalTime === NO_TIME) stopTime.arrivalTime = stopTime.departureTime;
    if (stopTime.departureTime === NO_TIME) stopTime.departureTime = stopTime.arrivalTime;
  }
  if (!hasTime(stopTimes[0]) || !hasTime(stopTimes[stopTimes.length - 1])) {
    return skipTrip('trips with no time at their first or last stop');
  }

  const timedStopTimes = stopTimes.filter(hasTime);
  if (findFirstDecrease(timedStopTimes) !== undefined && !repairDecreases(timedStopTimes, report)) {
    return skipTrip('trips whose times decrease with no unambiguous repair');
  }
  if (timedStopTimes.length < stopTimes.length) report('repaired', 'trips with empty times, interpolated by distance');
  interpolateTimes(stopTimes, stops);
  return stopTimes;
}

function hasTime(stopTime: StopTime): boolean {
  return stopTime.arrivalTime !== NO_TIME;
}

/** Returns the position of the first stop time with a time before the one that precedes it. */
function findFirstDecrease(stopTimes: StopTime[]): number | undefined {
  let previousTime = 0;
  for (let position = 0; position < stopTimes.length; position++) {
    const { arrivalTime, departureTime } = stopTimes[position];
    if (arrivalTime < previousTime || departureTime < arrivalTime) return position;
    previousTime = departureTime;
  }
  return undefined;
}

/** Returns whether the repair succeeded, and reports it only then. */
function repairDecreases(stopTimes: StopTime[], report: ReportTrip): boolean {
  const repairs: string[] = [];
  if (unwrapMidnight(stopTimes)) repairs.push('trips whose times wrap at midnight, continued past 24:00');
  if (removeNegativeDwells(stopTimes))
    repairs.push('trips that depart from a stop before arriving, given one time there');

  const decreasePosition = findFirstDecrease(stopTimes);
  if (decreasePosition !== undefined) {
    const outlier = findSoleOutlier(stopTimes, decreasePosition);
    if (!outlier) return false;
    outlier.arrivalTime = outlier.departureTime = NO_TIME;
    repairs.push('trips with one time out of order, interpolated by distance');
  }
  for (const description of repairs) report('repaired', description);
  return true;
}

function unwrapMidnight(stopTimes: StopTime[]): boolean {
  let hasWrapped = false;
  let previousTime = 0;
  for (const stopTime of stopTimes) {
    for (const field of ['arrivalTime', 'departureTime'] as const) {
      if (stopTime[field] + SECONDS_PER_DAY - previousTime <= MAX_WRAP_GAP_SECONDS) {
        stopTime[field] += SECONDS_PER_DAY;
        hasWrapped = true;
      }
      previousTime = stopTime[field];
    }
  }
  return hasWrapped;
}

/** Keeps the time that timetables publish: the departure, or the arrival at the last stop. */
function removeNegativeDwells(stopTimes: StopTime[]): boolean {
  const faultyStopTimes = stopTimes.filter(({ arrivalTime, departureTime }) => departureTime < arrivalTime);
  for (const stopTime of faultyStopTimes) {
    if (stopTime === stopTimes.at(-1)) stopTime.departureTime = stopTime.arrivalTime;
    else stopTime.arrivalTime = stopTime.departureTime;
  }
  return faultyStopTimes.length > 0;
}

/** Returns the intermediate stop time whose removal restores the order, if no other removal does. */
function findSoleOutlier(stopTimes: StopTime[], decreasePosition: number): StopTime | undefined {
  const positions = [decreasePosition - 1, decreasePosition].filter(
    (position) => findFirstDecrease(stopTimes.toSpliced(position, 1)) === undefined,
  );
  const isRepairable = positions.length === 1 && positions[0] > 0 && positions[0] < stopTimes.length - 1;
  return isRepairable ? stopTimes[positions[0]] : undefined;
}

function interpolateTimes(stopTimes: StopTime[], stops: Coordinate[]): void {
  let timedPosition = 0;
  for (let position = 1; position < stopTimes.length; position++) {
    if (!hasTime(stopTimes[position])) continue;
    if (position - timedPosition > 1) interpolateSpan(stopTimes.slice(timedPosition, position + 1), stops);
    timedPosition = position;
  }
}

/** Sets the times between the first and last elements of `span`. */
function interpolateSpan(span: StopTime[], stops: Coordinate[]): void {
  const distancesM = [0];
  for (let index = 1; index < span.length; index++) {
    const hopM = computeDistanceM(stops[span[index - 1].stopIndex], stops[span[index].stopIndex]);
    distancesM.push(distancesM[index - 1] + hopM);
  }
  const lastIndex = span.length - 1;
  const startTime = span[0].departureTime;
  const durationSeconds = span[lastIndex].arrivalTime - startTime;
  for (let index = 1; index < lastIndex; index++) {
    const fraction = distancesM[index] / (distancesM[lastIndex] || 1);
    span[index].arrivalTime = span[index].departureTime = startTime + Math.round(durationSeconds * fraction);
  }
}
