import { LOCKED, Order } from '../../models';
import { lockUser } from '../accounts/users';
import { payCourier } from '../earnings/record';
import { notify } from '../notifications/notify';
import { recordEvent } from './history';

/** A raise takes effect only when its money has been captured. Otherwise the old tip stands. */
export async function settleTipRaise(orderId: string, raiseCents: number, captured: boolean): Promise<void> {
  const order = await Order.findByPk(orderId, { rejectOnEmpty: true });
  if (!captured || !order.courierId)
    return notify(order.ordererId, 'tip_kept', { order, amountCents: order.tipCents });

  const courier = await lockUser(order.courierId);
  await order.reload(LOCKED);
  await order.update({ tipCents: order.tipCents + raiseCents });
  await recordEvent(
    order,
    'tip_changed',
    { actor: 'orderer', userId: order.ordererId },
    { amountCents: order.tipCents },
  );
  await payCourier(courier, order, 'tip_change', { tipCents: raiseCents });
  await notify(courier.id, 'tip_raised', { amountCents: raiseCents });
}
