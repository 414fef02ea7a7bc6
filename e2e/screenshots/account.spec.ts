import { createEmail, createTraveller, getTextbox, openSignedIn, requestCode } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';

test('sign in', async ({ app, page }) => {
  await app.open();
  await app.openTab('More');
  await app.pressButton(/^Account/);
  await captureScreen(page, 'account-signed-out');

  await app.pressButton('Sign in');
  await captureScreen(page, 'sign-in');

  await requestCode(page, createEmail());
  await getTextbox(page, '6-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');

  await getTextbox(page, '6-digit code').fill('482913');
  await page.getByText('Code not valid').waitFor();
  await captureScreen(page, 'sign-in-code-refused');

  await page.route('**/auth/verify', (route) => route.abort());
  await getTextbox(page, '6-digit code').fill('482914');
  await captureScreen(page, 'sign-in-failed');
});

test('account', async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page, { isRegistered: true }));
  await app.openTab('More');
  await app.pressButton(/^Account/);
  await captureScreen(page, 'account');

  await app.pressButton('Delete account');
  await captureScreen(page, 'account-deletion');
});
