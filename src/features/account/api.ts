import { apiClient } from '@/shared/api/client';
import type { Schema } from '@/shared/api/types';

export async function requestSignInCode(email: string): Promise<void> {
  await apiClient.post('/auth/code', { email } satisfies Schema<'CodeRequest'>);
}

export async function verifySignInCode(verification: Schema<'CodeVerification'>): Promise<Schema<'Session'>> {
  return (await apiClient.post<Schema<'Session'>>('/auth/verify', verification)).data;
}

/** Takes the token explicitly, because the client has stopped sending it by then. */
export async function revokeSession(token: string): Promise<void> {
  await apiClient.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export async function requestAccountDeletion(): Promise<void> {
  await apiClient.delete('/me');
}
