import type { Finding } from '../findings.js';
import { NO_TIME } from './gtfs-time.js';
import type { StopTime } from './read-stop-times.js';

/** A longer gap where `stop_sequence` restarts suggests two trips under one `trip_id`. */
const MAX_RESTART_GAP_SECONDS = 15 * 60;

export type ReportTrip = (kind: Finding['kind'], description: string) => void;

/** Returns a trip's rows in calling order, or undefined if that order is ambiguous. */
export function orderStopTimes(rows: StopTime[], report: ReportTrip): StopTime[] | undefined {
  const stopTimes = rows
    .toSorted((first, second) => first.sequence - second.sequence)
    .filter((stopTime, index, sorted) => index === 0 || !isSameCall(stopTime, sorted[index - 1]));

  if (stopTimes.every(({ sequence }, index) => index === 0 || sequence > stopTimes[index - 1].sequence)) {
    if (stopTimes.length < rows.length) report('repaired', 'trips with a repeated row, read once');
    return stopTimes;
  }
  // Some converters restart stop_sequence after 100 stops. The times then confirm the order of the rows.
  if (!rows.every((row, index) => index === 0 || isContinuation(rows[index - 1], row))) return undefined;
  report('repaired', 'trips whose stop_sequence repeats, ordered by their rows and times');
  return rows.map((row, index) => ({ ...row, sequence: index + 1 }));
}

function isSameCall(first: StopTime, second: StopTime): boolean {
  return (
    first.sequence === second.sequence &&
    first.stopIndex === second.stopIndex &&
    first.departureTime === second.departureTime
  );
}

function isContinuation(previous: StopTime, next: StopTime): boolean {
  const gapSeconds = next.arrivalTime - previous.departureTime;
  if (previous.departureTime === NO_TIME || gapSeconds < 0) return false;
  return next.sequence > previous.sequence || gapSeconds <= MAX_RESTART_GAP_SECONDS;
}
