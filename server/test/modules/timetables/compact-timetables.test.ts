import { expect, test } from 'vitest';
import { compactTimetables } from '../../../src/modules/timetables/compact-timetables.js';
import { expandRouteTrips } from '../../../src/modules/timetables/route-trips.js';
import { readTrips, type FixtureTrip } from '../departures/gtfs-fixture.js';

async function compactTrips(trips: FixtureTrip[], firstDate = '2027-05-01') {
  return compactTimetables(await readTrips(...trips), { stopIds: new Set('ABC'), firstDate, dayCount: 9 });
}

test('running dates include the exceptions of calendar_dates.txt', async () => {
  const { calendar } = await compactTrips([
    { id: 'T1', service: 'weekday', calls: 'A 08:00, B 08:10' },
    { id: 'T2', service: 'sunday', calls: 'A 10:00, B 10:10' },
  ]);
  expect(calendar.services).toEqual(['0001111', '011000001']);
});

test('the origin of the day when the clocks go forward is 23:00 on the day before', async () => {
  const { calendar } = await compactTrips([{ id: 'T1', calls: 'A 08:00, B 08:10' }], '2027-03-28');
  expect(new Date(calendar.origins[0] * 1000).toISOString()).toBe('2027-03-27T23:00:00.000Z');
});

test('trips with the same running times share one timing', async () => {
  const { routes } = await compactTrips([
    { id: 'T1', calls: 'A 08:00, B 08:10' },
    { id: 'T2', calls: 'A 09:00, B 09:10' },
    { id: 'T3', calls: 'A 10:00, B 10:12:30' },
  ]);
  expect(routes[0].patterns[0].timings.map((timing) => timing.departureOffsets)).toEqual([
    [0, 600],
    [0, 750],
  ]);
});

test('a route that never calls in the region is omitted', async () => {
  const { routes } = await compactTrips([
    { id: 'T1', calls: 'A 08:00, E 08:10' },
    { id: 'T2', route: '9', calls: 'E 08:00, F 08:10' },
  ]);
  expect(routes.map((route) => route.number)).toEqual(['5']);
});

test('each direction is named after its ends', async () => {
  const { routes } = await compactTrips([
    { id: 'T1', calls: 'A 08:00, B 08:10' },
    { id: 'T2', directionId: 1, calls: 'B 09:00, A 09:10' },
  ]);
  expect(routes[0].directions).toEqual(['Stop A to Stop B', 'Stop B to Stop A']);
});

test('a branching direction names both of its ends', async () => {
  const { routes } = await compactTrips([
    { id: 'T1', calls: 'A 08:00, B 08:10, C 08:20' },
    { id: 'T2', calls: 'A 09:00, D 09:10' },
  ]);
  expect(routes[0].directions).toEqual(['Stop A to Stop C or Stop D']);
});

test('a circular direction is named after a stop on its way out', async () => {
  const { routes } = await compactTrips([{ id: 'T1', calls: 'A 08:00, B 08:10, C 08:20, A 08:30' }]);
  expect(routes[0].directions).toEqual(['Stop A circular via Stop B']);
});

test('a route expands to one trip per day type with HH:mm times', async () => {
  const { calendar, routes } = await compactTrips([{ id: 'T1', service: 'friday', calls: 'A 23:50, B 24:05' }]);

  const { trips } = expandRouteTrips(calendar, routes[0], { fromDate: '2027-05-01', toDate: '2027-05-09' });

  const times = [
    { stopId: 'A', time: '23:50' },
    { stopId: 'B', time: '00:05' },
  ];
  expect(trips).toEqual([
    { routeId: 'bus:5', direction: 'Stop A to Stop B', dayType: 'weekday', dates: ['2027-05-07'], times },
  ]);
});
