import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { writeRegionDirectory } from '../../support/region-directory.js';
import { startTestServer, type TestServer } from '../../support/server.js';
import { encodeMessage } from '../live/realtime-fixture.js';

const NOW = '2027-01-12T07:50:00Z';
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ regionDirectory: await writeRegionDirectory() });
});
afterAll(() => server.close());
beforeEach(() => server.clock.setTime(NOW));

async function listTimes(query: string) {
  const { departures } = (await server.api.get(`/departures?${query}`)).body;
  return departures.map(({ stopId, scheduled }: Record<string, string>) => `${stopId} ${scheduled.slice(5, 16)}`);
}

describe('GET /departures', () => {
  test('a departure without an update is scheduled', async () => {
    const response = await server.api.get('/departures?stopId=B&limit=1');
    expect(response.body.departures).toEqual([
      {
        stopId: 'B',
        tripId: 'bus:T1',
        serviceDate: '2027-01-12',
        routeId: 'bus:R5',
        routeNumber: '5',
        routeColor: '#2F6B45',
        mode: 'bus',
        stopPosition: 1,
        destination: 'Hospital',
        scheduled: '2027-01-12T08:05:00.000Z',
        isLive: false,
        isCancelled: false,
      },
    ]);
  });

  test('five departures are listed by default', async () => {
    expect(await listTimes('stopId=A')).toHaveLength(5);
  });

  test('limit applies to each of several stops', async () => {
    expect(await listTimes('stopId=B&stopId=A&limit=1')).toEqual(['B 01-12T08:05', 'A 01-12T08:00']);
  });

  test('startTime selects another time', async () => {
    expect(await listTimes('stopId=A&limit=1&startTime=2027-02-01T08:00:01Z')).toEqual(['A 02-02T08:00']);
  });

  test.each([
    ['08:01:00', 'A 01-12T08:00'],
    ['08:01:01', 'A 01-13T08:00'],
  ])('at %s the first departure is %s', async (time, expectedDeparture) => {
    server.clock.setTime(`2027-01-12T${time}Z`);
    expect(await listTimes('stopId=A&limit=1')).toEqual([expectedDeparture]);
  });

  test.each([
    ['stopId=Z', 'unknown_stop'],
    ['', 'validation_failed'],
    ['stopId=A&limit=0', 'validation_failed'],
    ['stopId=A&startTime=08:00', 'validation_failed'],
  ])('the query "%s" is refused with %s', async (query, expectedCode) => {
    const response = await server.api.get(`/departures?${query}`);
    expect([response.status, response.body.code]).toEqual([422, expectedCode]);
  });
});

describe('GET /trips/:tripId', () => {
  test('stops have expected times from the first updated stop onward', async () => {
    const update = { trip: { tripId: 'T2' }, stopTimeUpdate: [{ stopSequence: 2, departure: { delay: 60 } }] };
    await server.api
      .put('/ingest/trip-updates')
      .auth(server.apiKey, { type: 'bearer' })
      .send(encodeMessage(NOW, [update]));

    const response = await server.api.get('/trips/bus%3AT2?serviceDate=2027-01-12');

    expect(response.body.stops).toMatchObject([
      { name: 'Hospital', isLive: false },
      { name: 'Library', expectedDeparture: '2027-01-12T09:06:00.000Z' },
      { name: 'Market', expectedArrival: '2027-01-12T09:11:00.000Z' },
    ]);
  });

  test('a date on which the trip does not run is not found', async () => {
    await server.api.get('/trips/bus%3AT2?serviceDate=2028-01-12').expect(404);
  });
});
