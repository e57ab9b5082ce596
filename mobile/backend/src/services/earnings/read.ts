import type { EarningTotals, EarningView, PageQuery } from '@quadhop/contract';
import { newestFirst, pageBinds, Payout, selectList, sql } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { campusCalendar } from '../calendar';

export async function readEarningTotals(viewer: Viewer): Promise<EarningTotals> {
  const { today, week } = await campusCalendar(viewer.campusId);
  const [totals] = await sql<EarningTotals>(
    `SELECT coalesce(sum(earned) FILTER (WHERE created_at >= $2), 0) AS "todayCents",
       coalesce(sum(earned), 0) AS "weekCents",
       (SELECT unrecovered_tip_cut_cents FROM users WHERE id = $1) AS "unrecoveredTipCutCents"
     FROM (SELECT created_at, fee_share_cents + greatest(tip_cents, 0) - recovered_cents AS earned
           FROM earnings WHERE courier_id = $1 AND created_at >= $3) this_week`,
    viewer.id,
    today,
    week,
  );
  return totals as EarningTotals;
}

export type EarningRow = Omit<EarningView, 'createdAt'> & { seq: number; createdAt: Date };

const EARNING = selectList('e', [
  'id',
  'seq',
  'orderId',
  'kind',
  'feeShareCents',
  'tipCents',
  'recoveredCents',
  'repaidCents',
  'payoutId',
  'createdAt',
]);

/** A courier's own orders lie together in an index. Only a repayment can be for one that they lost. */
const ofOrder = (column: string) =>
  `coalesce(o.${column}, (SELECT ${column} FROM orders WHERE id = e.order_id))`;

export const readEarnings = (viewer: Viewer, page: PageQuery): Promise<EarningRow[]> =>
  sql(
    `SELECT ${EARNING}, o.outcome, p.status AS "payoutStatus",
       ${ofOrder('type')} AS "orderType", ${ofOrder('drop_text')} AS "dropoffName"
     FROM earnings e
       LEFT JOIN orders o ON o.courier_id = $1 AND o.id = e.order_id AND o.ended_at IS NOT NULL
       LEFT JOIN payouts p ON p.courier_id = $1 AND p.id = e.payout_id
     WHERE e.courier_id = $1 AND e.seq < $2 ORDER BY e.seq DESC LIMIT $3`,
    viewer.id,
    ...pageBinds(page),
  );

export const readPayouts = (viewer: Viewer, page: PageQuery): Promise<Payout[]> =>
  Payout.findAll(newestFirst({ courierId: viewer.id }, page));
