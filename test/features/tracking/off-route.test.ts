import { applyFix, createProgress, getPhase, isOffRoute } from '@/features/tracking/progress/progress';
import { buildTrackedRoute } from '@/features/tracking/progress/tracked-route';

import { BUS_73, BUS_LEGS, createFix, WALK_TO_STOP, type Point } from './journey-fixture';

type TimedFix = [seconds: number, point: Point, accuracyM?: number];

function replayFixes(fixes: TimedFix[], legs = BUS_LEGS) {
  const route = buildTrackedRoute({ legs });
  return fixes.reduce(
    (progress, [seconds, point, accuracyM]) => applyFix(route, progress, createFix(point, accuracyM), seconds * 1000),
    createProgress(),
  );
}

const ON_ROUTE: Point = [50, 0];
const OFF_ROUTE: Point = [50, -100];

test('100 m off the route for 35 s warns, with no further fix', () => {
  expect(isOffRoute(replayFixes([[0, OFF_ROUTE]]), 35_000)).toBe(true);
});

test('100 m off the route for 29 s does not warn', () => {
  expect(isOffRoute(replayFixes([[0, OFF_ROUTE]]), 29_000)).toBe(false);
});

test.each([
  [74, false],
  [76, true],
])('%i m from the route warns: %s', (distanceM, isExpected) => {
  expect(isOffRoute(replayFixes([[0, [50, -distanceM]]]), 35_000)).toBe(isExpected);
});

test('further fixes off the route do not restart the 30 s', () => {
  const progress = replayFixes([
    [0, OFF_ROUTE],
    [20, [50, -120]],
  ]);

  expect(isOffRoute(progress, 30_000)).toBe(true);
});

test('a return to the route restarts the 30 s', () => {
  const progress = replayFixes([
    [0, OFF_ROUTE],
    [10, ON_ROUTE],
    [20, OFF_ROUTE],
  ]);

  expect(isOffRoute(progress, 45_000)).toBe(false);
});

test('a fix with an accuracy of 500 m does not start the warning', () => {
  expect(isOffRoute(replayFixes([[0, OFF_ROUTE, 500]]), 35_000)).toBe(false);
});

test('a fix with an accuracy of 500 m does not clear the warning', () => {
  const progress = replayFixes([
    [0, OFF_ROUTE],
    [40, ON_ROUTE, 500],
  ]);

  expect(isOffRoute(progress, 41_000)).toBe(true);
});

test('a bus that leaves its path warns', () => {
  const progress = replayFixes([
    [0, [600, 100]],
    [10, [900, 400]],
  ]);

  expect(isOffRoute(progress, 45_000)).toBe(true);
});

describe('with a train drawn as straight lines', () => {
  const legs = [WALK_TO_STOP, { ...BUS_73, mode: 'train' as const, isStraightLine: true }];
  const fixesOnCurve: TimedFix[] = [
    [0, [200, 100]],
    [60, [900, 600]],
  ];

  test('the ride does not warn', () => {
    expect(isOffRoute(replayFixes(fixesOnCurve, legs), 600_000)).toBe(false);
  });

  test('the ride makes progress far from its line', () => {
    expect(replayFixes(fixesOnCurve, legs).offsetM).toBeCloseTo(1000, -1);
  });

  test('the ride is joined when reception was lost on entering the station', () => {
    const progress = replayFixes(
      [
        [0, [200, 10]],
        [300, [900, 600]],
      ],
      legs,
    );

    expect(getPhase(buildTrackedRoute({ legs }), progress.offsetM)).toBe('riding');
  });

  test('the walk to the station still warns', () => {
    expect(isOffRoute(replayFixes([[0, [700, -100]]], legs), 35_000)).toBe(true);
  });
});

test('a walk drawn as a straight line warns', () => {
  const legs = [{ ...WALK_TO_STOP, isStraightLine: true }];

  expect(isOffRoute(replayFixes([[0, OFF_ROUTE]], legs), 35_000)).toBe(true);
});
