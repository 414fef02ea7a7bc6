import type { AppContext } from '../../context.js';
import type { Job } from '../../jobs.js';

const MAX_PHOTO_WAIT_MS = 24 * 60 * 60_000;

/** Loses nothing: a phone that still holds the report sends it again before its photos. */
export async function deleteReportsWithoutPhotos({ database, clock }: AppContext): Promise<void> {
  await database
    .deleteFrom('reports')
    .where('submittedAt', 'is', null)
    .where('createdAt', '<', new Date(clock.now().getTime() - MAX_PHOTO_WAIT_MS))
    .execute();
}

export const reportJobs: Job[] = [
  { name: 'delete-reports-without-photos', intervalMs: 60 * 60_000, run: deleteReportsWithoutPhotos },
];
