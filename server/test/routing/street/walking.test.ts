import { deserialize, serialize } from 'node:v8';
import { describe, expect, test } from 'vitest';
import {
  buildWalkTargets,
  findWalkDistances,
  findWalkPath,
  isTargetOnStreet,
} from '../../../src/routing/street/walking.js';
import { buildShortcut, buildStreetMap, type Position, toCoordinate, toPosition } from './street-map.js';

describe('snapping', () => {
  const map = buildStreetMap({
    nodes: { A: [0, 0], B: [1000, 0], P: [480, 35], Q: [520, 35] },
    ways: { AB: 'highway=residential', PQ: 'highway=path' },
  });

  test.each(['walk', 'cycle'] as const)(
    'a %s joins the nearest segment of a connected street, not a nearer isolated path',
    (mode) => {
      const [lat, lon] = map[mode]([500, 30], 'B')!.polyline[1];

      expect(toPosition({ lat, lon })).toEqual([expect.closeTo(500, 0), expect.closeTo(0, 0)]);
    },
  );

  test('the distance includes the links to and from the street', () => {
    expect(map.walk([500, 30], [700, -10])?.distanceM).toBe(240);
  });

  test('a point more than 400 m from any street has no walk', () => {
    expect(map.walk([500, 450], 'B')).toBeUndefined();
  });

  test('a map without streets has no walk', () => {
    expect(buildStreetMap({ nodes: { A: [0, 0], B: [100, 0] } }).walk('A', 'B')).toBeUndefined();
  });

  test('a walk from a point to itself has no length', () => {
    expect(map.walk('A', 'A')?.distanceM).toBe(0);
  });

  test('a way is not joined across a node that the extract lacks', () => {
    const cutMap = buildStreetMap({
      nodes: { A: [0, 0], B: [600, 0], C: [1200, 0], D: [1700, 0] },
      ways: { ABXCD: 'highway=residential' },
    });

    expect([cutMap.walk('A', 'B')?.nodes, cutMap.walk('A', 'D')]).toEqual(['AB', undefined]);
  });
});

describe('distances to targets', () => {
  /** Two river banks 80 m apart, with a bridge 600 m upstream. */
  const { graph } = buildStreetMap({
    nodes: { A: [0, 0], B: [600, 0], C: [600, 80], D: [0, 80] },
    ways: { ABCD: 'highway=residential' },
  });
  const createTargets = (...positions: Position[]) => buildWalkTargets(graph, 'walk', positions.map(toCoordinate));

  test('a target across a river is reached by the bridge', () => {
    const distances = findWalkDistances(graph, createTargets([0, 80]), toCoordinate([0, 0]), 2000);

    expect(distances).toEqual([{ targetIndex: 0, distanceM: 1280 }]);
  });

  test('targets beyond the limit are left out', () => {
    const distances = findWalkDistances(graph, createTargets([0, 80], [300, 5]), toCoordinate([100, 0]), 500);

    expect(distances).toEqual([{ targetIndex: 1, distanceM: 205 }]);
  });

  test('a target far from the streets is reported as off the street', () => {
    const targets = createTargets([300, -200], [300, -20]);

    expect([isTargetOnStreet(targets, 0), isTargetOnStreet(targets, 1)]).toEqual([false, true]);
  });

  test('an origin far from the streets gives no distances', () => {
    expect(findWalkDistances(graph, createTargets([0, 0]), toCoordinate([0, -500]), 2000)).toBeUndefined();
  });

  test('a path longer than its limit is not returned', () => {
    expect(findWalkPath(graph, 'walk', toCoordinate([0, 0]), toCoordinate([0, 80]), 1200)).toBeUndefined();
  });

  test('a graph routes the same after serialisation', () => {
    const ends = [toCoordinate([0, 0]), toCoordinate([0, 80])] as const;

    expect(findWalkPath(deserialize(serialize(graph)), 'walk', ...ends)).toEqual(findWalkPath(graph, 'walk', ...ends));
  });
});

describe('step-free walks', () => {
  test.each([
    { wayTags: 'highway=steps', nodeTags: '' },
    { wayTags: 'highway=footway, wheelchair=no', nodeTags: '' },
    { wayTags: 'highway=footway', nodeTags: 'barrier=stile' },
  ])('only a step-free walk avoids $wayTags $nodeTags', ({ wayTags, nodeTags }) => {
    const map = buildShortcut(wayTags, { nodeTags });

    expect([map.walk('A', 'B')?.nodes, map.walk('A', 'B', 'stepFree')?.nodes]).toEqual(['AGB', 'ACDB']);
  });

  test('steps with a wheelchair ramp are step-free', () => {
    expect(buildShortcut('highway=steps, ramp:wheelchair=yes').walk('A', 'B', 'stepFree')?.nodes).toBe('AGB');
  });
});
