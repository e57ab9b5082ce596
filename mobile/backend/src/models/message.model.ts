import { column, defaulted, defineModel } from './define';

export const Message = defineModel('messages', {
  id: column.id,
  seq: column.seq,
  orderId: column.uuid,
  senderId: column.uuid,
  recipientId: column.uuid,
  body: column.text,
  read: defaulted(column.boolean),
  sentAt: column.now,
});
export type Message = InstanceType<typeof Message>;
