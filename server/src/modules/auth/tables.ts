import type { Generated } from 'kysely';

/** A code is accepted only for the purpose that it was sent for. */
export type CodePurpose = 'sign-in' | 'officer-sign-in' | 'account-deletion';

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
