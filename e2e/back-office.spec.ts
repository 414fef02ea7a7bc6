import { createTraveller, fillBooking, fillReport, getDateAhead, listMail, openSignedIn } from './support/accounts';
import { signInToBackOffice } from './support/back-office';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test("an officer's changes to a report and a booking appear in the app", async ({ app, page, context }) => {
  const traveller = await createTraveller(page, { isRegistered: true });
  const bookingDate = getDateAhead(27);
  await openSignedIn({ app, page }, traveller);
  await app.pressButton(/^Report damage/);
  await fillReport(page);
  await app.pressButton('Send report');
  await expect(page.getByRole('button', { name: /^Shelter, Submitted/ })).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Book a trip');
  await fillBooking(page, bookingDate);
  await app.pressButton('Request trip');
  await expect(page.getByRole('button', { name: /To Central Library, Requested/ })).toBeVisible();

  const officerPage = await context.newPage();
  await signInToBackOffice(officerPage);
  await officerPage.goto(`${API_URL}/admin/reports?status=all`);
  await officerPage.getByRole('cell').getByRole('link').first().click();
  await officerPage.getByRole('radio', { name: 'Scheduled' }).check();
  await officerPage.getByRole('button', { name: 'Change status' }).click();
  await expect(officerPage.getByRole('status')).toBeVisible();
  await officerPage.goto(`${API_URL}/admin/bookings?date=${bookingDate}`);
  await officerPage.getByRole('button', { name: 'Confirm' }).last().click();
  await expect(officerPage.getByRole('status')).toBeVisible();
  await officerPage.close();

  await app.pressButton('Refresh');
  await expect(page.getByRole('button', { name: /To Central Library, Confirmed/ })).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^My reports/);
  await app.pressButton('Refresh');
  await expect(page.getByRole('button', { name: /^Shelter, Scheduled/ })).toBeVisible();
  await expect
    .poll(async () => (await listMail(page, traveller.session.email)).at(-1)?.subject, { timeout: 60_000 })
    .toMatch(/confirmed/i);
});
