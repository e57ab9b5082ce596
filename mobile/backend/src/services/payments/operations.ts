import type { CreationAttributes } from 'sequelize';
import { enqueue } from '../../jobs/enqueue';
import { PaymentOperation, type OrderRow } from '../../models';

// These only write operations down, so that they commit with their cause. run.ts calls the provider.

export type Hold = Pick<PaymentOperation, 'id' | 'orderId' | 'userId' | 'purpose'>;

export async function queueOperation(
  fields: CreationAttributes<PaymentOperation>,
  dueAt = new Date(),
): Promise<void> {
  await PaymentOperation.create({ ...fields, dueAt }, { returning: false });
  await enqueue('runDueOperations', fields.queueId, dueAt);
}

const onHold =
  (kind: 'capture' | 'release' | 'refund') =>
  ({ id, orderId, userId, purpose }: Hold, amountCents = 0) =>
    queueOperation({ kind, purpose, queueId: orderId, orderId, userId, holdId: id, amountCents });

export const releaseHold = onHold('release');
export const refundHold = onHold('refund');

/** Takes the amount and frees the rest of the hold. */
export const captureHold = (hold: Hold, amountCents: number): Promise<void> =>
  amountCents > 0 ? onHold('capture')(hold, amountCents) : releaseHold(hold);

const holdOf = (order: OrderRow, purpose: Hold['purpose'], id: string): Hold => ({
  id,
  purpose,
  orderId: order.id,
  userId: order.ordererId,
});

export async function closeOverageHold(order: OrderRow, captureCents = 0): Promise<void> {
  if (order.overageRef) await captureHold(holdOf(order, 'overage', order.overageRef), captureCents);
}

/** Ends both of an order's holds, taking these amounts. */
export async function closeHolds(
  order: OrderRow,
  { captureCents = 0, overageCents = 0 } = {},
): Promise<void> {
  await captureHold(holdOf(order, 'checkout', order.paymentRef), captureCents);
  await closeOverageHold(order, overageCents);
}
