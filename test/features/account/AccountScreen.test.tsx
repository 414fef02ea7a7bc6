import { screen } from '@testing-library/react-native';

import { createSignedInPlatform, readAllStorage, REGISTERED_PROFILE, SESSION } from '@test/support/accounts';
import { pressButton, settleApp } from '@test/support/interactions';
import { renderScreen } from '@test/support/render-screen';
import { replyWithProblem, stubApi } from '@test/support/stub-api';

async function openAccount(stubs = {}, state = {}) {
  const api = stubApi({ 'GET /me': REGISTERED_PROFILE, 'POST /auth/logout': {}, 'DELETE /me': {}, ...stubs });
  const platform = await createSignedInPlatform(state);
  await renderScreen('Account', undefined, { platform });
  await settleApp();
  return { api, platform };
}

const querySignedOutState = () => screen.queryByText("You're not signed in");

test('a stored session is sent as the bearer token', async () => {
  const { api } = await openAccount();

  expect(api.getRequests('GET /me')[0]?.headers.Authorization).toBe(`Bearer ${SESSION.token}`);
});

test('being offline does not sign out', async () => {
  await openAccount({}, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('a server failure does not sign out', async () => {
  await openAccount({ 'GET /me': replyWithProblem(503, 'database_unavailable') });

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('a 401 signs out', async () => {
  const { platform } = await openAccount({ 'GET /me': replyWithProblem(401, 'unauthenticated') });

  expect(querySignedOutState()).toBeOnTheScreen();
  expect(platform.secrets.size).toBe(0);
});

test('signing out revokes the session on the server', async () => {
  const { api } = await openAccount();

  await pressButton('Sign out');

  expect(api.getRequests('POST /auth/logout')).toMatchObject([
    { headers: { Authorization: `Bearer ${SESSION.token}` } },
  ]);
});

test('signing out erases the token and cached details, even when the server is unreachable', async () => {
  const { platform } = await openAccount({ 'POST /auth/logout': undefined });
  expect(await readAllStorage()).toContain('Orchard Close');

  await pressButton('Sign out');

  expect(await readAllStorage()).not.toContain('Orchard Close');
  expect(platform.secrets.size).toBe(0);
});

test('the account is deleted after a confirmation that says what happens', async () => {
  const { api, platform } = await openAccount();

  await pressButton('Delete account');

  expect(platform.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('cancel your open bookings') }),
  );
  expect(api.getRequests('DELETE /me')).toHaveLength(1);
  expect(querySignedOutState()).toBeOnTheScreen();
});

test('declining the confirmation deletes nothing', async () => {
  const { api, platform } = await openAccount();
  platform.requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete account');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});

test('a failed deletion is shown and keeps the session', async () => {
  await openAccount({ 'DELETE /me': replyWithProblem(503, 'database_unavailable') });

  await pressButton('Delete account');

  expect(screen.getByText(/couldn't reach Hereabouts/)).toBeOnTheScreen();
  expect(querySignedOutState()).toBeNull();
});
