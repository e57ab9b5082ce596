import { LIMITS, WINDOWS } from './limits';
import { cancelCharge, courierShare, itemHold } from './price';
import type { OrderStatus } from './status';
import { after, hasPassed, type Instant } from './time';

export const COST_ANSWERS = ['waiting', 'approved', 'declined'] as const;
export type CostAnswer = (typeof COST_ANSWERS)[number];

interface Costed {
  itemCostEstimateCents: number;
  itemCostActualCents: number | null;
  costApprovedCents: number | null;
}

/** The most that the orderer has agreed to pay for the items. */
export const coveredCost = (order: Omit<Costed, 'itemCostActualCents'>): number =>
  Math.max(itemHold(order.itemCostEstimateCents), order.costApprovedCents ?? 0);

/**
 * Whether the item cost lets the courier deliver: `clear`; `waiting` for the orderer;
 * or `short`, when they may deliver at the covered amount and pass the rest to the operator.
 */
export function costStanding(
  order: Costed & { costAskedAt: Instant | null; costAnswer: CostAnswer | null },
  now: Instant,
): 'clear' | 'waiting' | 'short' {
  if ((order.itemCostActualCents ?? 0) <= coveredCost(order)) return 'clear';
  const silent = order.costAskedAt !== null && hasPassed(after(order.costAskedAt, WINDOWS.costAnswer), now);
  return order.costAnswer === 'declined' || silent ? 'short' : 'waiting';
}

/** The second hold or charge that an item cost needs. One too small to charge is on the platform. */
export function overageCharge(estimateCents: number, costCents: number): number {
  const overage = costCents - itemHold(estimateCents);
  return overage >= LIMITS.minimumChargeCents ? overage : 0;
}

/** Who pays and gets what for a delivered order. */
export function settleDelivery(order: Costed & { feeCents: number; tipCents: number }) {
  const claimedCents = order.itemCostActualCents ?? order.itemCostEstimateCents;
  const repaidCents = Math.min(claimedCents, coveredCost(order));
  const heldItemCents = Math.min(repaidCents, itemHold(order.itemCostEstimateCents));
  const overageCents = overageCharge(order.itemCostEstimateCents, repaidCents);
  return {
    /** Taken from the checkout's hold. */
    captureCents: heldItemCents + order.feeCents + order.tipCents,
    /** Taken from the second hold. */
    overageCents,
    itemChargeCents: heldItemCents + overageCents,
    feeShareCents: courierShare(order.feeCents),
    repaidCents,
    /** What the courier spent and the orderer did not approve. */
    shortfallCents: claimedCents - repaidCents,
  };
}

/** Who pays and gets what if the orderer cancels now. */
export function settleCancel(order: { status: OrderStatus; feeCents: number }) {
  const captureCents = order.status === 'accepted' ? cancelCharge(order.feeCents) : 0;
  return { captureCents, feeShareCents: courierShare(captureCents) };
}

export const canChangeTip = (order: { deliveredAt: Instant | null }, now: Instant): boolean =>
  order.deliveredAt !== null && !hasPassed(after(order.deliveredAt, WINDOWS.tipChange), now);
