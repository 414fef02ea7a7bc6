import type { MultiPolygon } from 'geojson';
import { computeBounds, expandBounds, type Bounds, type Coordinate } from '../geo/index.js';

export interface NamedBounds {
  name: string;
  bounds: Bounds;
}

export const WORLD_BOUNDS: NamedBounds = { name: 'the valid range', bounds: [-180, -90, 180, 90] };
export const UK_BOUNDS: NamedBounds = { name: 'the UK', bounds: [-9, 49, 2.5, 61.5] };

/** About 3 to 5 km: a council's car park or hire car can be just over its boundary. */
const REGION_MARGIN_DEGREES = 0.05;

export function computeRegionBounds(boundary: MultiPolygon): NamedBounds {
  return {
    name: 'the region',
    bounds: expandBounds(computeBounds(boundary.coordinates.flat(2)), REGION_MARGIN_DEGREES),
  };
}

/** Names the likely cause if a position is outside `bounds`, as a predicate for an error message. */
export function describePositionFault({ lat, lon }: Coordinate, { name, bounds }: NamedBounds): string | undefined {
  if (isInsideBounds(lat, lon, bounds)) return undefined;
  if (Math.abs(lat) > 180 || Math.abs(lon) > 180) {
    return 'is in metres, probably British National Grid (EPSG:27700); convert it to WGS 84 degrees (EPSG:4326)';
  }
  if (isInsideBounds(lon, lat, bounds)) return 'has latitude and longitude swapped';
  return `is outside ${name}`;
}

function isInsideBounds(lat: number, lon: number, [west, south, east, north]: Bounds): boolean {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
