import { formatNotice, selectNotices } from '@/features/feed/notice-selection';

const NOW_MS = Date.parse('2027-01-12T08:00:00Z');
const post = {
  id: 'post',
  text: 'Stop closed',
  postedAt: '2027-01-11T08:00:00Z',
  url: '',
  routeNumbers: [],
  stopIds: [],
};
const routeFiveAtB = { ...post, routeNumbers: ['5'], stopIds: ['B'] };

test.each([
  ['route 5 at B', ['5'], ['B'], 1],
  ['route 5 at A', ['5'], ['A'], 0],
  ['route 6 at B', ['6'], ['B'], 0],
])('a notice for route 5 at stop B, seen from %s', (_title, routeNumbers, stopIds, expectedCount) => {
  expect(selectNotices([routeFiveAtB], { routeNumbers, stopIds }, NOW_MS)).toHaveLength(expectedCount);
});

test('a notice for a route applies at each of its stops', () => {
  expect(
    selectNotices([{ ...post, routeNumbers: ['5'] }], { routeNumbers: ['5'], stopIds: ['A'] }, NOW_MS),
  ).toHaveLength(1);
});

test('a post that names no route or stop is not a notice', () => {
  expect(selectNotices([post], { routeNumbers: ['5'], stopIds: ['B'] }, NOW_MS)).toEqual([]);
});

test.each([
  ['before it starts', { startsAt: '2027-01-12T08:01:00Z' }],
  ['once it has ended', { endsAt: '2027-01-12T08:00:00Z' }],
])('a notice does not apply %s', (_title, period) => {
  expect(selectNotices([{ ...routeFiveAtB, ...period }], { routeNumbers: ['5'], stopIds: ['B'] }, NOW_MS)).toEqual([]);
});

test('names the route at a stop that other routes also serve', () => {
  expect(formatNotice(routeFiveAtB, { routeNumbers: ['5', '6'], stopIds: ['B'] })).toBe('Route 5: Stop closed');
});

test("does not name the route on that route's own screen", () => {
  expect(formatNotice(routeFiveAtB, { routeNumbers: ['5'], stopIds: ['A', 'B'] })).toBe('Stop closed');
});
