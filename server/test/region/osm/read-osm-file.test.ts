import path from 'node:path';
import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { describe, expect, test } from 'vitest';
import { readOsmFile } from '../../../src/region/osm/read-osm-file.js';
import { RegionFileError } from '../../../src/region/region-file-error.js';
import { writeDirectory } from '../../support/region-directory.js';

async function readContent(fileName: string, content: string | Buffer) {
  return readOsmFile(path.join(await writeDirectory({ [fileName]: content }), fileName));
}

function encodeMessage(writeFields: (writer: PbfWriter) => void): Buffer {
  const writer = new PbfWriter();
  writeFields(writer);
  return Buffer.from(writer.finish());
}

/** One OSMData block with the strings "name" and "Tŷ Glas", and one group that holds `element`. */
function encodeBlock(groupField: number, element: Buffer): Buffer {
  const block = encodeMessage((writer) => {
    const strings = encodeMessage((table) =>
      ['', 'name', 'Tŷ Glas'].forEach((text) => table.writeStringField(1, text)),
    );
    writer.writeBytesField(1, strings);
    writer.writeBytesField(
      2,
      encodeMessage((group) => group.writeBytesField(groupField, element)),
    );
  });
  const blob = encodeMessage((writer) => writer.writeBytesField(3, deflateSync(block)));
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, 'OSMData');
    writer.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

const WAY_BLOCK = encodeBlock(
  3,
  encodeMessage((way) => {
    way.writeVarintField(1, 7);
    way.writePackedVarint(2, [1]);
    way.writePackedVarint(3, [2]);
    way.writePackedSVarint(8, [1, 1]);
  }),
);
const NODE_BLOCK = encodeBlock(
  1,
  encodeMessage((node) => {
    node.writeSVarintField(1, 1);
    node.writeSVarintField(8, 52e7);
    node.writeSVarintField(9, -1.5e7);
  }),
);
const PBF = Buffer.concat([WAY_BLOCK, NODE_BLOCK]);
const XML = `<?xml version="1.0"?>
<osm version="0.6">
<way id="7"><nd ref="1"/><nd ref="2"/><tag k="name" v="T&#375; Glas"/></way>
<node id="1" lat="52" lon="-1.5"/>
</osm>`;

describe.each([
  { fileName: 'streets.osm.pbf', content: PBF },
  { fileName: 'streets.osm', content: Buffer.from(XML) },
])('$fileName', ({ fileName, content }) => {
  test('reads a way that precedes its nodes and names a missing one', async () => {
    const { nodes, ways } = await readContent(fileName, content);

    expect([...nodes.values(), ...ways.values()]).toEqual([
      { id: 1, lat: 52, lon: -1.5, tags: {} },
      { id: 7, nodeIds: [1, 2], tags: { name: 'Tŷ Glas' } },
    ]);
  });

  test('refuses a truncated file by name', async () => {
    await expect(readContent(fileName, content.subarray(0, -5))).rejects.toThrow(`${fileName}: `);
  });

  test('refuses an empty file', async () => {
    await expect(readContent(fileName, '')).rejects.toThrow('the file has no nodes');
  });

  test('reads a file with a corrupt byte or refuses it with a file error', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(content.length - 1), fc.nat(255), async (index, byte) => {
        const outcome = await readContent(fileName, Buffer.from(content.with(index, byte))).catch((error) => error);

        expect(outcome instanceof RegionFileError || outcome.nodes.size > 0).toBe(true);
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});

test('refuses a web page saved as a PBF file', async () => {
  await expect(readContent('streets.osm.pbf', '<!doctype html>')).rejects.toThrow(
    'byte 0 does not start an OSM PBF block',
  );
});

test('refuses XML that is not OpenStreetMap', async () => {
  await expect(readContent('streets.osm', '<html></html>')).rejects.toThrow(
    'the root element is <html>, expected <osm>',
  );
});

test('names the line and value of an invalid coordinate', async () => {
  await expect(readContent('streets.osm', XML.replace('lat="52"', 'lat="188000"'))).rejects.toThrow(
    'streets.osm: line 4: lat "188000" is not a valid value',
  );
});

test('reads XML with a byte-order mark', async () => {
  expect((await readContent('streets.osm', `\uFEFF${XML}`)).ways.size).toBe(1);
});

test('leaves out an element that an editor deleted', async () => {
  expect((await readContent('streets.osm', XML.replace('<way ', '<way action="delete" '))).ways.size).toBe(0);
});

test('reads the members of a relation', async () => {
  const relation = '<relation id="3"><member type="way" ref="7" role="from"/></relation></osm>';

  const { relations } = await readContent('streets.osm', XML.replace('</osm>', relation));

  expect(relations.get(3)?.members).toEqual([{ type: 'way', ref: 7, role: 'from' }]);
});
