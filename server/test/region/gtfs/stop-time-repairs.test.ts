import { describe, expect, test } from 'vitest';
import { isServiceActive } from '../../../src/routing/transit/calendar.js';
import { FEED_FILES } from '../../support/region-directory.js';
import { addTrips, findTrip, formatCalls, readFeed } from './feed-fixtures.js';

async function readTrip(calls: string) {
  const { timetable, findings } = await readFeed(addTrips({ id: 'X', calls }));
  const trip = findTrip(timetable, 'X');
  return { trip, calls: formatCalls(timetable, trip), findings };
}

describe('times', () => {
  test.each([
    ['interpolates empty times by distance', 'A 07:00, B, B2, C 07:21', 'A 07:00, B 07:10, B2 07:10, C 07:21'],
    ['continues past 24:00 after a wrap at midnight', 'A 23:59, B 00:00, C 00:07', 'A 23:59, B 24:00, C 24:07'],
    ['unwraps a wait that spans midnight', 'A 23:50, B 23:59/00:02, C 00:07', 'A 23:50, B 23:59/24:02, C 24:07'],
    [
      'keeps the departure when it precedes the arrival',
      'A 07:00, B 07:06/07:05, C 07:10',
      'A 07:00, B 07:05, C 07:10',
    ],
    [
      'interpolates a time that is later than all that follow',
      'A 07:00, B 17:05, C 07:10, A 07:20',
      'A 07:00, B 07:05, C 07:10, A 07:20',
    ],
  ])('%s', async (_, calls, expectedCalls) => {
    expect(await readTrip(calls)).toMatchObject({
      calls: expectedCalls,
      findings: [{ kind: 'repaired', count: 1, example: 'trip_id "X"' }],
    });
  });

  test.each([
    ['either of two times could be the wrong one', 'A 07:00, B 07:20, C 07:10, A 07:30', 'no unambiguous repair'],
    ['its last time is before its first', 'A 14:00, C 13:00', 'no unambiguous repair'],
    ['its last stop has no time', 'A 07:00, B 07:05, C', 'no time at their first or last stop'],
    ['it has one stop', 'A 07:00', 'fewer than two stop times'],
  ])('skips and reports a trip when %s', async (_, calls, reason) => {
    expect(await readTrip(calls)).toMatchObject({
      trip: undefined,
      findings: [{ kind: 'skipped', description: expect.stringContaining(reason) }],
    });
  });

  test('keeps two adjacent stops with one time in order, and plannable', async () => {
    expect(await readTrip('A 07:05, B 07:05, C 07:10')).toMatchObject({
      calls: 'A 07:05, B 07:05, C 07:10',
      trip: { isPlannable: true },
      findings: [],
    });
  });

  test.each([
    ['every stop has the same time', 'A 07:05, B 07:05, FAR 07:05'],
    ['only its long hop takes no time', 'A 06:00, B 07:05, FAR 07:05'],
    ['it takes one minute', 'A 07:05, FAR 07:06'],
  ])('reports a 14 km trip as unplannable when %s', async (_, calls) => {
    expect(await readTrip(calls)).toMatchObject({ trip: { isPlannable: false }, findings: [{ kind: 'warning' }] });
  });
});

describe('rows', () => {
  test('orders stop times by stop_sequence, not by row', async () => {
    const [header, ...rows] = FEED_FILES['stop_times.txt'].trim().split('\n');

    const { timetable } = await readFeed({ 'stop_times.txt': [header, ...rows.reverse()].join('\n') });

    expect(formatCalls(timetable, findTrip(timetable, 'T1'))).toBe('A 08:00, B 08:05, C 08:10');
  });

  test('reads a repeated row once', async () => {
    const { timetable } = await readFeed({
      'stop_times.txt': `${FEED_FILES['stop_times.txt']}T1,08:05:00,08:05:00,B,2`,
    });

    expect(formatCalls(timetable, findTrip(timetable, 'T1'))).toBe('A 08:00, B 08:05, C 08:10');
  });

  test('skips a trip with two different calls under one stop_sequence', async () => {
    const { timetable } = await readFeed({
      'stop_times.txt': `${FEED_FILES['stop_times.txt']}T1,08:07:00,08:07:00,B2,2`,
    });

    expect(findTrip(timetable, 'T1')).toBeUndefined();
  });

  test('follows the rows when stop_sequence restarts and the times continue', async () => {
    const { timetable } = await readFeed({
      'stop_times.txt': `${FEED_FILES['stop_times.txt']}T1,08:12:00,08:12:00,B2,1`,
    });

    expect(formatCalls(timetable, findTrip(timetable, 'T1'))).toBe('A 08:00, B 08:05, C 08:10, B2 08:12');
  });

  test('skips a trip whose stop_sequence restarts hours later', async () => {
    const { timetable } = await readFeed({
      'stop_times.txt': `${FEED_FILES['stop_times.txt']}T1,17:00:00,17:00:00,A,1`,
    });

    expect(findTrip(timetable, 'T1')).toBeUndefined();
  });

  test('keeps the other calls of a trip whose stop has no position', async () => {
    const { timetable } = await readFeed({ 'stops.txt': FEED_FILES['stops.txt'].replace('52.010,-1.5001', '0,0') });

    expect(formatCalls(timetable, findTrip(timetable, 'T1'))).toBe('A 08:00, C 08:10');
  });
});

describe('duplicate trips', () => {
  const calls = 'A 08:00, B 08:05, C 08:10';

  test('drops a trip with the same route, stops, times and service as another', async () => {
    expect(await readTrip(calls)).toMatchObject({ trip: undefined, findings: [{ kind: 'skipped' }] });
  });

  test('keeps a trip that differs from another in one time', async () => {
    expect((await readTrip('A 08:00, B 08:06, C 08:10')).trip).toBeDefined();
  });

  test('runs a duplicate only on the dates that the original lacks', async () => {
    const { timetable } = await readFeed({
      ...addTrips({ id: 'X', calls, serviceId: 'WINTER' }),
      'calendar.txt': `${FEED_FILES['calendar.txt']}WINTER,1,1,1,1,1,1,1,20271201,20280131`,
    });

    const service = timetable.services[findTrip(timetable, 'X')!.serviceIndex];
    expect(['2027-12-31', '2028-01-01'].filter((date) => isServiceActive(service, date))).toEqual(['2028-01-01']);
  });
});
