import supertest from 'supertest';
import { expect, test, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { createLogger } from '../../src/logger.js';
import { setUpTestServer } from '../support/server.js';

const server = setUpTestServer();

test('logs the route and status without the query or the token', async () => {
  const lines: string[] = [];
  const logger = createLogger('info', { write: (line) => void lines.push(line) });

  await supertest(createApp({ ...server.context, logger }))
    .get('/places/search?q=larkspur&lat=52.01234&lon=-1.5')
    .auth('secret-token', { type: 'bearer' });
  await vi.waitUntil(() => lines.length > 0);

  expect(JSON.parse(lines[0])).toMatchObject({ method: 'GET', route: '/places/search', status: 200 });
  expect(lines.join()).not.toMatch(/larkspur|52\.01234|secret-token/);
});
