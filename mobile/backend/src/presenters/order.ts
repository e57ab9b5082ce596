import {
  firstName,
  isActive,
  pathTo,
  type OrderCore,
  type OrderSummary,
  type OrderView,
  type Person,
} from '@quadhop/contract';
import type { OrderRow } from '../models';
import { linksAreOpen, linkUrl } from '../services/handoffs/links';
import type { DetailRow, PersonRow, SummaryRow } from '../services/orders/views';
import { iso, photoUrl, presentRating } from './values';

export const presentPerson = (person: PersonRow): Person => ({
  // Only couriers are still shown once their account is gone.
  firstName: firstName(person.name) || 'Your courier',
  photoUrl: photoUrl(person.photoId),
  ...presentRating(person),
  deliveryCount: person.deliveryCount,
});

export const presentCore = (order: SummaryRow): OrderCore => ({
  id: order.id,
  type: order.type,
  status: order.status,
  pickup: {
    placeId: order.pickupPlaceId,
    name: order.pickupText,
    detail: order.pickupDetail,
    lat: order.pickupLat,
    lng: order.pickupLng,
  },
  dropoff: {
    placeId: order.dropPlaceId,
    name: order.dropText,
    detail: order.dropDetail,
    lat: order.dropLat,
    lng: order.dropLng,
  },
  distanceMeters: order.distanceMeters,
  description: order.description,
  note: order.note,
  readyAt: iso(order.readyAt),
  ifAbsent: order.ifAbsent,
  itemSize: order.itemSize,
  useCodes: order.useCodes,
  senderName: order.senderName,
  senderPhone: order.senderPhone,
  recipientName: order.recipientName,
  recipientPhone: order.recipientPhone,
  currency: order.currency,
  feeCents: order.feeCents,
  tipCents: order.tipCents,
  itemCostEstimateCents: order.itemCostEstimateCents,
  itemCostActualCents: order.itemCostActualCents,
  costAskedCents: order.costAskedCents,
  costAskedAt: iso(order.costAskedAt),
  costAnswer: order.costAnswer,
  costApprovedCents: order.costApprovedCents,
  createdAt: iso(order.createdAt),
  expiresAt: iso(order.expiresAt),
  acceptedAt: iso(order.acceptedAt),
  pickedUpAt: iso(order.pickedUpAt),
  waitingSince: iso(order.waitingSince),
  deliveredAt: iso(order.deliveredAt),
  endedAt: iso(order.endedAt),
  outcome: order.outcome,
  cancelReason: order.cancelReason,
  stalled: order.stalled,
  unreadCount: order.unreadCount,
});

export const presentHistory = (order: DetailRow) => ({
  attachments: order.attachments.map(({ id, kind, photoId, byCourier, createdAt }) => ({
    id,
    kind,
    url: pathTo('getPhoto', photoId),
    byCourier,
    createdAt: iso(createdAt),
  })),
  events: order.events.map((event) => ({ ...event, at: iso(event.at) })),
  myStars: order.myStars,
});

/** What an ended order costs its orderer, whether paid or still owed. */
export function receiptOf(order: OrderRow): NonNullable<OrderSummary['receipt']> {
  const { chargedItemCents: itemCents, chargedFeeCents: feeCents, refundedCents: refundCents } = order;
  const tipCents = order.status === 'delivered' ? order.tipCents : 0;
  return {
    itemCents,
    feeCents,
    tipCents,
    refundCents,
    totalCents: itemCents + feeCents + tipCents - refundCents,
  };
}

export const presentSummary = (order: SummaryRow): OrderSummary => ({
  ...presentCore(order),
  courier: order.other && presentPerson(order.other),
  ordererIs: order.ordererIs,
  pausedFor: order.pausedFor,
  holdCents: order.holdCents,
  receipt: isActive(order.status) ? null : receiptOf(order),
  tipUnderReviewCents: order.tipUnderReviewCents,
});

export const presentOrder = (order: DetailRow): OrderView => ({
  ...presentSummary(order),
  ...presentHistory(order),
  handoffs: order.handoffs.map((handoff) => ({
    party: handoff.party,
    code: isActive(order.status) ? handoff.code : null,
    linkUrl: linksAreOpen(order) ? linkUrl(handoff.linkSeed) : null,
    linkOpenedAt: iso(handoff.linkOpenedAt),
    presence: handoff.presence,
  })),
});
