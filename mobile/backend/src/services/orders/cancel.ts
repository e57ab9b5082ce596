import { Refusal, settleCancel, type Input } from '@quadhop/contract';
import { transaction, User } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { payCourier } from '../earnings/record';
import { notify } from '../notifications/notify';
import { closeHolds } from '../payments/operations';
import { asOrderer, lockOrder } from './access';
import { BY_OPERATOR } from './history';
import { moveOrder, requireMove } from './move';

export const cancelOrder = (viewer: Viewer, input: Input<'cancelOrder'>) =>
  asOrderer(viewer, 'cancel', input, async (order, by) => {
    requireMove(order, 'cancelled', by);
    const { captureCents, feeShareCents } = settleCancel(order);
    if (captureCents !== input.chargeCents)
      throw new Refusal('amount_changed', { amountCents: captureCents });

    await moveOrder(
      order,
      'cancelled',
      by,
      { cancelReason: input.reason || null, chargedFeeCents: captureCents },
      { amountCents: captureCents },
    );
    await closeHolds(order, { captureCents });
    if (!order.courierId) return;
    await payCourier(await User.findByPk(order.courierId, { rejectOnEmpty: true }), order, 'cancel', {
      feeShareCents,
    });
    await notify(order.courierId, 'job_cancelled', { order, amountCents: feeShareCents });
  });

/** The operator's cancel: free, and possible even after pickup. */
export const closeOrder = (id: string, reason: string): Promise<void> =>
  transaction(async () => {
    const order = await lockOrder(id);
    await moveOrder(order, 'cancelled', BY_OPERATOR, { cancelReason: reason }, { amountCents: 0 });
    await closeHolds(order);
    await notify(order.ordererId, 'order_closed', { order });
    if (order.courierId) await notify(order.courierId, 'job_removed', { order });
  });
