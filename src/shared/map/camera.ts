import { convertToRadians, type Coordinate } from '../geo/coordinate';
import type { MapCamera, MapPadding, MapViewport } from './map-types';
import type { RegionBundle } from './region-bundle';

export const DISTRICT_ZOOM = 14.5;
export const STREET_ZOOM = 16.5;

const MAX_ZOOM = 19;
const MIN_TILE_ZOOM = 7;
/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;
/** Room for the markers and labels at the ends of a fitted route, in points. */
const FIT_MARGIN = 32;
const MIN_FIT_SIZE = 48;
/** At the lowest zoom, the whole region spans this many points. */
const MIN_REGION_SIZE = 180;
/** How far the centre may leave the region. `build-map` cuts tiles for the same margin. */
const CENTER_MARGIN_DEGREES = 0.05;

export interface MapFrame {
  width: number;
  height: number;
  padding: MapPadding;
  /** A further inset at the right, which keeps fitted coordinates out from under the buttons there. */
  controlsInset: number;
}

export interface CameraLimits {
  minZoom: number;
  maxZoom: number;
  /** Limits the centre of the map, not its edges. */
  centerBounds: RegionBundle['bounds'];
}

export function getCameraLimits({ bounds: [west, south, east, north] }: RegionBundle): CameraLimits {
  const { spanX, spanY } = measureExtent([
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
  const margin = CENTER_MARGIN_DEGREES;
  return {
    minZoom: Math.max(MIN_TILE_ZOOM, Math.log2(MIN_REGION_SIZE / Math.max(spanX, spanY))),
    maxZoom: MAX_ZOOM,
    centerBounds: [west - margin, south - margin, east + margin, north + margin],
  };
}

export function constrainViewport({ center, zoom }: MapViewport, limits: CameraLimits): MapViewport {
  const [west, south, east, north] = limits.centerBounds;
  return {
    center: { lat: clamp(center.lat, south, north), lon: clamp(center.lon, west, east) },
    zoom: clamp(zoom, limits.minZoom, limits.maxZoom),
  };
}

/**
 * Returns the viewport that shows `camera` in the uncovered part of `frame`. The padding is resolved here because
 * the map libraries disagree on whether it persists after a move.
 */
export function computeViewport(
  camera: MapCamera,
  frame: MapFrame,
  currentZoom: number,
  limits: CameraLimits,
): MapViewport {
  const padding =
    'fit' in camera ? { ...frame.padding, right: frame.padding.right + frame.controlsInset } : frame.padding;
  const target =
    'fit' in camera
      ? fitCoordinates(camera.fit, { ...frame, padding })
      : { center: camera.center, zoom: camera.zoom ?? Math.max(currentZoom, camera.minZoom ?? 0) };
  const { zoom } = constrainViewport(target, limits);
  return constrainViewport({ center: offsetByPadding({ ...target, zoom }, padding, -1), zoom }, limits);
}

/** Returns the coordinate in the middle of the uncovered part of the map. */
export function getVisibleCenter(viewport: MapViewport, padding: MapPadding): Coordinate {
  return offsetByPadding(viewport, padding, 1);
}

function fitCoordinates(coordinates: readonly Coordinate[], { width, height, padding }: MapFrame): MapViewport {
  const { center, spanX, spanY } = measureExtent(coordinates);
  const fitWidth = Math.max(MIN_FIT_SIZE, width - padding.left - padding.right - 2 * FIT_MARGIN);
  const fitHeight = Math.max(MIN_FIT_SIZE, height - padding.top - padding.bottom - 2 * FIT_MARGIN);
  return { center, zoom: Math.min(STREET_ZOOM, Math.log2(Math.min(fitWidth / spanX, fitHeight / spanY))) };
}

function measureExtent(coordinates: readonly Coordinate[]) {
  const points = coordinates.map(project);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [minX, maxX, minY, maxY] = [
    Math.min(...xValues),
    Math.max(...xValues),
    Math.min(...yValues),
    Math.max(...yValues),
  ];
  return { center: unproject((minX + maxX) / 2, (minY + maxY) / 2), spanX: maxX - minX, spanY: maxY - minY };
}

function offsetByPadding({ center, zoom }: MapViewport, padding: MapPadding, direction: 1 | -1): Coordinate {
  const { x, y } = project(center);
  const scale = direction / 2 / 2 ** zoom;
  return unproject(x + (padding.left - padding.right) * scale, y + (padding.top - padding.bottom) * scale);
}

/** Web Mercator, in points at zoom 0 from the intersection of the equator and the prime meridian. */
function project({ lat, lon }: Coordinate) {
  return {
    x: (lon / 360) * WORLD_SIZE,
    y: (-Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI)) * WORLD_SIZE,
  };
}

function unproject(x: number, y: number): Coordinate {
  return { lat: (Math.atan(Math.sinh((-y / WORLD_SIZE) * 2 * Math.PI)) * 180) / Math.PI, lon: (x / WORLD_SIZE) * 360 };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
