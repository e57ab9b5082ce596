import { PARTIES, type Party } from '@quadhop/contract';
import { Handoff, LOCKED, Order, sql, transaction, type User } from '../../models';
import { removePhotos } from '../photos/store';
import { IS_CLAIM, RECEIPT_OF_CLAIM } from '../reports/claims';
import { mentionsOf, redact } from './mentions';

const COLUMN_PREFIX = { sender: 'pickup', recipient: 'drop' } as const;

/** A campus place is public and stays. A private pin moves to the campus's center. */
async function blurEnd(party: Party, orderIds: string[]): Promise<void> {
  const end = COLUMN_PREFIX[party];
  await sql(
    `UPDATE orders SET ${end}_detail = NULL, ${party}_name = NULL, ${party}_phone = NULL WHERE id = ANY($1)`,
    orderIds,
  );
  await sql(
    `UPDATE orders o SET ${end}_text = 'Removed address', ${end}_lat = c.center_lat, ${end}_lng = c.center_lng
     FROM campuses c WHERE c.id = o.campus_id AND o.id = ANY($1) AND o.${end}_place_id IS NULL`,
    orderIds,
  );
  await Handoff.destroy({ where: { orderId: orderIds, party } });
}

async function redactOrders(orderIds: string[], pattern: string, ...columns: string[]): Promise<void> {
  for (const statement of [
    `UPDATE orders SET ${redact('cancel_reason', 'pickup_detail', 'drop_detail', ...columns)} WHERE id = ANY($1) AND ended_at IS NOT NULL`,
    `UPDATE messages SET ${redact('body')} WHERE order_id = ANY($1)`,
    `UPDATE ratings SET ${redact('comment')} WHERE order_id = ANY($1)`,
    `UPDATE reports SET ${redact('text')} WHERE order_id = ANY($1)`,
  ]) {
    await sql(statement, orderIds, pattern);
  }
}

/** Takes a person out of every order that they placed or carried. Amounts, times and stars stay. */
export async function anonymizeOrders(user: User, pattern: string): Promise<void> {
  const orders = await sql<{ id: string; placed: boolean }>(
    `SELECT id, true AS placed FROM orders WHERE orderer_id = $1
     UNION ALL SELECT id, false FROM orders WHERE courier_id = $1 AND ended_at IS NOT NULL
     UNION ALL SELECT order_id, false FROM releases WHERE courier_id = $1`,
    user.id,
  );
  const all = orders.map(({ id }) => id);
  const placed = orders.filter((order) => order.placed).map(({ id }) => id);
  // In a fixed order, since the other side may be deleting their account too.
  await Order.findAll({ where: { id: all }, attributes: ['id'], order: ['seq'], ...LOCKED });

  await sql(
    `UPDATE orders SET description = '', note = NULL, cancel_reason = NULL WHERE id = ANY($1)`,
    placed,
  );
  for (const party of PARTIES) await blurEnd(party, placed);
  await sql(
    'DELETE FROM messages WHERE order_id = ANY($1) AND $2 IN (sender_id, recipient_id)',
    all,
    user.id,
  );
  await sql(
    'UPDATE ratings SET comment = NULL WHERE order_id = ANY($1) AND $2 IN (rater_id, ratee_id)',
    all,
    user.id,
  );
  // A description and a note were written before the order had a courier, so they cannot name one.
  await redactOrders(all, pattern);
}

/** Their own photos and those taken for their orders, but for a receipt that the operator has yet to repay. */
export async function removePhotosOf(userId: string): Promise<void> {
  const photos = await sql<{ id: string }>(
    `SELECT id FROM photos WHERE owner_id = $1
     UNION SELECT a.photo_id FROM attachments a JOIN orders o ON o.id = a.order_id WHERE o.orderer_id = $1
     EXCEPT SELECT a.photo_id FROM reports r JOIN attachments a ON ${RECEIPT_OF_CLAIM}
       WHERE r.status = 'open' AND ${IS_CLAIM}`,
    userId,
  );
  await removePhotos(photos.map(({ id }) => id));
}

/** Finds a person by phone where others typed them in. An order under way still needs them, and waits. */
export async function eraseAsContact(user: User): Promise<void> {
  for (const party of PARTIES) {
    await sql(
      `INSERT INTO contact_erasures SELECT id, $1::text FROM orders
       WHERE ${party}_phone = $2 AND orderer_is <> $1 ON CONFLICT DO NOTHING`,
      party,
      user.phone,
    );
  }
  await sweepContacts();
}

export const sweepContacts = (): Promise<void> =>
  transaction(async () => {
    const due = await sql<{ id: string; party: Party }>(
      `DELETE FROM contact_erasures e USING orders o WHERE o.id = e.order_id AND o.ended_at IS NOT NULL RETURNING o.id, e.party`,
    );
    for (const { id, party } of due) {
      const order = await Order.findByPk(id, { raw: true, rejectOnEmpty: true });
      const [name, phone] = [order[`${party}Name`], order[`${party}Phone`]];
      await blurEnd(party, [id]);
      if (name && phone)
        await redactOrders([id], mentionsOf({ name, phone }).aboutThem, 'description', 'note');
    }
  });
