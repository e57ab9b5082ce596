import { after, CURRENCY, hasPassed, MINUTE } from '@quadhop/contract';
import { Op } from 'sequelize';
import type { PaymentOutcome, PaymentRequest } from '../../gateways/payment.gateway';
import { enqueue } from '../../jobs/enqueue';
import { PaymentOperation, transaction } from '../../models';
import { runtime } from '../../runtime';
import { applyOutcome, reportIfStuck } from './outcomes';

const UNSETTLED = { dueAt: { [Op.ne]: null } };
const LONGEST_PAUSE = 5 * MINUTE;

const isSettled = ({ status }: { status: string }) => status === 'succeeded' || status === 'failed';
const isWithProvider = ({ status }: PaymentOperation) => status === 'pending' || status === 'action_required';

/** A hold that waits on the bank or the cardholder must not hold up the capture or release behind it. */
const blocksQueue = (operation: PaymentOperation) =>
  !isSettled(operation) &&
  operation.status !== 'queued' &&
  !(operation.kind === 'authorize' && isWithProvider(operation));

function requestOf({ kind, amountCents, ...operation }: PaymentOperation['dataValues']): PaymentRequest {
  if (kind === 'authorize' || kind === 'payout') {
    const { userId: customer, orderId: reference, methodToken } = operation;
    return { kind, customer, method: methodToken ?? '', amountCents, currency: CURRENCY, reference };
  }
  const hold = operation.holdId ?? '';
  return kind === 'release' ? { kind, hold } : { kind, hold, amountCents };
}

/** Several callers may get the same answer; only the first to record it applies its effects. */
const record = (operation: PaymentOperation, outcome: PaymentOutcome) =>
  transaction(async () => {
    const changes = {
      status: outcome.status,
      actionUrl: outcome.status === 'action_required' ? outcome.actionUrl : null,
      failure: outcome.status === 'failed' ? outcome.reason : null,
      ...(isSettled(outcome) && { dueAt: null, methodToken: null }),
    };
    const [recorded] = await PaymentOperation.update(changes, { where: { id: operation.id, ...UNSETTLED } });
    operation.set(changes);
    if (recorded && isSettled(outcome)) await applyOutcome(operation);
  });

/** Asks the provider, holding no lock. The key never changes, so asking again is always safe. */
async function attempt(operation: PaymentOperation): Promise<void> {
  const { payments } = runtime();
  const known = isWithProvider(operation);
  const outcome = await (known
    ? payments.lookUp(operation.id)
    : payments.perform(operation.id, requestOf(operation.get())));
  if (!known || outcome.status !== 'unknown') await record(operation, outcome);
}

const tryAgainLater = (operation: PaymentOperation) =>
  transaction(async () => {
    const { id, attempts, queueId } = operation;
    const dueAt = after(Date.now(), Math.min(LONGEST_PAUSE, 1000 * 2 ** attempts));
    const [first] = await PaymentOperation.update(
      { dueAt, attempts: attempts + 1 },
      { where: { id, attempts, ...UNSETTLED } },
    );
    if (!first) return;
    await enqueue('runDueOperations', queueId, dueAt);
    await reportIfStuck(operation);
  });

async function runQueue(
  queueId: string,
  visit: (operation: PaymentOperation, due: boolean) => Promise<void>,
) {
  for (const operation of await PaymentOperation.findAll({
    where: { queueId, ...UNSETTLED },
    order: ['seq'],
  })) {
    await visit(operation, hasPassed(operation.dueAt ?? 0, Date.now()));
    if (blocksQueue(operation)) return;
  }
}

/** The job: carries out what is due, in order, and schedules itself again for what stays unsettled. */
export const runDueOperations = (queueId: string): Promise<void> =>
  runQueue(queueId, async (operation, due) => {
    if (!due) return;
    await attempt(operation);
    if (!isSettled(operation)) await tryAgainLater(operation);
  });

/** For a request that waits on the answer: does not sit out the pause between tries. */
export const runOperationsNow = (queueId: string): Promise<void> =>
  runQueue(queueId, async (operation, due) => {
    if (due || operation.status !== 'queued') await attempt(operation);
  });
