import type { QueryClient } from '@tanstack/react-query';

import { defineCachedResource } from '@/shared/api/cached-resource';
import type { Schema } from '@/shared/api/types';
import { clearCachedResource } from '@/shared/api/useCachedResource';

/** The private responses that are kept on the phone. They are listed together so that sign-out erases them all. */
export interface AccountData {
  profile: Schema<'UserProfile'>;
  bookings: Schema<'BookingList'>;
  reports: Schema<'ReportList'>;
}

export type AccountResourceName = keyof AccountData;

const PATHS: Record<AccountResourceName, string> = { profile: '/me', bookings: '/ct/bookings', reports: '/reports' };

export function getAccountResource<Name extends AccountResourceName>(userId: string, name: Name) {
  return defineCachedResource<AccountData[Name]>({ key: `account:${userId}:${name}`, version: 1, path: PATHS[name] });
}

/** Applies a change that the server has confirmed, so that every screen shows it at once, and then revalidates. */
export async function updateAccountResource<Name extends AccountResourceName>(
  queryClient: QueryClient,
  userId: string,
  name: Name,
  transform: (current: AccountData[Name] | undefined) => AccountData[Name],
): Promise<void> {
  const { queryKey, storage } = getAccountResource(userId, name);
  // A response that is already on its way predates the change.
  await queryClient.cancelQueries({ queryKey });
  try {
    const entry = await storage.update((current) => ({ data: transform(current?.data), updatedAtMs: Date.now() }));
    queryClient.setQueryData(queryKey, entry);
  } catch {
    // Full storage must not report a completed change as failed; the revalidation shows it instead.
  }
  void queryClient.invalidateQueries({ queryKey });
}

export async function clearAccountResources(queryClient: QueryClient, userId: string): Promise<void> {
  const names = Object.keys(PATHS) as AccountResourceName[];
  await Promise.all(names.map((name) => clearCachedResource(queryClient, getAccountResource(userId, name))));
}
