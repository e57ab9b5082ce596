import type { EarningKind } from '@quadhop/contract';
import { Earning, Payout, sql, type User } from '../../models';
import { tell } from '../../sockets/announce';
import { sendPayout } from './payouts';

/** Writes an earning row and sends its payout at once. With a tip, the courier's row must be locked. */
export async function payCourier(
  courier: User,
  order: { id: string },
  kind: EarningKind,
  { feeShareCents = 0, tipCents = 0, repaidCents = 0 },
): Promise<void> {
  const recoveredCents = Math.min(tipCents, courier.unrecoveredTipCutCents);
  await courier.update({ unrecoveredTipCutCents: courier.unrecoveredTipCutCents - recoveredCents });

  const ids = { courierId: courier.id, orderId: order.id };
  const amountCents = feeShareCents + tipCents - recoveredCents + repaidCents;
  const payout = amountCents > 0 ? await Payout.create({ ...ids, amountCents }) : null;
  await Earning.create(
    { ...ids, kind, feeShareCents, tipCents, recoveredCents, repaidCents, payoutId: payout?.id },
    { returning: false },
  );
  if (payout) await sendPayout(payout, courier);
  tell([courier.id], 'earnings:changed');
}

/** Records a lowered tip against a locked courier. It was already paid out, so later tips make up for it. */
export async function recordTipCut(courier: User, order: { id: string }, cutCents: number): Promise<void> {
  await courier.update({ unrecoveredTipCutCents: courier.unrecoveredTipCutCents + cutCents });
  await Earning.create({ courierId: courier.id, orderId: order.id, kind: 'tip_change', tipCents: -cutCents });
  tell([courier.id], 'earnings:changed');
}

/** Counts every account that has had one of their addresses, since a deleted account's cuts move to the next. */
export async function unrecoveredCutsOf(courier: User): Promise<number> {
  const others = await sql<{ cents: number }>(
    `SELECT unrecovered_tip_cut_cents AS cents FROM users WHERE id <> $1 AND id IN (
       SELECT other.user_id FROM address_marks own JOIN address_marks other USING (address_digest)
       WHERE own.user_id = $1)`,
    courier.id,
  );
  return others.reduce((sum, { cents }) => sum + cents, courier.unrecoveredTipCutCents);
}
