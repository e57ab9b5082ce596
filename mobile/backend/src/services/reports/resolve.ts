import { formatCents, Refusal } from '@quadhop/contract';
import { LOCKED, Report, transaction, User, type Order } from '../../models';
import { lockUser } from '../accounts/users';
import { removePhotosOf } from '../deletion/orders';
import { payCourier } from '../earnings/record';
import { notify } from '../notifications/notify';
import { lockOrder } from '../orders/access';
import { BY_OPERATOR, recordEvent } from '../orders/history';
import { lowerTip } from '../orders/tip';
import { recordDebt } from '../payments/debts';
import { isClaim, receiptStateOf } from './claims';

// The operator's answers to reports. Those about money belong to a courier (`userId`) and an order.

type Decide = (
  report: Report,
  subject: { courier: User; order: Order } | null,
) => Promise<'done' | 'refused'>;

/** The photos of a deleted orderer's order are gone, but for a receipt that an open claim needs. */
async function dropKeptReceipt({ ordererId }: Order): Promise<void> {
  if ((await User.findByPk(ordererId))?.deletedAt) await removePhotosOf(ordererId);
}

const decide = (id: string, work: Decide): Promise<Report> =>
  transaction(async () => {
    const report = await Report.findByPk(id);
    if (!report) throw new Refusal('not_found', { message: 'No report has that id' });
    const { userId, orderId } = report;
    const subject =
      userId && orderId ? { courier: await lockUser(userId), order: await lockOrder(orderId) } : null;
    await report.reload(LOCKED);
    if (report.status !== 'open')
      throw new Refusal('wrong_status', { message: 'That report is already closed' });
    await report.update({ status: await work(report, subject) });
    if (subject && isClaim(report)) await dropKeptReceipt(subject.order);
    return report;
  });

export const repayClaim = (
  id: string,
  options: { amountCents?: number; chargeOrderer?: boolean; withoutReceipt?: boolean },
): Promise<Report> =>
  decide(id, async (report, subject) => {
    if (!subject || !isClaim(report) || !report.amountCents) {
      throw new Refusal('wrong_status', { message: 'That report is not a courier’s claim' });
    }
    const repaidCents = options.amountCents ?? report.amountCents;
    if (repaidCents < 1 || repaidCents > report.amountCents) {
      throw new Refusal('invalid', {
        message: `Repay between $0.01 and the ${formatCents(report.amountCents)} claimed`,
      });
    }
    if (!options.withoutReceipt && (await receiptStateOf(report)) === 'missing') {
      throw new Refusal('invalid', {
        message: 'The courier sent no receipt. To repay them all the same, add --without-receipt',
      });
    }
    const { courier, order } = subject;
    await payCourier(courier, order, 'repayment', { repaidCents });
    if (options.chargeOrderer) {
      await order.update({ chargedItemCents: order.chargedItemCents + repaidCents });
      await recordDebt(order.ordererId, order.id, repaidCents);
    }
    return 'done';
  });

export const allowTipCut = (id: string): Promise<Report> =>
  decide(id, async (report, subject) => {
    const tipCents = subject?.order.tipUnderReviewCents ?? null;
    if (report.kind !== 'tip_cut' || !subject || tipCents === null) {
      throw new Refusal('wrong_status', { message: 'That report is not a lowered tip' });
    }
    await lowerTip(subject.order, subject.courier, tipCents, BY_OPERATOR);
    return 'done';
  });

/** Closing a claim or a lowered tip refuses it, and tells the person who asked. */
export const closeReport = (id: string): Promise<Report> =>
  decide(id, async (report, subject) => {
    if (subject && isClaim(report)) {
      await notify(subject.courier.id, 'claim_refused', { amountCents: report.amountCents ?? 0 });
      return 'refused';
    }
    if (!subject || report.kind !== 'tip_cut') return 'done';
    const { order } = subject;
    await order.update({ tipUnderReviewCents: null });
    await recordEvent(order, 'tip_kept', BY_OPERATOR, { amountCents: order.tipCents });
    await notify(order.ordererId, 'tip_kept', { order, amountCents: order.tipCents });
    return 'refused';
  });
