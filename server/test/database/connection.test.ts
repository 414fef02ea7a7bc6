import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { connectDatabase, isConnectionError } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';
import { addOfficer, isOfficer } from '../../src/modules/admin/officers.js';
import { createTestDatabase } from '../support/database.js';

const RESPONSE_TIMEOUT_MS = 1500;
const UNANSWERED_QUERY = sql`select pg_sleep(600)`;

let testDatabase: Awaited<ReturnType<typeof createTestDatabase>>;
beforeAll(async () => void (testDatabase = await createTestDatabase()));
afterAll(() => testDatabase.close());

async function connectWithTimeout() {
  const { database } = await connectDatabase(testDatabase.databaseUrl, createLogger('silent'), RESPONSE_TIMEOUT_MS);
  onTestFinished(() => database.destroy());
  return database;
}

test('a query that PostgreSQL does not answer fails as a connection error', async () => {
  const database = await connectWithTimeout();

  await expect(UNANSWERED_QUERY.execute(database)).rejects.toSatisfy(isConnectionError);
});

test('the query after a timed-out transaction runs outside that transaction', async () => {
  const database = await connectWithTimeout();
  const transactionResult = database.transaction().execute(async (transaction) => {
    await addOfficer(transaction, 'officer@council.example');
    await UNANSWERED_QUERY.execute(transaction);
  });
  await expect(transactionResult).rejects.toThrow();

  expect(await isOfficer(database, 'officer@council.example')).toBe(false);
});
