import type { MultiPolygon } from 'geojson';

import { computeDistanceM } from '@/shared/geo/coordinate';
import { containsCoordinate } from '@/shared/geo/coverage';
import { formatDistance } from '@/shared/geo/format-distance';

const buildSquare = (min: number, max: number) => [
  [min, min],
  [max, min],
  [max, max],
  [min, max],
  [min, min],
];

test('measures London to Cardiff as about 211 km', () => {
  expect(computeDistanceM({ lat: 51.5074, lon: -0.1278 }, { lat: 51.4816, lon: -3.1791 }) / 1000).toBeCloseTo(211, 0);
});

test.each([
  ['the mainland', 1, true],
  ['a hole', 5, false],
  ['the gap between polygons', 15, false],
  ['an island', 21, true],
])('coverage of a point in %s', (_, degrees, isCovered) => {
  const coverage: MultiPolygon = {
    type: 'MultiPolygon',
    coordinates: [[buildSquare(0, 10), buildSquare(4, 6)], [buildSquare(20, 22)]],
  };

  expect(containsCoordinate(coverage, { lat: degrees, lon: degrees })).toBe(isCovered);
});

test.each([
  [384, '380\u00A0m'],
  [996, '1.0\u00A0km'],
  [3140, '3.1\u00A0km'],
])('formats %i m as %s', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});
