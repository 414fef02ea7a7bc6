import { createTraveller, openSignedIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { waitForMap } from '../support/map';

test('stop picker', async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page));
  await app.pressButton(/^Report damage/);
  await app.pressButton('Change stop');
  await page.getByRole('heading', { name: 'Choose a stop' }).waitFor();
  await waitForMap(page);
  await captureScreen(page, 'stop-picker');

  await page.getByRole('radio', { name: 'List' }).click();
  await captureScreen(page, 'stop-picker-list');

  await page.getByLabel('Stop name or code').fill('qqqq');
  await captureScreen(page, 'stop-picker-no-results');
});
