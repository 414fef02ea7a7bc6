import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { generateToken, hashToken } from '../../database/secrets.js';

export const OFFICER_SESSION_LIFETIME_MS = 12 * 60 * 60 * 1000;

export async function addOfficer(database: Database, email: string): Promise<void> {
  await database
    .insertInto('officers')
    .values({ email })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Also ends the officer's sessions. Returns whether `email` was an officer. */
export async function removeOfficer(database: Database, email: string): Promise<boolean> {
  const { numDeletedRows } = await database.deleteFrom('officers').where('email', '=', email).executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function isOfficer(database: Database, email: string): Promise<boolean> {
  return (await database.selectFrom('officers').select('email').where('email', '=', email).execute()).length > 0;
}

export async function createOfficerSession({ database, clock }: AppContext, email: string): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(clock.now().getTime() + OFFICER_SESSION_LIFETIME_MS);
  await database
    .insertInto('officerSessions')
    .values({ tokenHash: hashToken(token), email, expiresAt })
    .execute();
  return token;
}

export async function findOfficerEmail({ database, clock }: AppContext, token: string): Promise<string | undefined> {
  const session = await database
    .selectFrom('officerSessions')
    .select('email')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return session?.email;
}

export async function revokeOfficerSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('officerSessions').where('tokenHash', '=', hashToken(token)).execute();
}
