import type { AppContext } from '../../context.js';
import { generateToken, hashToken } from '../../database/secrets.js';

type SessionContext = Pick<AppContext, 'database' | 'clock'>;

const DAY_MS = 24 * 60 * 60 * 1000;
/** Counted from the session's most recent use. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

function computeExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

export async function createSession({ database, clock }: SessionContext, userId: string): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: computeExpiry(clock.now()) })
    .execute();
  return token;
}

/** Returns the user of an unexpired session, and extends the session at most once a day. */
export async function findSessionUserId(
  { database, clock }: SessionContext,
  token: string,
): Promise<string | undefined> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const session = await database
    .selectFrom('sessions')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) return undefined;

  const expiresAt = computeExpiry(now);
  if (expiresAt.getTime() - session.expiresAt.getTime() >= DAY_MS) {
    await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return session.userId;
}

export async function revokeSession({ database }: SessionContext, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
