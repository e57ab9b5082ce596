import {
  canChangeTip,
  formatCents,
  formatSpan,
  invalidField,
  LIMITS,
  Refusal,
  WINDOWS,
  type Input,
} from '@quadhop/contract';
import type { Order, User } from '../../models';
import { receiptOf } from '../../presenters/order';
import type { Viewer } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import { recordTipCut, unrecoveredCutsOf } from '../earnings/record';
import { notify } from '../notifications/notify';
import { confirmCapture, withHold, type Charge } from '../payments/holds';
import { captureHold } from '../payments/operations';
import { giveMoneyBack, requireSettledCaptures } from '../payments/refund';
import { runOperationsNow } from '../payments/run';
import { closeReports, fileReport } from '../reports/file';
import { asOrderer, findSharedOrder } from './access';
import { recordEvent, type By } from './history';

/** Refunds the difference on a locked order, and records it against its locked courier. */
export async function lowerTip(order: Order, courier: User, tipCents: number, by: By): Promise<void> {
  const cutCents = order.tipCents - tipCents;
  // The operator may already have refunded part of this tip.
  const backCents = Math.min(cutCents, receiptOf(order).totalCents);
  await giveMoneyBack(order, backCents);
  await order.update({
    tipCents,
    tipUnderReviewCents: null,
    refundedCents: order.refundedCents - (cutCents - backCents),
  });
  await recordTipCut(courier, order, cutCents);
  await recordEvent(order, 'tip_changed', by, { amountCents: tipCents });
  await notify(courier.id, 'tip_lowered', { amountCents: cutCents });
}

/** A newer choice of tip replaces one that was waiting for the operator. */
async function withdrawReview(order: Order): Promise<void> {
  if (order.tipUnderReviewCents === null) return;
  await order.update({ tipUnderReviewCents: null });
  await closeReports({ kind: 'tip_cut', orderId: order.id });
}

async function planTip(order: Order, courier: User, tipCents: number, by: By): Promise<Charge | null> {
  if (!canChangeTip(order, Date.now())) {
    throw new Refusal('wrong_status', {
      message: `A tip can be changed for ${formatSpan(WINDOWS.tipChange)} after delivery`,
    });
  }
  await requireSettledCaptures(order);

  const raiseCents = tipCents - order.tipCents;
  if (raiseCents > 0) {
    if (raiseCents < LIMITS.minimumChargeCents) {
      throw invalidField('tipCents', `Raise the tip by at least ${formatCents(LIMITS.minimumChargeCents)}`);
    }
    return {
      orderId: order.id,
      amountCents: raiseCents,
      async use(hold) {
        await withdrawReview(order);
        await captureHold(hold, raiseCents);
      },
    };
  }

  await withdrawReview(order);
  const cutCents = order.tipCents - tipCents;
  if (cutCents === 0) {
    await recordEvent(order, 'tip_kept', by, { amountCents: tipCents });
  } else if ((await unrecoveredCutsOf(courier)) + cutCents > LIMITS.unrecoveredTipCutCents) {
    await order.update({ tipUnderReviewCents: tipCents });
    await recordEvent(order, 'tip_under_review', by, { amountCents: tipCents });
    await fileReport({
      kind: 'tip_cut',
      userId: courier.id,
      aboutUserId: order.ordererId,
      orderId: order.id,
      amountCents: cutCents,
    });
  } else {
    await lowerTip(order, courier, tipCents, by);
  }
  return null;
}

export async function changeTip(viewer: Viewer, input: Input<'changeTip'>): Promise<void> {
  const { status, ordererId, courierId } = await findSharedOrder(viewer, input.id);
  if (ordererId !== viewer.id) throw new Refusal('not_found');
  if (status !== 'delivered' || !courierId) {
    throw new Refusal('wrong_status', { message: 'A tip can be changed once the order is delivered' });
  }
  // The delivery's own capture may still be waiting for its job.
  await runOperationsNow(input.id);
  const hold = await withHold(
    { userId: viewer.id, purpose: 'tip', key: `${input.id}:${input.key}` },
    async () => {
      const courier = await lockUser(courierId);
      return asOrderer(viewer, 'tip', input, (order, by) => planTip(order, courier, input.tipCents, by));
    },
  );
  if (hold) await confirmCapture(hold);
}
