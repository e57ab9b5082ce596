import { sql, type OrderRow } from '../../models';
import { presentCard } from '../../presenters/job';
import { announceListed } from '../../sockets/announce';

/** Sends an open order's card to the campus's couriers, except those who could not fetch it. */
export async function offerOrder(order: OrderRow): Promise<void> {
  const barred = await sql<{ id: string }>(
    `SELECT courier_id AS id FROM releases WHERE order_id = $1
     UNION ALL SELECT other_id FROM kept_apart WHERE user_id = $2`,
    order.id,
    order.ordererId,
  );
  announceListed(order.campusId, presentCard(order), [order.ordererId, ...barred.map((user) => user.id)]);
}
