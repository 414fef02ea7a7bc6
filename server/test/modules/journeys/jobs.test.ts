import { expect, test, vi } from 'vitest';
import { prepareTransitRouter } from '../../../src/modules/journeys/jobs.js';
import { getTransitPlanner } from '../../../src/modules/journeys/transit-planner.js';
import { startTestServer } from '../../support/server.js';
import { NOW, writeJourneyRegion } from './testbury.js';

test("prepares the router for today's searches in both directions", async ({ onTestFinished }) => {
  const { context, close } = await startTestServer({ now: NOW, regionDirectory: await writeJourneyRegion() });
  onTestFinished(close);
  const prepare = vi.spyOn(getTransitPlanner(context.regionStore.getRegion()).router, 'prepare');

  await prepareTransitRouter(context);

  const time = Date.parse(NOW) / 1000;
  expect(prepare.mock.calls).toMatchObject([[{ direction: 'forward', time }], [{ direction: 'backward', time }]]);
});

test('does not fail before the first import', async ({ onTestFinished }) => {
  const { context, close } = await startTestServer();
  onTestFinished(close);

  await expect(prepareTransitRouter(context)).resolves.toBeUndefined();
});
