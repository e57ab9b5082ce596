import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Header, Screen } from '@/components/navigation';
import { useSession } from '@/context/SessionContext';

/** `useMember` stands for a screen's hooks while someone is signed in; `seen` is what it last gave. */
export const probe = { useMember: () => undefined, seen: undefined, session: undefined };

function Member() {
  const seen = probe.useMember();
  useEffect(() => void Object.assign(probe, { seen }));
  return null;
}

/** Takes a screen's place in tests of the frame. Its heading is the route's name and id. */
export function ProbeScreen() {
  const { name, params } = useRoute();
  const session = useSession();
  useEffect(() => void Object.assign(probe, { session }));
  return (
    <Screen header={<Header title={[name, params?.id].join(' ').trim()} />}>
      {name === 'Home' && <Member />}
    </Screen>
  );
}

jest.mock('@/screens/home/HomeScreen', () => ({ HomeScreen: mockScreen }));
jest.mock('@/screens/earnings/EarningsScreen', () => ({ EarningsScreen: mockScreen }));
jest.mock('@/screens/onboarding/CourierGateScreen', () => ({ CourierGateScreen: mockScreen }));
jest.mock('@/navigation/routes', () => {
  const { screensOf } = jest.requireActual('@/navigation/routes');
  return {
    alwaysOn: [],
    screensOf: (stage) => screensOf(stage).map(({ name }) => ({ name, component: mockScreen })),
  };
});

const mockScreen = ProbeScreen;
