import { getCountdown, GRACE_MS } from '@/features/departures';
import { formatDistance, formatSpokenDistance } from '@/shared/geo/format-distance';
import { formatCount } from '@/shared/text/format-count';
import { joinParts, joinSpokenParts } from '@/shared/text/join-parts';
import {
  formatArrivalTime,
  formatInlineDate,
  formatRelativeDate,
  formatSpokenDuration,
  formatTime,
} from '@/shared/time/format-time';
import { getEpochMs, getLondonDate, HOUR_MS, type Instant } from '@/shared/time/london-time';

import { formatRideName, formatRideStatus, getShownLegMinutes, isRide } from './legs';
import type { JourneyOption, JourneyRequest, Leg } from './types';

/** A shorter wait across midnight is an ordinary wait, not the end of the day's service. */
const MIN_SERVICE_GAP_MS = 2 * HOUR_MS;

export const UNCONFIRMED_ACCESS_TEXT = 'Step-free access is unconfirmed';

export function formatTimeRange(option: JourneyOption): string {
  return `${formatTime(option.departAt)} – ${formatArrivalTime(option.arriveAt)}`;
}

function formatChanges({ changes }: JourneyOption): string {
  return changes === 0 ? 'Direct' : formatCount(changes, 'change');
}

/** "Direct · 380 m walk". */
export function formatOptionSummary(option: JourneyOption): string {
  if (!option.legs.some(isRide)) return formatDistance(option.walkM);
  return joinParts(formatChanges(option), option.walkM > 0 ? `${formatDistance(option.walkM)} walk` : 'no walking');
}

/** The option's day, unless it is the day of `impliedInstant`, which the screen already shows. */
export function formatOptionDay(option: JourneyOption, impliedInstant: Instant, nowMs: number): string | undefined {
  const date = getLondonDate(option.departAt);
  return date === getLondonDate(impliedInstant) ? undefined : formatRelativeDate(date, nowMs);
}

export function isAccessUnconfirmed(option: JourneyOption): boolean {
  return option.legs.some((leg) => leg.isAccessibilityUnconfirmed);
}

export interface Boarding {
  text: string;
  spokenText: string;
  isLive: boolean;
}

/** When and where the first vehicle leaves: a countdown if it is live and within the hour. */
export function getBoarding(option: JourneyOption, nowMs: number): Boarding {
  const ride = option.legs.find(isRide);
  if (!ride) return { text: 'Walk the whole way', spokenText: 'Walk the whole way', isLive: false };

  const isLive = ride.isLive === true;
  const startMs = getEpochMs(ride.start);
  const countdown = isLive && startMs >= nowMs - GRACE_MS ? getCountdown(startMs, nowMs) : undefined;
  const source = isLive ? 'live' : formatRideStatus(ride).toLowerCase();
  if (countdown === undefined) {
    const text = `${formatTime(ride.start)} from ${ride.fromName}`;
    return { text, spokenText: joinSpokenParts(text, source), isLive };
  }

  const vehicle = formatRideName({ ...ride, routeNumber: undefined });
  const spokenWait = countdown === 'due' ? 'due' : `in ${formatSpokenDuration(countdown)}`;
  return {
    text: countdown === 'due' ? `${vehicle} due` : `${vehicle} in ${countdown} min`,
    spokenText: joinSpokenParts(`${vehicle} ${spokenWait} at ${ride.fromName}`, source),
    isLive,
  };
}

function formatSpokenLeg(leg: Leg, option: JourneyOption): string {
  if (!isRide(leg)) return `walk ${formatSpokenDuration(getShownLegMinutes(leg, option))}`;
  return leg.routeNumber ? formatRideName(leg) : `${formatRideName(leg)} to ${leg.headsign ?? leg.toName}`;
}

export function formatSpokenOption(option: JourneyOption, labels: (string | undefined)[], nowMs: number): string {
  return joinSpokenParts(
    `Leave ${formatTime(option.departAt)}`,
    `arrive ${formatArrivalTime(option.arriveAt)}`,
    formatSpokenDuration(option.durationMin),
    ...labels,
    option.legs.map((leg) => formatSpokenLeg(leg, option)).join(' then '),
    getBoarding(option, nowMs).spokenText,
    option.legs.some(isRide) && formatChanges(option),
    `${formatSpokenDistance(option.walkM)} of walking`,
    isAccessUnconfirmed(option) && UNCONFIRMED_ACCESS_TEXT,
  );
}

/** Says so when no bus or train serves the requested day, and the options are on another. */
export function formatOtherDayNotice(
  options: JourneyOption[],
  request: JourneyRequest,
  nowMs: number,
): string | undefined {
  const isArriveBy = request.whenType === 'arrive';
  const whenMs = getEpochMs(request.when ?? nowMs);
  const requestedDate = getLondonDate(whenMs);
  const times = options
    .filter((option) => option.legs.some(isRide))
    .map((option) => getEpochMs(isArriveBy ? option.arriveAt : option.departAt));
  const nearestMs = isArriveBy ? times.at(-1) : times[0];
  const isServed = (timeMs: number) =>
    getLondonDate(timeMs) === requestedDate || Math.abs(timeMs - whenMs) < MIN_SERVICE_GAP_MS;
  if (nearestMs === undefined || times.some(isServed)) return undefined;

  const [requestedDay, nearestDay] = [requestedDate, getLondonDate(nearestMs)].map((date) =>
    formatInlineDate(date, nowMs),
  );
  return isArriveBy
    ? `Nothing arrives in time ${requestedDay}. The nearest journey is ${nearestDay}.`
    : `Nothing more runs ${requestedDay}. The next journey is ${nearestDay}.`;
}
