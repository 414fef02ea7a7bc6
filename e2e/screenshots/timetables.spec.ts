import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { searchTimetables } from '../support/timetables';

test('search and route timetable', async ({ app, page }) => {
  await app.open();
  await app.openTab('Timetables');
  await expect(page.getByRole('button', { name: /^Bus 1,/ })).toBeVisible();
  await captureScreen(page, 'timetables');

  await searchTimetables(app, page, 'zzz');
  await captureScreen(page, 'timetables-no-results');

  await searchTimetables(app, page, '4');
  await app.pressButton(/^Bus 4,/);
  await expect(page.getByText('NEXT')).toBeVisible();
  await captureScreen(page, 'route-timetable');

  await app.pressButton('Show one trip at a time');
  await captureScreen(page, 'route-timetable-trip');

  await app.pressButton('Back');
  await searchTimetables(app, page, 'Wren Valley');
  await app.pressButton(/^Train,/);
  await captureScreen(page, 'route-timetable-train');

  await app.pressButton('Back');
  await searchTimetables(app, page, 'S7');
  await app.pressButton(/^Bus S7,/);
  await captureScreen(page, 'route-timetable-school');
  await page.getByRole('radio', { name: 'Sunday' }).click();
  await captureScreen(page, 'route-timetable-no-service');
});

test('stop timetable', async ({ app, page }) => {
  await app.open();
  await searchTimetables(app, page, 'station');
  await captureScreen(page, 'timetables-search');

  await app.pressButton(/^Bus Station, Stand A/);
  await captureScreen(page, 'stop-timetable');

  await page.getByRole('radio', { name: 'PR1' }).click();
  for (let dayCount = 0; dayCount < 5; dayCount++) await app.pressButton('Next day');
  await captureScreen(page, 'stop-timetable-empty');
});

test('timetables before the first download', async ({ app, page }) => {
  await page.route(`${API_URL}/timetables`, () => undefined);
  await app.open();
  await app.openTab('Timetables');
  await expect(page.getByText("Timetables didn't download")).toBeVisible();
  await captureScreen(page, 'timetables-failed');

  await app.setDevice({ isOffline: true });
  await captureScreen(page, 'timetables-offline');
});
