import { isHeld, Refusal } from '@quadhop/contract';
import { LOCKED, Order, sql, transaction, type OrderRow } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { isRepeat, type By } from './history';

/** `isHeld` in SQL, for an order called `o`, spelled as its index is. */
export const IS_HELD = `o.status IN ('accepted', 'picked_up')`;

export interface KeyedRequest {
  id: string;
  key: string;
}

export async function lockOrder(id: string): Promise<Order> {
  const order = await Order.findByPk(id, LOCKED);
  if (!order) throw new Refusal('not_found');
  return order;
}

/** Someone else's order is as unknown as one that does not exist. */
export async function lockOwnOrder(viewer: Viewer, id: string): Promise<Order> {
  const order = await Order.findOne({ where: { id, ordererId: viewer.id }, ...LOCKED });
  if (!order) throw new Refusal('not_found');
  return order;
}

/** Runs an orderer's action on their locked order, once for its key. A repeat gives null. */
export const asOrderer = <T>(
  viewer: Viewer,
  action: string,
  { id, key }: KeyedRequest,
  act: (order: Order, by: By) => Promise<T>,
): Promise<T | null> =>
  transaction(async () => {
    const order = await lockOwnOrder(viewer, id);
    const by: By = { actor: 'orderer', userId: viewer.id, requestKey: `${action}:${key}` };
    return (await isRepeat(id, by)) ? null : act(order, by);
  });

export type Parties = Pick<OrderRow, 'id' | 'status' | 'ordererId' | 'courierId'>;

/** An order that the viewer placed or is the courier of, with the other person's id. */
export async function findSharedOrder(
  viewer: Viewer,
  id: string,
): Promise<Parties & { otherId: string | null }> {
  const order = await Order.findByPk(id, {
    attributes: ['id', 'status', 'ordererId', 'courierId'],
    raw: true,
  });
  if (!order || ![order.ordererId, order.courierId].includes(viewer.id)) throw new Refusal('not_found');
  return { ...order, otherId: order.ordererId === viewer.id ? order.courierId : order.ordererId };
}

/** The courier of a held order. */
export function courierOf(order: Parties): string {
  if (!isHeld(order.status) || !order.courierId) {
    throw new Refusal('wrong_status', { message: 'No courier holds this order now' });
  }
  return order.courierId;
}

/** In either role. The user must be locked, which keeps checkouts and accepts out. */
export async function requireNoActiveOrders(userId: string): Promise<void> {
  const active = await sql(
    `SELECT 1 FROM orders o
     WHERE (o.orderer_id = $1 AND (o.ended_at IS NULL) = true) OR (o.courier_id = $1 AND ${IS_HELD})`,
    userId,
  );
  if (active.length > 0) throw new Refusal('active_orders');
}
