import { expect, test } from 'vitest';
import { buildPatternGeometries } from '../../../src/routing/transit/pattern-geometry.js';
import { buildStreetMap, toCoordinate, toPosition, type Position } from '../street/street-map.js';
import { buildTimetable } from './text-timetable.js';

/** The road from A to B turns a corner at K. C is far from any street. */
const { graph } = buildStreetMap({
  nodes: { A: [0, 0], K: [0, 400], B: [400, 400] },
  ways: { AKB: 'highway=tertiary' },
});
const STOP_POSITIONS: Record<string, Position> = {
  A: [0, 0],
  B: [400, 400],
  C: [2000, 400],
  M: [5, 200],
  N: [-5, 200],
};

function buildGeometry(routeLine: string, shape?: Position[]) {
  const timetable = buildTimetable(routeLine);
  for (const stop of timetable.stops) Object.assign(stop, toCoordinate(STOP_POSITIONS[stop.id]));
  if (shape) {
    timetable.shapes = [new Float32Array(shape.map(toCoordinate).flatMap(({ lat, lon }) => [lat, lon]))];
    timetable.patterns[0].shapeIndex = 0;
  }
  const [geometry] = buildPatternGeometries(timetable, graph);
  const positions = Array.from({ length: geometry.points.length / 2 }, (_, index) =>
    toPosition({ lat: geometry.points[2 * index], lon: geometry.points[2 * index + 1] }).map(
      (metres) => Math.round(metres / 10) * 10,
    ),
  );
  return { ...geometry, path: formatCorners(positions) };
}

/** Leaves out the points in the middle of a line that runs north or east. */
function formatCorners(positions: number[][]) {
  const isOnAxisLine = (position: number[], index: number) =>
    [0, 1].some(
      (axis) => positions[index - 1]?.[axis] === position[axis] && positions[index + 1]?.[axis] === position[axis],
    );
  return positions
    .filter((position, index) => !isOnAxisLine(position, index))
    .map((position) => position.join(' '))
    .join(', ');
}

test("follows the trip's shape rather than the streets", () => {
  expect(
    buildGeometry('route 5 A B', [
      [0, 0],
      [400, 0],
      [400, 400],
    ]).path,
  ).toBe('0 0, 400 0, 400 400');
});

test('leaves out the part of a shape beyond the first and last stops', () => {
  expect(
    buildGeometry('route 5 A B', [
      [-300, 0],
      [400, 0],
      [400, 900],
    ]).path,
  ).toBe('0 0, 400 0, 400 400');
});

test('matches stops to the right pass of a shape that uses a road twice', () => {
  const { stopDistancesM } = buildGeometry('route 5 A M B N A', [
    [0, 0],
    [0, 400],
    [400, 400],
    [0, 400],
    [0, 0],
  ]);

  expect(stopDistancesM.map((distanceM) => Math.round(distanceM / 10) * 10)).toEqual([0, 200, 800, 1400, 1600]);
});

test('draws a bus with no shape along the streets', () => {
  expect(buildGeometry('route 5 A B')).toMatchObject({ path: '0 0, 0 400, 400 400', isHopStraight: [false] });
});

test('draws a bus along the streets when its shape only joins the stops', () => {
  expect(
    buildGeometry('route 5 A B', [
      [0, 0],
      [400, 400],
    ]).path,
  ).toBe('0 0, 0 400, 400 400');
});

test('draws a bus along the streets when its shape is somewhere else', () => {
  expect(
    buildGeometry('route 5 A B', [
      [5000, 0],
      [5000, 400],
    ]).path,
  ).toBe('0 0, 0 400, 400 400');
});

test('marks only the hop that leaves the streets as straight', () => {
  expect(buildGeometry('route 5 A B C').isHopStraight).toEqual([false, true]);
});

test('draws a train with no shape as straight lines', () => {
  expect(buildGeometry('train T A B')).toMatchObject({ path: '0 0, 400 400', isHopStraight: [true] });
});
