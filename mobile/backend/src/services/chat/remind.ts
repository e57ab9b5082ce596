import { isHeld } from '@quadhop/contract';
import { Message, Order, transaction } from '../../models';
import { notify } from '../notifications/notify';

/** Reaches someone whose app is closed, once for each run of unread messages from one sender. */
export async function remindOfMessage(id: string): Promise<void> {
  const message = await Message.findOne({ where: { id, read: false } });
  if (!message) return;
  const { orderId, senderId, recipientId } = message;
  const firstUnread = await Message.findOne({
    where: { orderId, senderId, recipientId, read: false },
    order: ['seq'],
  });
  const order = await Order.findByPk(orderId, { rejectOnEmpty: true });
  const stillInChat = isHeld(order.status) && [order.ordererId, order.courierId].includes(recipientId);
  if (firstUnread?.id === id && stillInChat)
    await transaction(() => notify(recipientId, 'message_unread', { order }));
}
