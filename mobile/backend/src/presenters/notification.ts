import { firstName, formatCents, type NotificationView } from '@quadhop/contract';
import type { Notification } from '../models';
import { CATALOG } from '../services/notifications/catalog';

export type NotificationRow = Pick<
  Notification,
  'id' | 'kind' | 'orderId' | 'amountCents' | 'read' | 'createdAt'
> & {
  courierName: string | null;
};

export function presentNotification(row: NotificationRow): NotificationView {
  const { text, opens } = CATALOG[row.kind];
  const [title, body] = text({
    courier: firstName(row.courierName ?? '') || 'Your courier',
    amount: formatCents(row.amountCents ?? 0),
  });
  return {
    id: row.id,
    title,
    body,
    opens,
    orderId: row.orderId,
    read: row.read,
    createdAt: row.createdAt.toISOString(),
  };
}
