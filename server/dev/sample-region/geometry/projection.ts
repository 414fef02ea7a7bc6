import { roundCoordinate, type Coordinate } from '../../../src/geo/index.js';
import type { Point } from './point.js';

/** The Market Place. The borough is fictional; the position is open country in the East Midlands. */
const ORIGIN: Coordinate = { lat: 52.4, lon: -1 };
const METRES_PER_DEGREE_LAT = 111_275;
const METRES_PER_DEGREE_LON = 68_060;

export function convertToCoordinate([x, y]: Point): Coordinate {
  return roundCoordinate({ lat: ORIGIN.lat + y / METRES_PER_DEGREE_LAT, lon: ORIGIN.lon + x / METRES_PER_DEGREE_LON });
}
