import {
  OrderRequest,
  PARTIES,
  totalHold,
  type Args,
  type LocationView,
  type OrderView,
  type Spot,
  type SpotInput,
} from '@quadhop/contract';
import type { Price } from '@/components/payment/HoldRows';
import { isSameSpot, spotAtLocation, type ChosenSpot } from '@/components/places/spot';
import type { Draft, RequestValues } from './draft';
import { TypedEstimate } from './requestRules';

export type FinishedValues = RequestValues & { pickup: ChosenSpot; dropoff: ChosenSpot };

/** The server would follow a saved location that has since been edited, away from the address on screen. */
function asShown(spot: ChosenSpot, locations: LocationView[]): ChosenSpot {
  const saved = locations.find(({ id }) => id === spot.locationId);
  return saved && isSameSpot(spotAtLocation(saved), spot) ? spot : { ...spot, locationId: null };
}

function peopleOf(values: RequestValues) {
  const { ordererIs, itemSize, itemConfirmed, useCodes } = values;
  const contacts = PARTIES.filter((party) => party !== ordererIs).flatMap(
    (party) => [`${party}Name`, `${party}Phone`] as const,
  );
  return {
    ordererIs,
    itemSize,
    itemConfirmed,
    useCodes,
    ...Object.fromEntries(contacts.map((name) => [name, values[name]])),
  };
}

export const orderRequest = (
  key: string,
  values: FinishedValues,
  price: Price,
  locations: LocationView[],
): Args<'createOrder'> => ({
  key,
  type: values.type,
  pickup: asShown(values.pickup, locations),
  dropoff: asShown(values.dropoff, locations),
  description: values.description,
  note: values.note,
  photoIds: values.photos,
  readyAt: values.readyAt,
  ifAbsent: values.ifAbsent,
  itemCostEstimateCents: price.itemCostEstimateCents,
  tipCents: price.tipCents,
  holdCents: totalHold(price),
  ...(values.type === 'person_to_person' && peopleOf(values)),
});

const COPIED = [
  'description',
  'note',
  'ifAbsent',
  'itemCostEstimateCents',
  'tipCents',
  'senderName',
  'senderPhone',
  'recipientName',
  'recipientPhone',
  'itemSize',
  'useCodes',
] as const;

/** The server copies a campus place as it is now, which may not be as the draft kept it. */
function isAt(spot: Spot, asked: SpotInput): boolean {
  const samePlace = asked.placeId && asked.placeId === spot.placeId;
  return isSameSpot(spot, { ...spot, ...(!samePlace && asked), detail: asked.detail || null });
}

/** A repeated key gets the first order back, whatever was edited in between. */
export function fulfills(order: OrderView, args: Args<'createOrder'>): boolean {
  const request = OrderRequest.safeParse(args).data;
  if (!request) return false;
  const readyAt = request.readyAt && request.readyAt > order.createdAt ? request.readyAt : null;
  return (
    readyAt === order.readyAt &&
    COPIED.every(
      (name) => request[name] === undefined || (request[name] || null) === (order[name] || null),
    ) &&
    request.photoIds.every((id) => order.attachments.some(({ url }) => url.endsWith(id))) &&
    isAt(order.pickup, request.pickup) &&
    isAt(order.dropoff, request.dropoff)
  );
}

/** Whether a draft holds nothing that its order lacks. */
export function isPlacedAs(order: OrderView, { key, values, tipCents }: Draft): boolean {
  const { pickup, dropoff } = values;
  const itemCostEstimateCents = TypedEstimate.safeParse(values.estimate).data ?? 0;
  const price = { ...order, itemCostEstimateCents, tipCents };
  return (
    !!pickup && !!dropoff && fulfills(order, orderRequest(key, { ...values, pickup, dropoff }, price, []))
  );
}
