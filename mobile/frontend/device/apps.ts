import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import type { OtherApps } from '@/services/otherApps';
import { withSystemScreen } from '@/services/systemScreen';

const ios = Platform.OS === 'ios';

async function open(url: string) {
  await Linking.openURL(url);
}

export const apps: OtherApps = {
  call: (phone) => open(`tel:${phone}`),
  text: (phone, body) =>
    open(`sms:${phone}${body ? `${ios ? '&' : '?'}body=${encodeURIComponent(body)}` : ''}`),
  directions: ({ lat, lng }) =>
    open(
      ios
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=walking`,
    ),
  async openWeb(url) {
    await withSystemScreen(() => openBrowserAsync(url));
  },
  async share(message) {
    await withSystemScreen(() => Share.share({ message }));
  },
  openSettings: () => Linking.openSettings(),
};
