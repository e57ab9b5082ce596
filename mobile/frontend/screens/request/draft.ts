import {
  defaultIfAbsent,
  formatPhone,
  IF_ABSENT,
  ITEM_SIZES,
  ORDER_TYPES,
  ORDERER_PARTS,
  type OrderSummary,
  type OrderType,
} from '@quadhop/contract';
import { hashKey } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { asTyped } from '@/components/payment/asTyped';
import { chosenSpotSchema } from '@/components/places/spot';
import { newKey } from '@/services/keys';
import type { Slot } from '@/services/storage';

/** The form as typed, however unfinished. `requestRules` says when it is fit to order. */
export const valuesSchema = z.object({
  type: z.enum(ORDER_TYPES),
  pickup: chosenSpotSchema.nullable(),
  dropoff: chosenSpotSchema.nullable(),
  description: z.string(),
  note: z.string(),
  /** Keys of the photos kept on this device. */
  photos: z.array(z.string()),
  readyAt: z.string().nullable(),
  ifAbsent: z.enum(IF_ABSENT),
  estimate: z.string(),

  ordererIs: z.enum(ORDERER_PARTS),
  senderName: z.string(),
  senderPhone: z.string(),
  recipientName: z.string(),
  recipientPhone: z.string(),
  itemSize: z.enum(ITEM_SIZES).nullable(),
  itemConfirmed: z.boolean(),
  useCodes: z.boolean(),
});
export type RequestValues = z.infer<typeof valuesSchema>;
export type RequestForm = UseFormReturn<RequestValues>;

const draftSchema = z.object({
  /** Lasts as long as the draft, so however often it is sent, it makes one order. */
  key: z.string(),
  values: valuesSchema,
  tipCents: z.int(),
  /** It was sent and no answer settled it, so its order may exist. */
  unanswered: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;

export const draftSlot = (type: OrderType): Slot<Draft | null> => ({
  name: `draft:${type}`,
  version: 1,
  schema: draftSchema.nullable(),
  empty: null,
});

export const newDraft = (values: RequestValues, tipCents = 0): Draft => ({
  key: newKey(),
  values,
  tipCents,
  unanswered: false,
});

export const blankValues = (type: OrderType): RequestValues => ({
  type,
  pickup: null,
  dropoff: null,
  description: '',
  note: '',
  photos: [],
  readyAt: null,
  ifAbsent: defaultIfAbsent(type),
  estimate: '',
  ordererIs: 'sender',
  senderName: '',
  senderPhone: '',
  recipientName: '',
  recipientPhone: '',
  itemSize: null,
  itemConfirmed: false,
  useCodes: type === 'person_to_person',
});

export const isSameValues = (a: RequestValues, b: RequestValues): boolean => hashKey([a]) === hashKey([b]);

export const isStarted = (values: RequestValues): boolean => !isSameValues(values, blankValues(values.type));

/** Photos and the ready time belonged to that one occasion, and are left out. */
export const valuesFromOrder = (order: OrderSummary): RequestValues => ({
  ...blankValues(order.type),
  pickup: { ...order.pickup, locationId: null },
  dropoff: { ...order.dropoff, locationId: null },
  description: order.description,
  note: order.note ?? '',
  ifAbsent: order.ifAbsent,
  estimate: asTyped(order.itemCostEstimateCents),
  ordererIs: order.ordererIs ?? 'sender',
  senderName: order.senderName ?? '',
  senderPhone: formatPhone(order.senderPhone ?? ''),
  recipientName: order.recipientName ?? '',
  recipientPhone: formatPhone(order.recipientPhone ?? ''),
  itemSize: order.itemSize,
  itemConfirmed: order.type === 'person_to_person',
  useCodes: order.useCodes,
});
