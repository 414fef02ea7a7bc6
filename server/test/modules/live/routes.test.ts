import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createApiKey, revokeApiKey } from '../../../src/modules/api-keys/service.js';
import { importRegion } from '../../../src/region/import-region.js';
import { FEED_FILES, writeRegionDirectory } from '../../support/region-directory.js';
import { startTestServer, type TestServer } from '../../support/server.js';
import { encodeMessage } from './realtime-fixture.js';

const LATE_BUS = { trip: { tripId: 'T1' }, delay: 120 };
const LATE_TRAIN = { trip: { tripId: 'T3' }, delay: 60 };

let server: TestServer;
let today = Date.parse('2027-01-12T07:50:00Z');

beforeAll(async () => {
  server = await startTestServer({ regionDirectory: await writeRegionDirectory() });
});
afterAll(() => server.close());
// Each test runs on a new day, by when the previous test's data is stale.
beforeEach(() => server.clock.setTime(new Date((today += 86_400_000))));

function putBody(body: Buffer, { apiKey = server.apiKey, query = {} } = {}) {
  return server.api
    .put('/ingest/trip-updates')
    .query(query)
    .auth(apiKey, { type: 'bearer' })
    .type('application/x-protobuf')
    .send(body);
}

function encodeUpdates(tripUpdates: object[], ageMinutes = 0) {
  return encodeMessage(new Date(server.clock.now().getTime() - ageMinutes * 60_000).toISOString(), tripUpdates);
}

async function getExpectedTime(stopId: string, api = server.api) {
  const [departure] = (await api.get('/departures').query({ stopId })).body.departures;
  return departure.isLive ? departure.expected.slice(11, 16) : 'scheduled';
}

test('a pushed delay appears on the departure board', async () => {
  await putBody(encodeUpdates([LATE_BUS])).expect(200);
  expect(await getExpectedTime('A')).toBe('08:02');
});

test('the response counts matched and unmatched trips', async () => {
  const response = await putBody(encodeUpdates([LATE_BUS, { trip: { tripId: 'T9' } }]));
  expect(response.body).toEqual({
    matchedTripCount: 1,
    unmatchedTripCount: 1,
    staleTripCount: 0,
    unmatchedTrips: [{ entityId: '1', tripId: 'T9', reason: 'unknown_trip' }],
  });
});

test('a push without a valid API key is refused', async () => {
  await putBody(encodeUpdates([LATE_BUS]), { apiKey: 'unknown' }).expect(401);
  expect(await getExpectedTime('A')).toBe('scheduled');
});

test('an update expires after 5 minutes', async () => {
  await putBody(encodeUpdates([LATE_BUS]));
  server.clock.advanceMinutes(5);
  expect(await getExpectedTime('A')).toBe('08:02');
  server.clock.advanceMinutes(0.1);
  expect(await getExpectedTime('A')).toBe('scheduled');
});

test('a message that is 10 minutes old on arrival is reported as stale and is not live', async () => {
  const response = await putBody(encodeUpdates([LATE_BUS], 10));
  expect([response.body.staleTripCount, await getExpectedTime('A')]).toEqual([1, 'scheduled']);
});

test('a timestamp in the future does not extend the life of an update', async () => {
  await putBody(encodeUpdates([LATE_BUS], -60));
  server.clock.advanceMinutes(6);
  expect(await getExpectedTime('A')).toBe('scheduled');
});

test("a source's new message replaces its previous one", async () => {
  await putBody(encodeUpdates([LATE_BUS]));
  await putBody(encodeUpdates([LATE_TRAIN]));
  expect([await getExpectedTime('A'), await getExpectedTime('STN')]).toEqual(['scheduled', '10:01']);
});

test("one source's message does not erase another's", async () => {
  const railKey = await createApiKey(server.context.database, 'rail');
  await putBody(encodeUpdates([LATE_BUS]));
  await putBody(encodeUpdates([LATE_TRAIN]), { apiKey: railKey });
  expect([await getExpectedTime('A'), await getExpectedTime('STN')]).toEqual(['08:02', '10:01']);
});

test("revoking a key withdraws its updates and no other source's", async () => {
  const apiKey = await createApiKey(server.context.database, 'revoked');
  await putBody(encodeUpdates([LATE_BUS]), { apiKey }).expect(200);
  await putBody(encodeUpdates([LATE_TRAIN]));

  await revokeApiKey(server.context.database, 'revoked');

  const getExpectedTimes = async () => [await getExpectedTime('A'), await getExpectedTime('STN')];
  await expect.poll(getExpectedTimes).toEqual(['scheduled', '10:01']);
});

test('a message that arrives after a newer one is refused', async () => {
  await putBody(encodeUpdates([LATE_BUS]));
  await putBody(encodeUpdates([], 1)).expect(409);
  expect(await getExpectedTime('A')).toBe('08:02');
});

test.each([
  ['an empty body', () => Buffer.alloc(0)],
  ['JSON', () => Buffer.from('{"entity": []}')],
  ['a truncated message', () => encodeUpdates([LATE_TRAIN]).subarray(0, -3)],
])('%s is refused and leaves the last good data in place', async (_, createBody) => {
  await putBody(encodeUpdates([LATE_BUS]));
  const response = await putBody(createBody());
  expect([response.status, response.body.code, await getExpectedTime('A')]).toEqual([422, 'malformed_feed', '08:02']);
});

test('a differential message is refused', async () => {
  const response = await putBody(
    encodeMessage(server.clock.now().toISOString(), [], { incrementality: 'DIFFERENTIAL' }),
  );
  expect(response.body.code).toBe('differential_feed');
});

test('an unknown feed name is refused', async () => {
  const response = await putBody(encodeUpdates([LATE_BUS]), { query: { feed: 'tram' } });
  expect(response.body.code).toBe('unknown_feed');
});

test('a running replica receives an update pushed to another', async () => {
  const replica = await server.startReplica();
  await putBody(encodeUpdates([LATE_BUS]));
  await expect.poll(() => getExpectedTime('A', replica.api)).toBe('08:02');
});

test('a replica that starts later loads the stored update', async () => {
  await putBody(encodeUpdates([LATE_BUS]));
  expect(await getExpectedTime('A', (await server.startReplica()).api)).toBe('08:02');
});

test('the store returns the same updates object until the data changes', async () => {
  await putBody(encodeUpdates([LATE_BUS]));
  const liveUpdates = server.context.liveStore.getLiveUpdates();
  await server.context.liveStore.reload();
  expect(server.context.liveStore.getLiveUpdates()).toBe(liveUpdates);
});

test("the store reports the age of each source's data", async () => {
  await putBody(encodeUpdates([LATE_BUS]));
  server.clock.advanceMinutes(7);
  expect(server.context.liveStore.listSources()).toContainEqual(
    expect.objectContaining({ apiKeyName: 'test', ageSeconds: 420, isStale: true, matchedTripCount: 1 }),
  );
});

test('an update follows its trip into a newly imported timetable', async () => {
  await putBody(encodeUpdates([LATE_BUS]));
  const feedFiles = {
    'stop_times.txt': FEED_FILES['stop_times.txt'].replace('T1,08:00:00,08:00:00', 'T1,08:01:00,08:01:00'),
  };
  const directory = await writeRegionDirectory({ feedFiles });

  await importRegion({ database: server.context.database, directory, clock: server.clock });

  await expect.poll(() => getExpectedTime('A')).toBe('08:03');
});

test('a server that starts on a region of another format applies stored updates after the next import', async () => {
  const { database } = server.context;
  await putBody(encodeUpdates([LATE_BUS]));
  await database.updateTable('regionImports').set({ formatVersion: 0 }).execute();
  const replica = await server.startReplica();

  await importRegion({ database, directory: await writeRegionDirectory(), clock: server.clock });

  await expect.poll(() => getExpectedTime('A', replica.api)).toBe('08:02');
});
