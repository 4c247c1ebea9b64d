import * as SecureStore from 'expo-secure-store';

import type { SecureStorageService } from '../secureStorage';

// With the default, WHEN_UNLOCKED, a read throws during a run with the screen locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecureStorage: SecureStorageService = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
