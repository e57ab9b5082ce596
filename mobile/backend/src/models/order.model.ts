import {
  type CostAnswer,
  type GiveBackReason,
  type IfAbsent,
  type ItemSize,
  type OrdererPart,
  type OrderStatus,
  type OrderType,
  type Outcome,
} from '@quadhop/contract';
import type { Attributes } from 'sequelize';
import { column, defaulted, defineModel, nullable } from './define';

const columns = {
  id: column.id,
  seq: column.seq,
  campusId: column.uuid,
  ordererId: column.uuid,
  courierId: nullable(column.uuid),
  type: column.oneOf<OrderType>(),
  status: column.oneOf<OrderStatus>(),

  pickupPlaceId: nullable(column.uuid),
  pickupText: column.text,
  pickupDetail: nullable(column.text),
  pickupLat: column.float,
  pickupLng: column.float,
  dropPlaceId: nullable(column.uuid),
  dropLocationId: nullable(column.uuid),
  dropText: column.text,
  dropDetail: nullable(column.text),
  dropLat: column.float,
  dropLng: column.float,
  distanceMeters: column.integer,

  description: column.text,
  note: nullable(column.text),
  readyAt: nullable(column.date),
  ifAbsent: column.oneOf<IfAbsent>(),
  ordererIs: nullable(column.oneOf<OrdererPart>()),
  senderName: nullable(column.text),
  senderPhone: nullable(column.text),
  recipientName: nullable(column.text),
  recipientPhone: nullable(column.text),
  itemSize: nullable(column.oneOf<ItemSize>()),
  itemConfirmed: defaulted(column.boolean),
  useCodes: defaulted(column.boolean),

  currency: column.text,
  feeCents: column.integer,
  tipCents: column.integer,
  tipUnderReviewCents: nullable(column.integer),
  itemCostEstimateCents: column.integer,
  itemCostActualCents: nullable(column.integer),
  costAskedCents: nullable(column.integer),
  costAskedAt: nullable(column.date),
  costAnswer: nullable(column.oneOf<CostAnswer>()),
  costApprovedCents: nullable(column.integer),
  holdCents: column.integer,
  /** The checkout's hold. */
  paymentRef: column.uuid,
  /** The hold for an approved higher cost. */
  overageRef: nullable(column.uuid),
  chargedItemCents: defaulted(column.integer),
  chargedFeeCents: defaulted(column.integer),
  /** By the operator. A lowered tip changes `tipCents` instead. */
  refundedCents: defaulted(column.integer),

  createdAt: column.now,
  expiresAt: column.date,
  pausedFor: nullable(column.oneOf<GiveBackReason>()),
  acceptedAt: nullable(column.date),
  pickedUpAt: nullable(column.date),
  stallsAt: nullable(column.date),
  stalled: defaulted(column.boolean),
  waitingSince: nullable(column.date),
  deliveredAt: nullable(column.date),
  outcome: nullable(column.oneOf<Outcome>()),
  endedAt: nullable(column.date),
  cancelReason: nullable(column.text),
};

export const Order = defineModel('orders', columns);
export type Order = InstanceType<typeof Order>;
export type OrderRow = Attributes<Order>;
export const ORDER_FIELDS = Object.keys(columns);
