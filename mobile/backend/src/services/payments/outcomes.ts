import { after, HOUR } from '@quadhop/contract';
import { Order, type PaymentOperation } from '../../models';
import { settlePayout } from '../earnings/payouts';
import { settleTipRaise } from '../orders/tipRaise';
import { closeReports, fileReport } from '../reports/file';
import { recordDebt, settleDebtPayment } from './debts';
import { queueOperation, releaseHold } from './operations';

const STUCK_AFTER_ATTEMPTS = 20;

async function stuckReport({ userId, orderId, amountCents }: PaymentOperation) {
  // A checkout's hold may never have got its order.
  const order = await Order.findByPk(orderId, { attributes: ['id'] });
  return { kind: 'payment_stuck', userId, orderId: order?.id ?? null, amountCents } as const;
}

export async function reportIfStuck(operation: PaymentOperation): Promise<void> {
  if (operation.attempts !== STUCK_AFTER_ATTEMPTS) return;
  const text = `${operation.kind}: ${operation.failure ?? 'no final answer'}`;
  await fileReport({ ...(await stuckReport(operation)), text });
}

/** What follows, exactly once, from an operation's success or definite failure. */
export async function applyOutcome(operation: PaymentOperation): Promise<void> {
  const { kind, purpose, queueId, orderId, userId, holdId, amountCents, attempts } = operation;
  const succeeded = operation.status === 'succeeded';

  if (!succeeded && (kind === 'refund' || kind === 'release')) {
    // It is owed whatever happens. Providers replay failures, so it needs a new key.
    const again = { kind, purpose, queueId, orderId, userId, holdId, amountCents, attempts: attempts + 1 };
    await queueOperation(again, after(Date.now(), HOUR));
    return reportIfStuck(operation);
  }
  if (attempts > STUCK_AFTER_ATTEMPTS) await closeReports(await stuckReport(operation));

  if (kind === 'payout') return settlePayout(queueId, succeeded);
  // An authorization is acted on by the request that asked for it.
  if (kind !== 'capture' || !holdId) return;

  if (!succeeded) await releaseHold({ id: holdId, orderId, userId, purpose });
  if (purpose === 'tip') await settleTipRaise(orderId, amountCents, succeeded);
  else if (purpose === 'debt') await settleDebtPayment(userId, holdId, succeeded);
  else if (!succeeded) await recordDebt(userId, orderId, amountCents);
}
