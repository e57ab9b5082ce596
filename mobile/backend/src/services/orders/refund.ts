import { formatCents, isActive, Refusal } from '@quadhop/contract';
import { transaction } from '../../models';
import { receiptOf } from '../../presenters/order';
import { notify } from '../notifications/notify';
import { giveMoneyBack } from '../payments/refund';
import { lockOrder } from './access';
import { BY_OPERATOR, recordEvent } from './history';

/** The operator's refund, by default of all that is left. The courier keeps their pay. Gives the amount. */
export const refundOrder = (id: string, requestedCents?: number): Promise<number> =>
  transaction(async () => {
    const order = await lockOrder(id);
    if (isActive(order.status))
      throw new Refusal('wrong_status', { message: 'This order has not been charged yet' });
    const { totalCents } = receiptOf(order);
    const amountCents = requestedCents ?? totalCents;
    if (amountCents < 1 || amountCents > totalCents) {
      throw new Refusal('invalid', { message: `This order has ${formatCents(totalCents)} left to refund` });
    }
    await giveMoneyBack(order, amountCents);
    await order.update({ refundedCents: order.refundedCents + amountCents });
    await recordEvent(order, 'refunded', BY_OPERATOR, { amountCents });
    await notify(order.ordererId, 'refunded', { order, amountCents });
    return amountCents;
  });
