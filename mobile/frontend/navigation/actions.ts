import { NotificationView } from '@quadhop/contract';
import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import type { z } from 'zod';
import type { RootParams, TabParams } from './params';

interface Navigation {
  dispatch(action: NavigationAction): void;
}

/** Closes the screens above the tabs. `navigate` would stack a second set of tabs on them. */
export function openTab<Name extends keyof TabParams>(
  navigation: Navigation,
  screen: Name,
  params?: TabParams[Name],
): void {
  navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
}

/** Whether this screen is on top, with at least these parameters. */
export function isShowing(
  navigation: { getCurrentRoute(): { name: string; params?: object } | undefined } | undefined,
  screen: keyof RootParams | keyof TabParams,
  wanted: object = {},
): boolean {
  const { name, params = {} } = navigation?.getCurrentRoute() ?? {};
  return (
    name === screen && Object.entries(wanted).every(([key, value]) => Reflect.get(params, key) === value)
  );
}

export const NotificationTarget = NotificationView.pick({ opens: true, orderId: true });

const ORDER_SCREENS = { order: 'OrderDetail', job: 'Job', chat: 'Chat' } as const;

export function openNotification(
  navigation: Navigation,
  { opens, orderId }: z.infer<typeof NotificationTarget>,
): void {
  if (opens === 'courier') return openTab(navigation, 'Courier');
  if (opens === 'earnings') return openTab(navigation, 'Earnings');
  if (orderId)
    navigation.dispatch(CommonActions.navigate(ORDER_SCREENS[opens], { id: orderId }, { pop: true }));
}
