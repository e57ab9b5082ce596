import {
  costStanding,
  hasWaited,
  invalidField,
  outcomeIfAbsent,
  Refusal,
  settleDelivery,
  type Input,
  type Outcome,
} from '@quadhop/contract';
import type { Order } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { payCourier } from '../earnings/record';
import { checkHandoff } from '../handoffs/codes';
import { notify } from '../notifications/notify';
import { moveOrder, requireMove } from '../orders/move';
import { closeHolds } from '../payments/operations';
import { attachPhotos } from '../photos/attach';
import { fileReport } from '../reports/file';
import { asCourier, tapTime } from './access';

/** Handing over is always allowed; anything else only after the wait, and as the orderer chose. */
function requireOutcome(order: Order, outcome: Outcome, now: Date): void {
  if (outcome === 'handed_over') return;
  if (outcome !== outcomeIfAbsent(order.ifAbsent)) {
    throw invalidField(
      'outcome',
      `If nobody is there, the orderer wants it ${outcomeIfAbsent(order.ifAbsent)}`,
    );
  }
  if (!hasWaited(order, now)) throw new Refusal('still_waiting');
}

export const deliver = (viewer: Viewer, input: Input<'deliver'>): Promise<void> =>
  asCourier(viewer, 'deliver', input, async (order, by, courier) => {
    const now = new Date();
    const { outcome } = input;
    requireMove(order, 'delivered', by);
    requireOutcome(order, outcome, now);
    const cost = costStanding(order, now);
    if (cost === 'waiting' || (cost === 'short' && !input.atHeldAmount)) throw new Refusal('cost_unapproved');
    const handoff =
      outcome === 'left'
        ? {}
        : await checkHandoff(order, outcome === 'returned' ? 'sender' : 'recipient', input);
    if (handoff instanceof Refusal) return handoff;

    await attachPhotos(order.id, 'dropoff', [input.photoId], courier.id);
    const settlement = settleDelivery(order);
    const { itemChargeCents, feeShareCents, repaidCents, shortfallCents } = settlement;
    const changes = {
      outcome,
      deliveredAt: now,
      // An earlier courier's purchase may already have been charged.
      chargedItemCents: order.chargedItemCents + itemChargeCents,
      chargedFeeCents: order.feeCents,
    };
    await moveOrder(order, 'delivered', { ...by, at: tapTime(order, input.tappedAt) }, changes, {
      ...handoff,
      outcome,
    });

    await closeHolds(order, settlement);
    await courier.update({ deliveryCount: courier.deliveryCount + 1 });
    await payCourier(courier, order, 'delivery', { feeShareCents, tipCents: order.tipCents, repaidCents });
    if (shortfallCents > 0) {
      await fileReport({
        kind: 'cost_shortfall',
        userId: courier.id,
        orderId: order.id,
        amountCents: shortfallCents,
      });
    }
    return notify(order.ordererId, `order_${outcome}`, { order });
  });
