import type { AppContext } from '../../context.js';
import type { Job } from '../../jobs.js';

export async function deleteExpiredCredentials({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await database.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}

export async function deleteExpiredRateLimits({ database }: AppContext): Promise<void> {
  // rate-limiter-flexible writes `expire` from the system time, not from the context's clock.
  await database.deleteFrom('rateLimits').where('expire', '<=', Date.now()).execute();
}

const INTERVAL_MS = 10 * 60_000;

export const authJobs: Job[] = [
  { name: 'delete-expired-credentials', intervalMs: INTERVAL_MS, run: deleteExpiredCredentials },
  { name: 'delete-expired-rate-limits', intervalMs: INTERVAL_MS, run: deleteExpiredRateLimits },
];
