import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeSession } from '@/features/account/session-storage';
import type { Schema } from '@/shared/api/types';

import { createFakePlatform } from '../fakes/fake-platform';
import { enterText, pressButton } from './interactions';

export const SESSION = { token: 'megan-token', userId: 'megan-id', email: 'megan@example.com' };

export const UNREGISTERED_PROFILE: Schema<'UserProfile'> = {
  userId: SESSION.userId,
  email: SESSION.email,
  ctRegistered: false,
  createdAt: '2027-01-01T09:00:00Z',
};

export const REGISTERED_PROFILE: Schema<'UserProfile'> = {
  ...UNREGISTERED_PROFILE,
  ctRegistered: true,
  name: 'Megan Price',
  phone: '+447400123456',
  homeAddress: '14 Orchard Close',
  workAddress: 'Civic Centre',
};

export async function createSignedInPlatform(state?: Parameters<typeof createFakePlatform>[0]) {
  const platform = createFakePlatform(state);
  await writeSession(platform.secureStore, SESSION);
  return platform;
}

/** The stubs for `completeSignIn`. */
export function createSignInStubs(profile = UNREGISTERED_PROFILE) {
  return {
    'POST /auth/code': {},
    'POST /auth/verify': { token: `${profile.userId}-new-token`, profile },
    'GET /me': profile,
  };
}

/** Goes through the Sign in screen, which must be open. */
export async function completeSignIn() {
  await enterText('E-mail address', SESSION.email);
  await pressButton('E-mail me a code');
  await enterText('6-digit code', '123456');
}

export async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
