import { userInfo } from 'node:os';
import pg from 'pg';
import { createConnectionError } from '../src/database/connection.js';

/** DATABASE_URL, or `hereabouts_dev` on this machine as the operating system user. */
export function getDevelopmentDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/hereabouts_dev`
  );
}

/** The URL of another database on the same server, with the same login. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runAsAdministrator(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAsAdministrator(databaseUrl, (client, databaseName) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}

/** Runs `task` on the server's maintenance database, passing it the name of the database in `databaseUrl`. */
export async function runAsAdministrator(
  databaseUrl: string,
  task: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    await task(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } catch (error) {
    throw createConnectionError(error, databaseUrl);
  } finally {
    await client.end();
  }
}
