export const SIGN_IN_RULES = {
  codeLength: 6,
  codeLifetimeMinutes: 10,
  maxCodeAttempts: 5,
  maxEmailLength: 254,
  /** Counted from the session's most recent use. */
  sessionLifetimeDays: 90,
} as const;

/** A code is accepted only for the purpose that it was sent for. */
export type CodePurpose = 'sign-in' | 'officer-sign-in' | 'account-deletion';
