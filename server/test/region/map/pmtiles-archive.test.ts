import { PMTiles } from 'pmtiles';
import { expect, test } from 'vitest';
import { encodeArchive } from '../../../src/region/map/pmtiles-archive.js';

/** Encodes a square of tiles at zoom 14 that each hold their own address, and opens it with the reference reader. */
function openArchive(sideLength: number) {
  const tiles = Array.from({ length: sideLength ** 2 }, (_, index) => {
    const [x, y] = [8100 + (index % sideLength), 5400 + Math.floor(index / sideLength)];
    return { zoom: 14, x, y, data: Buffer.from(`${x}/${y}`) };
  });
  const file = encodeArchive(tiles, { minZoom: 7, maxZoom: 14, bounds: [-2, 51, -1, 52.5], metadata: {} });
  const archive = new PMTiles({
    getKey: () => 'test',
    getBytes: (offset, length) =>
      Promise.resolve({ data: new Uint8Array(file.subarray(offset, offset + length)).buffer }),
  });
  async function readTile(x: number, y: number) {
    const tile = await archive.getZxy(14, x, y);
    return tile && Buffer.from(tile.data).toString();
  }
  return { tiles, archive, readTile };
}

test.each([
  ['only a root directory', 5],
  ['leaf directories', 40],
])('every tile is read back from an archive with %s', async (_, sideLength) => {
  const { tiles, readTile } = openArchive(sideLength);

  const contents = await Promise.all(tiles.map(({ x, y }) => readTile(x, y)));

  expect(contents).toEqual(tiles.map(({ x, y }) => `${x}/${y}`));
});

test('a tile that was not written is absent', async () => {
  expect(await openArchive(2).readTile(8102, 5400)).toBeUndefined();
});

test('the header has the bounds and the gzip compression that MapLibre Native needs', async () => {
  const header = await openArchive(1).archive.getHeader();

  expect(header).toMatchObject({ minLon: -2, minLat: 51, maxLon: -1, maxLat: 52.5, tileCompression: 2, maxZoom: 14 });
});
