import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createFakeApi, type FakeApiSwitches } from '../dev/fake-api/fake-api';
import { createEmail, getTextbox } from './support/accounts';
import { API_URL } from './support/environment';
import { test as base, expect } from './support/fixtures';
import { enterEndpoints, getTransitOptions } from './support/planner';

/** Opens the app against dev/fake-api, and provides the function that sets its switches. */
const test = base.extend<{ setSwitches(switches: FakeApiSwitches): Promise<unknown> }>({
  setSwitches: async ({ page }, use) => {
    const server = createFakeApi().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const fakeApiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    await page.goto(`/?${new URLSearchParams({ api: fakeApiUrl, region: `${API_URL}/dev/map/` })}`);

    await use((switches) => page.request.put(`${fakeApiUrl}/dev/switches`, { data: switches }));

    server.close().closeAllConnections();
  },
});

test('a 503 from the planner offers a retry that succeeds later', async ({ app, page, setSwitches }) => {
  await app.openTab('Plan');
  await enterEndpoints(page, 'Market Place', 'Hospital');
  await setSwitches({ failureStatus: 503 });
  await app.pressButton('Find journeys');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await setSwitches({});

  await app.pressButton('Try again');

  await expect(getTransitOptions(page)).toHaveCount(1);
});

test('a 422 from the planner is explained and not retried', async ({ app, page, setSwitches }) => {
  await app.openTab('Plan');
  await enterEndpoints(page, 'Market Place', 'Hospital');
  await setSwitches({ failureStatus: 422 });
  let requestCount = 0;
  page.on('request', (request) => void (request.method() === 'POST' && requestCount++));

  await app.pressButton('Find journeys');

  await expect(page.getByRole('heading', { name: /can't plan/ })).toBeVisible();
  expect(requestCount).toBe(1);
});

test('a 503 from the car club shows "Car locations unavailable"', async ({ app, page, setSwitches }) => {
  await setSwitches({ failureStatus: 503 });
  await page.reload();
  await app.openTab('Services');

  await app.pressButton(/^Car club/);

  await expect(page.getByRole('heading', { name: 'Car locations unavailable' })).toBeVisible();
});

test('sign-in offers a retry when the server takes more than 10 seconds', async ({ app, page, setSwitches }) => {
  await app.openTab('More');
  await app.pressButton(/^Account/);
  await app.pressButton('Sign in');
  await getTextbox(page, 'E-mail address').fill(createEmail());
  await setSwitches({ delayMs: 60_000 });

  await app.pressButton('E-mail me a code');

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
