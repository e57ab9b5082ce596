import { z } from 'zod';
import { ITEM_SIZES, NO_CODE_REASONS, ORDERER_PARTS, PARTIES } from '../rules/handoff';
import { COST_ANSWERS } from '../rules/settlement';
import { ACTORS, GIVE_BACK_REASONS, IF_ABSENT, ORDER_STATUSES, ORDER_TYPES, OUTCOMES } from '../rules/status';
import { field } from './fields';

const { id, instant } = field;

/** One end of an order, as copied into it at checkout. */
export const Spot = z.object({
  placeId: id.nullable(),
  name: z.string(),
  detail: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});
export type Spot = z.infer<typeof Spot>;

export const Person = z.object({
  firstName: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  deliveryCount: z.int(),
});
export type Person = z.infer<typeof Person>;

export const ATTACHMENT_KINDS = ['ticket', 'receipt', 'dropoff', 'item'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const AttachmentView = z.object({
  id,
  kind: z.enum(ATTACHMENT_KINDS),
  /** A path on the API's server, which needs the bearer header. */
  url: z.string(),
  byCourier: z.boolean(),
  createdAt: instant,
});
export type AttachmentView = z.infer<typeof AttachmentView>;

export const EVENT_KINDS = [
  'placed',
  'accepted',
  'picked_up',
  'delivered',
  'cancelled',
  'expired',
  'released',
  'confirmed',
  'stalled',
  'cost_asked',
  'cost_changed',
  'cost_approved',
  'cost_declined',
  'nobody_there',
  'contact_corrected',
  'link_replaced',
  'tip_changed',
  'tip_under_review',
  'tip_kept',
  'refunded',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const EventDetails = z.object({
  amountCents: z.int().optional(),
  giveBackReason: z.enum(GIVE_BACK_REASONS).optional(),
  outcome: z.enum(OUTCOMES).optional(),
  party: z.enum(PARTIES).optional(),
  /** On a hand-off of an order that uses codes. */
  byCode: z.boolean().optional(),
  noCodeReason: z.enum(NO_CODE_REASONS).optional(),
});
export type EventDetails = z.infer<typeof EventDetails>;

export const EventView = EventDetails.extend({
  kind: z.enum(EVENT_KINDS),
  actor: z.enum(ACTORS),
  /** For a move that waited offline, when it was tapped. */
  at: instant,
});
export type EventView = z.infer<typeof EventView>;

/** What the orderer and the assigned courier both see. */
export const OrderCore = z.object({
  id,
  type: z.enum(ORDER_TYPES),
  status: z.enum(ORDER_STATUSES),
  pickup: Spot,
  dropoff: Spot,
  distanceMeters: z.int(),
  description: z.string(),
  note: z.string().nullable(),
  readyAt: instant.nullable(),
  ifAbsent: z.enum(IF_ABSENT),
  itemSize: z.enum(ITEM_SIZES).nullable(),
  useCodes: z.boolean(),
  senderName: z.string().nullable(),
  senderPhone: z.string().nullable(),
  recipientName: z.string().nullable(),
  recipientPhone: z.string().nullable(),

  currency: z.string(),
  feeCents: z.int(),
  tipCents: z.int(),
  itemCostEstimateCents: z.int(),
  itemCostActualCents: z.int().nullable(),
  /** The courier's latest request for more than is covered, and its answer. */
  costAskedCents: z.int().nullable(),
  costAskedAt: instant.nullable(),
  costAnswer: z.enum(COST_ANSWERS).nullable(),
  costApprovedCents: z.int().nullable(),

  createdAt: instant,
  expiresAt: instant,
  acceptedAt: instant.nullable(),
  pickedUpAt: instant.nullable(),
  /** When the courier found nobody at the drop-off. */
  waitingSince: instant.nullable(),
  deliveredAt: instant.nullable(),
  endedAt: instant.nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  cancelReason: z.string().nullable(),
  stalled: z.boolean(),
  unreadCount: z.int(),
});
export type OrderCore = z.infer<typeof OrderCore>;

export const OrderSummary = OrderCore.extend({
  courier: Person.nullable(),
  ordererIs: z.enum(ORDERER_PARTS).nullable(),
  /** Why a given-back order is off the couriers' list. `confirmOrder` clears it. */
  pausedFor: z.enum(GIVE_BACK_REASONS).nullable(),
  holdCents: z.int(),
  /** Once the order has ended. `totalCents` is items + fee + tip − refunds. */
  receipt: z
    .object({
      itemCents: z.int(),
      feeCents: z.int(),
      tipCents: z.int(),
      refundCents: z.int(),
      totalCents: z.int(),
    })
    .nullable(),
  /** A lower tip that waits for the operator. */
  tipUnderReviewCents: z.int().nullable(),
});
export type OrderSummary = z.infer<typeof OrderSummary>;

/** What a sender or recipient last told the courier. */
export const Presence = z.object({ inMinutes: z.int(), note: z.string().nullable(), at: instant });
export type Presence = z.infer<typeof Presence>;

export const HandoffView = z.object({
  party: z.enum(PARTIES),
  /** Null when codes are off, and once it has served. */
  code: z.string().nullable(),
  /** Null once the link has closed. */
  linkUrl: z.string().nullable(),
  linkOpenedAt: instant.nullable(),
  presence: Presence.nullable(),
});
export type HandoffView = z.infer<typeof HandoffView>;

export const orderHistory = {
  attachments: z.array(AttachmentView),
  events: z.array(EventView),
  /** The viewer's own rating of this order. */
  myStars: z.int().nullable(),
};

export const OrderView = OrderSummary.extend({ ...orderHistory, handoffs: z.array(HandoffView) });
export type OrderView = z.infer<typeof OrderView>;

export const MessageView = z.object({
  /** The key that the sender made. */
  id,
  orderId: id,
  mine: z.boolean(),
  body: z.string(),
  sentAt: instant,
});
export type MessageView = z.infer<typeof MessageView>;
