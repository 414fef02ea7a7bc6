import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database-administration.js';
import { connectDatabase } from '../../src/database/connection.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { createLogger } from '../../src/logger.js';

/** Creates a database of its own on the development server. `close` drops it. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `hereabouts_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const { pool, database } = await connectDatabase(databaseUrl, createLogger('silent'));
  if (isMigrated) await applyMigrations(database);

  async function close() {
    await database.destroy();
    await dropDatabase(databaseUrl);
  }
  return { databaseUrl, pool, database, close };
}
