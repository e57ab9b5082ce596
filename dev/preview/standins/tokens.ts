import type { TokenStore } from '@/services/tokenStore';

const KEY = 'quadhop.session';

/** Each tab has its own sessionStorage, so two tabs can be two people. */
export const tokens: TokenStore = {
  get: async () => sessionStorage.getItem(KEY),
  set: async (token) => sessionStorage.setItem(KEY, token),
  clear: async () => sessionStorage.removeItem(KEY),
};
