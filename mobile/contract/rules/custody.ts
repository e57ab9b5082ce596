import type { EventView } from '../schemas/order';
import { estimateTimes, hasWaited, waitEnd } from './eta';
import { mayComeBack } from './handoff';
import type { GiveBackReason, IfAbsent, OrderStatus, Outcome } from './status';
import { type Instant } from './time';

interface Carried {
  status: OrderStatus;
  pausedFor: GiveBackReason | null;
  stalled: boolean;
  ifAbsent: IfAbsent;
  outcome: Outcome | null;
  distanceMeters: number;
  readyAt: Instant | null;
  acceptedAt: Instant | null;
  pickedUpAt: Instant | null;
  waitingSince: Instant | null;
  events: EventView[];
}

/** `closed` is the operator ending an order whose item a courier had. */
type Ending = Outcome | 'cancelled' | 'expired' | 'closed';

export type CustodyStage =
  'finding' | 'paused' | 'collecting' | 'carrying' | 'waiting' | 'returning' | Ending;

export interface CustodyStep extends Pick<EventView, 'party' | 'byCode' | 'noCodeReason'> {
  kind:
    | 'finding'
    | 'paused'
    | 'accepted'
    | 'released'
    | 'sender_absent'
    | 'not_as_described'
    | 'to_pick_up'
    | 'picked_up'
    | 'nobody_there'
    | 'to_hand_over'
    | `wait_then_${IfAbsent}`
    | 'to_return'
    | Ending;
  state: 'done' | 'failed' | 'current' | 'ahead';
  /** When it happened. For a step ahead, an estimate; for the current one, when it runs out. */
  at: Instant | null;
}

export interface Custody {
  stage: CustodyStage;
  steps: CustodyStep[];
}

function stageOf(order: Carried, now: Instant): CustodyStage {
  if (order.status === 'open') return order.pausedFor ? 'paused' : 'finding';
  if (order.status === 'accepted') return 'collecting';
  if (order.status !== 'picked_up') return endingOf(order);
  if (order.waitingSince === null) return 'carrying';
  return mayComeBack(order) && hasWaited(order, now) ? 'returning' : 'waiting';
}

function endingOf(order: Carried): Ending {
  if (order.outcome) return order.outcome;
  if (order.status === 'expired') return 'expired';
  return order.pickedUpAt === null ? 'cancelled' : 'closed';
}

function pastSteps(order: Carried): CustodyStep[] {
  const lastRelease = order.events.findLastIndex((event) => event.kind === 'released');
  return order.events.flatMap((event, index): CustodyStep[] => {
    const { kind, at, party, byCode, noCodeReason, giveBackReason: reason } = event;
    const handoff = { state: 'done', at, party, byCode, noCodeReason } as const;
    switch (kind) {
      case 'accepted':
        // A courier who gave the job back never held the item.
        return index > lastRelease ? [{ kind, state: 'done', at }] : [];
      case 'released': {
        const atPickup = reason === 'sender_absent' || reason === 'not_as_described';
        return [{ kind: atPickup ? reason : kind, state: 'failed', at }];
      }
      case 'picked_up':
        return [{ kind, ...handoff }];
      case 'nobody_there':
        return [{ kind, state: 'failed', at }];
      case 'delivered':
        return [{ kind: endingOf(order), ...handoff }];
      case 'cancelled':
      case 'expired':
        return [{ kind: endingOf(order), state: 'failed', at }];
      default:
        return [];
    }
  });
}

function comingSteps(order: Carried, stage: CustodyStage, now: Instant): CustodyStep[] {
  const times = order.stalled ? null : estimateTimes(order, now);
  const pickup: CustodyStep = { kind: 'to_pick_up', state: 'ahead', at: times?.pickupAt ?? null };
  const dropoff: CustodyStep = { kind: 'to_hand_over', state: 'ahead', at: times?.dropoffAt ?? null };
  switch (stage) {
    case 'finding':
    case 'paused':
      return [{ kind: stage, state: 'current', at: null }, pickup, dropoff];
    case 'collecting':
      return [pickup, dropoff];
    case 'carrying':
      return [dropoff];
    case 'waiting':
      return [{ kind: `wait_then_${order.ifAbsent}`, state: 'current', at: waitEnd(order) }];
    case 'returning':
      return [{ kind: 'to_return', state: 'current', at: null }];
    default:
      return [];
  }
}

/** Whose hands a person-to-person item has been in, and where it goes next. */
export function custodyOf(order: Carried, now: Instant): Custody {
  const stage = stageOf(order, now);
  return { stage, steps: [...pastSteps(order), ...comingSteps(order, stage, now)] };
}
