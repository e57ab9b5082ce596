import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/navigation';
import { Icon, type IconName } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { EarningsScreen } from '@/screens/earnings/EarningsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { CourierGateScreen } from '@/screens/onboarding/CourierGateScreen';
import { OrdersScreen } from '@/screens/order/OrdersScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import type { TabParams } from './params';

const Tab = createBottomTabNavigator<TabParams>();

const icons: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Orders: 'list',
  Courier: 'navigation',
  Earnings: 'dollar-sign',
  Profile: 'user',
};

export function Tabs() {
  const { t } = useTranslation();
  const { roles } = useMe();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused, size }) => (
          <Icon name={icons[route.name]} size={size} color={focused ? 'link' : 'muted'} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Courier" component={CourierGateScreen} />
      {roles.includes('courier') && <Tab.Screen name="Earnings" component={EarningsScreen} />}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
