import { expect, test } from './support/fixtures';
import { fetchCarClub } from './support/region-data';

test('acceptance check 11: Book opens the booking portal in the in-app browser', async ({ app, page }) => {
  const { bookingUrl } = await fetchCarClub(page);
  await app.open();
  await app.openTab('Services');
  await app.pressButton(/^Car club/);

  await app.pressButton(/^Book .+ at /);

  await expect(page.getByRole('dialog', { name: 'In-app browser' })).toContainText(String(bookingUrl));
});
