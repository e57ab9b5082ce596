import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParams } from './routes/account';
import type { CampusParams } from './routes/campus';
import type { CourierParams, CourierTabParams } from './routes/courier';
import type { OrderParams } from './routes/order';

export type TabParams = {
  Home: undefined;
  Orders: undefined;
  Courier: CourierTabParams;
  Earnings: undefined;
  Profile: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  CampusParams &
  CourierParams &
  OrderParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
