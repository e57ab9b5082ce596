import { isRefusal } from '@quadhop/contract';
import type { ProviderPages } from './providerPages';

const PENDING_REPEATS = 5;
const PENDING_WAIT_MS = 1_000;

/** Sees a call that takes money through a bank's confirmation and a slow provider. `send` must keep its key. */
export async function seePaymentThrough<T>(pages: ProviderPages, send: () => Promise<T>): Promise<T> {
  let askedBank = false;
  let repeats = 0;
  for (;;) {
    try {
      return await send();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.code === 'action_required' && error.body.actionUrl && !askedBank) {
        askedBank = true;
        await pages.open(error.body.actionUrl);
      } else if (error.code === 'payment_pending' && repeats++ < PENDING_REPEATS) {
        await new Promise((resolve) => setTimeout(resolve, PENDING_WAIT_MS));
      } else {
        throw error;
      }
    }
  }
}
