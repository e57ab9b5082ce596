import { column, defineModel, nullable } from './define';

export const Debt = defineModel('debts', {
  id: column.id,
  seq: column.seq,
  userId: column.uuid,
  orderId: column.uuid,
  amountCents: column.integer,
  /** The hold that is paying it, or that paid it. */
  holdId: nullable(column.uuid),
  createdAt: column.now,
  settledAt: nullable(column.date),
});
export type Debt = InstanceType<typeof Debt>;
