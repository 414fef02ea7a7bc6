import { formatPunctuality, formatVehicleName } from '@/features/departures';
import { joinSpokenParts } from '@/shared/text/join-parts';
import type { RouteAppearance } from '@/shared/theme/route-color';
import { countMinutesBetween, getEpochMs, MINUTE_MS } from '@/shared/time/london-time';

import type { JourneyOption, Leg } from './types';

export function isRide(leg: Leg): boolean {
  return leg.mode === 'bus' || leg.mode === 'train';
}

/** The props of the leg's RouteBadge. */
export function getLegRoute(leg: Leg): RouteAppearance & { mode: 'bus' | 'train' } {
  return { number: leg.routeNumber, color: leg.routeColor, mode: leg.mode === 'train' ? 'train' : 'bus' };
}

/** "Bus 73", or "Train" for a route with no number. */
export function formatRideName(leg: Leg): string {
  return formatVehicleName({ mode: getLegRoute(leg).mode, routeNumber: leg.routeNumber ?? '' });
}

/** "Market Square, Stand C". */
export function formatLegOrigin(leg: Leg): string {
  return joinSpokenParts(leg.fromName, leg.fromStopLabel);
}

function getLegMinutes(leg: Leg): number {
  return Math.max(1, Math.round((getEpochMs(leg.end) - getEpochMs(leg.start)) / MINUTE_MS));
}

/** "On time" or "4 min late" while live. Otherwise "Scheduled", or "Last known" for a time that live data had changed. */
export function formatRideStatus({ start, scheduledStart = start, isLive }: Leg): string {
  if (isLive) return formatPunctuality(scheduledStart, start);
  return countMinutesBetween(scheduledStart, start) === 0 ? 'Scheduled' : 'Last known';
}

/** For an option whose times are no longer being updated. */
export function clearLiveFlags(option: JourneyOption): JourneyOption {
  return { ...option, legs: option.legs.map((leg) => (leg.isLive ? { ...leg, isLive: false } : leg)) };
}

/** A leg that is the whole journey takes the journey's duration, so that one screen never shows two roundings of it. */
export function getShownLegMinutes(leg: Leg, option: JourneyOption): number {
  return option.legs.length === 1 ? option.durationMin : getLegMinutes(leg);
}
