import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ProviderPages } from '@/services/providerPages';
import { withSystemScreen } from '@/services/systemScreen';

export const providerPages: ProviderPages = {
  get returnUrl() {
    return createURL('provider-return');
  },

  async open(url) {
    // An ephemeral session shares no cookies with Safari, so iOS doesn't ask about "signing in".
    const result = await withSystemScreen(() =>
      openAuthSessionAsync(url, providerPages.returnUrl, { preferEphemeralSession: true }),
    );
    return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
  },
};
