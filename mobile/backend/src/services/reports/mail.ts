import { formatCents } from '@quadhop/contract';
import { Report, User, type ReportKind } from '../../models';
import { listFacts } from '../../presenters/facts';
import { runtime } from '../../runtime';
import { receiptStateOf } from './claims';

const REPORT_TITLES: Record<ReportKind, string> = {
  problem: 'A problem was reported',
  person: 'A person was reported',
  cost_shortfall: 'A courier paid more than was approved',
  purchase_claim: 'A courier bought items for a job that ended',
  tip_cut: 'A lowered tip needs review',
  stalled: 'An order has stalled',
  give_backs: 'A courier was paused for giving jobs back',
  payment_stuck: 'A payment operation is not going through',
  payout_stopped: 'A payout has used up its retries',
  missing_college: 'A college is not listed',
  courier_application: 'New courier application',
};

export async function mailReport(id: string): Promise<void> {
  const report = await Report.findByPk(id);
  if (!report) return;
  const emailOf = async (userId: string | null) => userId && (await User.findByPk(userId))?.email;
  const facts = {
    Report: report.id,
    Person: await emailOf(report.userId),
    About: await emailOf(report.aboutUserId),
    Order: report.orderId,
    Amount: report.amountCents === null ? null : formatCents(report.amountCents),
    Receipt: await receiptStateOf(report),
    Details: report.text,
  };
  const { mail, settings } = runtime();
  await mail.send({
    id,
    to: settings.OPERATOR_EMAIL,
    subject: REPORT_TITLES[report.kind],
    text: listFacts(facts),
  });
}
