import { column, defineModel, nullable } from './define';

export const Rating = defineModel('ratings', {
  id: column.id,
  orderId: column.uuid,
  raterId: column.uuid,
  rateeId: column.uuid,
  stars: column.integer,
  comment: nullable(column.text),
});
export type Rating = InstanceType<typeof Rating>;
