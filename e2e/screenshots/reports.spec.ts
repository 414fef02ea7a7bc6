import { addPhoto, createTraveller, fillReport, openSignedIn, SAMPLE_LOGIN } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';

test('signed out', async ({ app, page }) => {
  await app.open();
  await app.openTab('Services');
  await app.pressButton(/^Report damage/);
  await captureScreen(page, 'report-signed-out');
});

test('report form and list', async ({ app, page }) => {
  await openSignedIn({ app, page }, await createTraveller(page, { email: SAMPLE_LOGIN }));
  await app.pressButton(/^My reports/);
  await captureScreen(page, 'reports');

  await app.pressButton(/^Lighting, Scheduled/);
  await captureScreen(page, 'report-detail');

  await app.pressButton('Back');
  await app.pressButton('Report damage');
  await fillReport(page);
  await captureScreen(page, 'report-form');

  await addPhoto(page);
  await app.setDevice({ isOffline: true });
  await captureScreen(page, 'report-form-two-photos');

  await app.pressButton('Send report');
  await captureScreen(page, 'reports-offline');

  await app.pressButton(/^Shelter, Pending/);
  await captureScreen(page, 'report-detail-pending');

  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/reports/*/photos', (route) =>
    route.fulfill({ status: 422, headers, json: { code: 'invalid_photo' } }),
  );
  await app.setDevice({ isOffline: false });
  await page.getByRole('button', { name: 'Edit report' }).waitFor();
  await page.getByText("A report wasn't sent").waitFor({ state: 'hidden' });
  await captureScreen(page, 'report-detail-refused');

  await app.pressButton('Back');
  await captureScreen(page, 'reports-refused');
});

test('no permissions', async ({ app, page }) => {
  const permissions = {
    locationPermission: 'denied',
    cameraPermission: 'denied',
    libraryPermission: 'denied',
  } as const;
  await openSignedIn({ app, page }, await createTraveller(page), permissions);
  await app.pressButton(/^My reports/);
  await captureScreen(page, 'reports-empty');

  await app.pressButton('Report damage');
  await app.pressButton('Send report');
  await captureScreen(page, 'report-form-invalid');
});

test('reports loading', async ({ app, page }) => {
  await page.route('**/reports', () => undefined);
  await openSignedIn({ app, page }, await createTraveller(page));
  await app.pressButton(/^My reports/);
  await captureScreen(page, 'reports-loading');
});

test('reports failed', async ({ app, page }) => {
  await page.route('**/reports', (route) => route.abort());
  await openSignedIn({ app, page }, await createTraveller(page));
  await app.pressButton(/^My reports/);
  await captureScreen(page, 'reports-failed');
});
