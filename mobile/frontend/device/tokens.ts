import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/services/tokenStore';

const KEY = 'quadhop.session';

export const tokens: TokenStore = {
  get: () => SecureStore.getItemAsync(KEY),
  // Readable while the phone is locked in a pocket, and never restored onto another one.
  set: (token) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
