import type { Coordinate } from '../../../src/geo/coordinate.js';
import type { Point } from './point.js';

/** The Market Place. The borough is fictional; the position is open country in the East Midlands. */
const ORIGIN: Coordinate = { lat: 52.4, lon: -1 };
const METRES_PER_DEGREE_LAT = 111_275;
const METRES_PER_DEGREE_LON = 68_060;

/** Rounds to 6 decimal places, about 0.1 m. */
export function convertToCoordinate([x, y]: Point): Coordinate {
  return {
    lat: Math.round((ORIGIN.lat + y / METRES_PER_DEGREE_LAT) * 1e6) / 1e6,
    lon: Math.round((ORIGIN.lon + x / METRES_PER_DEGREE_LON) * 1e6) / 1e6,
  };
}

export function convertToPoint({ lat, lon }: Coordinate): Point {
  return [(lon - ORIGIN.lon) * METRES_PER_DEGREE_LON, (lat - ORIGIN.lat) * METRES_PER_DEGREE_LAT];
}
