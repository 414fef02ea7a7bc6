import type { MultiPolygon, Position } from 'geojson';
import KDBush from 'kdbush';
import { containsCoordinate, type Bounds } from '../../geo/index.js';
import { createRectangle, toCoordinate } from './geometry.js';
import { createFeature, type MapFeature } from './map-feature.js';

/** About 250 m. */
const COAST_DISTANCE_DEGREES = 0.003;

/** Marks the features that lie outside `coverage`, and adds its outline and the mask that dims the rest of `frame`. */
export function applyCoverage(features: MapFeature[], coverage: MultiPolygon, frame: Bounds): MapFeature[] {
  const sea: MultiPolygon = {
    type: 'MultiPolygon',
    coordinates: features.flatMap(({ layer, geometry }) =>
      layer === 'sea' && geometry.type === 'Polygon' ? [geometry.coordinates] : [],
    ),
  };
  const surroundings = [createRectangle(frame), ...coverage.coordinates.map(([outerRing]) => outerRing)];
  const enclaves = coverage.coordinates.flatMap(([, ...holes]) => holes.map((hole) => [hole]));
  return [
    ...features.map((feature) =>
      isOutside(feature, coverage, sea)
        ? { ...feature, properties: { ...feature.properties, isOutside: true } }
        : feature,
    ),
    createFeature({ layer: 'outside', minZoom: 0 }, { type: 'MultiPolygon', coordinates: [surroundings, ...enclaves] }),
    createFeature(
      { layer: 'boundary', minZoom: 0 },
      { type: 'MultiLineString', coordinates: listInlandBorders(coverage, sea) },
    ),
  ];
}

/**
 * Labels and bridges are drawn above the mask, so the style dims them one by one. A council's boundary leaves out
 * tidal water, but what crosses that water is not dimmed.
 */
function isOutside({ geometry, properties }: MapFeature, coverage: MultiPolygon, sea: MultiPolygon): boolean {
  if (properties.name === undefined && properties.structure !== 'bridge') return false;
  if (geometry.type !== 'Point' && geometry.type !== 'LineString') return false;
  const coordinates = (geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates).map(toCoordinate);
  if (coordinates.some((coordinate) => containsCoordinate(coverage, coordinate))) return false;
  return !containsCoordinate(sea, coordinates[Math.floor(coordinates.length / 2)]);
}

/** Where the boundary follows the coast, the coast already shows it. */
function listInlandBorders(coverage: MultiPolygon, sea: MultiPolygon): Position[][] {
  const coastPositions = sea.coordinates.flat(2);
  const coastIndex = new KDBush(coastPositions.length);
  for (const [lon, lat] of coastPositions) coastIndex.add(lon, lat);
  coastIndex.finish();

  const borders: Position[][] = [];
  for (const ring of coverage.coordinates.flat()) {
    borders.push([]);
    for (const [lon, lat] of ring) {
      if (coastIndex.within(lon, lat, COAST_DISTANCE_DEGREES).length > 0) borders.push([]);
      else borders[borders.length - 1].push([lon, lat]);
    }
  }
  return borders.filter((border) => border.length > 2);
}
