import { mkdir, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { computeBounds, expandBounds } from '../../geo/index.js';
import { readBoundary } from '../boundary.js';
import { readOsmFile } from '../osm/read-osm-file.js';
import { findOsmPath } from '../region-directory.js';
import { RegionFileError } from '../region-file-error.js';
import { readRegionInfo } from '../region-info.js';
import { applyCoverage } from './coverage-features.js';
import { extractFeatures } from './extract-features.js';
import { GLYPH_RANGE_STARTS, buildGlyphRanges, findUnbundledCharacter } from './glyph-ranges.js';
import type { MapFeature } from './map-feature.js';
import { encodeArchive } from './pmtiles-archive.js';
import { MAX_ZOOM, MIN_ZOOM, cutTiles } from './vector-tiles.js';

const MANIFEST_FORMAT_VERSION = 1;
/** How far the sea and the mask reach beyond the region. */
const FRAME_MARGIN_DEGREES = 3;
/** How far the app lets the camera's centre leave the region. */
const CAMERA_MARGIN_DEGREES = 0.05;

export interface MapBuildSummary {
  tileCount: number;
  glyphRangeCount: number;
  totalBytes: number;
}

/** Writes the app's tiles, glyphs and manifest. Nothing is written unless all of them can be built. */
export async function buildMap(regionDirectory: string, outputDirectory: string): Promise<MapBuildSummary> {
  const { name, councilName, center, attributions } = await readRegionInfo(regionDirectory);
  const coverage = await readBoundary(regionDirectory);
  const osmPath = findOsmPath(regionDirectory);
  const bounds = computeBounds(coverage.coordinates.flat(2));
  const frame = expandBounds(bounds, FRAME_MARGIN_DEGREES);

  const features = applyCoverage(extractFeatures(await readOsmFile(osmPath), frame), coverage, frame);
  checkLabels(features, basename(osmPath));
  const tiles = cutTiles(features, expandBounds(bounds, CAMERA_MARGIN_DEGREES));
  const glyphRanges = await buildGlyphRanges();

  const layerNames = new Set(features.map((feature) => feature.layer));
  const metadata = { name, vector_layers: [...layerNames].map((id) => ({ id, fields: {} })) };
  const manifest = {
    formatVersion: MANIFEST_FORMAT_VERSION,
    name,
    councilName,
    center,
    attributions,
    bounds,
    glyphRangeStarts: GLYPH_RANGE_STARTS,
    coverage,
  };
  const totalBytes = await writeFiles(outputDirectory, [
    ['tiles.pmtiles', encodeArchive(tiles, { minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM, bounds: frame, metadata })],
    ...glyphRanges.map(({ fontName, rangeName, data }): OutputFile => [`glyphs/${fontName}/${rangeName}.pbf`, data]),
    ['manifest.json', Buffer.from(JSON.stringify(manifest))],
  ]);
  return { tileCount: tiles.length, glyphRangeCount: glyphRanges.length, totalBytes };
}

/** MapLibre Native does not draw a tile that has a label in a missing glyph range. */
function checkLabels(features: MapFeature[], osmFileName: string) {
  for (const { properties } of features) {
    const character = findUnbundledCharacter(properties.name ?? '');
    if (character === undefined) continue;
    const codePoint = character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0');
    throw new RegionFileError(
      osmFileName,
      `label "${properties.name}" contains U+${codePoint}, whose glyph range is not bundled; give the element a name:en tag in Latin script`,
    );
  }
}

type OutputFile = [relativePath: string, data: Uint8Array];

/** Returns the number of bytes written. */
async function writeFiles(directory: string, files: OutputFile[]): Promise<number> {
  for (const [relativePath, data] of files) {
    const path = join(directory, relativePath);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, data);
  }
  return files.reduce((byteCount, [, data]) => byteCount + data.length, 0);
}
