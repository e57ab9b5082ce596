import '@/locales';
import * as Notifications from 'expo-notifications';
import { push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const message = { title: 'Picked up', body: 'Riley has it.', data: { orderId: 'one' } };
const notification = (trigger) => ({ request: { content: message, trigger } });

test('registering gives the token, or null when it is refused or the phone has none', async () => {
  expect(await push.register()).toBe('device-token');
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await push.register()).toBeNull();
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('Firebase is not initialized'));
  expect(await push.register()).toBeNull();
});

test('the app’s own notifications do not come back as messages', () => {
  const handler = jest.fn();
  push.onMessage(handler);
  const [receive] = Notifications.addNotificationReceivedListener.mock.lastCall;
  for (const trigger of [null, { type: 'channel', channelId: 'orders' }, { type: 'push' }])
    receive(notification(trigger));
  expect(handler.mock.calls).toEqual([[message]]);
});

test('the tap that launched the app is delivered, then forgotten', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: notification(null) });
  push.onTap(handler);
  expect(handler.mock.calls).toEqual([[message]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
