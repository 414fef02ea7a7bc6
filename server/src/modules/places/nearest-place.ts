import KDBush from 'kdbush';

import { computeBoundsAround, computeDistanceM, type Coordinate } from '../../geo/index.js';
import type { PlaceIndex } from './place-index.js';
import type { PlaceKind, PlaceResult } from './schemas.js';

/** In order of preference: what is at the point, the street beside it, the locality round it. */
const SEARCH_TIERS: { kinds: PlaceKind[]; radiusM: number }[] = [
  { kinds: ['station', 'parkride'], radiusM: 40 },
  { kinds: ['stop', 'pointOfInterest', 'address'], radiusM: 15 },
  { kinds: ['street', 'pointOfInterest'], radiusM: 200 },
  { kinds: ['locality'], radiusM: 5000 },
];

/** The result's position is that of its point nearest to `coordinate`. */
export function findNearestPlace({ places, points }: PlaceIndex, coordinate: Coordinate): PlaceResult | undefined {
  const tree = KDBush.from(points.treeData);
  for (const { kinds, radiusM } of SEARCH_TIERS) {
    let nearest: PlaceResult | undefined;
    let nearestDistanceM = radiusM;
    for (const point of tree.range(...computeBoundsAround(coordinate, radiusM))) {
      const { result } = places[points.places[point]];
      if (!kinds.includes(result.kind)) continue;
      const position = { lat: points.lats[point], lon: points.lons[point] };
      const distanceM = computeDistanceM(coordinate, position);
      if (distanceM > nearestDistanceM) continue;
      nearest = { ...result, ...position };
      nearestDistanceM = distanceM;
    }
    if (nearest) return nearest;
  }
  return undefined;
}
