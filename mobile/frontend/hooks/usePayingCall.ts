import type { Call } from '@quadhop/contract';
import { useCallback } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { useSession } from '@/context/SessionContext';
import { seePaymentThrough } from '@/services/paying';

/** `call` for endpoints that take money. */
export function usePayingCall(): Call {
  const { call } = useSession();
  const { providerPages } = useDevice();
  return useCallback<Call>(
    (name, ...args) => seePaymentThrough(providerPages, () => call(name, ...args)),
    [call, providerPages],
  );
}
