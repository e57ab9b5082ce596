import type { LiveEvents } from '@quadhop/contract';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/context/SessionContext';

/** Listens while the component is mounted. The handler need not be memoized. */
export function useLiveEvent<N extends keyof LiveEvents>(name: N, handler: LiveEvents[N]): void {
  const { live } = useAccount();
  const onEvent = useEffectEvent(handler);
  useEffect(() => live.on(name, onEvent), [live, name]);
}
