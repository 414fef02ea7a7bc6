import { z } from 'zod';

import type { SecureStoreAdapter } from '@/shared/platform/platform';

/** The suffix is the format version. */
const SESSION_KEY = 'session.v1';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });

export type Session = z.infer<typeof sessionSchema>;

export async function readSession(secureStore: SecureStoreAdapter): Promise<Session | undefined> {
  try {
    return sessionSchema.safeParse(JSON.parse((await secureStore.getItem(SESSION_KEY)) ?? 'null')).data;
  } catch {
    // An entry restored from another phone's backup cannot be decrypted.
    return undefined;
  }
}

export function writeSession(secureStore: SecureStoreAdapter, session: Session): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStore: SecureStoreAdapter): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
