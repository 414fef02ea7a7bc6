import type { Generated } from 'kysely';
import type { MailContent } from './mailer.js';

export interface MailTables {
  mailOutbox: MailContent & {
    id: Generated<number>;
    userId: string;
    attemptCount: Generated<number>;
    nextAttemptAt: Date;
  };
}
