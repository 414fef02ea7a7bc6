import fc from 'fast-check';

import {
  addDays,
  getLondonDate,
  getLondonEpochMs,
  getLondonTime,
  getWeekdayIndex,
  HOUR_MS,
} from '@/shared/time/london-time';

const intlFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

function formatWallClock(epochMs: number) {
  return `${getLondonDate(epochMs)} ${getLondonTime(epochMs)}`;
}

test("agrees with Node's Intl at random instants", () => {
  const epochMs = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2060, 0) });

  fc.assert(
    fc.property(epochMs, (value) => formatWallClock(value) === intlFormat.format(value)),
    { seed: 1, numRuns: 2000 },
  );
});

test("agrees with Node's Intl on both sides of every clock change", () => {
  const instants = Array.from({ length: 30 }, (_, index) => 2020 + index).flatMap((year) =>
    [2, 9].flatMap((month) =>
      [25, 26, 27, 28, 29, 30, 31].flatMap((day) =>
        [-1, 0].map((offsetMs) => Date.UTC(year, month, day) + HOUR_MS + offsetMs),
      ),
    ),
  );

  expect(instants.map(formatWallClock)).toEqual(instants.map((instant) => intlFormat.format(instant)));
});

test.each([
  ['winter', '2027-01-12', '08:00', '2027-01-12T08:00:00Z'],
  ['summer', '2027-07-01', '23:00', '2027-07-01T22:00:00Z'],
  ['skipped', '2027-03-28', '01:30', '2027-03-28T01:30:00Z'],
  ['first summer', '2027-03-28', '02:00', '2027-03-28T01:00:00Z'],
  ['repeated', '2027-10-31', '01:30', '2027-10-31T00:30:00Z'],
  ['first winter', '2027-10-31', '02:00', '2027-10-31T02:00:00Z'],
])('converts a %s wall-clock time', (_, date, time, expectedInstant) => {
  expect(getLondonEpochMs(date, time)).toBe(Date.parse(expectedInstant));
});

test('adds days across a clock change', () => {
  expect(addDays('2027-03-27', 5)).toBe('2027-04-01');
});

test('counts weekdays from Monday', () => {
  expect(['2027-01-11', '2027-01-17'].map(getWeekdayIndex)).toEqual([0, 6]);
});
