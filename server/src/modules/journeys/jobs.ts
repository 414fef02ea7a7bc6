import { setImmediate } from 'node:timers/promises';
import { ProblemError } from '../../http/problem.js';
import type { Job } from '../../jobs.js';
import { NORMAL_MOBILITY } from './mobility.js';
import { getTransitPlanner } from './transit-planner.js';

/** Indexes today's network after a start, an import or new live data, so that a traveller's request need not. */
export const prepareTransitRouter: Job = {
  name: 'prepare-transit-router',
  intervalMs: 1000,
  async run({ clock, regionStore, liveStore }) {
    try {
      for (const direction of ['forward', 'backward'] as const) {
        await setImmediate();
        const { router } = getTransitPlanner(regionStore.getRegion());
        const time = Math.floor(clock.now().getTime() / 1000);
        const liveUpdates = liveStore.getLiveUpdates();
        router.prepare({ direction, time, mobility: NORMAL_MOBILITY, liveUpdates });
      }
    } catch (error) {
      const isBeforeFirstImport = error instanceof ProblemError && error.code === 'region_unavailable';
      if (!isBeforeFirstImport) throw error;
    }
  },
};
