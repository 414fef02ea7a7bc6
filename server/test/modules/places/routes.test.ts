import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeRegionDirectory } from '../../support/region-directory.js';
import { startTestServer, type TestServer } from '../../support/server.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ regionDirectory: await writeRegionDirectory() });
});
afterAll(() => server.close());

test('a search for a stop code gives the stop with its id', async () => {
  const { body } = await server.api.get('/places/search').query({ q: 'tstaaa' }).expect(200);

  expect(body.places).toEqual([
    { id: 'stop/A', kind: 'stop', label: 'Market', description: 'Bus stop', lat: 52, lon: -1.5001, stopId: 'A' },
  ]);
});

test('opposite stops have distinct labels', async () => {
  const { body } = await server.api.get('/places/search').query({ q: 'library' }).expect(200);

  expect(new Set(body.places.map(({ label }: { label: string }) => label)).size).toBe(2);
});

test('a stop outside the region is not found', async () => {
  await server.api.get('/places/search').query({ q: 'Farborough Rail Station' }).expect(200, { places: [] });
});

test('limit caps the number of results', async () => {
  const { body } = await server.api.get('/places/search').query({ q: 'library', limit: 1 }).expect(200);

  expect(body.places).toHaveLength(1);
});

test.each([
  { problem: 'no text', query: {} },
  { problem: 'text over 100 characters', query: { q: 'a'.repeat(101) } },
  { problem: 'lat without lon', query: { q: 'high', lat: 52 } },
])('a search with $problem is refused', async ({ query }) => {
  await server.api.get('/places/search').query(query).expect(422);
});

test('a point beside a street is named after it', async () => {
  const { body } = await server.api.get('/places/reverse').query({ lat: 52.005, lon: -1.5003 }).expect(200);

  expect(body.places).toMatchObject([{ kind: 'street', label: 'High Street' }]);
});

test('a point outside the region has no name', async () => {
  await server.api.get('/places/reverse').query({ lat: 52, lon: -1.3 }).expect(200, { places: [] });
});
