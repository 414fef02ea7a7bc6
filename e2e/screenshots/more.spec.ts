import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { waitForMap } from '../support/map';

test('services', async ({ app, page }) => {
  await app.open();
  await app.openTab('Services');
  await waitForMap(page);
  await captureScreen(page, 'services');
});

test('more and about', async ({ app, page }) => {
  await app.open();
  await app.openTab('More');
  await captureScreen(page, 'more');

  await app.pressButton(/^About/);
  await captureScreen(page, 'about');
});

const CACHED_SCREENS = [
  { name: 'feed', rowName: /^Feed/, emptyBody: { posts: [] } },
  { name: 'contacts', rowName: /^Contacts/, emptyBody: { contacts: [] } },
];

for (const { name, rowName, emptyBody } of CACHED_SCREENS) {
  test(name, async ({ app, page }) => {
    await app.open();
    await app.openTab('More');
    await app.pressButton(rowName);
    await captureScreen(page, name);

    await app.setDevice({ isOffline: true });
    await captureScreen(page, `${name}-stale`);
  });

  for (const state of ['loading', 'failed', 'empty', 'offline']) {
    test(`${name} ${state}`, async ({ app, page }) => {
      await page.route(`**/${name}`, async (route) => {
        if (state === 'failed') await route.abort();
        if (state === 'empty') await route.fulfill({ response: await route.fetch(), json: emptyBody });
      });
      await app.open({ isOffline: state === 'offline' });
      await app.openTab('More');
      await app.pressButton(rowName);
      if (state === 'failed') await page.getByRole('button', { name: 'Try again' }).waitFor();
      await captureScreen(page, `${name}-${state}`);
    });
  }
}
