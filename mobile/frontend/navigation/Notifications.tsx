import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { useAccount } from '@/context/SessionContext';
import { useRefresh } from '@/hooks/useApiQuery';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { NotificationTarget, openNotification } from './actions';

/** As a query it waits for a connection and is retried, and nothing else depends on how it ends. */
function usePushRegistration() {
  const { push } = useDevice();
  const { call } = useAccount();
  useQuery({
    queryKey: ['pushToken'],
    async queryFn() {
      const token = await push.register();
      return token && call('savePushToken', { token });
    },
    staleTime: 'static',
    refetchInterval: false,
  });
}

/** Raises the server's alerts on the phone, and opens the screen of one that is tapped. */
export function Notifications() {
  const { push } = useDevice();
  const navigation = use(NavigationContainerRefContext);
  const refresh = useRefresh();
  usePushRegistration();

  function isReadingChat(id: string | null) {
    const { name, params = {} } = navigation?.getCurrentRoute() ?? {};
    return focusManager.isFocused() && name === 'Chat' && 'id' in params && params.id === id;
  }

  useLiveEvent('notification:new', ({ alert, title, body, opens, orderId }) => {
    if (!alert || (opens === 'chat' && isReadingChat(orderId))) return;
    // If the phone will not show it, the inbox still does.
    push.show({ title, body, data: { opens, orderId } }).catch(() => undefined);
  });

  useEffect(() => push.onMessage(() => refresh('listNotifications')), [push, refresh]);

  useEffect(
    () =>
      push.onTap((message) => {
        const { data: target } = NotificationTarget.safeParse(message.data);
        if (navigation && target) openNotification(navigation, target);
      }),
    [push, navigation],
  );

  return null;
}
