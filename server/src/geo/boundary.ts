import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon } from 'geojson';
import type { Coordinate } from './coordinate.js';

export type Boundary = Polygon | MultiPolygon;

export function containsCoordinate(boundary: Boundary, { lat, lon }: Coordinate): boolean {
  return booleanPointInPolygon([lon, lat], boundary);
}
