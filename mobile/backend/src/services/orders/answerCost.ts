import { overageCharge, Refusal, type Input } from '@quadhop/contract';
import type { Viewer } from '../accounts/sessions';
import { notify } from '../notifications/notify';
import { withHold, type Charge } from '../payments/holds';
import { closeOverageHold } from '../payments/operations';
import { asOrderer, courierOf } from './access';
import { recordEvent } from './history';

/** An approval counts only once its hold has succeeded. That hold replaces any from an earlier approval. */
export const answerCost = (viewer: Viewer, input: Input<'answerCost'>) =>
  withHold({ userId: viewer.id, purpose: 'overage', key: `${input.id}:${input.key}` }, () =>
    asOrderer(viewer, 'cost', input, async (order, by): Promise<Charge | null> => {
      const courierId = courierOf(order);
      const amountCents = order.costAskedCents;
      if (amountCents === null || order.costAnswer === 'approved') {
        throw new Refusal('wrong_status', { message: 'No cost is waiting for your answer' });
      }
      if (amountCents !== input.amountCents) throw new Refusal('amount_changed', { amountCents });

      const answer = async (overageRef: string | null) => {
        const costAnswer = input.approve ? 'approved' : 'declined';
        if (input.approve) await closeOverageHold(order);
        await order.update({
          costAnswer,
          ...(input.approve && { costApprovedCents: amountCents, overageRef }),
        });
        await recordEvent(order, `cost_${costAnswer}`, by, { amountCents });
        await notify(courierId, `cost_${costAnswer}`, { order, amountCents });
      };

      const overageCents = input.approve ? overageCharge(order.itemCostEstimateCents, amountCents) : 0;
      if (overageCents > 0)
        return { orderId: order.id, amountCents: overageCents, use: (hold) => answer(hold.id) };
      await answer(null);
      return null;
    }),
  );
