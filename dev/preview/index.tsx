import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Backend } from '@/services/backend';
import type { Device } from '@/services/device';
import { connectToServer } from '@/services/server';
import { DesktopFrame } from './panel';
import { pushStandIn } from './standins/push';

/* eslint-disable @typescript-eslint/no-require-imports -- Each set fails to load on the other's platform. */
const device: Device =
  Platform.OS === 'web'
    ? require('./standins').browserDevice
    : { ...require('@/device').device, push: pushStandIn };
/* eslint-enable @typescript-eslint/no-require-imports */

/** `npm run dev` sets the address. The browser tests share one export, and each serves its own beside it. */
async function findServer(): Promise<string> {
  return process.env.EXPO_PUBLIC_API_URL || (await (await fetch('/preview.json')).json()).apiUrl;
}

const server = findServer().then(connectToServer);

/** A phone shows a push, then tells the app. */
function sendTestPush() {
  const message = {
    title: 'Test push',
    body: 'Notifications reach this app.',
    data: { opens: 'courier', orderId: null },
  };
  void device.push.show(message);
  pushStandIn.emit(message);
}

function Preview() {
  const [backend, setBackend] = useState<Backend>();
  useEffect(() => void server.then(setBackend), []);
  return (
    <DesktopFrame onTestPush={sendTestPush}>
      {backend && <App device={device} backend={backend} />}
    </DesktopFrame>
  );
}

registerRootComponent(Preview);
