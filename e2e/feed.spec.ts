import { expect, test } from './support/fixtures';

const SAMPLE_POST = /riverside cycle path has reopened/;

test('acceptance check 12: offline, the feed shows the cached posts with the updated stamp', async ({ app, page }) => {
  await app.open();
  await app.openTab('More');
  await app.pressButton(/^Feed/);
  await expect(page.getByText(SAMPLE_POST)).toBeVisible();

  await app.setDevice({ isOffline: true });
  await page.reload();
  await app.openTab('More');
  await app.pressButton(/^Feed/);

  await expect(page.getByText("You're offline. Showing saved posts.")).toBeVisible();
  await expect(page.getByText(SAMPLE_POST)).toBeVisible();
  await expect(page.getByText(/^Updated \d\d:\d\d/)).toBeVisible();
});
