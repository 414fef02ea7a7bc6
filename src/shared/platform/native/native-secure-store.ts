import * as SecureStore from 'expo-secure-store';

import type { SecureStoreAdapter } from '../platform';

export const nativeSecureStore: SecureStoreAdapter = {
  getItem: (key) => SecureStore.getItemAsync(key),
  // Keeps the value from being restored to another iPhone. On Android the config plugin excludes it from backups.
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteItem: (key) => SecureStore.deleteItemAsync(key),
};
