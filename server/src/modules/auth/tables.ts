import type { Generated } from 'kysely';
import type { CodePurpose } from './rules.js';

export interface AuthTables {
  users: { id: Generated<string>; email: string; createdAt: Date };
  sessions: { tokenHash: string; userId: string; expiresAt: Date };
  oneTimeCodes: {
    email: string;
    purpose: CodePurpose;
    salt: Buffer;
    codeHash: Buffer;
    attemptCount: number;
    expiresAt: Date;
  };
  /** `expire` is in milliseconds since the epoch. */
  rateLimits: { key: string; points: number; expire: number | null };
}
