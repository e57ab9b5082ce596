import type { NotificationKind } from '../services/notifications/catalog';
import { column, defaulted, defineModel, nullable } from './define';

/** Holds no text: the wording is made when it is read, so a deleted name is gone from it too. */
export const Notification = defineModel('notifications', {
  id: column.id,
  seq: column.seq,
  userId: column.uuid,
  kind: column.oneOf<NotificationKind>(),
  orderId: nullable(column.uuid),
  /** The courier whom the wording names. */
  courierId: nullable(column.uuid),
  amountCents: nullable(column.integer),
  read: defaulted(column.boolean),
  createdAt: column.now,
});
export type Notification = InstanceType<typeof Notification>;
