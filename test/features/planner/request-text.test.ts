import { formatRequestTitle } from '@/features/planner/request-text';

test.each([
  ['High Street (towards Maindee)', 'To High Street'],
  ['High Street, towards Maindee', 'To High Street'],
  ['Business Park (drop-off only)', 'To Business Park'],
  ['Bus Station, Stand A', 'To Bus Station, Stand A'],
  ['Newport (S Wales)', 'To Newport (S Wales)'],
])('titles a journey to "%s" as "%s"', (label, expectedTitle) => {
  const point = { label, lat: 52, lon: -1 };

  expect(formatRequestTitle({ mode: 'transit', from: point, to: point })).toBe(expectedTitle);
});
