import { afterAll, beforeAll, expect, test } from 'vitest';
import { timetablesSchema } from '../../../src/modules/timetables/schemas.js';
import { writeRegionDirectory } from '../../support/region-directory.js';
import { startTestServer, type TestServer } from '../../support/server.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ regionDirectory: await writeRegionDirectory() });
});
afterAll(() => server.close());

test("the region's timetable is sent compressed", async () => {
  const response = await server.api.get('/timetables').expect('Content-Encoding', 'gzip');
  expect(timetablesSchema.parse(response.body).routes.map((route) => route.id)).toEqual(['bus:R5', 'bus:RAIL']);
});

test('an unchanged timetable is not sent again on the next day', async () => {
  const { etag } = (await server.api.get('/timetables')).headers;
  server.clock.advanceMinutes(24 * 60);
  await server.api.get('/timetables').set('If-None-Match', etag).expect(304);
});

test("one route's trips are listed by day type", async () => {
  const { trips } = (await server.api.get('/timetables/bus%3ARAIL')).body;
  expect(trips).toMatchObject([{ dayType: 'weekday' }, { dayType: 'saturday' }, { dayType: 'sunday' }]);
});

test('an unknown route is not found', async () => {
  await server.api.get('/timetables/bus%3AR9').expect(404);
});
