export interface Coordinate {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Length of one degree of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLonScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Haversine distance. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosines = getLonScale(from.lat) * getLonScale(to.lat);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latSine ** 2 + latCosines * lonSine ** 2));
}

/** Degrees clockwise from north, in [0, 360). Uses a local planar approximation. */
export function computeBearing(from: Coordinate, to: Coordinate): number {
  const east = (to.lon - from.lon) * getLonScale(from.lat);
  const north = to.lat - from.lat;
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return { lat: from.lat + fraction * (to.lat - from.lat), lon: from.lon + fraction * (to.lon - from.lon) };
}

/** Six decimal places are about 0.1 m. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** The mean of `points`, rounded. */
export function computeCentre(points: Coordinate[]): Coordinate {
  return roundCoordinate({
    lat: points.reduce((total, { lat }) => total + lat, 0) / points.length,
    lon: points.reduce((total, { lon }) => total + lon, 0) / points.length,
  });
}
