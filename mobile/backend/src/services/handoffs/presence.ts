import { isExpected, Refusal, type Input, type Party } from '@quadhop/contract';
import { Handoff, transaction, type Order } from '../../models';
import { tell } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { notify } from '../notifications/notify';
import { lockOrder, lockOwnOrder } from '../orders/access';
import { requirePersonToPerson } from './access';
import type { Link } from './links';

type Answer = Omit<Input<'tellPresence'>, 'id'>;

async function recordPresence(order: Order, who: { party: Party; linkDigest?: string }, answer: Answer) {
  if (!isExpected(order, who.party))
    throw new Refusal('wrong_status', { message: 'No courier is coming to you any more' });
  const presence = { inMinutes: answer.inMinutes, note: answer.note || null, at: new Date().toISOString() };
  const [found] = await Handoff.update({ presence }, { where: { orderId: order.id, ...who } });
  // The link was replaced while this answer waited for the order's lock.
  if (!found) throw new Refusal('not_found');

  tell([order.ordererId, order.courierId], 'order:changed', { id: order.id });
  if (order.courierId) await notify(order.courierId, 'job_presence', { order });
  if (who.party !== order.ordererIs) await notify(order.ordererId, 'order_presence', { order });
}

export const tellPresence = (viewer: Viewer, { id, ...answer }: Input<'tellPresence'>): Promise<void> =>
  transaction(async () => {
    const order = await lockOwnOrder(viewer, id);
    requirePersonToPerson(order);
    const party = order.ordererIs;
    if (!party || party === 'neither')
      throw new Refusal('wrong_status', { message: 'You are neither the sender nor the recipient' });
    await recordPresence(order, { party }, answer);
  });

export const tellPresenceByLink = ({ orderId, party, linkDigest }: Link, answer: Answer): Promise<void> =>
  transaction(async () => recordPresence(await lockOrder(orderId), { party, linkDigest }, answer));
