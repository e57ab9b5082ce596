import { Refusal, type Input, type PageQuery } from '@quadhop/contract';
import { Block, Order, pageBinds, Release, sql, transaction } from '../../models';
import { tell } from '../../sockets/announce';
import type { Viewer } from './sessions';
import { lockSelf } from './users';

/**
 * Whom the viewer met through an order. Giving a job back escapes neither a report nor a block:
 * its former couriers still reach the orderer, and the orderer its latest courier.
 */
export async function otherPersonOf(viewer: Viewer, orderId: string): Promise<string | null> {
  const order = await Order.findByPk(orderId, { attributes: ['ordererId', 'courierId'], raw: true });
  if (!order) throw new Refusal('not_found');
  const releases = await Release.findAll({ where: { orderId }, order: [['createdAt', 'DESC']], raw: true });
  const couriers = [order, ...releases].flatMap(({ courierId }) => courierId ?? []);
  if (order.ordererId === viewer.id) return couriers[0] ?? null;
  if (!couriers.includes(viewer.id)) throw new Refusal('not_found');
  return order.ordererId;
}

/** An order that the two already share goes on: stopping it is a cancellation, with its own price. */
export const blockPerson = (viewer: Viewer, { id }: Input<'blockPerson'>): Promise<void> =>
  transaction(async () => {
    await lockSelf(viewer);
    const blockedId = await otherPersonOf(viewer, id);
    if (!blockedId) throw new Refusal('wrong_status', { message: 'No courier has taken this order' });
    await Block.bulkCreate([{ blockerId: viewer.id, blockedId }], {
      ignoreDuplicates: true,
      fields: ['id', 'blockerId', 'blockedId', 'createdAt'],
    });
    const pair = [viewer.id, blockedId];
    const open = await Order.findAll({ where: { ordererId: pair, status: 'open' }, attributes: ['id'] });
    for (const order of open) tell(pair, 'job:unlisted', { id: order.id });
  });

/** Whoever blocks a person's earlier account now blocks their next one too. */
export async function extendBlocks(earlierId: string, nextId: string): Promise<void> {
  await sql(
    `INSERT INTO blocks (id, blocker_id, blocked_id, created_at)
     SELECT gen_random_uuid(), blocker_id, $2, created_at FROM blocks WHERE blocked_id = $1 AND blocker_id <> $2
     FOR UPDATE ON CONFLICT DO NOTHING`,
    earlierId,
    nextId,
  );
}

export const listBlocks = (viewer: Viewer, page: PageQuery) =>
  sql<Pick<Block, 'id' | 'seq' | 'createdAt'> & { name: string }>(
    `SELECT b.id, b.seq, b.created_at AS "createdAt", u.name FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.blocker_id = $1 AND u.deleted_at IS NULL AND b.seq < $2 ORDER BY b.seq DESC LIMIT $3`,
    viewer.id,
    ...pageBinds(page),
  );

export async function unblock(viewer: Viewer, { id }: Input<'unblock'>): Promise<void> {
  await Block.destroy({ where: { id, blockerId: viewer.id } });
}
