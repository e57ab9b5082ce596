import type { PaymentOutcome, PaymentRequest } from '../gateways/payment.gateway';
import { column, defaulted, defineModel, nullable } from './define';

export type HoldPurpose = 'checkout' | 'overage' | 'tip' | 'debt';

/** One thing asked of the payment provider. Its id is the idempotency key. */
export const PaymentOperation = defineModel('payment_operations', {
  id: column.id,
  seq: column.seq,
  /** Operations that share this run in order: the order's id, or for a transfer the payout's. */
  queueId: column.uuid,
  orderId: column.uuid,
  userId: column.uuid,
  kind: column.oneOf<PaymentRequest['kind']>(),
  purpose: column.oneOf<HoldPurpose | 'payout'>(),
  amountCents: column.integer,
  /** Kept only until the operation settles. */
  methodToken: nullable(column.text),
  holdId: nullable(column.uuid),
  requestKey: nullable(column.text),
  /** For an authorization: whether the request that asked for it went on to use it. */
  claim: nullable(column.oneOf<'open' | 'claimed' | 'dropped'>()),
  status: defaulted(column.oneOf<'queued' | PaymentOutcome['status']>()),
  actionUrl: nullable(column.text),
  failure: nullable(column.text),
  attempts: defaulted(column.integer),
  /** When to try next. Null once it has succeeded or failed. */
  dueAt: nullable(column.date),
  createdAt: column.now,
});
export type PaymentOperation = InstanceType<typeof PaymentOperation>;
