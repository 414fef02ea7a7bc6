import { afterEach, expect, test, vi } from 'vitest';
import { deleteExpiredRateLimits } from '../../../src/modules/auth/jobs.js';
import { countCodeRequest, sendCode } from '../../../src/modules/auth/one-time-codes.js';
import { consumeRateLimit, getClientSubject, RATE_LIMITS } from '../../../src/modules/auth/rate-limits.js';
import { createEmail, createMailerFailure, readLatestCode } from '../../support/mail.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

afterEach(async () => {
  vi.useRealTimers();
  await server.context.database.deleteFrom('rateLimits').execute();
});

function repeat<Result>(count: number, operation: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, operation));
}

function requestCode(email: string, api = server.api) {
  return api.post('/auth/code').send({ email });
}

function buildCodeRequest(email = createEmail()) {
  return { email, purpose: 'sign-in', clientAddress: '127.0.0.1' } as const;
}

function exhaustEmailLimit(email: string) {
  return repeat(RATE_LIMITS.codesPerEmail.points, () => countCodeRequest(server.context, buildCodeRequest(email)));
}

function advanceSystemTime(seconds: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + seconds * 1000 });
}

test('a code beyond the limit of an address is refused, with the time to wait', async () => {
  const email = createEmail();
  await exhaustEmailLimit(email);

  await requestCode(email).expect(429).expect('Retry-After', /^\d+$/);
});

test('replicas share a limit', async () => {
  const email = createEmail();
  await exhaustEmailLimit(email);

  await requestCode(email, (await server.startReplica()).api).expect(429);
});

test('a limit lapses after its duration', async () => {
  const email = createEmail();
  await exhaustEmailLimit(email);
  advanceSystemTime(RATE_LIMITS.codesPerEmail.duration + 1);

  await requestCode(email).expect(204);
});

test('failed deliveries do not count against an address', async () => {
  const email = createEmail();
  await repeat(RATE_LIMITS.codesPerEmail.points, () =>
    sendCode(createMailerFailure(server), buildCodeRequest(email)).catch(() => undefined),
  );

  await requestCode(email).expect(204);
});

test('a new code does not restore the guesses of an address', async () => {
  const email = createEmail();
  await repeat(RATE_LIMITS.guessesPerEmail.points, () =>
    server.api.post('/auth/verify').send({ email, code: 'wrong' }),
  );
  await requestCode(email);

  await server.api
    .post('/auth/verify')
    .send({ email, code: readLatestCode(server, email) })
    .expect(429);
});

test('the 300th phone behind one client address gets a code', async () => {
  await repeat(299, () => countCodeRequest(server.context, buildCodeRequest()));

  await requestCode(createEmail()).expect(204);
});

test('X-Forwarded-For does not lift the limit of a client', async () => {
  await repeat(RATE_LIMITS.codesPerClient.points, () =>
    consumeRateLimit(server.context, 'codesPerClient', '127.0.0.1'),
  );

  await requestCode(createEmail()).set('X-Forwarded-For', '203.0.113.7').expect(429);
});

test('a client cannot guess across addresses without limit', async () => {
  await repeat(RATE_LIMITS.guessesPerClient.points, () =>
    consumeRateLimit(server.context, 'guessesPerClient', '127.0.0.1'),
  );

  await server.api.post('/auth/verify').send({ email: createEmail(), code: '123456' }).expect(429);
});

test('IPv6 addresses are one client only within a /64', () => {
  expect(getClientSubject('2001:db8:1:2::1')).toBe(getClientSubject('2001:db8:1:2:ffff::9'));
  expect(getClientSubject('2001:db8:1:2::1')).not.toBe(getClientSubject('2001:db8:1:3::1'));
});

test('an IPv4-mapped address is the same client as its IPv4 form', () => {
  expect(getClientSubject('::ffff:203.0.113.7')).toBe('203.0.113.7');
});

test('the clean-up deletes lapsed limits and keeps current ones', async () => {
  await consumeRateLimit(server.context, 'codesPerEmail', 'subject');
  await consumeRateLimit(server.context, 'guessesPerEmail', 'subject');
  advanceSystemTime(RATE_LIMITS.codesPerEmail.duration + 1);

  await deleteExpiredRateLimits(server.context);

  const rows = await server.context.database.selectFrom('rateLimits').select('key').execute();
  expect(rows).toEqual([{ key: expect.stringMatching(/^guessesPerEmail/) }]);
});
