import { describe, expect, test } from 'vitest';
import { deleteExpiredOfficerSessions } from '../../../src/modules/admin/jobs.js';
import { addOfficer, removeOfficer } from '../../../src/modules/admin/officers.js';
import { signIn } from '../../support/accounts.js';
import { createEmail, readLatestCode } from '../../support/mail.js';
import { signInOfficer } from '../../support/officer.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
const REDIRECT_TO_SIGN_IN = { status: 303, headers: { location: '/admin/sign-in' } };

const postForm = (path: string, form: object) => server.api.post(path).type('form').send(form);

async function createOfficer() {
  const email = createEmail();
  await addOfficer(server.context.database, email);
  return email;
}

describe('signing in', () => {
  test('an e-mailed code sets an HttpOnly, SameSite, Secure cookie', async () => {
    const email = await createOfficer();
    await postForm('/admin/sign-in', { email });

    const response = await postForm('/admin/sign-in/code', { email, code: readLatestCode(server, email) }).set(
      'Host',
      'travel.council.example',
    );

    expect(response.headers['set-cookie'][0]).toMatch(/^officer_session=.+; HttpOnly; Secure; SameSite=Lax$/);
  });

  test('an address that is not an officer gets the same page as an officer', async () => {
    const [officerEmail, otherEmail] = [await createOfficer(), createEmail()];

    const officerPage = await postForm('/admin/sign-in', { email: officerEmail });
    const otherPage = await postForm('/admin/sign-in', { email: otherEmail });

    expect(otherPage.text.replaceAll(otherEmail, officerEmail)).toBe(officerPage.text);
  });

  test('a valid code gives no session to an address that is not an officer', async () => {
    const email = createEmail();
    await postForm('/admin/sign-in', { email });

    const response = await postForm('/admin/sign-in/code', { email, code: readLatestCode(server, email) });

    expect([response.status, response.headers['set-cookie']]).toEqual([403, undefined]);
  });

  test("the app's code does not open the back office", async () => {
    const email = await createOfficer();
    await server.api.post('/auth/code').send({ email });

    const response = await postForm('/admin/sign-in/code', { email, code: readLatestCode(server, email) });

    expect(response).toMatchObject({ status: 422, text: expect.stringContaining('Code not valid') });
  });

  test('a form sent from another site is refused', async () => {
    const response = await postForm('/admin/sign-in', { email: await createOfficer() }).set(
      'Sec-Fetch-Site',
      'cross-site',
    );

    expect(response.status).toBe(403);
  });
});

describe('a session', () => {
  test.each(['/admin', '/admin/reports', '/admin/bookings/export', '/admin/posts'])(
    "a traveller's token does not open %s",
    async (path) => {
      const traveller = await signIn(server);

      expect(await traveller.get(path).set('Cookie', `officer_session=${traveller.token}`)).toMatchObject(
        REDIRECT_TO_SIGN_IN,
      );
    },
  );

  test('a form with the wrong CSRF token is refused', async () => {
    const officer = await signInOfficer(server);

    expect((await officer.post('/admin/posts', { id: 'forged', text: 'Forged', csrfToken: 'wrong' })).status).toBe(403);
  });

  test('ends at sign-out', async () => {
    const officer = await signInOfficer(server);
    await officer.post('/admin/sign-out');

    expect(await officer.get('/admin')).toMatchObject(REDIRECT_TO_SIGN_IN);
  });

  test('ends when the officer is removed', async () => {
    const officer = await signInOfficer(server);
    await removeOfficer(server.context.database, officer.email);

    expect(await officer.get('/admin')).toMatchObject(REDIRECT_TO_SIGN_IN);
  });

  test('ends after 12 hours', async () => {
    const officer = await signInOfficer(server);
    server.clock.advanceMinutes(12 * 60);

    expect(await officer.get('/admin')).toMatchObject(REDIRECT_TO_SIGN_IN);
  });

  test('is deleted once it has expired', async () => {
    await signInOfficer(server);
    server.clock.advanceMinutes(12 * 60);
    const currentOfficer = await signInOfficer(server);

    await deleteExpiredOfficerSessions(server.context);

    expect(await server.context.database.selectFrom('officerSessions').select('email').execute()).toEqual([
      { email: currentOfficer.email },
    ]);
  });
});

test('the content security policy allows no script', async () => {
  const { headers } = await server.api.get('/admin/sign-in');

  expect(headers['content-security-policy']).toMatch(/^default-src 'none'(?!.*(script-src|unsafe))/);
});
