import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server.js';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('is live before the first import', async () => {
  expect((await server.api.get('/health/live')).status).toBe(200);
});

test('is not ready before the first import', async () => {
  expect((await server.api.get('/health/ready')).body).toMatchObject({ status: 503, code: 'region_unavailable' });
});
