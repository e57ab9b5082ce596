import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False when the device has no network or the server does not answer. */
export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
