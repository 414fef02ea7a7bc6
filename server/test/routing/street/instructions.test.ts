import { expect, test } from 'vitest';
import { buildSingleLink, buildStreetMap, toPosition } from './street-map.js';

const createStreet = (name: string) => `highway=residential, name=${name}`;

const crossroads = buildStreetMap({
  nodes: { S: [0, -200], J: [0, 0], N: [0, 200], W: [-300, 0], E: [300, 0] },
  ways: { SJN: createStreet('High Street'), WJE: createStreet('Mill Lane') },
});

test.each([
  { to: 'W', instruction: 'Turn left onto Mill Lane' },
  { to: 'E', instruction: 'Turn right onto Mill Lane' },
])('a turn names its side and the street: $instruction', ({ to, instruction }) => {
  expect(crossroads.cycle('S', to)?.instructions).toEqual(['Head north on High Street', instruction]);
});

test('going straight over a junction needs no instruction', () => {
  expect(crossroads.cycle('S', 'N')?.instructions).toEqual(['Head north on High Street']);
});

test('each step has the distance to the next', () => {
  expect(crossroads.walk('S', 'E')?.steps.map((step) => step.distanceM)).toEqual([200, 300]);
});

test('a step is positioned at its junction in the polyline', () => {
  const { steps, polyline } = crossroads.walk('S', 'E')!;
  const [lat, lon] = polyline[steps[1].polylineIndex];

  expect(toPosition({ lat, lon })).toEqual([expect.closeTo(0, 0), expect.closeTo(0, 0)]);
});

test('bends in a street need no instruction', () => {
  const map = buildStreetMap({
    nodes: { A: [0, 0], B: [200, 0], C: [200, 200], D: [400, 200] },
    ways: { AB: createStreet('Winding Way'), BC: createStreet('Winding Way'), CD: createStreet('Winding Way') },
  });

  expect(map.cycle('A', 'D')?.instructions).toEqual(['Head east on Winding Way']);
});

test('a street that turns where another goes straight on gets an instruction', () => {
  const map = buildStreetMap({
    nodes: { A: [0, 0], B: [200, 0], C: [200, 200], D: [400, 0] },
    ways: { ABC: createStreet('Winding Way'), BD: createStreet('Mill Lane') },
  });

  expect(map.cycle('A', 'C')?.instructions.at(-1)).toBe('Turn left along Winding Way');
});

test('a fork of unnamed paths says which side to take', () => {
  const map = buildStreetMap({
    nodes: { A: [0, 0], B: [200, 0], C: [400, 30], D: [400, -30] },
    ways: { ABC: 'highway=cycleway', BD: 'highway=cycleway' },
  });

  expect(map.cycle('A', 'D')?.instructions.at(-1)).toBe('Bear right along the cycle path');
});

test('a staggered crossing is one instruction', () => {
  const map = buildStreetMap({
    nodes: { S: [0, -200], J: [0, 0], K: [10, 0], N: [10, 200], W: [-100, 0], E: [100, 0] },
    ways: { SJ: createStreet('South Road'), WJKE: createStreet('Main Road'), KN: createStreet('North Road') },
  });

  expect(map.cycle('S', 'N')?.instructions).toEqual(['Head north on South Road', 'Continue onto North Road']);
});

test.each([
  { to: 'W', instruction: 'At the roundabout, take the first exit onto West Road' },
  { to: 'E', instruction: 'At the roundabout, take the second exit onto East Road' },
])('a roundabout counts only the roads that leave it: $instruction', ({ to, instruction }) => {
  const map = buildStreetMap({
    nodes: { S: [0, -200], s: [0, -20], w: [-20, 0], n: [0, 20], e: [20, 0], W: [-200, 0], N: [0, 200], E: [200, 0] },
    ways: {
      swnes: 'highway=residential, junction=roundabout',
      Ss: createStreet('South Road'),
      wW: createStreet('West Road'),
      Nn: `${createStreet('North Road')}, oneway=yes`,
      eE: createStreet('East Road'),
    },
  });

  expect(map.cycle('S', to)?.instructions).toEqual(['Head north on South Road', instruction]);
});

test.each([
  { tags: 'highway=footway', instruction: 'Get off and push, then continue onto the path' },
  { tags: 'highway=steps', instruction: 'Get off and push, then take the steps' },
])('a ride over $tags says where to get off and back on', ({ tags, instruction }) => {
  expect(buildSingleLink(tags).cycle('A', 'D')?.instructions.slice(1)).toEqual([
    instruction,
    'Get back on and continue onto the road',
  ]);
});

test('a ride that starts on a footway says to push', () => {
  expect(buildSingleLink('highway=footway').cycle([700, 0], 'D')?.instructions[0]).toBe(
    'Head east on the path, pushing your bike',
  );
});

test('a walk mentions steps and no bicycle', () => {
  expect(buildSingleLink('highway=steps').walk('A', 'D')?.instructions.slice(1)).toEqual([
    'Take the steps',
    'Continue onto the road',
  ]);
});
