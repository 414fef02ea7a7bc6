import { expect, test, vi } from 'vitest';
import { sendCode } from '../../../src/modules/auth/one-time-codes.js';
import { signIn } from '../../support/accounts.js';
import { createEmail, listMail, readLatestCode } from '../../support/mail.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

async function requestCode(email = createEmail()) {
  await server.api.post('/auth/code').send({ email }).expect(204);
  const code = readLatestCode(server, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verify(email: string, code: string) {
  return server.api.post('/auth/verify').send({ email, code });
}

test('an e-mailed code gives a token that opens the account', async () => {
  const { email, code } = await requestCode();

  const { body } = await verify(email, code).expect(200);

  const profile = await server.api.get('/me').auth(body.token, { type: 'bearer' });
  expect(profile.body).toMatchObject({ email, ctRegistered: false });
});

test('the e-mail has the code in its subject, text and HTML', async () => {
  const { email, code } = await requestCode();

  const content = expect.stringContaining(code);
  expect(listMail(server, email)).toMatchObject([{ subject: content, text: content, html: content }]);
});

test('a wrong code is refused', async () => {
  const { email, wrongCode } = await requestCode();

  expect((await verify(email, wrongCode)).body).toMatchObject({ status: 422, code: 'invalid_code' });
});

test("a code is refused for another person's address", async () => {
  const { code } = await requestCode();

  await verify(createEmail(), code).expect(422);
});

test.each([
  { minutes: 9.99, expectedStatus: 200 },
  { minutes: 10, expectedStatus: 422 },
])('a code that is $minutes minutes old gets $expectedStatus', async ({ minutes, expectedStatus }) => {
  const { email, code } = await requestCode();
  server.clock.advanceMinutes(minutes);

  await verify(email, code).expect(expectedStatus);
});

test('a code works once, even in concurrent requests', async () => {
  const { email, code } = await requestCode();

  const responses = await Promise.all(Array.from({ length: 4 }, () => verify(email, code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
});

test.each([
  { wrongCount: 4, expectedStatus: 200 },
  { wrongCount: 5, expectedStatus: 422 },
])(
  'the right code after $wrongCount concurrent wrong ones gets $expectedStatus',
  async ({ wrongCount, expectedStatus }) => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.all(Array.from({ length: wrongCount }, () => verify(email, wrongCode)));

    await verify(email, code).expect(expectedStatus);
  },
);

test('only five of twelve concurrent guesses are compared with the code', async () => {
  const { email, wrongCode } = await requestCode();

  await Promise.all(Array.from({ length: 12 }, () => verify(email, wrongCode)));

  const rows = await server.context.database
    .selectFrom('oneTimeCodes')
    .select('attemptCount')
    .where('email', '=', email)
    .execute();
  expect(rows).toEqual([{ attemptCount: 5 }]);
});

test('a new code replaces the previous one', async () => {
  const { email, code } = await requestCode();
  await requestCode(email);

  await verify(email, code).expect(422);
});

test('a code sent for another purpose does not sign in', async () => {
  const email = createEmail();
  await sendCode(server.context, { email, purpose: 'officer-sign-in', clientAddress: '127.0.0.1' });

  await verify(email, readLatestCode(server, email)).expect(422);
});

test('a code is stored with a salted hash only', async () => {
  const { email, code } = await requestCode();

  const row = await server.context.database
    .selectFrom('oneTimeCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();

  expect(
    Object.values(row)
      .filter((value) => value !== email)
      .join(),
  ).not.toContain(code);
});

test('an address reaches the same account whatever its case and surrounding spaces', async () => {
  const { email, userId } = await signIn(server);
  await server.api.post('/auth/code').send({ email: ` ${email.toUpperCase()} ` });

  const { body } = await verify(`${email.toUpperCase()}\t`, readLatestCode(server, email));

  expect(body.profile.userId).toBe(userId);
});

test('a refusal is the same whether or not the account exists', async () => {
  const existing = await requestCode((await signIn(server)).email);
  const unknown = await requestCode();

  const existingResponse = await verify(existing.email, existing.wrongCode);
  const unknownResponse = await verify(unknown.email, unknown.wrongCode);

  expect(existingResponse.body).toEqual(unknownResponse.body);
});

test.each(['', 'megan', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'the address %j is refused',
  async (email) => {
    const { body } = await server.api.post('/auth/code').send({ email });

    expect(body).toMatchObject({ status: 422, errors: [{ field: 'email' }] });
  },
);

test('an SMTP failure is a 503', async () => {
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP server is down'));

  const { body } = await server.api.post('/auth/code').send({ email: createEmail() });

  expect(body).toMatchObject({ status: 503, code: 'mail_unavailable' });
});
