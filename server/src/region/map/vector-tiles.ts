import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Bounds } from '../../geo/index.js';
import type { MapFeature } from './map-feature.js';
import type { Tile } from './pmtiles-archive.js';

export const MIN_ZOOM = 7;
/** The renderer scales these tiles up for closer views; one tile unit is then about 0.2 m. */
export const MAX_ZOOM = 14;
const TILE_EXTENT = 8192;
/** Half a screen pixel, in tile units. */
const SIMPLIFICATION_TOLERANCE = 8;
const TILE_BUFFER = 128;
/** No screen shows more than this many tiles beyond the camera's centre. */
const MARGIN_TILES = 2;

export function cutTiles(features: MapFeature[], cameraBounds: Bounds): Tile[] {
  const layerIndexes = [...new Set(features.map((feature) => feature.layer))].map((layerName) => ({
    layerName,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features: features.filter((feature) => feature.layer === layerName) },
      { maxZoom: MAX_ZOOM, extent: TILE_EXTENT, tolerance: SIMPLIFICATION_TOLERANCE, buffer: TILE_BUFFER },
    ),
  }));

  return listTileAddresses(cameraBounds).flatMap(({ zoom, x, y }) => {
    const layers = layerIndexes.flatMap(({ layerName, index }) => {
      const tileFeatures = (index.getTile(zoom, x, y)?.features ?? []).filter(
        (feature) => zoom === MAX_ZOOM || zoom >= feature.tags?.minZoom,
      );
      return tileFeatures.length > 0 ? [[layerName, { features: tileFeatures }] as const] : [];
    });
    if (layers.length === 0) return [];
    return { zoom, x, y, data: fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_EXTENT }) };
  });
}

function listTileAddresses([west, south, east, north]: Bounds) {
  const addresses = [];
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
    const getX = (lon: number) => Math.floor((lon / 360 + 0.5) * 2 ** zoom);
    const getY = (lat: number) =>
      Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** zoom);
    for (let x = getX(west) - MARGIN_TILES; x <= getX(east) + MARGIN_TILES; x++) {
      for (let y = getY(north) - MARGIN_TILES; y <= getY(south) + MARGIN_TILES; y++) addresses.push({ zoom, x, y });
    }
  }
  return addresses;
}
