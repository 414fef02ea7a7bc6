import { createTraveller, fillBooking, getDateAhead, openSignedIn, SAMPLE_LOGIN } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';

test('introduction', async ({ app, page }) => {
  await app.open();
  await app.openTab('Services');
  await app.pressButton('How it works');
  await captureScreen(page, 'community-transport');
});

test('register', async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page));
  await app.pressButton('Book a trip');
  await captureScreen(page, 'register');

  await app.pressButton('Register');
  await captureScreen(page, 'register-invalid');
});

test('bookings', async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page, { email: SAMPLE_LOGIN }));
  await page.getByRole('button', { name: 'My bookings' }).waitFor();
  await captureScreen(page, 'services-signed-in');

  await app.pressButton('My bookings');
  await captureScreen(page, 'bookings');

  await app.setDevice({ isOffline: true });
  await captureScreen(page, 'bookings-offline');

  await app.setDevice({ isOffline: false });
  await app.pressButton(/, Confirmed, /);
  await captureScreen(page, 'booking');

  await app.pressButton('Back');
  await app.pressButton(/, Declined, /);
  await captureScreen(page, 'booking-declined');
});

test('new booking', async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page, { isRegistered: true }));
  await app.pressButton('My bookings');
  await captureScreen(page, 'bookings-empty');

  await app.pressButton('New booking');
  await captureScreen(page, 'new-booking');

  await app.pressButton('Request trip');
  await captureScreen(page, 'new-booking-invalid');

  await fillBooking(page, getDateAhead(3));
  await captureScreen(page, 'new-booking-filled');

  await page.clock.setFixedTime(`${getDateAhead(2)}T18:00:00Z`);
  await page.getByText("You won't be able to cancel").waitFor();
  await captureScreen(page, 'new-booking-after-cut-off');
});

test('bookings loading', async ({ app, page }) => {
  await page.route('**/ct/bookings', () => undefined);
  await openSignedIn({ app, page }, await createTraveller(page, { isRegistered: true }));
  await app.pressButton('My bookings');
  await captureScreen(page, 'bookings-loading');
});

test('bookings failed', async ({ app, page }) => {
  await page.route('**/ct/bookings', (route) => route.abort());
  await openSignedIn({ app, page }, await createTraveller(page, { isRegistered: true }));
  await app.pressButton('My bookings');
  await captureScreen(page, 'bookings-failed');
});
