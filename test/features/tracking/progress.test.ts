import fc from 'fast-check';

import { applyFix, createProgress, getPhase } from '@/features/tracking/progress/progress';
import { buildTrackedRoute } from '@/features/tracking/progress/tracked-route';
import { TEST_NOW_MS } from '@test/support/clock';

import { BUS_LEGS, createFix, createRideLeg, createStreetLeg, followPoints, type Point } from './journey-fixture';

/** Reads "0,0 100,0" as points. */
function parsePoints(text: string) {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Point);
}

function buildRoute(text: string) {
  return buildTrackedRoute({ legs: [createStreetLeg(parsePoints(text))] });
}

/** A point every 10 m along the path. */
function samplePath(text: string): Point[] {
  const points = parsePoints(text);
  return points.flatMap(([x, y], index): Point[] => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    const count = Math.round(Math.hypot(nextX - x, nextY - y) / 10);
    if (count === 0) return [[x, y]];
    return Array.from({ length: count }, (_, step) => [
      x + ((nextX - x) * step) / count,
      y + ((nextY - y) * step) / count,
    ]);
  });
}

/** Passes 200,0 after 200 m, and again after 1,000 m. */
const FIGURE_OF_EIGHT = '0,0 400,0 400,200 200,200 200,-200 -100,-200';
/** Runs 500 m out, and back along the same street. */
const OUT_AND_BACK = '0,0 500,0 100,0 100,300';

function expectOffsetNear({ offsetM }: { offsetM: number }, expectedM: number, toleranceM = 2) {
  expect(Math.abs(offsetM - expectedM)).toBeLessThanOrEqual(toleranceM);
}

describe('on a figure of eight', () => {
  const route = buildRoute(FIGURE_OF_EIGHT);

  test('the first pass of the crossing stays on the earlier step, though the fix is on the later one', () => {
    expectOffsetNear(followPoints(route, parsePoints('100,0 190,0 200,12')), 200);
  });

  test('the second pass of the crossing stays on the later step, though the fix is on the earlier one', () => {
    expectOffsetNear(followPoints(route, parsePoints('400,100 200,100 200,10 212,0')), 1000);
  });

  test('a journey that is resumed at the crossing takes the pass nearest to the stored offset', () => {
    expectOffsetNear(applyFix(route, createProgress(850), createFix([200, 0]), TEST_NOW_MS), 1000);
  });

  test('one stray fix on a later step does not move the crossing to the later pass', () => {
    expectOffsetNear(followPoints(route, parsePoints('20,0 100,-200 30,0 190,0 200,0')), 200);
  });
});

describe('on an out-and-back route', () => {
  const route = buildRoute(OUT_AND_BACK);

  test('the way out is matched to the first pass', () => {
    expectOffsetNear(followPoints(route, samplePath('0,0 300,0')), 300);
  });

  test('the way back is matched to the second pass', () => {
    expectOffsetNear(followPoints(route, samplePath('0,0 500,0 300,0')), 700);
  });

  test('turning back before the far end joins the second pass', () => {
    expectOffsetNear(followPoints(route, samplePath('0,0 440,0 300,0')), 700);
  });

  test('a gap that hides the turn is corrected on the way back', () => {
    expectOffsetNear(followPoints(route, [...samplePath('0,0 300,0'), ...samplePath('380,0 200,0')]), 800);
  });
});

test.each([
  ['figure of eight', FIGURE_OF_EIGHT],
  ['out-and-back route', OUT_AND_BACK],
])('with 10 m of noise and missing fixes, progress on a %s stays within 80 m of the truth', (_name, path) => {
  const route = buildRoute(path);
  const truePoints = samplePath(path).slice(0, -4);
  const noise = fc.integer({ min: -10, max: 10 });
  const sample = fc.record({ eastM: noise, northM: noise, isMissing: fc.constantFrom(false, false, false, true) });
  const samples = fc.array(sample, { minLength: truePoints.length, maxLength: truePoints.length });

  fc.assert(
    fc.property(samples, (errors) => {
      let progress = createProgress();
      for (const [index, [x, y]] of truePoints.entries()) {
        const { eastM, northM, isMissing } = errors[index]!;
        if (isMissing) continue;
        progress = applyFix(route, progress, createFix([x + eastM, y + northM]), TEST_NOW_MS);
        expectOffsetNear(progress, index * 10, 80);
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

describe('on a straight street', () => {
  const route = buildRoute('0,0 5000,0');

  test('progress catches up with the first fix after a long gap', () => {
    expectOffsetNear(followPoints(route, parsePoints('100,0 4000,20')), 4000);
  });

  test('noise does not move progress backwards', () => {
    expectOffsetNear(followPoints(route, parsePoints('100,0 85,0')), 100);
  });

  test('progress follows a traveller who really goes back', () => {
    expectOffsetNear(followPoints(route, parsePoints('400,0 300,0')), 300);
  });

  test('an inaccurate fix does not move progress', () => {
    expectOffsetNear(applyFix(route, createProgress(100), createFix([900, 0], 76), TEST_NOW_MS), 100);
  });
});

describe('phases of a bus journey', () => {
  const route = buildTrackedRoute({ legs: BUS_LEGS });

  test.each([
    ['100,0', 'street'],
    ['200,90', 'waiting'],
    ['240,100', 'waiting'],
    ['300,100', 'riding'],
    ['300,100 200,100', 'waiting'],
    ['2000,120', 'street'],
    ['2000,240', 'arrived'],
    ['2000,240 2000,100', 'arrived'],
  ])('after fixes at %s the phase is %s', (points, expectedPhase) => {
    expect(getPhase(route, followPoints(route, parsePoints(points)).offsetM)).toBe(expectedPhase);
  });

  test('walking to the stop along the street that the bus returns by is not riding', () => {
    const bus = createRideLeg('1', [
      ['A', '08:50', [300, 0]],
      ['B', '08:55', [-900, 0]],
    ]);
    const returningRoute = buildTrackedRoute({ legs: [createStreetLeg(parsePoints('0,6 300,6')), bus] });

    const { offsetM } = followPoints(returningRoute, samplePath('0,0 200,0'));

    expect(getPhase(returningRoute, offsetM)).toBe('street');
  });
});
