import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { getErrorMessage, OperatorError } from '../errors.js';
import type { Logger } from '../logger.js';
import type { Tables } from './tables.js';

/** A connection pool or a transaction. Identifiers are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

export const CONNECTION_TIMEOUT_MS = 5000;

// By default pg converts a DATE to midnight in the process's time zone. Keep it as YYYY-MM-DD text.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

function createPool(databaseUrl: string, logger: Logger, responseTimeoutMs?: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...(responseTimeoutMs && getResponseTimeoutOptions(responseTimeoutMs)),
  });
  // An unhandled 'error' event ends the process. Idle clients emit it on the pool, checked-out clients on themselves.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection closed'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/**
 * Closes a connection that is in use and silent for `timeoutMs`, which fails its query and rolls back its transaction.
 * pg's `query_timeout` would return the connection to the pool with the transaction still open.
 */
function getResponseTimeoutOptions(timeoutMs: number): pg.PoolConfig {
  return {
    // Shorter, so that the pool closes an unused connection first.
    idleTimeoutMillis: timeoutMs * 0.75,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(timeoutMs, () => socket.destroy());
    },
  };
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  // SQLSTATE class 08 is "connection exception", 57P is "operator intervention" and 53300 is "too many connections".
  const isConnectionCode = /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/.test(code);
  return (
    isConnectionCode ||
    /^Connection terminated|trying to connect|is not queryable|not currently accepting connections/.test(error.message)
  );
}

/** Converts a failure to connect into one line that says what to set. */
export function createConnectionError(error: unknown, databaseUrl: string): OperatorError {
  const { host, pathname } = new URL(databaseUrl);
  if (isConnectionError(error)) {
    return new OperatorError(`PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL to its address.`);
  }
  return new OperatorError(
    `PostgreSQL at ${host} refused the login to "${pathname.slice(1)}" (${getErrorMessage(error)}). ` +
      'Set DATABASE_URL to postgres://user:password@host:port/database.',
  );
}

/** Creates a pool and checks that it can connect. Without `responseTimeoutMs`, a query may take any time. */
export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  responseTimeoutMs?: number,
): Promise<{ pool: pg.Pool; database: Database }> {
  const pool = createPool(databaseUrl, logger, responseTimeoutMs);
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await pingDatabase(database);
  } catch (error) {
    await database.destroy();
    throw createConnectionError(error, databaseUrl);
  }
  return { pool, database };
}
