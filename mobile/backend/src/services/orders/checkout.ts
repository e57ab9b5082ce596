import {
  after,
  CURRENCY,
  defaultIfAbsent,
  invalidField,
  isTooFarAhead,
  LIMITS,
  READY_TOO_FAR,
  Refusal,
  totalHold,
  WINDOWS,
  type OrderRequest,
} from '@quadhop/contract';
import { enqueue } from '../../jobs/enqueue';
import { Debt, Order, sql, type User } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { createHandoffs } from '../handoffs/codes';
import { findClaimedHold, withHold, type Charge } from '../payments/holds';
import { attachPhotos } from '../photos/attach';
import { requirePhotos } from '../photos/store';
import { recordEvent } from './history';
import { offerOrder } from './listing';
import { quote } from './quote';

async function requireGoodStanding(user: User): Promise<void> {
  if (await Debt.count({ where: { userId: user.id, settledAt: null } })) throw new Refusal('debt_owed');
  const active = await sql(
    'SELECT 1 FROM orders WHERE orderer_id = $1 AND (ended_at IS NULL) = true',
    user.id,
  );
  if (active.length >= LIMITS.activeOrders) {
    throw new Refusal('limit_reached', {
      message: `You can have ${LIMITS.activeOrders} orders under way at once`,
    });
  }
}

function personToPersonFields(orderer: User, request: OrderRequest) {
  const {
    ordererIs,
    senderName,
    senderPhone,
    recipientName,
    recipientPhone,
    itemSize,
    itemConfirmed,
    useCodes,
  } = request;
  return {
    ordererIs,
    senderName,
    senderPhone,
    recipientName,
    recipientPhone,
    itemSize,
    itemConfirmed,
    useCodes,
    ...(ordererIs !== 'neither' && {
      [`${ordererIs}Name`]: orderer.name,
      [`${ordererIs}Phone`]: orderer.phone,
    }),
  };
}

async function planOrder(viewer: Viewer, request: OrderRequest): Promise<Charge> {
  const orderer = await lockSelf(viewer);
  const { campusId, pickup, dropoff, distanceMeters, feeCents } = await quote(orderer, request);
  const { type, tipCents, itemCostEstimateCents, photoIds } = request;
  const holdCents = totalHold({ itemCostEstimateCents, feeCents, tipCents });
  if (holdCents !== request.holdCents) throw new Refusal('amount_changed', { amountCents: holdCents });
  const now = new Date();
  const readyAt = request.readyAt ? new Date(request.readyAt) : null;
  if (readyAt && isTooFarAhead(readyAt, now)) throw invalidField('readyAt', READY_TOO_FAR);
  await requireGoodStanding(orderer);
  await requirePhotos(photoIds, orderer.id);

  return {
    amountCents: holdCents,
    async use(hold) {
      const order = await Order.create({
        id: hold.orderId,
        campusId,
        ordererId: orderer.id,
        type,
        status: 'open',
        pickupPlaceId: pickup.placeId,
        pickupText: pickup.name,
        pickupDetail: pickup.detail,
        pickupLat: pickup.lat,
        pickupLng: pickup.lng,
        dropPlaceId: dropoff.placeId,
        dropLocationId: dropoff.locationId,
        dropText: dropoff.name,
        dropDetail: dropoff.detail,
        dropLat: dropoff.lat,
        dropLng: dropoff.lng,
        distanceMeters,
        description: request.description,
        note: request.note || null,
        // A time that has passed means that it is ready now.
        readyAt: readyAt && readyAt > now ? readyAt : null,
        ifAbsent: request.ifAbsent ?? defaultIfAbsent(type),
        ...(type === 'person_to_person' && personToPersonFields(orderer, request)),
        currency: CURRENCY,
        feeCents,
        tipCents,
        itemCostEstimateCents,
        holdCents,
        paymentRef: hold.id,
        createdAt: now,
        expiresAt: after(now, WINDOWS.openOrder),
      });
      await attachPhotos(order.id, type === 'kiosk' ? 'ticket' : 'item', photoIds, orderer.id);
      if (type === 'person_to_person') await createHandoffs(order);
      await recordEvent(order, 'placed', { actor: 'orderer', userId: orderer.id });
      await enqueue('expireOrder', order.id, order.expiresAt);
      await offerOrder(order);
    },
  };
}

/** Holds the money, then posts the order, and gives its id. A repeat gives the same order. */
export async function checkout(viewer: Viewer, request: OrderRequest): Promise<string> {
  const hold = await withHold({ userId: viewer.id, purpose: 'checkout', key: request.key }, () =>
    planOrder(viewer, request),
  );
  return hold.orderId;
}

/** The id of the order that a key has made. Unlike a repeat, asking never places one. */
export async function findCheckout(viewer: Viewer, key: string): Promise<string | undefined> {
  return (await findClaimedHold({ userId: viewer.id, purpose: 'checkout', key }))?.orderId;
}
