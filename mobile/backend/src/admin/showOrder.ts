import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { formatCents, Refusal } from '@quadhop/contract';
import { Attachment, Order, sql, User } from '../models';
import { getPhotoBytes } from '../services/photos/store';
import { printRows, say } from './output';

const SECTIONS = {
  History: 'SELECT at, actor, kind, details::text FROM order_events WHERE order_id = $1 ORDER BY seq',
  Chat: `SELECT sent_at AS at, email AS "from", body
    FROM messages JOIN users ON users.id = sender_id WHERE order_id = $1 ORDER BY seq`,
  Payments: `SELECT id AS key, kind, purpose, amount_cents AS "amountCents", status, failure
    FROM payment_operations WHERE queue_id = $1 ORDER BY seq`,
};

export async function showOrder(id: string, photoFolder?: string): Promise<void> {
  const order = await Order.findByPk(id);
  if (!order) throw new Refusal('not_found', { message: 'No order has that id' });

  say(`${order.type}, ${order.status}: ${order.pickupText} to ${order.dropText}`);
  // On one line, or a description could pass for the lines below it.
  say(`Description: ${order.description.replace(/\s+/g, ' ')}`);
  say(
    `Fee ${formatCents(order.feeCents)}, tip ${formatCents(order.tipCents)}, items ${formatCents(order.itemCostActualCents ?? order.itemCostEstimateCents)}`,
  );
  for (const [role, userId] of Object.entries({ Orderer: order.ordererId, Courier: order.courierId })) {
    const user = userId && (await User.findByPk(userId));
    if (user)
      say(`${role}: ${user.deletedAt ? 'account deleted' : `${user.name}, ${user.email}, ${user.phone}`}`);
  }
  for (const [title, query] of Object.entries(SECTIONS)) {
    say(`\n${title}`);
    printRows(await sql(query, id), {});
  }

  if (!photoFolder) return;
  await mkdir(photoFolder, { recursive: true });
  for (const { kind, photoId } of await Attachment.findAll({ where: { orderId: id } })) {
    const file = join(photoFolder, `${kind}-${photoId}.jpg`);
    await writeFile(file, await getPhotoBytes(photoId));
    say(`Saved ${file}`);
  }
}
