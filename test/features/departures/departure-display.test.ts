import { describeDeparture, hasDeparted } from '@/features/departures/departure-display';
import { TEST_NOW_MS } from '@test/support/clock';

import { buildDeparture } from './timetable-fixture';

test.each([
  ['08:41:00', 'Due'],
  ['08:43:00', 'Due'],
  ['08:43:01', '1 min'],
  ['08:48:59', '6 min'],
  ['09:42:00', '09:42'],
])('at 08:42 a live departure expected at %s shows "%s"', (expectedTime, expectedText) => {
  expect(describeDeparture(buildDeparture('08:40:00', expectedTime), TEST_NOW_MS).timeText).toBe(expectedText);
});

test.each([
  ['08:42:30', 'Due'],
  ['08:55:59', '08:55'],
])('at 08:42 a departure scheduled for %s shows "%s"', (time, expectedText) => {
  expect(describeDeparture(buildDeparture(time), TEST_NOW_MS).timeText).toBe(expectedText);
});

test('a cancelled departure is never "Due"', () => {
  const display = describeDeparture(buildDeparture('08:42:30', undefined, { isCancelled: true }), TEST_NOW_MS);
  expect(display).toMatchObject({ status: 'cancelled', timeText: '08:42' });
});

test.each([
  ['08:41:00', false],
  ['08:40:59', true],
])('at 08:42 a departure at %s is dropped: %s', (time, expectedResult) => {
  expect(hasDeparted(buildDeparture(time), TEST_NOW_MS)).toBe(expectedResult);
});

test('a late departure is kept after its scheduled time', () => {
  expect(hasDeparted(buildDeparture('08:30:00', '08:45:00'), TEST_NOW_MS)).toBe(false);
});

test('a late departure gives the timetable time that it replaces', () => {
  expect(describeDeparture(buildDeparture('08:44:00', '08:48:00'), TEST_NOW_MS).change).toEqual({
    scheduledTime: '08:44',
    expectedTime: '08:48',
  });
});

test('a wait is spoken in full words', () => {
  expect(describeDeparture(buildDeparture('08:53:00', '08:53:00'), TEST_NOW_MS).spokenLabel).toBe(
    'Bus 73 to Chepstow, in 11 minutes, live',
  );
});

test.each([
  ['2027-01-13T06:10:00Z', '06:10', 'Tomorrow'],
  ['2027-09-01T07:00:00Z', '08:00', 'Wed 1 Sep'],
])('a departure at %s shows its London time and its day', (scheduled, timeText, dayText) => {
  expect(describeDeparture(buildDeparture('', undefined, { scheduled }), TEST_NOW_MS)).toMatchObject({
    timeText,
    dayText,
  });
});
