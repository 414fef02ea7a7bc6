import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { stopListSchema } from '../../../src/modules/stops/schemas.js';
import { importRegion } from '../../../src/region/import-region.js';
import { SPREADSHEETS } from '../../region/spreadsheets/sample-spreadsheets.js';
import { writeRegionDirectory } from '../../support/region-directory.js';
import { startTestServer, type TestServer } from '../../support/server.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ regionDirectory: await writeRegionDirectory({ files: SPREADSHEETS }) });
});
afterAll(() => server.close());

test('GET /stops sends exactly the fields of its schema', async () => {
  const { body } = await server.api.get('/stops').expect(200);

  expect(stopListSchema.parse(body)).toEqual(body);
});

test('GET /stops describes the routes that its stops name', async () => {
  const { body } = await server.api.get('/stops');

  expect(body.routes).toEqual([
    {
      id: 'bus:R5',
      number: '5',
      name: 'Market - Hospital',
      operator: 'Testbury Transport',
      mode: 'bus',
      color: '#2F6B45',
    },
    { id: 'bus:RAIL', number: '', name: 'Testbury - Farborough', operator: 'Testbury Transport', mode: 'train' },
  ]);
});

test('GET /stops is compressed', async () => {
  const { headers } = await server.api.get('/stops').set('Accept-Encoding', 'gzip');

  expect(headers['content-encoding']).toBe('gzip');
});

test('GET /stops answers 304 to its current ETag', async () => {
  const { headers } = await server.api.get('/stops');

  expect((await server.api.get('/stops').set('If-None-Match', headers.etag)).status).toBe(304);
});

test('GET /region gives the names, credits and timetable dates', async () => {
  expect((await server.api.get('/region')).body).toEqual({
    name: 'Testbury',
    councilName: 'Testbury Borough Council',
    center: { lat: 52.01, lon: -1.5 },
    attributions: ['Fictional data'],
    timetableStartDate: '2027-01-01',
    timetableEndDate: '2027-12-31',
  });
});

test('GET /stops answers 200 to an old ETag after an import changes the stops', async () => {
  const { headers } = await server.api.get('/stops');

  await importRegion({
    database: server.context.database,
    directory: await writeRegionDirectory(),
    clock: server.clock,
  });

  await vi.waitFor(
    async () => {
      expect((await server.api.get('/stops').set('If-None-Match', headers.etag)).status).toBe(200);
    },
    { timeout: 15_000 },
  );
});
