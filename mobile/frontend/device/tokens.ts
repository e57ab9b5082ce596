import * as SecureStore from 'expo-secure-store';
import { storageArea } from '@/services/storage';
import type { TokenStore } from '@/services/tokenStore';

const KEY = 'quadhop.session';

/** iOS keeps the keychain when an app is deleted. This mark goes with the app, so a new install starts signed out. */
const install = storageArea('install');
const MARK = 'signedIn';

export const tokens: TokenStore = {
  async get() {
    if (await install.getItem(MARK)) return SecureStore.getItemAsync(KEY);
    await tokens.clear();
    return null;
  },
  async set(token) {
    // Readable while the phone is locked in a pocket, and never restored onto another one.
    await SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await install.setItem(MARK, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(KEY),
};
