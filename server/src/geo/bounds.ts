import { getLonScale, METRES_PER_DEGREE, type Coordinate } from './coordinate.js';

export type Bounds = [west: number, south: number, east: number, north: number];

/** The box that contains every point within `radiusM` of a coordinate. */
export function computeBoundsAround({ lat, lon }: Coordinate, radiusM: number): Bounds {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lonRadius = latRadius / getLonScale(lat);
  return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius];
}
