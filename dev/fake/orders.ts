import {
  canChangeTip,
  canMove,
  invalidField,
  isActive,
  isHeld,
  LIMITS,
  Refusal,
  settleCancel,
} from '@quadhop/contract';
import { earn } from './earnings';
import { charge, move } from './moves';
import { orderView } from './views';
import { DONE, found, now, paged, type Caller, type Order, type Routes, type User } from './world';

const placedOrder = (id: string, { world, user }: Caller) =>
  found(world.orders.find(({ view, orderer }) => view.id === id && orderer === user));

const sharedOrder = (id: string, { world, user }: Caller) =>
  found(
    world.orders.find(({ view, orderer, courier }) => view.id === id && [orderer, courier].includes(user)),
  );

const messageFor = (user: User | undefined, { sender, ...message }: Order['messages'][number]) => ({
  ...message,
  mine: sender === user,
});

export const orderRoutes: Routes = {
  getOrder: ({ id }, caller) => orderView(placedOrder(id, caller)),

  listOrders({ scope, ...page }, { world, user }) {
    const mine = world.orders.filter(({ orderer }) => orderer === user).map(orderView);
    return paged(
      mine.filter(({ status }) => isActive(status) === (scope === 'active')),
      page,
    );
  },

  cancelOrder({ id, chargeCents, reason }, caller) {
    const order = placedOrder(id, caller);
    if (!canMove(order.view.status, 'cancelled', 'orderer')) throw new Refusal('wrong_status');
    const { captureCents, feeShareCents } = settleCancel(order.view);
    if (captureCents !== chargeCents) throw new Refusal('amount_changed', { amountCents: captureCents });
    move(caller.world, order, 'cancelled', 'orderer', { amountCents: captureCents });
    order.view.cancelReason = reason || null;
    charge(order, { feeCents: captureCents });
    earn(caller.world, order, 'cancel', { feeShareCents });
    return orderView(order);
  },

  changeTip({ id, tipCents }, caller) {
    const order = placedOrder(id, caller);
    const { view } = order;
    if (!canChangeTip(view, now())) throw new Refusal('wrong_status');
    const raise = tipCents - view.tipCents;
    if (raise === 0) return orderView(order);
    if (raise > 0 && raise < LIMITS.minimumChargeCents)
      throw invalidField('tipCents', 'That raise is too small');
    earn(caller.world, order, 'tip_change', { tipCents: raise });
    view.tipCents = tipCents;
    view.events.push({ kind: 'tip_changed', actor: 'orderer', amountCents: tipCents, at: now() });
    charge(order, { ...view.receipt, tipCents });
    return orderView(order);
  },

  rateOrder({ id, stars }, caller) {
    const order = sharedOrder(id, caller);
    const earlier = order.stars.get(caller.user);
    if (earlier === stars) return DONE;
    if (earlier || order.view.status !== 'delivered') throw new Refusal('wrong_status');
    order.stars.set(caller.user, stars);
    const { me } = found(caller.user === order.orderer ? order.courier : order.orderer);
    me.ratingAvg = (me.ratingAvg * me.ratingCount + stars) / (me.ratingCount + 1);
    me.ratingCount += 1;
    return DONE;
  },

  listMessages: ({ id, ...page }, caller) =>
    paged(
      sharedOrder(id, caller).messages.map((message) => messageFor(caller.user, message)),
      page,
    ),

  readMessages: () => DONE,

  sendMessage({ id, key, body }, caller) {
    const order = sharedOrder(id, caller);
    if (!isHeld(order.view.status)) throw new Refusal('wrong_status');
    const message = { id: key, orderId: id, body, sentAt: now(), sender: caller.user };
    order.messages.unshift(message);
    for (const user of [order.orderer, order.courier]) {
      caller.world.tell(user, 'message:new', messageFor(user, message));
    }
    return messageFor(caller.user, message);
  },
};
