import type { PageQuery } from '@quadhop/contract';
import { Notification, pageBinds, selectList, sql } from '../../models';
import type { NotificationRow } from '../../presenters/notification';
import type { Viewer } from '../accounts/sessions';

const FIELDS = selectList('n', ['id', 'seq', 'kind', 'orderId', 'amountCents', 'read', 'createdAt']);

const unreadOf = (viewer: Viewer) => ({ where: { userId: viewer.id, read: false } });

export async function readInbox(viewer: Viewer, page: PageQuery) {
  const [rows, unreadCount] = await Promise.all([
    sql<NotificationRow & { seq: number }>(
      `SELECT ${FIELDS}, (SELECT name FROM users WHERE id = n.courier_id) AS "courierName"
       FROM notifications n WHERE n.user_id = $1 AND n.seq < $2 ORDER BY n.seq DESC LIMIT $3`,
      viewer.id,
      ...pageBinds(page),
    ),
    Notification.count(unreadOf(viewer)),
  ]);
  return { rows, unreadCount };
}

export async function markInboxRead(viewer: Viewer): Promise<void> {
  await Notification.update({ read: true }, unreadOf(viewer));
}
