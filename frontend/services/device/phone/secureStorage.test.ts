import * as SecureStore from 'expo-secure-store';

import { phoneSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes items that stay readable while the phone is locked', async () => {
  await phoneSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 1 });
});

test('rejects a failed read instead of reporting a missing item', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('keychain is locked'));

  await expect(phoneSecureStorage.getItem('key')).rejects.toThrow('keychain is locked');
});
