import { z } from 'zod';
import { HANDOFF_CODE, ITEM_SIZES, NO_CODE_REASONS, ORDERER_PARTS, PARTIES } from '../rules/handoff';
import { LIMITS } from '../rules/limits';
import { hasItemCost, IF_ABSENT, ORDER_TYPES, OUTCOMES } from '../rules/status';
import { field } from './fields';

/**
 * One end of a trip: a campus place, a saved location, or a name with a pin.
 * An id wins while it exists; a name and pin sent beside it serve if it has been deleted.
 */
export const SpotInput = z
  .object({
    placeId: field.id.nullish(),
    locationId: field.id.nullish(),
    name: field.line(LIMITS.placeChars).optional(),
    /** Room or meeting note. Only the assigned courier sees it. */
    detail: field.line(LIMITS.placeChars).nullish(),
    lat: field.lat.optional(),
    lng: field.lng.optional(),
  })
  .refine(
    (spot) =>
      spot.placeId || spot.locationId || (spot.name && spot.lat !== undefined && spot.lng !== undefined),
    'Choose a place, or name one and set its pin',
  );
export type SpotInput = z.output<typeof SpotInput>;

export const TICKET_PHOTO_MISSING = 'Add your ticket photo';

export const OrderRequest = z
  .object({
    key: field.key,
    type: z.enum(ORDER_TYPES),
    pickup: SpotInput,
    dropoff: SpotInput,
    description: field.text(LIMITS.descriptionChars, 'Say what to pick up'),
    note: field.text(LIMITS.noteChars).nullish(),
    photoIds: z
      .array(field.id)
      .max(LIMITS.photosPerOrder, `Add at most ${LIMITS.photosPerOrder} photos`)
      .default([]),
    readyAt: field.instant.nullish(),
    ifAbsent: z.enum(IF_ABSENT).optional(),
    itemCostEstimateCents: field.cents(LIMITS.estimateCents).default(0),
    tipCents: field.cents(LIMITS.tipCents).default(0),
    /** The hold that the orderer was shown. */
    holdCents: z.int(),

    // Person to person. The orderer's own name and phone fill whichever end they are.
    ordererIs: z.enum(ORDERER_PARTS).default('sender'),
    senderName: field.name.nullish(),
    senderPhone: field.phone.nullish(),
    recipientName: field.name.nullish(),
    recipientPhone: field.phone.nullish(),
    itemSize: z.enum(ITEM_SIZES).nullish(),
    /** Within the weight and value limits, and not prohibited. */
    itemConfirmed: z.boolean().default(false),
    useCodes: z.boolean().default(false),
  })
  .superRefine((request, context) => {
    const refuse = (path: string, message: string) =>
      context.addIssue({ code: 'custom', path: [path], message });
    if (request.type === 'kiosk' && request.photoIds.length === 0) refuse('photoIds', TICKET_PHOTO_MISSING);
    if (!hasItemCost(request.type) && request.itemCostEstimateCents > 0) {
      refuse('itemCostEstimateCents', 'This kind of request has no item cost');
    }
    if (request.type !== 'person_to_person') return;
    for (const party of PARTIES.filter((each) => each !== request.ordererIs)) {
      if (!request[`${party}Name`]) refuse(`${party}Name`, `Enter the ${party}’s name`);
      if (!request[`${party}Phone`]) refuse(`${party}Phone`, `Enter the ${party}’s phone number`);
    }
  });
export type OrderRequest = z.output<typeof OrderRequest>;

export const HandoffProof = z.union([
  z.object({ code: z.string().regex(HANDOFF_CODE, `Enter the ${LIMITS.handoffCodeDigits} digits`) }),
  z.object({ noCodeReason: z.enum(NO_CODE_REASONS) }),
]);
export type HandoffProof = z.infer<typeof HandoffProof>;

const StatusTap = z.object({
  key: field.key,
  /** When the courier tapped, if the move waited for a connection. */
  tappedAt: field.instant.optional(),
  /** Needed when the order uses codes, unless the item is left. */
  proof: HandoffProof.optional(),
});

export const PickUp = StatusTap.extend({
  /** The receipt; for kiosk and person-to-person requests, the item. */
  photoId: field.id.optional(),
  /** Defaults to the amount that the orderer approved, or else the estimate. */
  itemCostActualCents: field.cents(LIMITS.actualCostCents).optional(),
});
export type PickUp = z.output<typeof PickUp>;

export const Deliver = StatusTap.extend({
  photoId: z.uuid('Add a drop-off photo').toLowerCase(),
  outcome: z.enum(OUTCOMES).default('handed_over'),
  /** Deliver at the covered item cost, and pass the rest to the operator. */
  atHeldAmount: z.boolean().default(false),
});
export type Deliver = z.output<typeof Deliver>;

export const CostClaim = z.object({
  key: field.key,
  amountCents: field.cents(LIMITS.actualCostCents),
  photoId: field.id.optional(),
});
export type CostClaim = z.output<typeof CostClaim>;

export const ContactCorrection = z.object({
  party: z.enum(PARTIES),
  name: field.name,
  phone: field.phone,
  detail: field.line(LIMITS.placeChars).nullish(),
});

export const PresenceInput = z.object({
  /** Zero is "I'm here". */
  inMinutes: z.int().min(0).max(60),
  note: field.line(LIMITS.placeChars).nullish(),
});
