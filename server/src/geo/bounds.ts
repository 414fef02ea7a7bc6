import type { Position } from 'geojson';
import { getLonScale, METRES_PER_DEGREE, type Coordinate } from './coordinate.js';

export type Bounds = [west: number, south: number, east: number, north: number];

/** The box that contains every point within `radiusM` of a coordinate. */
export function computeBoundsAround({ lat, lon }: Coordinate, radiusM: number): Bounds {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lonRadius = latRadius / getLonScale(lat);
  return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius];
}

export function computeBounds(positions: Position[]): Bounds {
  return positions.reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function expandBounds([west, south, east, north]: Bounds, degrees: number): Bounds {
  return [west - degrees, south - degrees, east + degrees, north + degrees];
}
