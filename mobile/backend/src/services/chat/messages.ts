import { after, invalidField, isHeld, MINUTE, Refusal, type Input } from '@quadhop/contract';
import { Op } from 'sequelize';
import { enqueue } from '../../jobs/enqueue';
import { lockName, Message, newestFirst, transaction } from '../../models';
import { presentMessage } from '../../presenters/message';
import { tell } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { notify } from '../notifications/notify';
import { findSharedOrder, lockOrder } from '../orders/access';

const REMIND_AFTER = 2 * MINUTE;

/** The orderer keeps the whole chat. A courier has their own part of it, while they hold the job. */
async function openChat(viewer: Viewer, orderId: string) {
  const order = await findSharedOrder(viewer, orderId);
  if (order.courierId === viewer.id && !isHeld(order.status)) throw new Refusal('job_ended');
  return order;
}

export async function readChat(viewer: Viewer, query: Input<'listMessages'>): Promise<Message[]> {
  await openChat(viewer, query.id);
  return Message.findAll(
    newestFirst({ orderId: query.id, [Op.or]: [{ senderId: viewer.id }, { recipientId: viewer.id }] }, query),
  );
}

export async function markRead(viewer: Viewer, { id }: Input<'readMessages'>): Promise<void> {
  await openChat(viewer, id);
  const [count] = await Message.update(
    { read: true },
    { where: { orderId: id, recipientId: viewer.id, read: false } },
  );
  if (count > 0) tell([viewer.id], 'order:changed', { id });
}

export const sendMessage = (
  viewer: Viewer,
  { id: orderId, key, body }: Input<'sendMessage'>,
): Promise<Message> =>
  transaction(async () => {
    await lockName(key);
    const earlier = await Message.findByPk(key);
    if (earlier?.senderId === viewer.id && earlier.orderId === orderId) return earlier;
    if (earlier) throw invalidField('key', 'That key has been used');

    // The lock keeps a message from reaching a courier who is giving the job back.
    await lockOrder(orderId);
    const order = await openChat(viewer, orderId);
    if (!isHeld(order.status) || !order.otherId) {
      throw new Refusal('wrong_status', { message: 'Chat is open while a courier holds the order' });
    }
    const message = await Message.create({
      id: key,
      orderId,
      senderId: viewer.id,
      recipientId: order.otherId,
      body,
    });
    for (const userId of [viewer.id, order.otherId])
      tell([userId], 'message:new', presentMessage(message, userId));
    await notify(order.otherId, 'message', { order });
    await enqueue('remindOfMessage', message.id, after(message.sentAt, REMIND_AFTER));
    return message;
  });
