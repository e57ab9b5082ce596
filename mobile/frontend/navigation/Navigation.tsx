import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTheme } from '@/constants/theme';
import { useSession } from '@/context/SessionContext';
import { useOptionalMe } from '@/hooks/useMe';
import type { Stage } from './feature';
import { LiveUpdates } from './LiveUpdates';
import { Notifications } from './Notifications';
import type { RootParams } from './params';
import { Prefetch } from './Prefetch';
import { alwaysOn, screensOf } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();

const FIRST_SCREEN = { signedOut: 'Welcome', noCampus: 'FindCollege', member: 'Tabs' } as const;

/** Another order opens a screen of its own, rather than take over one with something typed in it. */
const idOf = ({ params }: { params?: object }) => (params && 'id' in params ? String(params.id) : undefined);

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, primary: colors.brand, background: colors.page } };
  }, [dark, colors]);
}

function StageStack({ stage }: { stage: Stage }) {
  const theme = useNavigationTheme();
  const { ending } = useSession();
  const [ready, setReady] = useState(false);
  const opening = [FIRST_SCREEN[stage], ...(ending === 'expired' ? ['SignIn'] : [])];

  return (
    <NavigationContainer
      theme={theme}
      initialState={{ routes: opening.map((name) => ({ name })) }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'member' && <Stack.Screen name="Tabs" component={Tabs} />}
        {screensOf(stage).map((screen) => (
          <Stack.Screen key={screen.name} {...screen} getId={idOf} />
        ))}
      </Stack.Navigator>
      {stage === 'member' &&
        ready &&
        [Notifications, Prefetch, ...alwaysOn].map((Part, index) => <Part key={index} />)}
    </NavigationContainer>
  );
}

export function Navigation() {
  const me = useOptionalMe();
  const stage = me ? (me.campus ? 'member' : 'noCampus') : 'signedOut';
  return (
    <>
      {me && <LiveUpdates />}
      <StageStack key={stage} stage={stage} />
    </>
  );
}
