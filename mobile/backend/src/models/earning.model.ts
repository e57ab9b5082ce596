import type { EarningKind } from '@quadhop/contract';
import { column, defaulted, defineModel, nullable } from './define';

/** Append-only. */
export const Earning = defineModel('earnings', {
  id: column.id,
  seq: column.seq,
  courierId: column.uuid,
  orderId: column.uuid,
  kind: column.oneOf<EarningKind>(),
  feeShareCents: defaulted(column.integer),
  tipCents: defaulted(column.integer),
  recoveredCents: defaulted(column.integer),
  repaidCents: defaulted(column.integer),
  payoutId: nullable(column.uuid),
  createdAt: column.now,
});
export type Earning = InstanceType<typeof Earning>;
