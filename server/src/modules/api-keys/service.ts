import type { Database } from '../../database/connection.js';
import { publishNotification } from '../../database/notifications.js';
import { generateToken, hashToken } from '../../database/secrets.js';

/** Returns the new key, which is stored only as a hash, or undefined when `name` is in use. */
export async function createApiKey(database: Database, name: string): Promise<string | undefined> {
  const key = generateToken();
  const row = await database
    .insertInto('apiKeys')
    .values({ name, keyHash: hashToken(key) })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .returning('name')
    .executeTakeFirst();
  return row && key;
}

/** Also withdraws the key's live times and cancellations. Returns whether a key had that `name`. */
export function revokeApiKey(database: Database, name: string): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    // Its live sources are deleted by cascade.
    const { numDeletedRows } = await transaction
      .deleteFrom('apiKeys')
      .where('name', '=', name)
      .executeTakeFirstOrThrow();
    await publishNotification(transaction, 'live');
    return numDeletedRows > 0;
  });
}

export async function findApiKeyName(database: Database, key: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('apiKeys')
    .select('name')
    .where('keyHash', '=', hashToken(key))
    .executeTakeFirst();
  return row?.name;
}
