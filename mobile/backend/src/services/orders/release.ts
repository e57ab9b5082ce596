import { after, hasPassed, liesWithOrder, Refusal, WINDOWS, type GiveBackReason } from '@quadhop/contract';
import { enqueue } from '../../jobs/enqueue';
import { Release, type Order } from '../../models';
import { tell } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { resetTries } from '../handoffs/codes';
import { notify } from '../notifications/notify';
import { closeOverageHold } from '../payments/operations';
import { asOrderer, courierOf, type KeyedRequest } from './access';
import { recordEvent, type By } from './history';
import { offerOrder } from './listing';
import { moveOrder, requireMove } from './move';

export const NO_COST_ASKED = { costAskedCents: null, costAskedAt: null, costAnswer: null };

async function newDeadline(order: Order): Promise<Date> {
  const expiresAt = after(Date.now(), WINDOWS.openOrder);
  await enqueue('expireOrder', order.id, expiresAt);
  return expiresAt;
}

/** Takes a locked, accepted order from its courier and opens it again, free and with a new hour. */
export async function releaseOrder(order: Order, by: By, giveBackReason?: GiveBackReason): Promise<void> {
  requireMove(order, 'open', by);
  const courierId = courierOf(order);
  const pausedFor = giveBackReason && liesWithOrder(giveBackReason) ? giveBackReason : null;

  await Release.create({ orderId: order.id, courierId, actor: by.actor });
  await closeOverageHold(order);
  await resetTries(order);
  const changes = {
    ...NO_COST_ASKED,
    costApprovedCents: null,
    overageRef: null,
    courierId: null,
    acceptedAt: null,
    pausedFor,
    expiresAt: await newDeadline(order),
  };
  await moveOrder(order, 'open', by, changes, { giveBackReason });

  if (!pausedFor) await offerOrder(order);
  tell([courierId], 'order:changed', { id: order.id });
  if (by.actor !== 'courier') await notify(courierId, 'job_removed', { order });
  if (by.actor !== 'orderer')
    await notify(order.ordererId, pausedFor ? 'order_paused' : 'order_released', { order });
}

export const findAnotherCourier = (viewer: Viewer, input: KeyedRequest) =>
  asOrderer(viewer, 'release', input, async (order, by) => {
    requireMove(order, 'open', by);
    if (!order.stalled) throw new Refusal('wrong_status', { message: 'Your courier is still on time' });
    await releaseOrder(order, by);
  });

export const confirmOrder = (viewer: Viewer, input: KeyedRequest) =>
  asOrderer(viewer, 'confirm', input, async (order, by) => {
    if (!order.pausedFor || hasPassed(order.expiresAt, Date.now())) throw new Refusal('wrong_status');
    await order.update({ pausedFor: null, expiresAt: await newDeadline(order) });
    await recordEvent(order, 'confirmed', by);
    await offerOrder(order);
  });
