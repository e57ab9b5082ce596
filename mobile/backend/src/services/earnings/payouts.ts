import { after, hasPassed, PAYOUT_RETRIES, WINDOWS } from '@quadhop/contract';
import { enqueue } from '../../jobs/enqueue';
import { LOCKED, Payout, transaction, User } from '../../models';
import { tell } from '../../sockets/announce';
import { notify } from '../notifications/notify';
import { queueOperation } from '../payments/operations';
import { closeReports, fileReport } from '../reports/file';

const stoppedReport = ({ courierId, orderId, amountCents }: Payout) =>
  ({ kind: 'payout_stopped', userId: courierId, orderId, amountCents }) as const;

/** Each try is a new operation, with a new key and the courier's present account. */
export async function sendPayout({ id, orderId, amountCents }: Payout, courier: User): Promise<void> {
  if (!courier.payoutAccount) return settlePayout(id, false);
  const methodToken = courier.payoutAccount.token;
  await queueOperation({
    kind: 'payout',
    purpose: 'payout',
    queueId: id,
    orderId,
    userId: courier.id,
    amountCents,
    methodToken,
  });
}

export async function settlePayout(id: string, sent: boolean): Promise<void> {
  const payout = await Payout.findByPk(id, { ...LOCKED, rejectOnEmpty: true });
  const { courierId, amountCents, retries } = payout;
  tell([courierId], 'earnings:changed');

  if (sent) {
    await payout.update({ status: 'sent', sentAt: new Date() });
    await notify(courierId, 'payout_sent', { amountCents });
  } else if (retries < PAYOUT_RETRIES) {
    const nextRetryAt = after(Date.now(), WINDOWS.payoutRetry);
    await payout.update({ status: 'failed', nextRetryAt });
    await enqueue('retryPayout', id, nextRetryAt);
    if (retries === 0) await notify(courierId, 'payout_failed', { amountCents });
  } else {
    await payout.update({ status: 'failed' });
    await notify(courierId, 'payout_stopped', { amountCents });
    await fileReport(stoppedReport(payout));
  }
}

async function resend(payout: Payout, retries: number): Promise<void> {
  await payout.update({ status: 'pending', retries, nextRetryAt: null });
  await sendPayout(payout, await User.findByPk(payout.courierId, { rejectOnEmpty: true }));
  tell([payout.courierId], 'earnings:changed');
}

export const retryPayout = (id: string): Promise<void> =>
  transaction(async () => {
    const payout = await Payout.findOne({ where: { id, status: 'failed' }, ...LOCKED });
    if (payout?.nextRetryAt && hasPassed(payout.nextRetryAt, Date.now()))
      await resend(payout, payout.retries + 1);
  });

/** Sends failed payouts again now, each with a fresh day of retries, and gives how many there were. */
export const restartPayouts = (which: { courierId: string } | { id: string }): Promise<number> =>
  transaction(async () => {
    const payouts = await Payout.findAll({
      where: { ...which, status: 'failed' },
      order: ['seq'],
      ...LOCKED,
    });
    for (const payout of payouts) {
      await closeReports(stoppedReport(payout));
      await resend(payout, 0);
    }
    return payouts.length;
  });
