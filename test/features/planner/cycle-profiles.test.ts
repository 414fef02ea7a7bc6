import { formatRouteNote, formatProfileNames, listRoadShares } from '@/features/planner/cycle/cycle-profiles';

import { buildCycleOption } from './journey-fixtures';

test('compares a quieter route with the quickest', () => {
  const quietest = buildCycleOption();
  const quickest = buildCycleOption({
    cycleProfiles: ['quickest'],
    durationMin: 11,
    roadMix: { trafficFreeM: 0, quietM: 1000, busyM: 1650 },
  });

  expect(formatRouteNote(quietest, [quietest, quickest])).toBe(
    '3 min longer than Quickest, with 1.4\u00A0km less on busy roads.',
  );
});

test('names every profile of a merged route', () => {
  expect(formatProfileNames(buildCycleOption({ cycleProfiles: ['quickest', 'balanced', 'quietest'] }))).toBe(
    'Quickest, Balanced and Quietest',
  );
});

test('makes road shares add up to 100', () => {
  const shares = listRoadShares(buildCycleOption({ roadMix: { trafficFreeM: 100, quietM: 100, busyM: 100 } }));

  expect(shares.map((share) => share.percent)).toEqual([34, 33, 33]);
});

test('mentions a stretch of pushing', () => {
  const option = buildCycleOption({ walkM: 120 });

  expect(formatRouteNote(option, [option])).toMatch(/You'll push for 120\sm\.$/);
});
