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

/** Sends the messages that are due, oldest first. Delivery is at least once. */
export async function deliverQueuedMail(context: AppContext): Promise<void> {
  let isDelivered = true;
  while (isDelivered) {
    isDelivered = await context.database.transaction().execute((transaction) => deliverNextMail(context, transaction));
  }
}

/** Returns false if no message is due or the attempt failed. The row lock keeps other replicas off the message. */
async function deliverNextMail({ clock, mailer, logger }: AppContext, transaction: Database): Promise<boolean> {
  const now = clock.now();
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
  if (!row) return false;

  const { id, attemptCount, ...message } = row;
  try {
    await mailer.sendMail(message);
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    const smtpErrorCode = error instanceof Error && 'code' in error ? error.code : undefined;
    logger.warn({ messageId: id, attemptCount: attemptCount + 1, smtpErrorCode }, 'mail delivery failed');
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
    await transaction
      .updateTable('mailOutbox')
      .set({ attemptCount: attemptCount + 1, nextAttemptAt: new Date(now.getTime() + delayMs) })
      .where('id', '=', id)
      .execute();
    return false;
  }
  await transaction.deleteFrom('mailOutbox').where('id', '=', id).execute();
  return true;
}
