import { formatOtherDayNotice, formatTimeRange, getBoarding } from '@/features/planner/option-text';
import { TEST_NOW_MS } from '@test/support/clock';

import { buildBusOption, buildOption, buildRide, buildWalk, TRANSIT_REQUEST } from './journey-fixtures';

test('rounds the departure down and the arrival up', () => {
  expect(formatTimeRange(buildBusOption('08:45:50', '09:02:10'))).toBe('08:45 – 09:03');
});

describe('boarding', () => {
  const getLiveBoarding = (start: string) =>
    getBoarding(buildOption([buildRide(start, '10:30', { isLive: true })]), TEST_NOW_MS);

  test('gives a scheduled ride its time and stop', () => {
    expect(getBoarding(buildBusOption('08:48', '09:00'), TEST_NOW_MS)).toMatchObject({
      text: '08:48 from Market Square',
      isLive: false,
    });
  });

  test.each([
    ['08:43', 'Bus due'],
    ['08:48', 'Bus in 6 min'],
    ['10:00', '10:00 from Market Square'],
    ['08:40', '08:40 from Market Square'],
  ])('shows a live %s ride at 08:42 as "%s"', (start, expectedText) => {
    expect(getLiveBoarding(start).text).toBe(expectedText);
  });

  test('speaks a countdown in full words', () => {
    expect(getLiveBoarding('08:53').spokenText).toBe('Bus in 11 minutes at Market Square, live');
  });
});

describe('the notice about another day', () => {
  const tomorrowOption = buildBusOption('2027-01-13T06:10:00Z', '2027-01-13T06:30:00Z');

  test('names the day of the next ride, even when a walk is possible today', () => {
    const options = [buildOption([buildWalk('08:42', '09:10')]), tomorrowOption];

    expect(formatOtherDayNotice(options, TRANSIT_REQUEST, TEST_NOW_MS)).toBe(
      'Nothing more runs today. The next journey is tomorrow.',
    );
  });

  test('is absent when a ride leaves on the requested day', () => {
    expect(
      formatOtherDayNotice([buildBusOption('22:00', '22:20'), tomorrowOption], TRANSIT_REQUEST, TEST_NOW_MS),
    ).toBeUndefined();
  });

  test('is absent for a short wait across midnight', () => {
    const options = [buildBusOption('2027-01-13T00:10:00Z', '2027-01-13T00:30:00Z')];

    expect(formatOtherDayNotice(options, TRANSIT_REQUEST, Date.parse('2027-01-12T23:50:00Z'))).toBeUndefined();
  });
});
