import { Refusal } from '@quadhop/contract';
import { Op } from 'sequelize';
import { Debt, PaymentOperation, sql, type Order } from '../../models';
import { tell } from '../../sockets/announce';
import { refundHold, type Hold } from './operations';

/** Until every capture has settled, nobody knows what was paid and what is owed. */
export async function requireSettledCaptures(order: Order): Promise<void> {
  const unsettled = await PaymentOperation.count({
    where: { queueId: order.id, kind: 'capture', dueAt: { [Op.ne]: null } },
  });
  if (unsettled > 0) throw new Refusal('payment_pending');
}

/** Gives money back on a locked order: first off what is still owed, then to the cards that paid. */
export async function giveMoneyBack(order: Order, amountCents: number): Promise<void> {
  await requireSettledCaptures(order);
  let left = amountCents;
  const take = (available: number) => {
    const part = Math.min(left, available);
    left -= part;
    return part;
  };

  for (const debt of await Debt.findAll({ where: { orderId: order.id, settledAt: null }, order: ['seq'] })) {
    const owed = debt.amountCents - take(debt.amountCents);
    await debt.update({ amountCents: owed, settledAt: owed === 0 ? new Date() : null });
    tell([debt.userId], 'account:changed');
  }

  const charges = await sql<Hold & { refundable: number }>(
    `SELECT hold_id AS id, order_id AS "orderId", user_id AS "userId", purpose,
       sum(CASE kind WHEN 'capture' THEN amount_cents ELSE -amount_cents END) AS refundable
     FROM payment_operations WHERE queue_id = $1 AND kind IN ('capture', 'refund') AND status <> 'failed'
     GROUP BY 1, 2, 3, 4 ORDER BY min(seq) DESC`,
    order.id,
  );
  for (const charge of charges) {
    const part = take(charge.refundable);
    if (part > 0) await refundHold(charge, part);
  }
}
