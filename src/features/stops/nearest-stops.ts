import { computeDistanceM, type Coordinate } from '@/shared/geo/coordinate';

import type { Stop } from './types';

interface StopDistance {
  stop: Stop;
  distanceM: number;
}

/** Nearest first, by straight-line distance. */
export function findNearestStops(
  stops: readonly Stop[],
  origin: Coordinate,
  { radiusM = Infinity, limit = Infinity }: { radiusM?: number; limit?: number } = {},
): StopDistance[] {
  return stops
    .map((stop) => ({ stop, distanceM: computeDistanceM(origin, stop) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, limit);
}
