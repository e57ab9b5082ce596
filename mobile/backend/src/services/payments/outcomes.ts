import { after, HOUR } from '@quadhop/contract';
import type { PaymentOperation } from '../../models';
import { settlePayout } from '../earnings/payouts';
import { settleTipRaise } from '../orders/tipRaise';
import { fileReport } from '../reports/file';
import { recordDebt, settleDebtPayment } from './debts';
import { queueOperation, releaseHold } from './operations';

const STUCK_AFTER_ATTEMPTS = 20;

export async function reportIfStuck({
  attempts,
  kind,
  userId,
  orderId,
  amountCents,
  failure,
}: PaymentOperation): Promise<void> {
  if (attempts !== STUCK_AFTER_ATTEMPTS) return;
  await fileReport({
    kind: 'payment_stuck',
    userId,
    orderId,
    amountCents,
    text: `${kind}: ${failure ?? 'no final answer'}`,
  });
}

/** What follows, exactly once, from an operation's success or definite failure. */
export async function applyOutcome(operation: PaymentOperation): Promise<void> {
  const { kind, purpose, queueId, orderId, userId, holdId, amountCents, attempts } = operation;
  const succeeded = operation.status === 'succeeded';

  if (kind === 'payout') return settlePayout(queueId, succeeded);
  // An authorization is acted on by the request that asked for it.
  if (!holdId) return;

  if (kind === 'capture') {
    if (!succeeded) await releaseHold({ id: holdId, orderId, userId, purpose });
    if (purpose === 'tip') await settleTipRaise(orderId, amountCents, succeeded);
    else if (purpose === 'debt') await settleDebtPayment(userId, holdId, succeeded);
    else if (!succeeded) await recordDebt(userId, orderId, amountCents);
  } else if (!succeeded) {
    // A refund or release is owed whatever happens. Providers replay failures, so it needs a new key.
    const again = { kind, purpose, queueId, orderId, userId, holdId, amountCents, attempts: attempts + 1 };
    await queueOperation(again, after(Date.now(), HOUR));
    await reportIfStuck(operation);
  }
}
