import {
  after,
  canMove,
  isActive,
  isHeld,
  Refusal,
  WINDOWS,
  type EventDetails,
  type OrderStatus,
} from '@quadhop/contract';
import type { Order, OrderRow } from '../../models';
import { announceUnlisted } from '../../sockets/announce';
import { closeReports } from '../reports/file';
import { recordEvent, type By } from './history';

const STANDING: Record<OrderStatus, string> = {
  open: 'No courier has accepted this order',
  accepted: 'This order has not been picked up yet',
  picked_up: 'This order has already been picked up',
  delivered: 'This order has already been delivered',
  cancelled: 'This order was cancelled',
  expired: 'This order has expired',
};

export function requireMove(order: OrderRow, to: OrderStatus, by: By): void {
  if (!canMove(order.status, to, by.actor))
    throw new Refusal('wrong_status', { message: STANDING[order.status] });
}

/** Changes a locked order's status. Accepting is the one move made elsewhere. */
export async function moveOrder(
  order: Order,
  to: OrderStatus,
  by: By,
  changes: Partial<OrderRow> = {},
  details?: EventDetails,
): Promise<void> {
  requireMove(order, to, by);
  const now = new Date();
  if (order.status === 'open') announceUnlisted(order.campusId, order.id);
  if (order.stalled) await closeReports({ kind: 'stalled', orderId: order.id });
  await order.update({
    ...changes,
    status: to,
    stalled: false,
    stallsAt: isHeld(to) ? after(now, WINDOWS.stall) : null,
    ...(!isActive(to) && { endedAt: now, pausedFor: null }),
  });
  await recordEvent(order, to === 'open' ? 'released' : to, by, details);
}
