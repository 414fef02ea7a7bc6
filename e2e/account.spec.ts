import {
  completeSignIn,
  confirmDialog,
  createEmail,
  createTraveller,
  getTextbox,
  openSignedIn,
  readLatestCode,
  requestCode,
} from './support/accounts';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('a traveller signs in with the e-mailed code and is still signed in after a restart offline', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Services');
  await app.pressButton(/^My reports/);
  await app.pressButton('Sign in');
  await completeSignIn(page, createEmail());
  await expect(page.getByRole('heading', { name: 'No reports yet' })).toBeVisible();

  await app.setDevice({ isOffline: true });
  await page.reload();
  await app.openTab('Services');
  await app.pressButton(/^My reports/);

  await expect(page.getByRole('heading', { name: 'No reports yet' })).toBeVisible();
});

test('a wrong code shows "Code not valid"', async ({ app, page }) => {
  const email = createEmail();
  await app.open();
  await app.openTab('Services');
  await app.pressButton(/^My reports/);
  await app.pressButton('Sign in');
  await requestCode(page, email);

  await getTextbox(page, '6-digit code').fill((await readLatestCode(page, email)) === '000000' ? '000001' : '000000');

  await expect(page.getByText('Code not valid')).toBeVisible();
});

test('deleting the account ends its session on the server', async ({ app, page }) => {
  const traveller = await createTraveller(page, { isRegistered: true });
  await openSignedIn({ app, page }, traveller);
  await app.openTab('More');
  await app.pressButton(/^Account/);

  await app.pressButton('Delete account');
  await confirmDialog(page, 'Delete account');

  await expect(page.getByRole('heading', { name: "You're not signed in" })).toBeVisible();
  expect((await page.request.get(`${API_URL}/me`, { headers: traveller.headers })).status()).toBe(401);
});
