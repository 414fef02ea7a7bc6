import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection.js';
import { publishNotification } from '../../database/notifications.js';

export interface SourceKey {
  apiKeyName: string;
  feed: string;
}

/** Replaces a source's message and notifies every replica. Returns false if the stored message is newer. */
export function saveMessage(
  database: Database,
  source: SourceKey,
  message: Buffer,
  generatedAt: Date,
): Promise<boolean> {
  const values = { message, generatedAt, revision: randomUUID() };
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('liveSources')
      .values({ ...source, ...values })
      .onConflict((conflict) =>
        conflict
          .columns(['apiKeyName', 'feed'])
          .doUpdateSet(values)
          .where('liveSources.generatedAt', '<=', generatedAt),
      )
      .returning('revision')
      .executeTakeFirst();
    if (row) await publishNotification(transaction, 'live');
    return row !== undefined;
  });
}

export function listSourceRevisions(database: Database) {
  return database
    .selectFrom('liveSources')
    .select(['apiKeyName', 'feed', 'revision'])
    .orderBy('apiKeyName')
    .orderBy('feed')
    .execute();
}

export function readSource(database: Database, { apiKeyName, feed }: SourceKey) {
  return database
    .selectFrom('liveSources')
    .selectAll()
    .where('apiKeyName', '=', apiKeyName)
    .where('feed', '=', feed)
    .executeTakeFirstOrThrow();
}
