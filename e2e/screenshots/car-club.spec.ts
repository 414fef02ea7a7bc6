import { captureScreen } from '../support/capture-screen';
import { test, type AppDriver } from '../support/fixtures';
import { waitForMap } from '../support/map';

async function openCarClub(app: AppDriver) {
  await app.open();
  await app.openTab('Services');
  await app.pressButton(/^Car club/);
}

test('car club', async ({ app, page }) => {
  await openCarClub(app);
  await waitForMap(page);
  await captureScreen(page, 'car-club');

  await app.pressButton(/Available now, .* away$/);
  await captureScreen(page, 'car-club-selected');

  await app.setDevice({ isOffline: true });
  await captureScreen(page, 'car-club-offline');
});

test('car club loading', async ({ app, page }) => {
  // The request would time out before every variant is captured.
  await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }));
  await page.route('**/carclub', () => undefined);
  await openCarClub(app);
  await captureScreen(page, 'car-club-loading');
});

test('car club failed', async ({ app, page }) => {
  await page.route('**/carclub', (route) => route.abort());
  await openCarClub(app);
  await captureScreen(page, 'car-club-failed');
});

test('car club empty', async ({ app, page }) => {
  await page.route('**/carclub', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { vehicles: [] } }),
  );
  await openCarClub(app);
  await captureScreen(page, 'car-club-empty');
});
