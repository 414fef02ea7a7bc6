// Encodes version 3 of https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { Bounds } from '../../geo/index.js';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
  /** An uncompressed Mapbox Vector Tile. */
  data: Uint8Array;
}

export interface ArchiveInfo {
  minZoom: number;
  maxZoom: number;
  bounds: Bounds;
  metadata: object;
}

interface DirectoryEntry {
  tileId: number;
  offset: number;
  length: number;
  /** 1 for a tile, 0 for a leaf directory. */
  runLength: number;
}

const HEADER_BYTES = 127;
/** The header and root directory must fit in 16 KiB. An entry takes at most 16 bytes. */
const MAX_DIRECTORY_ENTRIES = 1000;
const COMPRESSION_GZIP = 2;
const TILE_TYPE_MVT = 1;

export function encodeArchive(tiles: Tile[], info: ArchiveInfo): Buffer {
  const sortedTiles = tiles
    .map((tile) => ({ tileId: computeTileId(tile), data: gzipSync(tile.data) }))
    .sort((a, b) => a.tileId - b.tileId);
  const tileEntries = listEntries(sortedTiles, 1);

  const leaves = [];
  if (tileEntries.length > MAX_DIRECTORY_ENTRIES) {
    for (let index = 0; index < tileEntries.length; index += MAX_DIRECTORY_ENTRIES) {
      const entries = tileEntries.slice(index, index + MAX_DIRECTORY_ENTRIES);
      leaves.push({ tileId: entries[0].tileId, data: encodeDirectory(entries) });
    }
  }

  const sections = [
    encodeDirectory(leaves.length > 0 ? listEntries(leaves, 0) : tileEntries),
    gzipSync(JSON.stringify(info.metadata)),
    Buffer.concat(leaves.map((leaf) => leaf.data)),
    Buffer.concat(sortedTiles.map((tile) => tile.data)),
  ];
  return Buffer.concat([encodeHeader(sections, tiles.length, info), ...sections]);
}

/** The tile's position on the Hilbert curve of its zoom, after all tiles of lower zooms. */
function computeTileId({ zoom, x, y }: Tile): number {
  let tileId = (4 ** zoom - 1) / 3;
  for (let size = 2 ** zoom / 2; size >= 1; size /= 2) {
    const isRight = (x & size) > 0;
    const isLower = (y & size) > 0;
    tileId += size * size * ((isRight ? 3 : 0) ^ (isLower ? 1 : 0));
    if (!isLower) [x, y] = isRight ? [size - 1 - y, size - 1 - x] : [y, x];
  }
  return tileId;
}

function listEntries(blocks: { tileId: number; data: Buffer }[], runLength: number): DirectoryEntry[] {
  let endOffset = 0;
  return blocks.map(({ tileId, data }) => {
    endOffset += data.length;
    return { tileId, offset: endOffset - data.length, length: data.length, runLength };
  });
}

function encodeDirectory(entries: DirectoryEntry[]): Buffer {
  const writer = new PbfWriter();
  const values = [
    entries.length,
    ...entries.map((entry, index) => entry.tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map((entry) => entry.runLength),
    ...entries.map((entry) => entry.length),
    // Offsets are stored plus 1; 0 means "directly after the previous entry".
    ...entries.map((entry, index) => (index === 0 ? entry.offset + 1 : 0)),
  ];
  for (const value of values) writer.writeVarint(value);
  return gzipSync(writer.finish());
}

function encodeHeader(sections: Buffer[], tileCount: number, { minZoom, maxZoom, bounds }: ArchiveInfo): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.write('PMTiles\x03');
  const writeSize = (value: number) => (position = header.writeBigUInt64LE(BigInt(value), position));
  const writeByte = (value: number) => (position = header.writeUInt8(value, position));
  const writeDegrees = (value: number) => (position = header.writeInt32LE(Math.round(value * 1e7), position));

  let sectionOffset = HEADER_BYTES;
  for (const section of sections) {
    writeSize(sectionOffset);
    writeSize(section.length);
    sectionOffset += section.length;
  }
  // Addressed tiles, directory entries and distinct contents are equal, because no tile is deduplicated.
  [tileCount, tileCount, tileCount].forEach(writeSize);
  const isClustered = 1;
  [isClustered, COMPRESSION_GZIP, COMPRESSION_GZIP, TILE_TYPE_MVT, minZoom, maxZoom].forEach(writeByte);
  bounds.forEach(writeDegrees);
  writeByte(maxZoom);
  [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2].forEach(writeDegrees);
  return header;
}
