import type { MultiPolygon, Position } from 'geojson';

import type { Coordinate } from './coordinate';

export function containsCoordinate(coverage: MultiPolygon, coordinate: Coordinate): boolean {
  // Even-odd rule: a point inside a hole crosses the outer ring and the hole, which cancel out.
  return coverage.coordinates.some(
    (rings) => rings.reduce((sum, ring) => sum + countCrossings(ring, coordinate), 0) % 2 === 1,
  );
}

/** Counts the ring's edges crossed by a ray from the coordinate to the east. */
function countCrossings(ring: Position[], { lat, lon }: Coordinate): number {
  return ring.filter(([startLon = 0, startLat = 0], index) => {
    const [endLon = 0, endLat = 0] = ring[(index + 1) % ring.length] ?? [];
    if (startLat > lat === endLat > lat) return false;
    return lon < startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
  }).length;
}
