import { beforeAll, test } from 'vitest';
import { consumeRateLimit, RATE_LIMITS } from '../../src/modules/auth/rate-limits.js';
import { createEmail } from '../support/mail.js';
import { setUpTestServer } from '../support/server.js';

const LIMITED_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '203.0.113.8';

const server = setUpTestServer({ TRUSTED_PROXY_COUNT: '1' });

beforeAll(async () => {
  for (let count = 0; count < RATE_LIMITS.codesPerClient.points; count++) {
    await consumeRateLimit(server.context, 'codesPerClient', LIMITED_ADDRESS);
  }
});

function requestCode(forwardedFor: string) {
  return server.api.post('/auth/code').set('X-Forwarded-For', forwardedFor).send({ email: createEmail() });
}

test('clients behind the proxy have separate limits', async () => {
  await requestCode(LIMITED_ADDRESS).expect(429);
  await requestCode(OTHER_ADDRESS).expect(204);
});

test('an address that the client puts before the one from the proxy is ignored', async () => {
  await requestCode(`${OTHER_ADDRESS}, ${LIMITED_ADDRESS}`).expect(429);
});
