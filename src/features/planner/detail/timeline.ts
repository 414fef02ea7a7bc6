import { formatArrivalTime, formatTime } from '@/shared/time/format-time';
import { countMinutesBetween } from '@/shared/time/london-time';

import { formatLegOrigin, isRide } from '../legs';
import type { Leg } from '../types';

/** A time and a place on the rail, followed by the leg or the wait that starts there. The last entry has neither. */
export interface TimelineEntry {
  time: string;
  /** The timetable's time, when live data has changed it. */
  scheduledTime?: string;
  isLive: boolean;
  placeName: string;
  leg?: Leg;
  waitMinutes?: number;
}

function createTimeFields(leg: Leg, edge: 'start' | 'end') {
  const format = edge === 'start' ? formatTime : formatArrivalTime;
  const time = format(leg[edge]);
  const scheduledTime = format((edge === 'start' ? leg.scheduledStart : leg.scheduledEnd) ?? leg[edge]);
  return { time, scheduledTime: scheduledTime === time ? undefined : scheduledTime, isLive: leg.isLive === true };
}

function createArrivalEntry(leg: Leg): TimelineEntry {
  return { ...createTimeFields(leg, 'end'), placeName: leg.toName };
}

function createLegEntries(leg: Leg, previousLeg: Leg | undefined): TimelineEntry[] {
  const departureEntry = { ...createTimeFields(leg, 'start'), placeName: formatLegOrigin(leg), leg };
  if (!previousLeg || !isRide(previousLeg) || leg.staysAboard) return [departureEntry];
  // A walk starts on getting off, so it shares the ride's arrival entry.
  if (!isRide(leg)) return [{ ...createArrivalEntry(previousLeg), leg }];
  return [
    { ...createArrivalEntry(previousLeg), waitMinutes: countMinutesBetween(previousLeg.end, leg.start) },
    departureEntry,
  ];
}

export function buildTimeline(legs: Leg[]): TimelineEntry[] {
  return [
    ...legs.flatMap((leg, index) => createLegEntries(leg, legs[index - 1])),
    ...legs.slice(-1).map(createArrivalEntry),
  ];
}
