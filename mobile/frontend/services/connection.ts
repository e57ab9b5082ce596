import type { Call } from '@quadhop/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { Unreachable, type Backend } from './backend';

const PROBE_MS = 2_000;

export const markOffline = (): void => onlineManager.setOnline(false);

export function noticeFailure(error: unknown): never {
  if (error instanceof Unreachable) markOffline();
  throw error;
}

export const noticingOffline =
  (call: Call): Call =>
  (name, ...args) =>
    call(name, ...args).catch(noticeFailure);

/**
 * Tells React Query whether the app is in front and online. Anything may mark it offline;
 * an answer from the server brings it back. Returns a function that stops watching.
 */
export function watchConnection(backend: Backend): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let round = 0;

  function forgetProbe() {
    clearTimeout(timer);
    return ++round;
  }

  function probeLater() {
    forgetProbe();
    timer = setTimeout(probe, PROBE_MS);
  }

  async function probe() {
    const mine = forgetProbe();
    const up = await backend.isUp();
    if (mine !== round) return;
    onlineManager.setOnline(up);
    if (!up) probeLater();
  }

  const stopOnline = onlineManager.subscribe((online) => online || probeLater());
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) markOffline();
    void probe();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void probe();
  });

  return () => {
    forgetProbe();
    stopOnline();
    stopNetwork();
    appState.remove();
  };
}
