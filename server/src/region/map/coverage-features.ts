import type { MultiPolygon, Position } from 'geojson';
import { containsCoordinate } from '../../geo/index.js';
import { createRectangle, toCoordinate, type Bounds } from './geometry.js';
import { createFeature, type MapFeature } from './map-feature.js';

/** Returns the mask that dims everything in `frame` outside `coverage`, and the outline of `coverage`. */
export function createCoverageFeatures(coverage: MultiPolygon, frame: Bounds): MapFeature[] {
  const surroundings = [createRectangle(frame), ...coverage.coordinates.map(([outerRing]) => outerRing)];
  const enclaves = coverage.coordinates.flatMap(([, ...holes]) => holes.map((hole) => [hole]));
  return [
    createFeature({ layer: 'outside', minZoom: 0 }, { type: 'MultiPolygon', coordinates: [surroundings, ...enclaves] }),
    createFeature(
      { layer: 'boundary', minZoom: 0 },
      { type: 'MultiLineString', coordinates: coverage.coordinates.flat() },
    ),
  ];
}

/** Labels and bridges are drawn above the mask, so the style dims them one by one. */
export function markOutsideFeature(feature: MapFeature, coverage: MultiPolygon): MapFeature {
  const { geometry, properties } = feature;
  if (properties.name === undefined && properties.structure !== 'bridge') return feature;
  let positions: Position[] = [];
  if (geometry.type === 'Point') positions = [geometry.coordinates];
  if (geometry.type === 'LineString') positions = geometry.coordinates;
  const isInside = positions.some((position) => containsCoordinate(coverage, toCoordinate(position)));
  return isInside ? feature : { ...feature, properties: { ...properties, isOutside: true } };
}
