import {
  after,
  CURRENCY,
  defaultIfAbsent,
  ERRORS,
  isInsideArea,
  quoteTrip,
  Refusal,
  totalHold,
  WINDOWS,
  type Input,
  type Me,
  type OrderRequest,
  type Spot,
  type SpotInput,
} from '@quadhop/contract';
import { randomUUID } from 'node:crypto';
import { announce, attachment } from './moves';
import { orderView } from './views';
import { campusOf, DONE, found, now, type Caller, type Order, type Routes } from './world';

const NOT_YET = {
  itemCostActualCents: null,
  costAskedCents: null,
  costAskedAt: null,
  costAnswer: null,
  costApprovedCents: null,
  acceptedAt: null,
  pickedUpAt: null,
  waitingSince: null,
  deliveredAt: null,
  endedAt: null,
  outcome: null,
  cancelReason: null,
  stalled: false,
  unreadCount: 0,
  courier: null,
  pausedFor: null,
  receipt: null,
  tipUnderReviewCents: null,
  myStars: null,
};

function spotOf(input: SpotInput, { world, user }: Caller): Spot {
  const place = world.places.find(({ id }) => id === input.placeId);
  const location = user.locations.find(({ id }) => id === input.locationId);
  const { lat, lng } = place ?? location ?? input;
  return {
    placeId: place?.id ?? null,
    name: found(place?.name ?? location?.building ?? input.name),
    detail: input.detail || location?.room || null,
    lat: found(lat),
    lng: found(lng),
  };
}

function tripOf(input: Input<'quote'>, caller: Caller) {
  const campus = campusOf(caller.user);
  const pickup = spotOf(input.pickup, caller);
  const dropoff = spotOf(input.dropoff, caller);
  const quote = quoteTrip(campus, pickup, dropoff);
  if (!quote) {
    const outside = Object.entries({ pickup, dropoff }).filter(([, spot]) => !isInsideArea(campus, spot));
    const fields = Object.fromEntries(outside.map(([end]) => [end, ERRORS.outside_area[1]]));
    throw new Refusal('outside_area', { fields });
  }
  return { pickup, dropoff, ...quote };
}

function peopleOf(request: OrderRequest, me: Me) {
  const { ordererIs, ...named }: Partial<OrderRequest> = request.type === 'person_to_person' ? request : {};
  return {
    ordererIs: ordererIs ?? null,
    senderName: ordererIs === 'sender' ? me.name : (named.senderName ?? null),
    senderPhone: ordererIs === 'sender' ? me.phone : (named.senderPhone ?? null),
    recipientName: ordererIs === 'recipient' ? me.name : (named.recipientName ?? null),
    recipientPhone: ordererIs === 'recipient' ? me.phone : (named.recipientPhone ?? null),
  };
}

function placedWith(key: string, { world, user }: Caller) {
  const order = world.orders.find(({ orderer, checkoutKey }) => orderer === user && checkoutKey === key);
  return order ? orderView(order) : null;
}

export const checkoutRoutes: Routes = {
  quote: tripOf,

  uploadPhoto({ id }, { user }) {
    user.photoIds.add(id);
    return DONE;
  },

  findCheckout: ({ id }, caller) => ({ order: placedWith(id, caller) }),

  createOrder(request, caller) {
    const { world, user } = caller;
    if (request.useCodes) throw new Error('The fake server has no hand-off codes.');
    const trip = tripOf(request, caller);
    const holdCents = totalHold({ ...request, ...trip });
    if (holdCents !== request.holdCents) throw new Refusal('amount_changed', { amountCents: holdCents });
    if (!user.me.card) throw new Refusal('card_required');

    const photoKind = request.type === 'kiosk' ? 'ticket' : 'item';
    const createdAt = now();
    const order: Order = {
      campus: campusOf(user),
      orderer: user,
      checkoutKey: request.key,
      messages: [],
      stars: new Map(),
      view: {
        ...request,
        ...trip,
        ...peopleOf(request, user.me),
        ...NOT_YET,
        id: randomUUID(),
        status: 'open',
        currency: CURRENCY,
        note: request.note || null,
        readyAt: request.readyAt ?? null,
        ifAbsent: request.ifAbsent ?? defaultIfAbsent(request.type),
        itemSize: request.itemSize ?? null,
        createdAt,
        expiresAt: after(createdAt, WINDOWS.openOrder).toISOString(),
        attachments: request.photoIds.map((id) => attachment(user, id, photoKind, false)),
        events: [{ kind: 'placed', actor: 'orderer', at: createdAt }],
        handoffs: [],
      },
    };
    world.orders.unshift(order);
    announce(world, order);
    return orderView(order);
  },
};
