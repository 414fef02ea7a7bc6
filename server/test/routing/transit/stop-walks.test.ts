import { expect, test } from 'vitest';
import { buildTransitLinks } from '../../../src/routing/transit/transit-links.js';
import { buildStreetMap, toCoordinate, type Position } from '../street/street-map.js';
import { addStop, buildTimetable } from './text-timetable.js';

/** Two banks of a river, 80 m apart, with a bridge 1 km to the north. */
const { graph } = buildStreetMap({
  nodes: { A: [0, -1000], B: [0, 1000], C: [80, 1000], D: [80, -1000] },
  ways: { ABCD: 'highway=residential' },
});

/** Returns the length of the footpath from X, which a bus serves, to Y. */
function findFootpathM(x: Position, y: Position, { keyword = 'route', isOneStation = false } = {}) {
  const timetable = buildTimetable(`route 1 X X\n${keyword} 2 Y Y`);
  [x, y].forEach((position, index) => Object.assign(timetable.stops[index], toCoordinate(position)));
  if (isOneStation) timetable.stops[0].parentIndex = timetable.stops[1].parentIndex = addStop(timetable, 'Station');
  return buildTransitLinks(timetable, graph).footpaths.walk[0][0]?.distanceM;
}

test('joins stops along a street', () => {
  expect(findFootpathM([0, 0], [0, 300])).toBe(300);
});

test('does not join stops 80 m apart across a river', () => {
  expect(findFootpathM([0, 0], [80, 0])).toBeUndefined();
});

test('does not join bus stops 700 m apart', () => {
  expect(findFootpathM([0, 0], [0, 700])).toBeUndefined();
});

test('joins a bus stop to a station 700 m away', () => {
  expect(findFootpathM([0, 0], [0, 700], { keyword: 'train' })).toBe(700);
});

test('estimates the walk between stops that have no street nearby', () => {
  expect(findFootpathM([5000, 0], [5000, 100])).toBe(130);
});

test('joins the platforms of a station although the streets do not', () => {
  expect(findFootpathM([0, 0], [80, 0], { isOneStation: true })).toBe(104);
});
