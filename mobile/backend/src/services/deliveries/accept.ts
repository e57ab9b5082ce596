import { hasPassed, LIMITS, Refusal } from '@quadhop/contract';
import { sql, transaction } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { notify } from '../notifications/notify';
import { IS_HELD, lockOrder, type KeyedRequest } from '../orders/access';
import { isRepeat } from '../orders/history';
import { moveOrder } from '../orders/move';
import { byCourier, requireWorking } from './access';
import { IS_OFFERED } from './read';

/** The courier's lock makes the count of their jobs safe; the order's lets only one courier win. */
export const acceptJob = (viewer: Viewer, { id, key }: KeyedRequest): Promise<void> =>
  transaction(async () => {
    const courier = await lockSelf(viewer);
    const order = await lockOrder(id);
    const by = byCourier(viewer, 'accept', key);
    if (order.courierId === courier.id && (order.status === 'accepted' || (await isRepeat(id, by)))) return;

    const now = new Date();
    requireWorking(courier);
    if (order.campusId !== courier.campusId) throw new Refusal('not_found');
    if (order.ordererId === courier.id) throw new Refusal('own_order');
    if (!hasPassed(courier.acceptsPausedUntil ?? 0, now)) throw new Refusal('accepts_paused');
    if (order.courierId && order.status !== 'cancelled') throw new Refusal('already_taken');

    const [offer] = await sql<{ held: number }>(
      `SELECT (SELECT count(*) FROM orders o WHERE o.courier_id = $1 AND ${IS_HELD}) AS held
       FROM orders o WHERE o.id = $3 AND ${IS_OFFERED}`,
      courier.id,
      now,
      id,
    );
    if (!offer) throw new Refusal('job_unavailable');
    if (offer.held >= LIMITS.activeJobs) throw new Refusal('at_capacity');

    await moveOrder(order, 'accepted', by, { courierId: courier.id, acceptedAt: now });
    await notify(order.ordererId, 'order_accepted', { order });
  });
