import { expect, test } from 'vitest';
import { readBoundary } from '../../src/region/boundary.js';
import { BOUNDARY, writeDirectory } from '../support/region-directory.js';

const [RING] = BOUNDARY.coordinates;
const FEATURE = { type: 'Feature', properties: null, geometry: BOUNDARY };
const MULTI_POLYGON = { type: 'MultiPolygon', coordinates: [[RING]] };

const createPolygon = (ring: number[][]) => ({ type: 'Polygon', coordinates: [ring] });
const readGeoJson = async (geoJson: unknown) =>
  readBoundary(await writeDirectory({ 'boundary.geojson': JSON.stringify(geoJson) }));

test.each([
  ['a Polygon', BOUNDARY],
  ['a MultiPolygon', MULTI_POLYGON],
  ['a Feature', FEATURE],
  ['a FeatureCollection', { type: 'FeatureCollection', features: [FEATURE] }],
  ['an unclosed ring', createPolygon(RING.slice(0, -1))],
  ['positions with altitudes', createPolygon(RING.map((position) => [...position, 0]))],
])('reads %s', async (_, geoJson) => {
  expect(await readGeoJson(geoJson)).toEqual(MULTI_POLYGON);
});

test('keeps every feature of a collection', async () => {
  expect((await readGeoJson({ type: 'FeatureCollection', features: [FEATURE, FEATURE] })).coordinates).toHaveLength(2);
});

test.each([
  [
    'British National Grid',
    createPolygon([
      [431000, 252000],
      [438000, 252000],
      [438000, 261000],
      [431000, 252000],
    ]),
  ],
  ['latitude and longitude swapped', createPolygon(RING.map(([lon, lat]) => [lat, lon]))],
  ['outside the UK', createPolygon(RING.map(([lon, lat]) => [lon + 30, lat]))],
  ['expected a Polygon or MultiPolygon', { type: 'LineString', coordinates: RING }],
])('refuses a boundary with the message "%s"', async (message, geoJson) => {
  await expect(readGeoJson(geoJson)).rejects.toThrow(message);
});

test('names a missing file', async () => {
  await expect(readBoundary(await writeDirectory({}))).rejects.toThrow('boundary.geojson: required file not found');
});
