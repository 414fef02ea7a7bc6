import { listScheduledDepartures } from '@/features/departures';

import { buildRoute, buildStop, buildTimetables, type FixtureTrip } from './timetable-fixture';

function listTimes(trips: FixtureTrip[], now: string, { stop = buildStop('A'), limit = 1 } = {}) {
  const departures = listScheduledDepartures(buildTimetables(buildRoute('5', trips)), stop, {
    startMs: Date.parse(now),
    limit,
  });
  return departures.map(({ scheduled }) => scheduled.slice(0, 16));
}

test.each(['2027-01-16T00:10Z', '2027-01-15T00:10Z'])('at %s a Friday trip at 24:30 leaves on Saturday', (now) => {
  expect(listTimes([{ service: 'friday', calls: 'A 24:30, B 24:40' }], now)).toEqual(['2027-01-16T00:30']);
});

test.each([
  ['08:00', '2027-03-28T00:00Z', '2027-03-28T07:00'],
  ['08:00', '2027-10-31T00:00Z', '2027-10-31T08:00'],
  ['25:30', '2027-03-27T12:00Z', '2027-03-28T01:30'],
])("%s counts from the server's origin when the clocks change after %s", (time, now, expectedTime) => {
  expect(listTimes([{ calls: `A ${time}, B 26:00` }], now)).toEqual([expectedTime]);
});

test('a bank holiday has Sunday times', () => {
  const trips: FixtureTrip[] = [
    { service: 'weekday', calls: 'A 08:00, B 08:10' },
    { service: 'sunday', calls: 'A 10:00, B 10:10' },
  ];
  expect(listTimes(trips, '2027-05-03T05:00Z', { limit: 2 })).toEqual(['2027-05-03T09:00', '2027-05-04T07:00']);
});

test('trips of two service dates are ordered by their instants', () => {
  expect(listTimes([{ calls: 'A 24:30, B 24:40' }, { calls: 'A 00:15, B 00:25' }], '2027-01-12T23:00Z')).toEqual([
    '2027-01-13T00:15',
  ]);
});

test.each(['B 08:00, A 08:10', 'B 08:00, A 08:10 noPickup, C 08:20'])(
  'nothing departs from A on the trip %s',
  (calls) => {
    expect(listTimes([{ calls }], '2027-01-12T07:00Z')).toEqual([]);
  },
);

test("a station lists all of its platforms' departures", () => {
  const stop = buildStop('station', 0, { boardingStopIds: ['A', 'B'] });
  expect(
    listTimes([{ calls: 'A 08:10, C 08:30' }, { calls: 'B 08:00, D 08:30' }], '2027-01-12T07:00Z', { stop, limit: 2 }),
  ).toEqual(['2027-01-12T08:00', '2027-01-12T08:10']);
});

test('an expired timetable gives no departures', () => {
  expect(listTimes([{ calls: 'A 08:00, B 08:10' }], '2028-01-12T07:00Z')).toEqual([]);
});
