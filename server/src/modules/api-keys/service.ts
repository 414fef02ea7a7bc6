import type { Database } from '../../database/connection.js';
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

/** Returns whether a key had that `name`. */
export async function revokeApiKey(database: Database, name: string): Promise<boolean> {
  const { numDeletedRows } = await database.deleteFrom('apiKeys').where('name', '=', name).executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function findApiKeyName(database: Database, key: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('apiKeys')
    .select('name')
    .where('keyHash', '=', hashToken(key))
    .executeTakeFirst();
  return row?.name;
}
