/**
 * Europe/London wall-clock conversions. They apply the British Summer Time rule directly because Hermes's `Intl` has
 * time-zone bugs, and they never depend on the phone's own zone.
 */

/** Epoch milliseconds or an ISO 8601 date-time with an offset. */
export type Instant = number | string;
/** `YYYY-MM-DD`. */
export type LocalDate = string;
/** `HH:mm`. */
export type LocalTime = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MARCH = 2;
const OCTOBER = 9;

export function getEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/** The clocks change at 01:00 UTC on the last Sunday of the month, which has 31 days in both cases. */
function getTransitionMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex, 31, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function getOffsetMs(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  return epochMs >= getTransitionMs(year, MARCH) && epochMs < getTransitionMs(year, OCTOBER) ? HOUR_MS : 0;
}

function formatWallClock(instant: Instant): string {
  const epochMs = getEpochMs(instant);
  return new Date(epochMs + getOffsetMs(epochMs)).toISOString();
}

export function getLondonDate(instant: Instant): LocalDate {
  return formatWallClock(instant).slice(0, 10);
}

/** Rounds down to the minute. */
export function getLondonTime(instant: Instant): LocalTime {
  return formatWallClock(instant).slice(11, 16);
}

/** A repeated time (October) resolves to its first occurrence, and a skipped time (March) to one hour later. */
export function getLondonEpochMs(date: LocalDate, time: LocalTime): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return wallClockMs - getOffsetMs(wallClockMs - HOUR_MS);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** The difference between two times as they are displayed, each rounded down to the minute. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor(getEpochMs(end) / MINUTE_MS) - Math.floor(getEpochMs(start) / MINUTE_MS);
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
