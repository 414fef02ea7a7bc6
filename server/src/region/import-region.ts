import { randomUUID } from 'node:crypto';
import { getToday, type Clock } from '../clock.js';
import type { Database } from '../database/connection.js';
import { buildRegionData } from './build-region.js';
import { formatImportSummary } from './import-summary.js';
import { saveRegion } from './region-repository.js';

interface ImportOptions {
  database: Database;
  directory: string;
  clock: Clock;
  /** Receives each step, then the summary. */
  reportProgress?: (line: string) => void;
}

/** Replaces the stored region. Nothing is written until every file has been read. */
export async function importRegion({ database, directory, clock, reportProgress }: ImportOptions): Promise<void> {
  const build = await buildRegionData(directory, reportProgress);

  reportProgress?.('Saving to PostgreSQL');
  await saveRegion(database, build.data, { version: randomUUID(), importedAt: clock.now() });

  for (const line of formatImportSummary(build, getToday(clock))) reportProgress?.(line);
}
