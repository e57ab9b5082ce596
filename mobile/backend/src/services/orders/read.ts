import { Refusal, type Input } from '@quadhop/contract';
import { pageBinds, sql } from '../../models';
import { DETAIL, SUMMARY, type DetailRow, type SummaryRow } from './views';

export async function readOrder(ordererId: string, id: string): Promise<DetailRow> {
  const [order] = await sql<DetailRow>(
    `SELECT ${DETAIL} FROM orders o WHERE o.orderer_id = $1 AND o.id = $2`,
    ordererId,
    id,
  );
  if (!order) throw new Refusal('not_found');
  return order;
}

export const readOrders = (ordererId: string, query: Input<'listOrders'>): Promise<SummaryRow[]> =>
  sql(
    `SELECT ${SUMMARY} FROM orders o
     WHERE o.orderer_id = $1 AND (o.ended_at IS NULL) = $2 AND o.seq < $3 ORDER BY o.seq DESC LIMIT $4`,
    ordererId,
    query.scope === 'active',
    ...pageBinds(query),
  );
