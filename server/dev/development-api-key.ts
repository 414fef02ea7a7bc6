import type { Database } from '../src/database/connection.js';
import { hashToken } from '../src/database/secrets.js';

/** Accepted by the /ingest routes of a development database only. */
export const DEVELOPMENT_API_KEY = 'development-api-key';

export async function seedDevelopmentApiKey(database: Database): Promise<void> {
  await database
    .insertInto('apiKeys')
    .values({ name: 'development', keyHash: hashToken(DEVELOPMENT_API_KEY) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
