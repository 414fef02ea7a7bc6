import { findRequestError } from '@/features/planner/plan/plan-request';
import type { JourneyRequest } from '@/features/planner/types';
import { fakeRegionBundle } from '@test/fakes/fake-region-bundle';
import { TEST_NOW_MS } from '@test/support/clock';

import { TRANSIT_REQUEST } from './journey-fixtures';

function findError(changes: Partial<JourneyRequest>) {
  return findRequestError({ ...TRANSIT_REQUEST, ...changes }, fakeRegionBundle.coverage, TEST_NOW_MS);
}

test('refuses a point outside the region', () => {
  expect(findError({ to: { label: 'Far away', lat: 53, lon: -1 } })).toBe('Start and end must be inside the region');
});

test.each([
  [52.00044, 'Start and end must be at least 50 m apart'],
  [52.00046, undefined],
])('applies the 50 m minimum to an end at latitude %f', (lat, expectedError) => {
  expect(findError({ to: { label: 'Nearby', lat, lon: -1 } })).toBe(expectedError);
});

test.each(['2027-01-12T07:42:00Z', '2027-03-13T08:42:00Z'])('accepts the limit %s', (when) => {
  expect(findError({ when })).toBeUndefined();
});

test.each(['2027-01-12T07:41:00Z', '2027-03-13T08:43:00Z'])('refuses %s, a minute past the limit', (when) => {
  expect(findError({ when })).toBe('Choose a time between 1 hour ago and 60 days ahead');
});
