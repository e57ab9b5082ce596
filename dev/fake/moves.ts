import {
  canMove,
  hasPassed,
  JobCard,
  pathTo,
  Refusal,
  type Actor,
  type AttachmentKind,
  type EventDetails,
  type OrderStatus,
} from '@quadhop/contract';
import { randomUUID } from 'node:crypto';
import { jobCard } from './views';
import { now, type Order, type User, type World } from './world';

export function announce(world: World, order: Order) {
  const { id, status } = order.view;
  world.tell(order.orderer, 'order:changed', { id });
  world.tell(order.courier, 'order:changed', { id });
  for (const user of world.users) {
    const working = user.me.courierStatus === 'approved' && user.me.onDuty;
    if (user === order.orderer || !working || user.me.campus?.id !== order.campus.id) continue;
    if (status === 'open') world.tell(user, 'job:listed', JobCard.parse(jobCard(order)));
    else world.tell(user, 'job:unlisted', { id });
  }
}

export function move(
  world: World,
  order: Order,
  to: Exclude<OrderStatus, 'open'>,
  actor: Actor,
  details: EventDetails = {},
) {
  if (!canMove(order.view.status, to, actor)) throw new Refusal('wrong_status');
  order.view.status = to;
  order.view.events.push({ ...details, kind: to, actor, at: now() });
  announce(world, order);
}

export function charge({ view }: Order, { itemCents = 0, feeCents = 0, tipCents = 0 }) {
  view.endedAt ??= now();
  view.receipt = {
    itemCents,
    feeCents,
    tipCents,
    refundCents: 0,
    totalCents: itemCents + feeCents + tipCents,
  };
}

export function expireOverdue(world: World) {
  for (const order of world.orders) {
    if (order.view.status !== 'open' || !hasPassed(order.view.expiresAt, now())) continue;
    move(world, order, 'expired', 'system');
    charge(order, {});
  }
}

export function attachment(owner: User, id: string, kind: AttachmentKind, byCourier: boolean) {
  if (!owner.photoIds.has(id)) throw new Refusal('photo_missing');
  return { id: randomUUID(), kind, url: pathTo('getPhoto', id), byCourier, createdAt: now() };
}
