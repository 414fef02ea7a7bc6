import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import type { MailContent } from './mailer.js';

const FIRST_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

/** Queues an e-mail to a user. It is sent only if `transaction` commits. */
export async function queueMail(transaction: Database, userId: string, content: MailContent, now: Date): Promise<void> {
  await transaction
    .insertInto('mailOutbox')
    .values({ ...content, userId, nextAttemptAt: now })
    .execute();
}

/** Sends the messages that are due, oldest first, until one fails. Delivery is at least once. */
export async function deliverQueuedMail({ database, clock, mailer, logger }: AppContext): Promise<void> {
  for (;;) {
    const row = await claimNextMail(database, clock.now());
    if (!row) return;

    const { id, attemptCount, ...message } = row;
    try {
      await mailer.sendMail(message);
    } catch (error) {
      logger.warn({ err: error, messageId: id, attemptCount: attemptCount + 1 }, 'mail delivery failed');
      return;
    }
    await database.deleteFrom('mailOutbox').where('id', '=', id).execute();
  }
}

/**
 * Schedules a message's retry before it is sent. That keeps other replicas off it without holding a lock, or a
 * connection, for as long as the SMTP server takes.
 */
function claimNextMail(database: Database, now: Date) {
  return database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('mailOutbox')
      .innerJoin('users', 'users.id', 'mailOutbox.userId')
      .select(['mailOutbox.id', 'attemptCount', 'users.email as to', 'subject', 'text', 'html'])
      .where('nextAttemptAt', '<=', now)
      .orderBy('mailOutbox.id')
      .limit(1)
      .forUpdate('mailOutbox')
      .skipLocked()
      .executeTakeFirst();
    if (!row) return undefined;

    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** row.attemptCount, MAX_RETRY_DELAY_MS);
    await transaction
      .updateTable('mailOutbox')
      .set({ attemptCount: row.attemptCount + 1, nextAttemptAt: new Date(now.getTime() + delayMs) })
      .where('id', '=', row.id)
      .execute();
    return row;
  });
}
