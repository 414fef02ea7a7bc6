import { setImmediate } from 'node:timers/promises';
import type { Job } from '../../jobs.js';
import { NORMAL_MOBILITY } from './mobility.js';
import { getTransitPlanner } from './transit-planner.js';

/** Indexes today's network after a start, an import or new live data, so that a traveller's request need not. */
export const prepareTransitRouter: Job = {
  name: 'prepare-transit-router',
  intervalMs: 1000,
  async run({ clock, regionStore, liveStore }) {
    for (const direction of ['forward', 'backward'] as const) {
      await setImmediate();
      const region = regionStore.findRegion();
      if (!region) return;
      const time = Math.floor(clock.now().getTime() / 1000);
      const liveUpdates = liveStore.getLiveUpdates();
      getTransitPlanner(region).router.prepare({ direction, time, mobility: NORMAL_MOBILITY, liveUpdates });
    }
  },
};
