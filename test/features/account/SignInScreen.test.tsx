import { screen } from '@testing-library/react-native';

import { completeSignIn, createSignInStubs, readAllStorage } from '@test/support/accounts';
import { enterText, pressButton } from '@test/support/interactions';
import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { replyWithProblem, stubApi } from '@test/support/stub-api';

async function openSignIn(stubs = {}) {
  const api = stubApi({ ...createSignInStubs(), ...stubs });
  const { platform } = await renderScreen('MyReports');
  await pressButton('Sign in');
  return { api, platform };
}

test('signing in returns to the screen that asked for it', async () => {
  await openSignIn({ 'GET /reports': { reports: [] } });

  await completeSignIn();

  expect(getCurrentRoute()).toMatchObject({ name: 'MyReports' });
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('the token is kept in the secure store and nowhere else', async () => {
  const { platform } = await openSignIn();

  await completeSignIn();

  expect([...platform.secrets.values()].join()).toContain('megan-id-new-token');
  expect(await readAllStorage()).not.toContain('megan-id-new-token');
});

test('an invalid address is explained and not sent', async () => {
  const { api } = await openSignIn();

  await enterText('E-mail address', 'megan');
  await pressButton('E-mail me a code');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')).toEqual([]);
});

test('a pasted code is submitted without its spaces, with the normalised address', async () => {
  const { api } = await openSignIn();
  await enterText('E-mail address', ' Megan@Example.com ');
  await pressButton('E-mail me a code');

  await enterText('6-digit code', ' 123 456 ');

  expect(api.getRequests('POST /auth/verify')).toMatchObject([
    { body: { email: 'megan@example.com', code: '123456' } },
  ]);
});

test('a refused code shows "Code not valid"', async () => {
  await openSignIn({ 'POST /auth/verify': replyWithProblem(422, 'invalid_code') });

  await completeSignIn();

  expect(screen.getByText('Code not valid')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a code pasted after a refused one replaces it', async () => {
  const { api } = await openSignIn({ 'POST /auth/verify': replyWithProblem(422, 'invalid_code') });
  await completeSignIn();

  await enterText('6-digit code', '123456' + '654321');

  expect(api.getRequests('POST /auth/verify').at(-1)?.body.code).toBe('654321');
});

test('an unreachable server offers a retry with the same code', async () => {
  const { api } = await openSignIn({ 'POST /auth/verify': undefined });
  await completeSignIn();
  expect(screen.queryByText('Code not valid')).toBeNull();

  api.stub(createSignInStubs());
  await pressButton('Try again');

  expect(getCurrentRoute()).toMatchObject({ name: 'MyReports' });
});

test('a failure to send the e-mail keeps the address for a retry', async () => {
  await openSignIn({ 'POST /auth/code': replyWithProblem(503, 'mail_unavailable') });

  await enterText('E-mail address', 'megan@example.com');
  await pressButton('E-mail me a code');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('megan@example.com');
});

test('the privacy notice opens in the in-app browser', async () => {
  const { platform } = await openSignIn();

  await pressButton('How we use your details');

  expect(platform.openInAppBrowser).toHaveBeenCalledWith(expect.stringMatching(/\/privacy$/));
});
