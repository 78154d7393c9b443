import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a secret stays readable while the phone is locked, and stays out of backups', async () => {
  await nativeSecureStorage.setItem('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
