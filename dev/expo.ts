import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK } from './web/listen';

interface Options {
  host: string;
  appUrl: string;
  apiUrl: string;
  panelUrl: string;
}

/** Runs Expo's bundler for dev/preview. */
export function startExpo({ host, appUrl, apiUrl, panelUrl }: Options) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  const child = spawn(process.execPath, [cli, 'start', reach, '--port', new URL(appUrl).port], {
    cwd: join(import.meta.dirname, 'preview'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo downloads its DevTools and advertises itself on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_DEV_URL: panelUrl,
      ...(host !== LOOPBACK && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
    },
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  const answers = () =>
    fetch(`${appUrl}/status`).then(
      (response) => response.ok,
      () => false,
    );

  return {
    exitCode,
    async ready() {
      while (!(await answers())) await sleep(250);
    },
    async close() {
      child.kill();
      await exitCode;
    },
  };
}
