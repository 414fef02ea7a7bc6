import { expect, test } from 'vitest';
import type { Bounds } from '../../../src/geo/index.js';
import { applyCoverage } from '../../../src/region/map/coverage-features.js';
import { extractFeatures } from '../../../src/region/map/extract-features.js';
import { createRectangle } from '../../../src/region/map/geometry.js';
import { createOsmData, type OsmRelation, type OsmTags } from '../../../src/region/osm/osm-data.js';

const FRAME: Bounds = [-3, 49, 3, 55];

/** Node 34 is in column 3 and row 4 of a grid with steps of 0.001 degrees. Ways are numbered from 1. */
function extract(ways: [nodeIds: number[], tags?: OsmTags][], relations: OsmRelation[] = []) {
  const osm = createOsmData();
  for (let id = 0; id < 100; id++)
    osm.nodes.set(id, { id, lon: Math.floor(id / 10) / 1000, lat: 52 + (id % 10) / 1000, tags: {} });
  ways.forEach(([nodeIds, tags = {}], index) => osm.ways.set(index + 1, { id: index + 1, nodeIds, tags }));
  for (const relation of relations) osm.relations.set(relation.id, relation);
  return extractFeatures(osm, FRAME);
}

function createLake(roles: string[]): OsmRelation {
  const members = roles.map((role, index) => ({ type: 'way' as const, ref: index + 1, role }));
  return { id: 1, members, tags: { type: 'multipolygon', natural: 'water' } };
}

test('a multipolygon is assembled from ways in either direction, with its hole', () => {
  const features = extract(
    [[[0, 90, 99]], [[0, 9, 99]], [[33, 63, 66, 33]]],
    [createLake(['outer', 'outer', 'inner'])],
  );

  expect(features).toMatchObject([{ layer: 'water', geometry: { coordinates: [{ length: 5 }, { length: 4 }] } }]);
});

test('a multipolygon that the extract leaves open is dropped', () => {
  expect(extract([[[0, 90, 99]]], [createLake(['outer', 'outer'])])).toEqual([]);
});

test('a small area is drawn after the large area that contains it', () => {
  const features = extract([
    [[33, 63, 66, 33], { leisure: 'park' }],
    [[0, 90, 99, 9, 0], { landuse: 'residential' }],
  ]);

  expect(features.map((feature) => feature.properties.class)).toEqual(['residential', 'park']);
});

test('one label runs along a street and over its bridge', () => {
  const features = extract([
    [[0, 10], { highway: 'residential', name: 'Mill Lane' }],
    [[20, 10], { highway: 'residential', name: 'Mill Lane', bridge: 'yes' }],
  ]);

  expect(features.filter(({ layer }) => layer === 'line_label')).toMatchObject([
    { geometry: { coordinates: { length: 3 } } },
  ]);
});

test('a pavement is not drawn beside its street', () => {
  expect(extract([[[0, 10], { highway: 'footway', footway: 'sidewalk' }]])).toEqual([]);
});

test('a large park is labelled at a lower zoom than a small one', () => {
  const [largePark, smallPark] = extract([
    [[0, 90, 99, 9, 0], { leisure: 'park', name: 'Great Park' }],
    [[0, 10, 11, 0], { leisure: 'park', name: 'Pocket Park' }],
  ]).filter(({ layer }) => layer === 'point_label');

  expect(largePark.properties.minZoom).toBeLessThan(smallPark.properties.minZoom);
});

test('a name in a script without glyphs gives way to the English name', () => {
  const features = extract([[[0, 10], { highway: 'residential', name: '唐人街', 'name:en': 'Chinatown' }]]);

  expect(features.flatMap((feature) => feature.properties.name ?? [])).toEqual(['Chinatown']);
});

test('only labels outside the coverage polygon are marked for dimming', () => {
  const features = extract([
    [[11, 21], { highway: 'residential', name: 'Inner Road' }],
    [[71, 81], { highway: 'residential', name: 'Outer Road' }],
  ]);

  const markedFeatures = applyCoverage(
    features,
    { type: 'MultiPolygon', coordinates: [[createRectangle([0, 52, 0.005, 52.005])]] },
    FRAME,
  );

  expect(markedFeatures.filter(({ properties }) => properties.isOutside)).toMatchObject([
    { properties: { name: 'Outer Road' } },
  ]);
});
