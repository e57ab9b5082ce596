import type { PayoutStatus } from '@quadhop/contract';
import { column, defaulted, defineModel, nullable } from './define';

export const Payout = defineModel('payouts', {
  id: column.id,
  seq: column.seq,
  courierId: column.uuid,
  orderId: column.uuid,
  amountCents: column.integer,
  status: defaulted(column.oneOf<PayoutStatus>()),
  retries: defaulted(column.integer),
  nextRetryAt: nullable(column.date),
  createdAt: column.now,
  sentAt: nullable(column.date),
});
export type Payout = InstanceType<typeof Payout>;
