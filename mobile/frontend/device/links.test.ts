import { openURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import { apps } from './apps';
import { providerPages } from './providerPages';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), createURL: (path) => `quadhop://${path}` }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('a prefilled text keeps its words whole, in the platform’s own spelling', async () => {
  await apps.text('+12025550143', 'Mac & cheese?');
  const start = Platform.select({ ios: 'sms:+12025550143&', android: 'sms:+12025550143?' });
  expect(openURL).toHaveBeenLastCalledWith(`${start}body=Mac%20%26%20cheese%3F`);
});

test('directions are for walking', async () => {
  await apps.directions({ lat: 38.98, lng: -76.94 });
  expect(Object.fromEntries(new URL(openURL.mock.lastCall[0]).searchParams)).toEqual(
    Platform.select({
      ios: { daddr: '38.98,-76.94', dirflg: 'w' },
      android: { api: '1', destination: '38.98,-76.94', travelmode: 'walking' },
    }),
  );
});

test('a dismissed share sheet is no failure', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(apps.share('Your link')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({ message: 'Your link' });
});

test.each([
  [{ type: 'success', url: 'quadhop://provider-return?token=a%2Bb' }, { token: 'a+b' }],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the provider’s page ending with %j gives %j', async (ending, query) => {
  openAuthSessionAsync.mockResolvedValue(ending);
  expect(await providerPages.open('https://pay.example/setup')).toEqual(query);
  expect(openAuthSessionAsync.mock.lastCall[1]).toBe('quadhop://provider-return');
});
