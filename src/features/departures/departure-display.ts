import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { joinSpokenParts } from '@/shared/text/join-parts';
import { formatLongDate, formatRelativeDate, formatSpokenDuration, formatTime } from '@/shared/time/format-time';
import {
  addDays,
  countMinutesBetween,
  getLondonDate,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
} from '@/shared/time/london-time';

import type { Departure } from './types';

export const GRACE_MS = DOMAIN_RULES.departures.graceSeconds * 1000;

/** What a departure's display depends on; a journey's leg can supply it too. */
type DisplayedDeparture = Pick<
  Departure,
  'mode' | 'routeNumber' | 'destination' | 'scheduled' | 'expected' | 'isLive' | 'isCancelled' | 'platform'
>;

export interface DepartureDisplay {
  status: 'live' | 'scheduled' | 'cancelled';
  /** "Due", "6 min" or "08:55". */
  timeText: string;
  /** Present when the departure is not today. */
  dayText?: string;
  /** Present when a live time shows a different minute from the timetable. */
  change?: { scheduledTime: string; expectedTime: string };
  spokenLabel: string;
}

function getDepartureMs({ isLive, expected, scheduled }: DisplayedDeparture): number {
  return Date.parse(isLive && expected ? expected : scheduled);
}

export function hasDeparted(departure: DisplayedDeparture, nowMs: number): boolean {
  return getDepartureMs(departure) < nowMs - GRACE_MS;
}

/** "Bus 73" or "Train". */
export function formatVehicleName({ mode, routeNumber }: Pick<Departure, 'mode' | 'routeNumber'>): string {
  return `${mode === 'train' ? 'Train' : 'Bus'} ${routeNumber}`.trim();
}

export function describeDeparture(departure: DisplayedDeparture, nowMs: number): DepartureDisplay {
  const departureMs = getDepartureMs(departure);
  const status = departure.isCancelled ? 'cancelled' : departure.isLive ? 'live' : 'scheduled';
  const [scheduledTime, expectedTime] = [formatTime(departure.scheduled), formatTime(departureMs)];
  const change = scheduledTime === expectedTime ? undefined : { scheduledTime, expectedTime };
  const { spokenTime, ...time } = describeTime(departureMs, status, nowMs);

  const spokenLabel = joinSpokenParts(
    `${formatVehicleName(departure)} to ${departure.destination}`,
    spokenTime,
    status,
    change && `timetabled for ${scheduledTime}`,
    formatPlatform(departure),
  );
  return { status, ...time, change, spokenLabel };
}

export function formatPlatform({ mode, platform }: DisplayedDeparture): string | undefined {
  return mode === 'train' && platform ? `Platform ${platform}` : undefined;
}

/** "On time", "4 min late" or "1 min early", from the minutes that are displayed. */
export function formatPunctuality(scheduled: Instant, expected: Instant): string {
  const delayMinutes = countMinutesBetween(scheduled, expected);
  if (delayMinutes === 0) return 'On time';
  return `${Math.abs(delayMinutes)} min ${delayMinutes > 0 ? 'late' : 'early'}`;
}

/** `due` at a minute or less, then whole minutes, and undefined from an hour. */
export function getCountdown(departureMs: number, nowMs: number): 'due' | number | undefined {
  const waitMs = departureMs - nowMs;
  if (waitMs <= MINUTE_MS) return 'due';
  return waitMs < HOUR_MS ? Math.floor(waitMs / MINUTE_MS) : undefined;
}

function describeTime(departureMs: number, status: DepartureDisplay['status'], nowMs: number) {
  const clockTime = formatTime(departureMs);
  const waitMinutes = status === 'cancelled' ? undefined : getCountdown(departureMs, nowMs);
  if (waitMinutes === 'due') return { timeText: 'Due', spokenTime: 'due' };
  if (waitMinutes !== undefined) {
    const spokenWait = `in ${formatSpokenDuration(waitMinutes)}`;
    return status === 'live'
      ? { timeText: `${waitMinutes} min`, spokenTime: spokenWait }
      : { timeText: clockTime, spokenTime: `at ${clockTime}, ${spokenWait}` };
  }

  const [date, today] = [getLondonDate(departureMs), getLondonDate(nowMs)];
  if (date <= today) return { timeText: clockTime, spokenTime: `at ${clockTime}` };
  const spokenDate = date === addDays(today, 1) ? 'tomorrow' : formatLongDate(date);
  return { timeText: clockTime, dayText: formatRelativeDate(date, nowMs), spokenTime: `${spokenDate} at ${clockTime}` };
}
