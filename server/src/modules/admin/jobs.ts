import type { AppContext } from '../../context.js';
import type { Job } from '../../jobs.js';

export async function deleteExpiredOfficerSessions({ database, clock }: AppContext): Promise<void> {
  await database.deleteFrom('officerSessions').where('expiresAt', '<=', clock.now()).execute();
}

export const adminJobs: Job[] = [
  { name: 'delete-expired-officer-sessions', intervalMs: 60 * 60_000, run: deleteExpiredOfficerSessions },
];
