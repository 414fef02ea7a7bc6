import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { AppContext } from '../src/context.js';
import { startJobs } from '../src/jobs.js';
import { createLogger } from '../src/logger.js';

const context = { logger: createLogger('silent') } as AppContext;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('runs a job again after it fails', async () => {
  const run = vi.fn().mockRejectedValue(new Error('job error'));
  startJobs([{ name: 'failing', intervalMs: 1000, run }], context);

  await vi.advanceTimersByTimeAsync(2000);

  expect(run).toHaveBeenCalledTimes(3);
});

test('does not start a job that is still running', async () => {
  const run = vi.fn(() => new Promise(() => undefined));
  startJobs([{ name: 'slow', intervalMs: 1000, run }], context);

  await vi.advanceTimersByTimeAsync(5000);

  expect(run).toHaveBeenCalledTimes(1);
});
