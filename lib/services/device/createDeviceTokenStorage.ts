import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../TokenStorage';

const TOKEN_KEY = 'session-token';
// The background task runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceTokenStorage(): TokenStorage {
  return {
    loadToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
