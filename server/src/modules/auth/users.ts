import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { ProblemError } from '../../http/problem.js';

/** Returns the id of the user with this normalised address, creating the user if there is none. */
export async function upsertUser({ database, clock }: AppContext, email: string): Promise<string> {
  const user = await database
    .insertInto('users')
    .values({ email, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function findUserId(database: Database, email: string): Promise<string | undefined> {
  return (await database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())?.id;
}

export function createDeletedUserError(): ProblemError {
  return new ProblemError(401, 'unauthenticated', "The session's account has been deleted");
}

/**
 * Runs `operation` in a transaction that holds the user's row lock. Every write of personal data goes through here,
 * so none can interleave with the deletion of the account and outlive it.
 */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow(createDeletedUserError);
    return operation(transaction);
  });
}

/**
 * Locks the user who owns a booking or report, if any. A transaction that updates such a record and queues e-mail calls
 * this first: account deletion locks the user before the records, and the opposite order would deadlock with it.
 */
export async function lockRecordOwner(
  transaction: Database,
  table: 'bookings' | 'reports',
  recordId: string,
): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', transaction.selectFrom(table).select('userId').where('id', '=', recordId))
    .forUpdate()
    .execute();
}
