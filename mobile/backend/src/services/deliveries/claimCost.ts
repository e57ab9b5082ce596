import { coveredCost, hasItemCost, invalidField, type Input } from '@quadhop/contract';
import type { Order } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { notify } from '../notifications/notify';
import { recordEvent, type By } from '../orders/history';
import { NO_COST_ASKED } from '../orders/release';
import { attachPhotos } from '../photos/attach';
import { asCourier } from './access';

export const noItemCost = (field: string) => invalidField(field, 'This kind of job has no item cost');

/**
 * Asks the orderer about a cost that is not covered, or withdraws the question when it is, and says
 * whether it asked. Naming the same amount again keeps its answer and its ten minutes.
 */
export async function askIfUncovered(order: Order, amountCents: number, by: By): Promise<boolean> {
  if (amountCents <= coveredCost(order)) {
    if (order.costAnswer !== 'approved') await order.update(NO_COST_ASKED);
    return false;
  }
  if (amountCents === order.costAskedCents) return false;
  await order.update({ costAskedCents: amountCents, costAskedAt: new Date(), costAnswer: 'waiting' });
  await recordEvent(order, 'cost_asked', by, { amountCents });
  await notify(order.ordererId, 'cost_asked', { order, amountCents });
  return true;
}

export const claimCost = (viewer: Viewer, input: Input<'claimCost'>): Promise<void> =>
  asCourier(viewer, 'cost', input, async (order, by) => {
    const { amountCents, photoId } = input;
    if (!hasItemCost(order.type)) throw noItemCost('amountCents');
    if (photoId) await attachPhotos(order.id, 'receipt', [photoId], viewer.id);
    if (order.status === 'picked_up') await order.update({ itemCostActualCents: amountCents });
    if (!(await askIfUncovered(order, amountCents, by)))
      await recordEvent(order, 'cost_changed', by, { amountCents });
  });
