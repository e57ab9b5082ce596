import { randomUUID } from 'node:crypto';
import type { NotificationSettings } from '@quadhop/contract';
import { enqueue } from '../../jobs/enqueue';
import { sql } from '../../models';
import { presentNotification } from '../../presenters/notification';
import { tell } from '../../sockets/announce';
import { channelsFor, type NotificationKind } from './catalog';

interface About {
  order?: { id: string; courierId?: string | null };
  amountCents?: number;
}

/** Puts it in the user's inbox, tells their open app, and queues its email, as their settings allow. */
export async function notify(
  userId: string,
  kind: NotificationKind,
  { order, amountCents }: About = {},
): Promise<void> {
  const row = {
    id: randomUUID(),
    kind,
    orderId: order?.id ?? null,
    amountCents: amountCents ?? null,
    createdAt: new Date(),
  };
  // Chat has its own unread counts, so a message leaves no row.
  const [user] = await sql<{ settings: NotificationSettings; courierName: string | null }>(
    `WITH reader AS (SELECT id, notification_settings FROM users WHERE id = $1 AND deleted_at IS NULL),
     kept AS (
       INSERT INTO notifications (id, user_id, kind, order_id, courier_id, amount_cents, created_at)
       SELECT $2, id, $3, $4, $5, $6, $7 FROM reader WHERE $3 <> 'message')
     SELECT notification_settings AS settings, (SELECT name FROM users WHERE id = $5) AS "courierName" FROM reader`,
    userId,
    row.id,
    kind,
    row.orderId,
    order?.courierId ?? null,
    row.amountCents,
    row.createdAt,
  );
  if (!user) return;
  const { alert, mail } = channelsFor(kind, user.settings);
  tell([userId], 'notification:new', {
    ...presentNotification({ ...row, read: false, courierName: user.courierName }),
    alert,
  });
  if (mail) await enqueue('mailNotification', row.id);
}
