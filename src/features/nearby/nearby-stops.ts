import { findNearestStops, type Stop } from '@/features/stops';
import type { Coordinate } from '@/shared/geo/coordinate';

export const NEARBY_RADIUS_M = 500;
export const WIDE_RADIUS_M = 1000;

/** The stops within 500 m, nearest first, or within 1 km when there are none. */
export function findNearbyStops(stops: readonly Stop[], origin: Coordinate): { stops: Stop[]; radiusM: number } {
  const candidates = findNearestStops(stops, origin, { radiusM: WIDE_RADIUS_M });
  const radiusM = candidates.some(({ distanceM }) => distanceM <= NEARBY_RADIUS_M) ? NEARBY_RADIUS_M : WIDE_RADIUS_M;
  return { radiusM, stops: candidates.filter(({ distanceM }) => distanceM <= radiusM).map(({ stop }) => stop) };
}

export function formatRadius(radiusM: number): string {
  return radiusM < 1000 ? `${radiusM} m` : `${radiusM / 1000} km`;
}
