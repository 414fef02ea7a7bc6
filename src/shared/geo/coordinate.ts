export interface Coordinate {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Converts the API's `[lat, lon]` pairs. */
export function convertPolyline(polyline: readonly (readonly number[])[]): Coordinate[] {
  return polyline.map(([lat = 0, lon = 0]) => ({ lat, lon }));
}
