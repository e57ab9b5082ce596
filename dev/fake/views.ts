import {
  blurDistance,
  blurPoint,
  courierShare,
  firstName,
  hasPublicDescription,
  isHeld,
  itemHold,
  type JobCard,
  type JobView,
  type OrderView,
  type Person,
  type Spot,
} from '@quadhop/contract';
import type { Order, User } from './world';

const person = ({ me, earnings }: User): Person => ({
  ...me,
  firstName: firstName(me.name),
  deliveryCount: earnings.filter(({ kind }) => kind === 'delivery').length,
});

const publicSpot = (spot: Spot): Spot => ({
  ...spot,
  ...(spot.placeId ? {} : blurPoint(spot)),
  detail: null,
});

export const orderView = ({ view, orderer, courier, stars }: Order): OrderView => ({
  ...view,
  courier: courier ? person(courier) : null,
  myStars: stars.get(orderer) ?? null,
});

const publicParts = (view: OrderView) => ({
  pickup: publicSpot(view.pickup),
  dropoff: publicSpot(view.dropoff),
  distanceMeters: blurDistance(view.distanceMeters),
  description: hasPublicDescription(view.type) ? view.description : null,
});

const payoutOf = (view: OrderView) => courierShare(view.feeCents) + view.tipCents;

export const jobCard = ({ view }: Order): JobCard => ({
  ...view,
  ...publicParts(view),
  payoutCents: payoutOf(view),
  frontCents: itemHold(view.itemCostEstimateCents),
});

export function jobView({ view, orderer, courier, stars }: Order): JobView {
  const myStars = (courier && stars.get(courier)) ?? null;
  const events = view.events.filter(({ kind }) => kind !== 'placed');
  const job = { ...view, events, payoutCents: payoutOf(view), handoffs: [], myStars };
  if (isHeld(view.status)) return { ...job, orderer: { ...person(orderer), phone: orderer.me.phone } };
  const { description, ...trip } = publicParts(view);
  return {
    ...job,
    ...trip,
    description: description ?? '',
    orderer: null,
    note: null,
    cancelReason: null,
    senderName: null,
    senderPhone: null,
    recipientName: null,
    recipientPhone: null,
    attachments: [],
  };
}
