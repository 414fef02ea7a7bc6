import { formatCount } from '../text/format-count';
import {
  countDaysBetween,
  getEpochMs,
  getLondonDate,
  getLondonTime,
  getWeekdayIndex,
  MINUTE_MS,
  type Instant,
  type LocalDate,
} from './london-time';

const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "08:45", rounded down: for departures and timestamps. */
export function formatTime(instant: Instant): string {
  return getLondonTime(instant);
}

/** "09:03", rounded up: for arrivals. */
export function formatArrivalTime(instant: Instant): string {
  return getLondonTime(Math.ceil(getEpochMs(instant) / MINUTE_MS) * MINUTE_MS);
}

/** "Friday". */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? '';
}

function formatMonth(date: LocalDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "6 January". */
export function formatDayAndMonth(date: LocalDate): string {
  return `${Number(date.slice(8))} ${formatMonth(date)}`;
}

/** "Wednesday 6 January". */
export function formatLongDate(date: LocalDate): string {
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** "Wed 6 Jan". */
export function formatShortDate(date: LocalDate): string {
  return `${formatWeekday(date).slice(0, 3)} ${Number(date.slice(8))} ${formatMonth(date).slice(0, 3)}`;
}

/** "Today", "Tomorrow", "Yesterday" or "Wed 6 Jan". */
export function formatRelativeDate(date: LocalDate, nowMs: number): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(getLondonDate(nowMs), date)] ?? formatShortDate(date);
}

/** As `formatRelativeDate`, for the middle of a sentence: "today", "tomorrow" or "Wed 6 Jan". */
export function formatInlineDate(date: LocalDate, nowMs: number): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(getLondonDate(nowMs), date)]?.toLowerCase() ?? formatShortDate(date);
}

/** "Today, 08:41" or "Wed 6 Jan, 08:41". */
export function formatDateTime(instant: Instant, nowMs: number): string {
  return `${formatRelativeDate(getLondonDate(instant), nowMs)}, ${formatTime(instant)}`;
}

/** "17:00 today", "17:00 tomorrow" or "17:00 Wed 13 Jan". */
export function formatTimeAndDay(instant: Instant, nowMs: number): string {
  return `${formatTime(instant)} ${formatInlineDate(getLondonDate(instant), nowMs)}`;
}

/** As `formatTimeAndDay`, but only "17:00" when the day is today. */
export function formatTimeOmittingToday(instant: Instant, nowMs: number): string {
  return getLondonDate(instant) === getLondonDate(nowMs) ? formatTime(instant) : formatTimeAndDay(instant, nowMs);
}

/** "Updated 08:15", followed by the day when it is not today. */
export function formatUpdatedStamp(updatedAt: Instant, nowMs: number): string {
  return `Updated ${formatTimeOmittingToday(updatedAt, nowMs)}`;
}

/** "18 min", "1 hr 5 min". */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} hr`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "18 minutes", "1 hour 5 minutes". */
export function formatSpokenDuration(minutes: number): string {
  if (minutes < 60) return formatCount(minutes, 'minute');
  const hours = formatCount(Math.floor(minutes / 60), 'hour');
  return minutes % 60 === 0 ? hours : `${hours} ${formatCount(minutes % 60, 'minute')}`;
}
