import { expect, test } from 'vitest';
import { containsCoordinate, type Bounds } from '../../../src/geo/index.js';
import { buildSea } from '../../../src/region/map/sea.js';

const FRAME: Bounds = [-10, -10, 10, 10];

/** Each way is written as "lon,lat lon,lat ...". */
function createSeaTest(...ways: string[]) {
  const coordinates =
    buildSea(
      ways.map((way) => way.split(' ').map((pair) => pair.split(',').map(Number))),
      FRAME,
    ) ?? [];
  return (lon: number, lat: number) => containsCoordinate({ type: 'Polygon', coordinates }, { lat, lon });
}

test('an inland region has no sea', () => {
  expect(buildSea([], FRAME)).toBeUndefined();
});

test('the sea surrounds an island whose coast is in several ways', () => {
  const isSea = createSeaTest('1,1 0,1 0,0', '0,0 1,0 1,1');

  expect([isSea(0.5, 0.5), isSea(2, 2)]).toEqual([false, true]);
});

test('the sea lies to the right of an open coast', () => {
  const isSea = createSeaTest('0,0 1,0.1 2,0');

  expect([isSea(1, -1), isSea(1, 1)]).toEqual([true, false]);
});

test('an open coast continues beyond the ends of the extract', () => {
  const isSea = createSeaTest('0,0 1,0.1 2,0');

  expect([isSea(9, -1), isSea(9, 1)]).toEqual([true, false]);
});

test('pieces of a coast are joined across a gap, whatever their order', () => {
  const isSea = createSeaTest('3,0 4,0 5,0', '0,0 1,0 2,0');

  expect([isSea(2.5, -0.5), isSea(2.5, 0.5)]).toEqual([true, false]);
});

test('an estuary whose banks are cut unevenly does not flood the land inside its bend', () => {
  const isSea = createSeaTest('-3,0 0,0 0,1', '2,2.5 0.2,2 0.2,1 0.2,0 1,0 2,0 3,0');

  expect([isSea(0.1, 0.5), isSea(0.6, 1.7)]).toEqual([true, false]);
});

test('an island off the mainland is land', () => {
  const isSea = createSeaTest('0,0 1,0 2,0', '0,-2 1,-2 1,-1 0,-1 0,-2');

  expect([isSea(0.5, -1.5), isSea(0.5, -0.5)]).toEqual([false, true]);
});
