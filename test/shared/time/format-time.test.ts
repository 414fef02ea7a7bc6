import {
  formatArrivalTime,
  formatDuration,
  formatRelativeDate,
  formatSpokenDuration,
  formatUpdatedStamp,
} from '@/shared/time/format-time';
import { TEST_NOW_MS } from '@test/support/clock';

test('rounds an arrival up only when it has seconds', () => {
  expect(['2027-01-12T09:02:00Z', '2027-01-12T09:02:01Z'].map(formatArrivalTime)).toEqual(['09:02', '09:03']);
});

test("takes today from London's date, not UTC's", () => {
  expect(formatRelativeDate('2027-07-02', Date.parse('2027-07-01T23:30:00Z'))).toBe('Today');
});

test.each([
  ['2027-01-12T08:15:00Z', 'Updated 08:15'],
  ['2027-01-11T08:15:00Z', 'Updated 08:15 yesterday'],
  ['2027-01-06T08:15:00Z', 'Updated 08:15 Wed 6 Jan'],
])('stamps %s as "%s"', (updatedAt, expectedStamp) => {
  expect(formatUpdatedStamp(updatedAt, TEST_NOW_MS)).toBe(expectedStamp);
});

test.each([
  [1, '1 min', '1 minute'],
  [60, '1 hr', '1 hour'],
  [125, '2 hr 5 min', '2 hours 5 minutes'],
])('formats %i minutes for display and for speech', (minutes, expectedText, expectedSpeech) => {
  expect([formatDuration(minutes), formatSpokenDuration(minutes)]).toEqual([expectedText, expectedSpeech]);
});
