import type { MultiPolygon } from 'geojson';

import type { Coordinate } from '../geo/coordinate';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const TILES_FILE_NAME = 'tiles.pmtiles';
export const GLYPHS_DIRECTORY_NAME = 'glyphs';
const MANIFEST_FORMAT_VERSION = 1;

/** The contents of `manifest.json`, which the server's `build-map` command writes. */
export interface RegionManifest {
  formatVersion: number;
  name: string;
  councilName: string;
  center: Coordinate;
  /** The coverage polygon, as GeoJSON: positions are [lon, lat]. */
  coverage: MultiPolygon;
  /** The bounding box of `coverage`. */
  bounds: [west: number, south: number, east: number, north: number];
  attributions: string[];
  /** The first code point of each bundled range of 256 glyphs. */
  glyphRangeStarts: number[];
}

export interface RegionBundle extends RegionManifest {
  /** `pmtiles://` followed by the URL of the tile archive. */
  tilesUrl: string;
  /** A URL template with `{fontstack}` and `{range}`. */
  glyphsUrl: string;
}

export function createRegionBundle(manifest: RegionManifest, archiveUrl: string, glyphsBaseUrl: string): RegionBundle {
  if (manifest.formatVersion !== MANIFEST_FORMAT_VERSION) {
    throw new Error(
      `${MANIFEST_FILE_NAME} has formatVersion ${manifest.formatVersion}, expected ${MANIFEST_FORMAT_VERSION}; run build-map again`,
    );
  }
  return {
    ...manifest,
    tilesUrl: `pmtiles://${archiveUrl}`,
    glyphsUrl: `${glyphsBaseUrl.replace(/\/$/, '')}/{fontstack}/{range}.pbf`,
  };
}
