import { LIMITS, Refusal, type Input } from '@quadhop/contract';
import { Debt, LOCKED } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { lockOrder } from '../orders/access';
import { confirmCapture, withHold, type Charge } from './holds';
import { captureHold } from './operations';

export async function payDebt(viewer: Viewer, { id, key }: Input<'payDebt'>): Promise<void> {
  const hold = await withHold(
    { userId: viewer.id, purpose: 'debt', key: `${id}:${key}` },
    async (): Promise<Charge | null> => {
      const debt = await Debt.findOne({ where: { id, userId: viewer.id } });
      if (!debt) throw new Refusal('not_found');
      // A refund, which may shrink the debt, takes the same lock.
      await lockOrder(debt.orderId);
      await debt.reload(LOCKED);
      if (debt.settledAt) return null;
      if (debt.holdId) throw new Refusal('payment_pending');
      if (debt.amountCents < LIMITS.minimumChargeCents) {
        await debt.update({ settledAt: new Date() });
        return null;
      }
      return {
        orderId: debt.orderId,
        amountCents: debt.amountCents,
        async use(held) {
          await debt.update({ holdId: held.id });
          await captureHold(held, held.amountCents);
        },
      };
    },
  );
  if (hold) await confirmCapture(hold);
}
