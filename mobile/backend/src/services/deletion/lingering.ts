import { WINDOWS } from '@quadhop/contract';
import { sql, transaction } from '../../models';
import { IS_BURDENED } from '../accounts/standing';
import { removePhotosOf } from './orders';

/** Whether money is owed to or by user `u`, or may yet be: jobs since `$1` can have a tip changed, and since `$2` a purchase claimed. */
const MONEY_IS_OPEN = `(
  EXISTS (SELECT FROM debts WHERE user_id = u.id AND settled_at IS NULL)
  OR EXISTS (SELECT FROM payouts WHERE courier_id = u.id AND status <> 'sent')
  OR EXISTS (SELECT FROM payment_operations p LEFT JOIN orders o ON o.id = p.order_id
    WHERE p.due_at IS NOT NULL AND u.id IN (p.user_id, o.courier_id))
  OR EXISTS (SELECT FROM reports r JOIN orders o ON o.id = r.order_id
    WHERE r.status = 'open' AND r.kind IN ('purchase_claim', 'cost_shortfall', 'tip_cut') AND u.id IN (r.user_id, o.orderer_id))
  OR EXISTS (SELECT FROM orders WHERE courier_id = u.id AND ended_at > least($1::timestamptz, $2::timestamptz))
  OR EXISTS (SELECT FROM releases WHERE courier_id = u.id AND created_at > $2)
  OR EXISTS (SELECT FROM orders o WHERE orderer_id = u.id AND ended_at > $2
    AND ((status = 'cancelled' AND courier_id IS NOT NULL) OR EXISTS (SELECT FROM releases WHERE order_id = o.id))))`;

/** Lets go of what deleted accounts kept: payment tokens once money is settled, address marks once nothing stands. */
export const sweepLingering = (onlyUserId?: string): Promise<void> =>
  transaction(async () => {
    const settled = await sql<{ id: string; lingering: boolean }>(
      `UPDATE users u SET card = NULL, payout_account = NULL, lingering = ${IS_BURDENED}
       WHERE id IN (
         SELECT id FROM users u
         WHERE lingering AND id = coalesce($3, id)
           AND (card IS NOT NULL OR payout_account IS NOT NULL OR NOT ${IS_BURDENED}) AND NOT ${MONEY_IS_OPEN}
         FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING id, lingering`,
      new Date(Date.now() - WINDOWS.tipChange),
      new Date(Date.now() - WINDOWS.purchaseClaim),
      onlyUserId ?? null,
    );
    for (const { id, lingering } of settled) {
      await removePhotosOf(id);
      if (!lingering) await sql('DELETE FROM address_marks WHERE user_id = $1', id);
    }
  });
