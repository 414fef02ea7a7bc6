import { expect, test } from 'vitest';
import { findBusPath } from '../../../src/routing/street/bus-path.js';
import { buildShortcut, buildStreetMap, type Position } from './street-map.js';

function findBusNodes(map: ReturnType<typeof buildStreetMap>, from: string | Position, to: string | Position) {
  const polyline = findBusPath(map.graph, map.locate(from), map.locate(to));
  return polyline && map.formatPolyline(polyline);
}

test.each(['highway=footway', 'highway=cycleway', 'highway=residential, oneway=-1'])(
  'a bus does not use %s',
  (tags) => {
    expect(findBusNodes(buildShortcut(tags), 'A', 'B')).toBe('ACDB');
  },
);

test.each(['highway=busway', 'highway=service, access=no, psv=yes', 'highway=residential, oneway=-1, oneway:bus=no'])(
  'a bus uses %s',
  (tags) => {
    expect(findBusNodes(buildShortcut(tags), 'A', 'B')).toBe('AGB');
  },
);

test('a bus keeps to its own carriageway when the stops are nearer the other one', () => {
  const map = buildStreetMap({
    nodes: { A: [0, 0], M: [1000, 0], B: [2000, 0], C: [2000, -12], D: [0, -12] },
    ways: { AMBC: 'highway=primary, oneway=yes', CDA: 'highway=primary, oneway=yes' },
  });

  expect(findBusNodes(map, [800, -8], [1200, -8])).toBe('M');
});

test('a bus follows a one-way road that leaves the extract', () => {
  const map = buildStreetMap({
    nodes: { A: [0, 0], B: [1000, 0], C: [1000, 400] },
    ways: { AB: 'highway=primary', BC: 'highway=primary, oneway=yes' },
  });

  expect(findBusNodes(map, 'A', [1005, 300])).toBe('AB');
});

test('an implausible detour gives no path', () => {
  expect(findBusNodes(buildShortcut('highway=footway', { detourM: 4000 }), 'A', 'B')).toBeUndefined();
});

test('a stop away from the roads gives no path', () => {
  expect(findBusNodes(buildShortcut('highway=primary'), 'A', [200, -150])).toBeUndefined();
});
