export interface Coordinate {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Length of one degree of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latSine ** 2 + latCosines * lonSine ** 2));
}

/** Degrees clockwise from north, in [0, 360). Uses a local planar approximation. */
export function computeBearing(from: Coordinate, to: Coordinate): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const north = to.lat - from.lat;
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
