import * as SecureStore from 'expo-secure-store';

import { createDeviceTokenStorage } from './createDeviceTokenStorage';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key: string) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void valuesByKey.set(key, value)),
    deleteItemAsync: async (key: string) => void valuesByKey.delete(key),
  };
});

it('loads the token that an earlier launch saved', async () => {
  await createDeviceTokenStorage().saveToken('secret');

  expect(await createDeviceTokenStorage().loadToken()).toBe('secret');
});

it('loads null after the token is deleted', async () => {
  const tokenStorage = createDeviceTokenStorage();
  await tokenStorage.saveToken('secret');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.loadToken()).toBeNull();
});

it('keeps the token readable on a locked phone and out of backups', async () => {
  await createDeviceTokenStorage().saveToken('secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session-token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
