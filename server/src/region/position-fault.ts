import type { MultiPolygon } from 'geojson';
import type { Coordinate } from '../geo/index.js';

export interface NamedBounds {
  name: string;
  minLat: number;
  maxLat: number;
  minLon: number;
  maxLon: number;
}

export const WORLD_BOUNDS: NamedBounds = {
  name: 'the valid range',
  minLat: -90,
  maxLat: 90,
  minLon: -180,
  maxLon: 180,
};
export const UK_BOUNDS: NamedBounds = { name: 'the UK', minLat: 49, maxLat: 61.5, minLon: -9, maxLon: 2.5 };

/** About 3 to 5 km: a council's car park or hire car can be just over its boundary. */
const REGION_MARGIN_DEGREES = 0.05;

export function computeRegionBounds(boundary: MultiPolygon): NamedBounds {
  const bounds = { name: 'the region', minLat: 90, maxLat: -90, minLon: 180, maxLon: -180 };
  for (const [lon, lat] of boundary.coordinates.flat(2)) {
    bounds.minLat = Math.min(bounds.minLat, lat - REGION_MARGIN_DEGREES);
    bounds.maxLat = Math.max(bounds.maxLat, lat + REGION_MARGIN_DEGREES);
    bounds.minLon = Math.min(bounds.minLon, lon - REGION_MARGIN_DEGREES);
    bounds.maxLon = Math.max(bounds.maxLon, lon + REGION_MARGIN_DEGREES);
  }
  return bounds;
}

/** Names the likely cause if a position is outside `bounds`, as a predicate for an error message. */
export function describePositionFault({ lat, lon }: Coordinate, bounds: NamedBounds): string | undefined {
  if (isInsideBounds(lat, lon, bounds)) return undefined;
  if (Math.abs(lat) > 180 || Math.abs(lon) > 180) {
    return 'is in metres, probably British National Grid (EPSG:27700); convert it to WGS 84 degrees (EPSG:4326)';
  }
  if (isInsideBounds(lon, lat, bounds)) return 'has latitude and longitude swapped';
  return `is outside ${bounds.name}`;
}

function isInsideBounds(lat: number, lon: number, bounds: NamedBounds): boolean {
  return lat >= bounds.minLat && lat <= bounds.maxLat && lon >= bounds.minLon && lon <= bounds.maxLon;
}
