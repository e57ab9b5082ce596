import type { Actor } from '@quadhop/contract';
import { column, defineModel } from './define';

/** A courier who held an order and lost it. */
export const Release = defineModel('releases', {
  id: column.id,
  orderId: column.uuid,
  courierId: column.uuid,
  actor: column.oneOf<Actor>(),
  createdAt: column.now,
});
export type Release = InstanceType<typeof Release>;
