import { hasItemCost, Refusal, type Input } from '@quadhop/contract';
import type { Viewer } from '../accounts/sessions';
import { checkHandoff } from '../handoffs/codes';
import { notify } from '../notifications/notify';
import { moveOrder, requireMove } from '../orders/move';
import { attachPhotos } from '../photos/attach';
import { asCourier, tapTime } from './access';
import { askIfUncovered, noItemCost } from './claimCost';

export const pickUp = (viewer: Viewer, input: Input<'pickUp'>): Promise<void> =>
  asCourier(viewer, 'pickUp', input, async (order, by) => {
    requireMove(order, 'picked_up', by);
    const bought = hasItemCost(order.type);
    if (!bought && input.itemCostActualCents) throw noItemCost('itemCostActualCents');
    const handoff = await checkHandoff(order, 'sender', input);
    if (handoff instanceof Refusal) return handoff;

    if (input.photoId) await attachPhotos(order.id, bought ? 'receipt' : 'item', [input.photoId], viewer.id);
    const at = tapTime(order, input.tappedAt);
    const costCents = input.itemCostActualCents ?? order.costApprovedCents ?? order.itemCostEstimateCents;
    await moveOrder(
      order,
      'picked_up',
      { ...by, at },
      { pickedUpAt: at, itemCostActualCents: bought ? costCents : null },
      handoff,
    );
    await notify(order.ordererId, 'order_picked_up', { order });
    return askIfUncovered(order, costCents, by);
  });
