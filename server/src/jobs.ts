import type { AppContext } from './context.js';

/** Periodic work. Every replica runs it, so `run` must be safe under concurrency. */
export interface Job {
  name: string;
  intervalMs: number;
  run(context: AppContext): Promise<unknown>;
}

/** Starts the jobs and returns a function that stops them and waits for runs in progress. */
export function startJobs(jobs: Job[], context: AppContext): () => Promise<void> {
  const activeRuns = new Map<Job, Promise<unknown>>();

  function startRun(job: Job): void {
    if (activeRuns.has(job)) return;
    const run = job
      .run(context)
      .catch((error: unknown) => context.logger.error({ err: error, job: job.name }, 'job failed'))
      .finally(() => activeRuns.delete(job));
    activeRuns.set(job, run);
  }

  jobs.forEach(startRun);
  const timers = jobs.map((job) => setInterval(() => startRun(job), job.intervalMs));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(activeRuns.values());
  };
}
