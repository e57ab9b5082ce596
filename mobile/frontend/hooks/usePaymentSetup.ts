import type { MethodKind } from '@quadhop/contract';
import { useMutation } from '@tanstack/react-query';
import { useDevice } from '@/context/DeviceContext';
import { useAccount } from '@/context/SessionContext';

/** Adds or replaces a card or payout account on the provider's page. Gives null if the user closes it. */
export function usePaymentSetup(kind: MethodKind) {
  const { call } = useAccount();
  const { providerPages } = useDevice();
  return useMutation({
    async mutationFn() {
      const { url } = await call('startPaymentSetup', { kind, returnUrl: providerPages.returnUrl });
      const token = (await providerPages.open(url))?.token;
      return token ? call('savePaymentMethod', { kind, token }) : null;
    },
  });
}
