import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';

import { CLOCK_OFFSET_MS } from '../support/clock';
import { PREVIEW_URL } from '../support/environment';
import { test as base } from '../support/fixtures';
import { listAppTaskDurationsMs, TRACE_CATEGORIES, type TraceEvent } from './trace-analysis';

const CPU_SLOWDOWN = Number(process.env.PROFILE_CPU_SLOWDOWN ?? 4);
/** Rendering that continues after a flow's last step belongs to that flow. */
const TRAILING_TRACE_MS = 1000;

type MeasureFlow = (name: string, runFlow: () => Promise<unknown>) => Promise<void>;

function formatMs(durationMs: number): string {
  return `${Math.round(durationMs)} ms`.padStart(8);
}

export const test = base.extend<{ measureFlow: MeasureFlow }>({
  /** Runs a flow with the CPU slowed, prints its figures and keeps its trace, which Chrome's DevTools can open. */
  measureFlow: async ({ browser, page }, use, testInfo) => {
    // `page.clock` would also replace the timers, and so change how work is split into tasks.
    await page.addInitScript((offsetMs) => {
      const getSystemTimeMs = Date.now;
      Date.now = () => getSystemTimeMs() + offsetMs;
    }, CLOCK_OFFSET_MS);
    const sourceMap = new SourceMap(await (await page.request.get(`${PREVIEW_URL}/preview.js.map`)).json());
    const session = await page.context().newCDPSession(page);

    await use(async (name, runFlow) => {
      const tracePath = testInfo.outputPath(`${name.toLowerCase().replace(/\W+/g, '-')}.json`);
      await browser.startTracing(page, { path: tracePath, categories: TRACE_CATEGORIES });
      await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
      const startMs = performance.now();
      await runFlow();
      const elapsedMs = performance.now() - startMs;
      await page.waitForTimeout(TRAILING_TRACE_MS);
      await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
      await browser.stopTracing();

      const { traceEvents }: { traceEvents: TraceEvent[] } = JSON.parse(readFileSync(tracePath, 'utf8'));
      const durationsMs = listAppTaskDurationsMs(traceEvents, sourceMap);
      const totalMs = durationsMs.reduce((sum, durationMs) => sum + durationMs, 0);
      console.log(
        `${name.padEnd(48)} elapsed ${formatMs(elapsedMs)}   app code ${formatMs(totalMs)}   longest task ${formatMs(Math.max(0, ...durationsMs))}`,
      );
    });
  },
});
