import { sql } from 'kysely';
import { systemClock } from '../src/clock.js';
import { connectDatabase, type Database } from '../src/database/connection.js';
import { applyMigrations } from '../src/database/migrations.js';
import { OperatorError } from '../src/errors.js';
import { createLogger } from '../src/logger.js';
import { importRegion } from '../src/region/import-region.js';
import { createDatabaseIfMissing } from './database-administration.js';
import { seedDevelopmentApiKey } from './development-api-key.js';
import { computeImportFingerprint } from './prepare-region.js';

/** Creates and migrates the development database, and imports the region unless it is unchanged. */
export async function prepareDatabase(databaseUrl: string, regionDirectory: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const { database } = await connectDatabase(databaseUrl, createLogger('silent'));
  try {
    await claimDatabase(database);
    await applyMigrations(database);
    await seedDevelopmentApiKey(database);
    await importRegionIfChanged(database, regionDirectory);
  } finally {
    await database.destroy();
  }
}

/** Marks an empty database as a development database, and refuses one that has tables but no mark. */
export async function claimDatabase(database: Database): Promise<void> {
  const tableNames = (await database.introspection.getTables()).map((table) => table.name);
  if (tableNames.includes('development_state')) return;
  if (tableNames.length > 0) {
    throw new OperatorError(
      'DATABASE_URL names a database that the development server did not initialise, so it was left unchanged. ' +
        'Unset DATABASE_URL or name a new database.',
    );
  }
  await sql`create table development_state as select '' as import_fingerprint`.execute(database);
}

async function importRegionIfChanged(database: Database, directory: string): Promise<void> {
  const fingerprint = await computeImportFingerprint(directory);
  const { rows } = await sql`select from development_state where import_fingerprint = ${fingerprint}`.execute(database);
  if (rows.length > 0) return;

  await importRegion({ database, directory, clock: systemClock, reportProgress: console.log });
  await sql`update development_state set import_fingerprint = ${fingerprint}`.execute(database);
}
