import { hasPassed } from '@quadhop/contract';
import { LOCKED, Order, transaction } from '../../models';
import { notify } from '../notifications/notify';
import { closeHolds } from '../payments/operations';
import { BY_SYSTEM } from './history';
import { moveOrder } from './move';

export const expireOrder = (id: string): Promise<void> =>
  transaction(async () => {
    const order = await Order.findOne({ where: { id, status: 'open' }, ...LOCKED });
    if (!order || !hasPassed(order.expiresAt, Date.now())) return;
    await moveOrder(order, 'expired', { ...BY_SYSTEM, at: order.expiresAt });
    await closeHolds(order);
    await notify(order.ordererId, 'order_expired', { order });
  });
