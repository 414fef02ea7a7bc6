import { setImmediate } from 'node:timers/promises';
import type { AppContext } from '../../context.js';
import type { Job } from '../../jobs.js';
import { NORMAL_MOBILITY } from './mobility.js';
import { getTransitPlanner } from './transit-planner.js';

/** Indexes today's network after a start, an import or new live data, so that a traveller's request need not. */
export async function prepareTransitRouter({ clock, regionStore, liveStore }: AppContext): Promise<void> {
  if (!regionStore.findRegion()) return;
  for (const direction of ['forward', 'backward'] as const) {
    await setImmediate();
    const { router } = getTransitPlanner(regionStore.getRegion());
    const time = Math.floor(clock.now().getTime() / 1000);
    router.prepare({ direction, time, mobility: NORMAL_MOBILITY, liveUpdates: liveStore.getLiveUpdates() });
  }
}

export const journeyJobs: Job[] = [{ name: 'prepare-transit-router', intervalMs: 1000, run: prepareTransitRouter }];
