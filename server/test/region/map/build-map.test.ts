import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildMap } from '../../../src/region/map/build-map.js';
import { createRectangle } from '../../../src/region/map/geometry.js';

let rootDirectory: string;
let outputDirectory: string;

async function writeRegion(streetName: string) {
  const directory = await mkdtemp(join(rootDirectory, 'region-'));
  const files = {
    'region.json': JSON.stringify({
      name: 'Testford',
      councilName: 'Testford Council',
      center: { lat: 52, lon: -1 },
      attributions: ['© Testford'],
    }),
    'boundary.geojson': JSON.stringify({
      type: 'Polygon',
      coordinates: [createRectangle([-1.01, 51.99, -0.99, 52.01])],
    }),
    'streets.osm': `<osm>
      <node id="1" lat="52" lon="-1"/><node id="2" lat="52.001" lon="-1"/>
      <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/><tag k="name" v="${streetName}"/></way>
    </osm>`,
  };
  for (const [name, text] of Object.entries(files)) await writeFile(join(directory, name), text);
  return directory;
}

beforeAll(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'build-map-'));
  outputDirectory = join(rootDirectory, 'output');
  await buildMap(await writeRegion('Heol Tŷ’r Ẁyn'), outputDirectory);
});

afterAll(() => rm(rootDirectory, { recursive: true }));

test('the manifest describes the region and its coverage', async () => {
  const manifest = JSON.parse(await readFile(join(outputDirectory, 'manifest.json'), 'utf8'));

  expect(manifest).toMatchObject({
    formatVersion: 1,
    name: 'Testford',
    bounds: [-1.01, 51.99, -0.99, 52.01],
    coverage: { type: 'MultiPolygon' },
  });
});

test('the tiles hold the names of streets', async () => {
  const archive = await readFile(join(outputDirectory, 'tiles.pmtiles'));
  const tileDataOffset = Number(archive.readBigUInt64LE(56));

  expect(gunzipSync(archive.subarray(tileDataOffset)).includes('Heol Tŷ’r Ẁyn')).toBe(true);
});

test.each(['jost-regular', 'jost-medium', 'jost-italic', 'cormorant-bold'])(
  '%s has the glyph ranges of Welsh names',
  async (fontName) => {
    const fileNames = await readdir(join(outputDirectory, 'glyphs', fontName));

    expect(fileNames).toEqual(expect.arrayContaining(['0-255.pbf', '256-511.pbf', '7680-7935.pbf', '8192-8447.pbf']));
  },
);

test('a label that needs a missing glyph range fails the build', async () => {
  const build = buildMap(await writeRegion('唐人街'), join(rootDirectory, 'refused'));

  await expect(build).rejects.toThrow(/streets\.osm.*label "唐人街" contains U\+5510/);
});
