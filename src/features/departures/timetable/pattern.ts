import { getElement } from '@/shared/collections/get-element';

import type { PatternTrip, RouteTimetable, TimetablePattern } from '../types';

export type RouteStop = RouteTimetable['stops'][number];

export function listPatternStops(route: RouteTimetable, pattern: TimetablePattern): RouteStop[] {
  return pattern.stopIndexes.map((stopIndex) => getElement(route.stops, stopIndex));
}

/** Nothing departs from a trip's last stop. */
export function canBoardAt(pattern: TimetablePattern, position: number): boolean {
  return position < pattern.stopIndexes.length - 1 && !pattern.noPickupPositions.includes(position);
}

/** Seconds from the service date's origin. */
export function getDepartureTime(pattern: TimetablePattern, trip: PatternTrip, position: number): number {
  return trip.startTime + getElement(getElement(pattern.timings, trip.timingIndex).departureOffsets, position);
}

/** Seconds from the service date's origin. */
export function getArrivalTime(pattern: TimetablePattern, trip: PatternTrip, position: number): number {
  const { departureOffsets, arrivalOffsets = departureOffsets } = getElement(pattern.timings, trip.timingIndex);
  return trip.startTime + getElement(arrivalOffsets, position);
}
