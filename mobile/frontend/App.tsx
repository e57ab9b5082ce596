import '@/locales';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { fontFiles, ThemeProvider } from '@/constants/theme';
import { DeviceProvider } from '@/context/DeviceContext';
import { DialogProvider } from '@/context/DialogContext';
import { SessionProvider } from '@/context/SessionContext';
import { Navigation } from '@/navigation/Navigation';
import { ConnectingScreen } from '@/screens/start/ConnectingScreen';
import { CrashBoundary } from '@/screens/start/CrashBoundary';
import type { Backend } from '@/services/backend';
import { watchConnection } from '@/services/connection';
import type { Device } from '@/services/device';
import { createSession, type Session } from '@/services/session';

void SplashScreen.preventAutoHideAsync();

/** The splash stays only while the fonts and the stored sign-in are read from the phone. */
function Start({ session }: { session: Session }) {
  const state = useSyncExternalStore(session.subscribe, session.get);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const waiting = state.status === 'starting' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!waiting) SplashScreen.hide();
  }, [waiting]);

  if (waiting) return null;
  if (state.status === 'asking') return <ConnectingScreen session={session} error={state.error} />;
  return (
    <SessionProvider session={session} state={state}>
      <DialogProvider>
        <Navigation />
      </DialogProvider>
    </SessionProvider>
  );
}

export function App({ device, backend }: { device: Device; backend: Backend }) {
  const [session] = useState(() => createSession(device, backend));
  useEffect(() => watchConnection(backend), [backend]);
  useEffect(() => void session.restore(), [session]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <DeviceProvider device={device}>
          <ThemeProvider>
            <CrashBoundary>
              <Start session={session} />
            </CrashBoundary>
          </ThemeProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
