import path from 'node:path';
import { expect, test } from 'vitest';
import { readElevation } from '../../../src/region/elevation/read-elevation.js';
import { createZip, type Files, writeDirectory } from '../../support/region-directory.js';

/** Caister water tower, the Ordnance Survey's worked example: easting 651410, northing 313177. */
const TOWER = { lat: 52.657979, lon: 1.716052 };

/** Two rows of two 50 m cells. By default the tower is at the corner where all four meet. */
function createGrid(rows: string, { west = 651360, south = 313127 } = {}) {
  return `ncols 2\nnrows 2\nxllcorner ${west}\nyllcorner ${south}\ncellsize 50\nNODATA_value -9999\n${rows}\n`;
}

async function readFiles(files: Files) {
  const entries = Object.entries(files).map(([name, content]) => [`elevation/${name}`, content]);
  return readElevation(path.join(await writeDirectory(Object.fromEntries(entries)), 'elevation'));
}

test('interpolates between the cells round a point', async () => {
  const model = await readFiles({ 'TG51.asc': createGrid('10 12\n14 16') });

  expect(model?.getElevationM(TOWER)).toBeCloseTo(13, 0);
});

test('takes the first row as the northern one', async () => {
  const model = await readFiles({ 'TG51.asc': createGrid('10 10\n14 14', { south: 313102 }) });

  expect(model?.getElevationM(TOWER)).toBeCloseTo(10, 0);
});

test('interpolates across the edge between two tiles', async () => {
  const model = await readFiles({
    'west.asc': createGrid('0 10\n0 10', { west: 651310 }),
    'east.asc': createGrid('14 0\n14 0', { west: 651410 }),
  });

  expect(model?.getElevationM(TOWER)).toBeCloseTo(12, 0);
});

test('reads a tile from its zip file with Windows line endings', async () => {
  const grid = createGrid('7 7\n7 7').replaceAll('\n', '\r\n');

  const model = await readFiles({ 'tg51.zip': await createZip({ 'TG51.asc': grid, 'TG51.asc.aux.xml': '<x/>' }) });

  expect(model?.getElevationM(TOWER)).toBeCloseTo(7);
});

test('ignores cells with no data', async () => {
  expect((await readFiles({ 'TG51.asc': createGrid('-9999 8\n8 8') }))?.getElevationM(TOWER)).toBeCloseTo(8);
});

test('has no elevation outside its tiles', async () => {
  expect((await readFiles({ 'TG51.asc': createGrid('1 1\n1 1') }))?.getElevationM({ lat: 52, lon: -1.5 })).toBeNaN();
});

test('gives no model when the directory is absent', async () => {
  expect(await readFiles({})).toBeUndefined();
});

test.each([
  { grid: createGrid('1 1\n1 high'), message: 'elevation/TG51.asc row 8: "high" is not a number' },
  { grid: createGrid('1 1\n1'), message: 'elevation/TG51.asc: expected 2 x 2 values, found 3' },
  { grid: '1 1\n1 1', message: 'elevation/TG51.asc: the ASCII grid header has no ncols' },
  { grid: createGrid('1 1\n1 1').replace('size 50', 'size 0.001'), message: 'is not in British National Grid metres' },
])('refuses a bad grid: $message', async ({ grid, message }) => {
  await expect(readFiles({ 'TG51.asc': grid })).rejects.toThrow(message);
});

test('refuses a zip file that holds no grid', async () => {
  await expect(readFiles({ 'tg51.zip': await createZip({ 'TG51.gml': '<x/>' }) })).rejects.toThrow(
    'elevation/tg51.zip: holds no .asc file',
  );
});
