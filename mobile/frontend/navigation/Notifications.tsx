import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { useIsModalOpen } from '@/context/DialogContext';
import { useAccount } from '@/context/SessionContext';
import { useRefresh } from '@/hooks/useApiQuery';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { isShowing, NotificationTarget, openNotification } from './actions';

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

/** Opens a tapped notification's screen, as soon as no sheet is in the way. */
function useOpenTapped() {
  const { push } = useDevice();
  const navigation = use(NavigationContainerRefContext);
  const modalOpen = useIsModalOpen();
  const tapped = useRef<unknown>(null);

  const open = useEffectEvent(() => {
    const { data: target } = NotificationTarget.safeParse(tapped.current);
    if (modalOpen || !navigation || !target) return;
    tapped.current = null;
    openNotification(navigation, target);
  });
  useEffect(() => open(), [modalOpen]);
  useEffect(
    () =>
      push.onTap(({ data }) => {
        tapped.current = data;
        open();
      }),
    [push],
  );
}

/** Raises the server's alerts on the phone, and opens the screen of one that is tapped. */
export function Notifications() {
  const { push } = useDevice();
  const navigation = use(NavigationContainerRefContext);
  const refresh = useRefresh();
  usePushRegistration();
  useOpenTapped();

  const isReadingChat = (id: string | null) =>
    focusManager.isFocused() && isShowing(navigation, 'Chat', { id });

  useLiveEvent('notification:new', ({ alert, title, body, opens, orderId }) => {
    if (!alert || (opens === 'chat' && isReadingChat(orderId))) return;
    // If the phone will not show it, the inbox still does.
    push.show({ title, body, data: { opens, orderId } }).catch(() => undefined);
  });

  useEffect(() => push.onMessage(() => refresh('listNotifications')), [push, refresh]);

  return null;
}
