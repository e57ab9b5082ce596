import type { EarningKind, EarningView } from '@quadhop/contract';
import { tz } from '@date-fns/tz';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { randomUUID } from 'node:crypto';
import { campusOf, now, paged, type Order, type Routes, type World } from './world';

/** Every payout is sent at once. A lowered tip has none. */
export function earn(
  world: World,
  { view, courier }: Order,
  kind: EarningKind,
  { feeShareCents = 0, tipCents = 0, repaidCents = 0 },
) {
  const paid = tipCents >= 0;
  courier?.earnings.unshift({
    id: randomUUID(),
    orderId: view.id,
    orderType: view.type,
    outcome: view.outcome,
    dropoffName: view.dropoff.name,
    kind,
    feeShareCents,
    tipCents,
    recoveredCents: 0,
    repaidCents,
    payoutId: paid ? randomUUID() : null,
    payoutStatus: paid ? 'sent' : null,
    createdAt: now(),
  });
  world.tell(courier, 'earnings:changed');
}

const earned = (rows: EarningView[]) => rows.reduce((sum, row) => sum + row.feeShareCents + row.tipCents, 0);

export const earningRoutes: Routes = {
  getEarningTotals(_input, { user }) {
    const zone = { in: tz(campusOf(user).timeZone) };
    const paid = user.earnings.filter(({ payoutId }) => payoutId);
    return {
      todayCents: earned(paid.filter(({ createdAt }) => isSameDay(createdAt, now(), zone))),
      weekCents: earned(paid.filter(({ createdAt }) => isSameISOWeek(createdAt, now(), zone))),
      unrecoveredTipCutCents: earned(paid) - earned(user.earnings),
    };
  },

  listEarnings: (page, { user }) => paged(user.earnings, page),

  listPayouts(page, { user }) {
    const payouts = user.earnings.flatMap((row) => {
      const { payoutId: id, payoutStatus: status, createdAt } = row;
      const amountCents = earned([row]) + row.repaidCents;
      return id && status
        ? [{ id, amountCents, status, createdAt, sentAt: createdAt, nextRetryAt: null }]
        : [];
    });
    return paged(payouts, page);
  },
};
