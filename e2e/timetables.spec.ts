import { expect, test } from './support/fixtures';
import { searchTimetables, setClockToNextTuesday, waitForTimetableDownload } from './support/timetables';

const TRIP_LABEL = /^\d\d:\d\d from General Hospital, arrives Oakridge Shops \d\d:\d\d/;

test('acceptance check 7: searching a route number and choosing Saturday shows a grid of stops by times', async ({
  app,
  page,
}) => {
  await app.open();
  await searchTimetables(app, page, '1');
  await app.pressButton(/^Bus 1,/);

  await page.getByRole('radio', { name: 'Saturday' }).click();

  await expect(page.getByRole('radio', { name: 'Saturday' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Railway Station', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: TRIP_LABEL }).nth(2)).toContainText(/(\d\d:\d\d){5}/);
});

test('the grid opens at the next trip and keeps its stop column in view while it scrolls', async ({ app, page }) => {
  await setClockToNextTuesday(page);
  await app.open();
  await searchTimetables(app, page, '1');
  await app.pressButton(/^Bus 1,/);
  const nextTrip = page.getByRole('button', { name: /^08:[45]\d from .*, next/ });
  await expect(nextTrip).toBeInViewport();

  await nextTrip.hover({ position: { x: 20, y: 60 } });
  await page.mouse.wheel(1200, 0);

  await expect(nextTrip).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'General Hospital', exact: true })).toBeInViewport();
});

test('an unreadable timetable cache is downloaded again', async ({ app, page }) => {
  await app.open();
  await waitForTimetableDownload(page);
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('cache:timetable-route:')) localStorage.setItem(key, '{');
  });

  await app.open();
  await app.openTab('Timetables');

  await expect(page.getByRole('button', { name: /^Bus 1,/ })).toBeVisible();
});
