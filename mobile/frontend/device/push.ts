import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import type { PushGateway, PushMessage } from '@/services/pushGateway';

/** Also the default channel in app.config.ts. */
const CHANNEL = 'orders';

// Without a handler, a notification that arrives while the app is open is hidden.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toMessage({ request: { content } }: Notifications.Notification): PushMessage {
  return { title: content.title ?? '', body: content.body ?? '', data: content.data ?? {} };
}

export const push: PushGateway = {
  async register() {
    try {
      // Android shows its permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: t('notificationChannel', { ns: 'kit' }),
        importance: Notifications.AndroidImportance.HIGH,
      });
      if (!(await Notifications.requestPermissionsAsync()).granted) return null;
      return String((await Notifications.getDevicePushTokenAsync()).data);
    } catch {
      // Android has no token without Firebase. Local notifications still work.
      return null;
    }
  },

  onMessage(handler) {
    const listener = Notifications.addNotificationReceivedListener((notification) => {
      const { trigger } = notification.request;
      if (trigger && 'type' in trigger && trigger.type === 'push') handler(toMessage(notification));
    });
    return () => listener.remove();
  },

  async show(message) {
    await Notifications.scheduleNotificationAsync({ content: message, trigger: { channelId: CHANNEL } });
  },

  onTap(handler) {
    function deliver(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(toMessage(response.notification));
    }
    const listener = Notifications.addNotificationResponseReceivedListener(deliver);
    deliver(Notifications.getLastNotificationResponse());
    return () => listener.remove();
  },

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
};
