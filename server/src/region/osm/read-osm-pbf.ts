import { readFile } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';

import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';

import { createOsmData, NO_TAGS, type OsmData, type OsmMember, type OsmTags } from './osm-data.js';

// Limits and field numbers of https://wiki.openstreetmap.org/wiki/PBF_Format.
const HEADER_LENGTH_BYTES = 4;
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const HEADER_FIELDS = { type: 1, dataSize: 3 };
const BLOB_FIELDS = { raw: 1, zlibData: 3 };

type ParsedElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmMember[] }
);

/**
 * The blocks are framed here because the parser's own stream throws outside the caller's promise
 * on a corrupt file and inflates without a size limit.
 */
export async function readOsmPbf(path: string): Promise<OsmData> {
  const file = await readFile(path);
  const osm = createOsmData();
  for (let offset = 0; offset < file.length;) {
    const headerLength = sliceBytes(file, offset, HEADER_LENGTH_BYTES).readUInt32BE();
    if (headerLength > MAX_HEADER_BYTES) {
      throw new Error(`byte ${offset} does not start an OSM PBF block`);
    }
    offset += HEADER_LENGTH_BYTES;
    const header = readBlobHeader(sliceBytes(file, offset, headerLength));
    offset += headerLength;
    const blob = sliceBytes(file, offset, header.dataSize);
    offset += header.dataSize;
    if (header.type === 'OSMData') addElements(osm, parse(inflateBlob(blob), {}) as ParsedElement[]);
  }
  return osm;
}

function sliceBytes(file: Buffer, offset: number, length: number): Buffer {
  if (offset + length > file.length) {
    throw new Error(`the file is truncated: it ends at byte ${file.length}, inside a block`);
  }
  return file.subarray(offset, offset + length);
}

function readBlobHeader(bytes: Buffer): { type: string; dataSize: number } {
  return new PbfReader(bytes).readFields(
    (field, header, reader) => {
      if (field === HEADER_FIELDS.type) header.type = reader.readString();
      if (field === HEADER_FIELDS.dataSize) header.dataSize = reader.readVarint();
    },
    { type: '', dataSize: 0 },
  );
}

function inflateBlob(bytes: Buffer): Buffer {
  const { block } = new PbfReader(bytes).readFields<{ block?: Buffer }>((field, blob, reader) => {
    if (field === BLOB_FIELDS.raw) blob.block = Buffer.from(reader.readBytes());
    if (field === BLOB_FIELDS.zlibData) {
      blob.block = inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    }
  }, {});
  if (!block) throw new Error('a block uses a compression other than zlib');
  return block;
}

function addElements(osm: OsmData, elements: ParsedElement[]): void {
  for (const element of elements) {
    const { id, tags = NO_TAGS } = element;
    if (element.type === 'node') osm.nodes.set(id, { id, lat: element.lat, lon: element.lon, tags });
    else if (element.type === 'way') osm.ways.set(id, { id, nodeIds: element.refs, tags });
    else osm.relations.set(id, { id, members: element.members, tags });
  }
}
