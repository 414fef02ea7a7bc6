import { convertToRadians, EARTH_RADIUS_M, type Coordinate } from '@/shared/geo/coordinate';

import type { TrackedRoute } from './tracked-route';

export const METRES_PER_DEGREE = convertToRadians(EARTH_RADIUS_M);
/** Phones understate their error among buildings. */
const MIN_NOISE_M = 15;
/** Travellers seldom turn back, so a move against the route counts as this many times longer. */
const BACKWARD_FACTOR = 4;

export interface RouteMatch {
  offsetM: number;
  /** From the position to the point at `offsetM`. */
  matchDistanceM: number;
  /** From the position to the nearest point of the whole route, which may be on another pass. */
  routeDistanceM: number;
}

/**
 * The cost, in metres of position error, of a move along the route. It grows slowly, so it decides between two passes
 * of one place but does not hold back a traveller who is plainly elsewhere after a gap or a shortcut.
 */
function computeMoveCostM(moveM: number, noiseM: number): number {
  const weightedMoveM = moveM < 0 ? -moveM * BACKWARD_FACTOR : moveM;
  return noiseM * Math.log1p(weightedMoveM / (3 * noiseM));
}

/** Finds the point of the route that best explains `position` for a traveller who had reached `referenceOffsetM`. */
export function matchPosition(
  { segments }: TrackedRoute,
  position: Coordinate & { accuracyM?: number },
  referenceOffsetM: number,
): RouteMatch {
  const noiseM = Math.max(MIN_NOISE_M, position.accuracyM ?? 0);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(convertToRadians(position.lat));
  const match = { offsetM: referenceOffsetM, matchDistanceM: Infinity, routeDistanceM: Infinity };
  let minCostM = Infinity;

  for (const { start, end, startOffsetM, lengthM } of segments) {
    // Metres on a plane whose origin is the position.
    const startX = (start.lon - position.lon) * metresPerLonDegree;
    const startY = (start.lat - position.lat) * METRES_PER_DEGREE;
    const deltaX = (end.lon - start.lon) * metresPerLonDegree;
    const deltaY = (end.lat - start.lat) * METRES_PER_DEGREE;
    const projection = lengthM === 0 ? 0 : -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
    const fraction = Math.min(1, Math.max(0, projection));
    const nearestX = startX + fraction * deltaX;
    const nearestY = startY + fraction * deltaY;
    const distanceM = Math.sqrt(nearestX * nearestX + nearestY * nearestY);
    // The cost is at least the distance, so this segment is neither the nearest nor the cheapest.
    if (distanceM >= minCostM) continue;

    match.routeDistanceM = Math.min(match.routeDistanceM, distanceM);
    const offsetM = startOffsetM + fraction * lengthM;
    const costM = distanceM + computeMoveCostM(offsetM - referenceOffsetM, noiseM);
    if (costM < minCostM) {
      minCostM = costM;
      match.offsetM = offsetM;
      match.matchDistanceM = distanceM;
    }
  }
  return match;
}
