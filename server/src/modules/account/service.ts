import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { verifyCode, type CodeRequest } from '../auth/one-time-codes.js';
import { createDeletedUserError, findUserId, runWithUserLock } from '../auth/users.js';
import { anonymiseBookings } from '../community-transport/status-changes.js';
import { anonymiseReports } from '../reports/moderation.js';
import { redactPersonalDetails } from './redaction.js';
import type { UserProfile } from './schemas.js';

export async function getUserProfile(database: Database, userId: string): Promise<UserProfile> {
  const row = await database
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['email', 'createdAt', 'name', 'phone', 'homeAddress', 'workAddress', 'mobilityNeeds'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedUserError);
  return {
    userId,
    email: row.email,
    ctRegistered: row.name !== null,
    name: row.name ?? undefined,
    phone: row.phone ?? undefined,
    homeAddress: row.homeAddress ?? undefined,
    workAddress: row.workAddress ?? undefined,
    mobilityNeeds: row.mobilityNeeds ?? undefined,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Removes everything that identifies the user, in one transaction. Bookings and reports remain, anonymised. */
export async function deleteAccount({ database, clock }: AppContext, userId: string): Promise<void> {
  await runWithUserLock(database, userId, async (transaction) => {
    const profile = await getUserProfile(transaction, userId);
    await anonymiseBookings(transaction, userId, clock.now());
    await anonymiseReports(transaction, userId, (text) => redactPersonalDetails(text, profile));
    await transaction.deleteFrom('oneTimeCodes').where('email', '=', profile.email).execute();
    // The profile, sessions and queued e-mail are deleted by cascade.
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}

/** Deletes the address's account, if it has one, given a code sent for the purpose `account-deletion`. */
export async function deleteAccountByCode(
  context: AppContext,
  request: Omit<CodeRequest, 'purpose'> & { code: string },
): Promise<void> {
  await verifyCode(context, { ...request, purpose: 'account-deletion' });
  const userId = await findUserId(context.database, request.email);
  if (userId) await deleteAccount(context, userId);
}
