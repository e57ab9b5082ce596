import { column, defineModel, nullable } from './define';

export const OperatorAction = defineModel('operator_actions', {
  id: column.id,
  seq: column.seq,
  operator: column.text,
  action: column.text,
  subjectId: nullable(column.uuid),
  amountCents: nullable(column.integer),
  createdAt: column.now,
});
export type OperatorAction = InstanceType<typeof OperatorAction>;
