import { getOrInsert } from '../../collections/maps.js';
import { computeDistanceM, type Coordinate } from '../../geo/index.js';
import type { Pattern } from '../../routing/transit/timetable.js';

/**
 * Sets `directionId` for patterns whose feed gives none, as Bus Open Data Service feeds often do.
 * A route's busiest pattern is direction 0, and a pattern that runs against it is direction 1.
 */
export function inferDirections(patterns: Pattern[], stops: Coordinate[]): void {
  const countCalls = (pattern: Pattern) => pattern.tripIndexes.length * pattern.stopIndexes.length;
  const referencePaths = new Map<number, Coordinate[]>();

  for (const pattern of patterns.toSorted((first, second) => countCalls(second) - countCalls(first))) {
    const path = pattern.stopIndexes.map((stopIndex) => stops[stopIndex]);
    const referencePath = getOrInsert(referencePaths, pattern.routeIndex, () => path);
    pattern.directionId = path !== referencePath && isReversed(path, referencePath) ? 1 : 0;
  }
}

/** Matches stops by distance, because the two directions use stops on opposite sides of the road. */
function isReversed(path: Coordinate[], referencePath: Coordinate[]): boolean {
  const referencePositions = path.map((stop) => findNearestIndex(referencePath, stop));
  let balance = 0;
  for (let index = 1; index < referencePositions.length; index++) {
    balance += Math.sign(referencePositions[index] - referencePositions[index - 1]);
  }
  return balance < 0;
}

function findNearestIndex(path: Coordinate[], target: Coordinate): number {
  const distancesM = path.map((coordinate) => computeDistanceM(coordinate, target));
  return distancesM.indexOf(Math.min(...distancesM));
}
