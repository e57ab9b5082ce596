import { column, defaulted, defineModel, nullable } from './define';

export type ReportKind =
  | 'problem'
  | 'person'
  | 'cost_shortfall'
  | 'purchase_claim'
  | 'tip_cut'
  | 'stalled'
  | 'give_backs'
  | 'payment_stuck'
  | 'payout_stopped'
  | 'missing_college'
  | 'courier_application';

/** Anything that needs the operator. */
export const Report = defineModel('reports', {
  id: column.id,
  seq: column.seq,
  kind: column.oneOf<ReportKind>(),
  status: defaulted(column.oneOf<'open' | 'done' | 'refused'>()),
  userId: nullable(column.uuid),
  aboutUserId: nullable(column.uuid),
  orderId: nullable(column.uuid),
  amountCents: nullable(column.integer),
  text: nullable(column.text),
  createdAt: column.now,
});
export type Report = InstanceType<typeof Report>;
