import { readdir } from 'node:fs/promises';
import { Migrator, type Migration } from 'kysely';
import { OperatorError } from '../errors.js';
import type { Database } from './connection.js';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Applies pending migrations in one transaction and returns their names. */
export async function applyMigrations(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error as Error;
  return results.map((result) => result.migrationName);
}

export async function assertNoPendingMigrations(database: Database): Promise<void> {
  const migrations = await createMigrator(database).getMigrations();
  const pendingNames = migrations.filter((migration) => !migration.executedAt).map((migration) => migration.name);
  if (pendingNames.length > 0) {
    throw new OperatorError(`Pending migrations: ${pendingNames.join(', ')}. Run the "migrate" command.`);
  }
}

function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database.withoutPlugins(), provider: { getMigrations: loadMigrations } });
}

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const name = /^([\w-]+)\.[jt]s$/.exec(fileName)?.[1];
    if (name) migrations[name] = (await import(new URL(fileName, MIGRATIONS_DIRECTORY).href)) as Migration;
  }
  return migrations;
}
