import {
  completeSignIn,
  confirmDialog,
  createEmail,
  createTraveller,
  fillBooking,
  fillRegistration,
  getDateAhead,
  getTextbox,
  openSignedIn,
} from './support/accounts';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('acceptance check 8: a new booking without registration goes to Register', async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page));

  await app.pressButton('Book a trip');

  await expect(page.getByRole('heading', { name: 'Register' })).toBeVisible();
  await expect(getTextbox(page, 'Phone number')).toBeVisible();
});

test('acceptance check 9: a booking for today shows "at least 1 day ahead"', async ({ app, page }) => {
  const traveller = await createTraveller(page, { isRegistered: true });
  await openSignedIn({ app, page }, traveller);
  await app.pressButton('Book a trip');
  await fillBooking(page, getDateAhead(0));

  await app.pressButton('Request trip');

  await expect(page.getByText('at least 1 day ahead')).toBeVisible();
  expect(await (await page.request.get(`${API_URL}/ct/bookings`, { headers: traveller.headers })).json()).toEqual({
    bookings: [],
  });
});

test('a new traveller signs in, registers and books in one flow', async ({ app, page }) => {
  await app.open();
  await app.openTab('Services');
  await app.pressButton('Book a trip');
  await app.pressButton('Sign in');
  await completeSignIn(page, createEmail());
  await fillRegistration(page);
  await app.pressButton('Register');
  await fillBooking(page, getDateAhead(3));

  await app.pressButton('Request trip');

  await expect(
    page.getByRole('button', { name: /To Central Library, Requested, Pick-up 07:50 · return 17:15/ }),
  ).toBeVisible();
});

test('a cancelled booking moves out of Upcoming', async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page, { isRegistered: true }));
  await app.pressButton('Book a trip');
  await fillBooking(page, getDateAhead(3));
  await app.pressButton('Request trip');
  await app.pressButton(/To Central Library, Requested/);

  await app.pressButton('Cancel booking');
  await confirmDialog(page, 'Cancel booking');
  await app.pressButton('Back');

  await expect(page.getByRole('button', { name: /To Central Library, Cancelled/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No trips coming up' })).toBeVisible();
});
