import { describe, expect, test } from 'vitest';
import { listStopDepartures } from '../../../src/modules/departures/board.js';
import type { Timetable } from '../../../src/routing/transit/timetable.js';
import { applyUpdates, toEpochSeconds } from '../live/realtime-fixture.js';
import { readTrips } from './gtfs-fixture.js';

/** Formats each departure as its UTC time and its status. */
async function readBoard(
  timetable: Timetable,
  stopId: string,
  now: string,
  { limit = 1, updates = [] as object[] } = {},
) {
  const { liveUpdates } = await applyUpdates(timetable, now, updates);
  const query = { stopId, boardingStopIds: [stopId], startTime: toEpochSeconds(now), limit };
  return listStopDepartures(timetable, liveUpdates, query).map(({ expected, scheduled, isLive, isCancelled }) =>
    [(expected ?? scheduled).slice(0, 16), isLive && 'live', isCancelled && 'cancelled'].filter(Boolean).join(' '),
  );
}

describe('calendar', () => {
  const fridayNightTrip = { id: 'T1', service: 'friday', calls: 'A 24:30, B 24:40' } as const;

  test('a Friday trip at 24:30 is listed at 00:30 on Saturday', async () => {
    expect(await readBoard(await readTrips(fridayNightTrip), 'A', '2027-01-16T00:10Z')).toEqual(['2027-01-16T00:30']);
  });

  test('a Friday trip at 24:30 is not listed at 00:30 on Friday', async () => {
    expect(await readBoard(await readTrips(fridayNightTrip), 'A', '2027-01-15T00:10Z')).toEqual(['2027-01-16T00:30']);
  });

  test.each([
    ['08:00', '2027-03-28T00:00Z', '2027-03-28T07:00'],
    ['08:00', '2027-10-31T00:00Z', '2027-10-31T08:00'],
    ['25:30', '2027-03-27T12:00Z', '2027-03-28T01:30'],
  ])('%s counts from noon minus 12 hours when the clocks change after %s', async (time, now, expectedTime) => {
    const timetable = await readTrips({ id: 'T1', calls: `A ${time}, B ${time}:50` });
    expect(await readBoard(timetable, 'A', now)).toEqual([expectedTime]);
  });

  test('a bank holiday has Sunday times', async () => {
    const timetable = await readTrips(
      { id: 'T1', service: 'weekday', calls: 'A 08:00, B 08:10' },
      { id: 'T2', service: 'sunday', calls: 'A 10:00, B 10:10' },
    );
    expect(await readBoard(timetable, 'A', '2027-05-03T05:00Z', { limit: 2 })).toEqual([
      '2027-05-03T09:00',
      '2027-05-04T07:00',
    ]);
  });

  test('a stop with no service in August lists its first departure in September', async () => {
    const timetable = await readTrips({ id: 'T1', service: 'autumn', calls: 'A 08:00, B 08:10' });
    expect(await readBoard(timetable, 'A', '2027-08-02T09:00Z')).toEqual(['2027-09-01T07:00']);
  });

  test('trips of two service dates are ordered by their instants', async () => {
    const timetable = await readTrips({ id: 'T1', calls: 'A 24:30, B 24:40' }, { id: 'T2', calls: 'A 00:15, B 00:25' });
    expect(await readBoard(timetable, 'A', '2027-01-12T23:00Z')).toEqual(['2027-01-13T00:15']);
  });
});

describe('scheduled departures', () => {
  const NOW = '2027-01-12T07:00Z';

  test("nothing departs from a trip's last stop", async () => {
    expect(await readBoard(await readTrips({ id: 'T1', calls: 'A 08:00, B 08:10' }), 'B', NOW)).toEqual([]);
  });

  test.each([
    ['pickup=1', []],
    ['pickup=3', ['2027-01-12T08:10']],
    ['dropOff=1', ['2027-01-12T08:10']],
  ])('a call with %s gives the departures %j', async (flag, expectedBoard) => {
    const timetable = await readTrips({ id: 'T1', calls: `A 08:00, B 08:10 ${flag}, C 08:20` });
    expect(await readBoard(timetable, 'B', NOW)).toEqual(expectedBoard);
  });

  test('two trip ids with the same route, stops, times and date are one departure', async () => {
    const calls = 'A 08:00, B 08:10';
    const timetable = await readTrips({ id: 'T1', service: 'weekday', calls }, { id: 'T2', service: 'daily', calls });
    expect(await readBoard(timetable, 'A', NOW, { limit: 2 })).toEqual(['2027-01-12T08:00', '2027-01-13T08:00']);
  });
});

describe('live departures', () => {
  test('a late bus stays listed after its scheduled time and is ordered by expected time', async () => {
    const timetable = await readTrips({ id: 'T1', calls: 'A 12:12, B 12:30' }, { id: 'T2', calls: 'A 12:15, B 12:33' });
    const updates = [{ trip: { tripId: 'T1' }, delay: 300 }];
    expect(await readBoard(timetable, 'A', '2027-01-12T12:14Z', { limit: 2, updates })).toEqual([
      '2027-01-12T12:15',
      '2027-01-12T12:17 live',
    ]);
  });

  test("a cancellation with yesterday's start_date leaves tomorrow's run untouched", async () => {
    const timetable = await readTrips({ id: 'T1', calls: 'A 24:20, B 24:40' });
    const updates = [{ trip: { tripId: 'T1', startDate: '20270111', scheduleRelationship: 'CANCELED' } }];
    expect(await readBoard(timetable, 'A', '2027-01-12T00:10Z', { limit: 2, updates })).toEqual([
      '2027-01-12T00:20 cancelled',
      '2027-01-13T00:20',
    ]);
  });

  test('a skipped stop shows the departure as cancelled', async () => {
    const timetable = await readTrips({ id: 'T1', calls: 'A 08:00, B 08:10, C 08:20' });
    const updates = [
      { trip: { tripId: 'T1' }, stopTimeUpdate: [{ stopSequence: 2, scheduleRelationship: 'SKIPPED' }] },
    ];
    expect(await readBoard(timetable, 'B', '2027-01-12T08:00Z', { updates })).toEqual(['2027-01-12T08:10 cancelled']);
  });
});
