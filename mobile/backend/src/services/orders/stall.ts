import { hasPassed } from '@quadhop/contract';
import { transaction } from '../../models';
import { notify } from '../notifications/notify';
import { fileReport } from '../reports/file';
import { courierOf, lockOrder } from './access';
import { BY_SYSTEM, recordEvent } from './history';

/** Tells everyone and releases nothing: a courier with no signal may be holding the goods. */
export const flagStalled = (id: string): Promise<void> =>
  transaction(async () => {
    const order = await lockOrder(id);
    if (order.stalled || !order.stallsAt || !hasPassed(order.stallsAt, Date.now())) return;
    await order.update({ stalled: true });
    await recordEvent(order, 'stalled', BY_SYSTEM);
    await notify(order.ordererId, 'order_stalled', { order });
    await notify(courierOf(order), 'job_stalled', { order });
    await fileReport({ kind: 'stalled', orderId: id, aboutUserId: order.courierId });
  });
