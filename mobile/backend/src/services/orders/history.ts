import type { Actor, EventDetails, EventKind } from '@quadhop/contract';
import { sql, type OrderRow } from '../../models';
import { tell } from '../../sockets/announce';

/** Who did something, and under which request key. */
export interface By {
  actor: Actor;
  userId?: string;
  requestKey?: string;
  /** When it really happened, if that was earlier. */
  at?: Date;
}

export const BY_OPERATOR: By = { actor: 'operator' };
export const BY_SYSTEM: By = { actor: 'system' };

/** Writes a line of the order's history, and tells both sides to look again. */
export async function recordEvent(
  order: Pick<OrderRow, 'id' | 'ordererId' | 'courierId'>,
  kind: EventKind,
  by: By,
  details: EventDetails = {},
): Promise<void> {
  const now = new Date();
  await sql(
    `INSERT INTO order_events (order_id, kind, actor, actor_id, request_key, details, at, recorded_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    order.id,
    kind,
    by.actor,
    by.userId ?? null,
    by.requestKey ?? null,
    JSON.stringify(details),
    by.at ?? now,
    now,
  );
  tell([order.ordererId, order.courierId], 'order:changed', { id: order.id });
}

/** Whether this very request has been carried out before. The order must be locked. */
export async function isRepeat(orderId: string, by: By): Promise<boolean> {
  const earlier = await sql(
    'SELECT 1 FROM order_events WHERE order_id = $1 AND actor_id = $2 AND request_key = $3',
    orderId,
    by.userId,
    by.requestKey,
  );
  return earlier.length > 0;
}
