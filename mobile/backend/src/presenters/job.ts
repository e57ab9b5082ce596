import {
  blurDistance,
  blurPoint,
  courierShare,
  hasItemCost,
  hasPublicDescription,
  isHeld,
  itemHold,
  type EndedJob,
  type EventKind,
  type JobCard,
  type JobView,
} from '@quadhop/contract';
import type { CardRow, EndedRow } from '../services/deliveries/read';
import { triesLeft } from '../services/handoffs/codes';
import type { DetailRow } from '../services/orders/views';
import { presentCore, presentHistory, presentPerson } from './order';
import { iso } from './values';

const publicSpot = (placeId: string | null, name: string, lat: number, lng: number) =>
  placeId ? { name, lat, lng } : { name, ...blurPoint({ lat, lng }) };

export const presentCard = (order: CardRow): JobCard => ({
  id: order.id,
  type: order.type,
  pickup: publicSpot(order.pickupPlaceId, order.pickupText, order.pickupLat, order.pickupLng),
  dropoff: publicSpot(order.dropPlaceId, order.dropText, order.dropLat, order.dropLng),
  distanceMeters: blurDistance(order.distanceMeters),
  description: hasPublicDescription(order.type) ? order.description : null,
  itemSize: order.itemSize,
  payoutCents: courierShare(order.feeCents) + order.tipCents,
  tipCents: order.tipCents,
  frontCents: itemHold(order.itemCostEstimateCents),
  readyAt: iso(order.readyAt),
  createdAt: iso(order.createdAt),
  expiresAt: iso(order.expiresAt),
});

/** Between the orderer and the operator: none of these changes the courier's pay. */
const ORDERER_ONLY: EventKind[] = ['refunded', 'tip_under_review', 'tip_kept'];

export function presentJob(order: DetailRow): JobView {
  const card = presentCard(order);
  const history = presentHistory(order);
  const job: JobView = {
    ...presentCore(order),
    ...history,
    // What happened under an earlier courier is not this one's business.
    events: history.events
      .slice(history.events.findLastIndex((event) => event.kind === 'accepted'))
      .filter(({ kind }) => !ORDERER_ONLY.includes(kind)),
    payoutCents: card.payoutCents,
    orderer: order.other && { ...presentPerson(order.other), phone: order.other.phone },
    handoffs: order.handoffs.map(({ party, wrongTries, presence }) => ({
      party,
      triesLeft: triesLeft(wrongTries),
      presence,
    })),
  };
  if (isHeld(order.status)) return job;
  return {
    ...job,
    pickup: { ...job.pickup, ...card.pickup, detail: null },
    dropoff: { ...job.dropoff, ...card.dropoff, detail: null },
    distanceMeters: card.distanceMeters,
    description: card.description ?? '',
    note: null,
    cancelReason: null,
    senderName: null,
    senderPhone: null,
    recipientName: null,
    recipientPhone: null,
    orderer: null,
    attachments: [],
    handoffs: [],
    unreadCount: 0,
  };
}

const CLAIM_STATES = { open: 'sent', done: 'repaid', refused: 'refused' } as const;

export function presentEndedJob({ endedAt, rated, claimStatus, ...job }: EndedRow): EndedJob {
  const delivered = job.ending === 'delivered';
  const claim = claimStatus ? CLAIM_STATES[claimStatus] : 'possible';
  return {
    ...job,
    endedAt: iso(endedAt),
    canRate: delivered && !rated,
    claim: !delivered && hasItemCost(job.type) ? claim : null,
  };
}
