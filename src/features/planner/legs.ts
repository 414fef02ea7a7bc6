import { joinSpokenParts } from '@/shared/text/join-parts';
import type { RouteAppearance } from '@/shared/theme/route-color';
import { getEpochMs, MINUTE_MS, type Instant } from '@/shared/time/london-time';

import type { JourneyOption, Leg } from './types';

export function isRide(leg: Leg): boolean {
  return leg.mode === 'bus' || leg.mode === 'train';
}

/** The props of the leg's RouteBadge. */
export function getLegRoute(leg: Leg): RouteAppearance & { mode: 'bus' | 'train' } {
  return { number: leg.routeNumber, color: leg.routeColor, mode: leg.mode === 'train' ? 'train' : 'bus' };
}

export function formatVehicleName(leg: Leg): string {
  return leg.mode === 'train' ? 'Train' : 'Bus';
}

/** "Bus 73", or "Train" for a route with no number. */
export function formatRideName(leg: Leg): string {
  return leg.routeNumber ? `${formatVehicleName(leg)} ${leg.routeNumber}` : formatVehicleName(leg);
}

/** "Market Square, Stand C". */
export function formatLegOrigin(leg: Leg): string {
  return joinSpokenParts(leg.fromName, leg.fromStopLabel);
}

/** The difference between two times as they are displayed, each rounded down to the minute. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor(getEpochMs(end) / MINUTE_MS) - Math.floor(getEpochMs(start) / MINUTE_MS);
}

function getLegMinutes(leg: Leg): number {
  return Math.max(1, Math.round((getEpochMs(leg.end) - getEpochMs(leg.start)) / MINUTE_MS));
}

/** Negative when the vehicle is early. */
function getDelayMinutes(leg: Leg): number {
  return countMinutesBetween(leg.scheduledStart ?? leg.start, leg.start);
}

export function formatPunctuality(leg: Leg): string {
  const delayMinutes = getDelayMinutes(leg);
  if (delayMinutes === 0) return 'On time';
  return `${Math.abs(delayMinutes)} min ${delayMinutes > 0 ? 'late' : 'early'}`;
}

/** A leg that is the whole journey takes the journey's duration, so that one screen never shows two roundings of it. */
export function getShownLegMinutes(leg: Leg, option: JourneyOption): number {
  return option.legs.length === 1 ? option.durationMin : getLegMinutes(leg);
}
