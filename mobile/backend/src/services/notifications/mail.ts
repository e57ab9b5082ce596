import { Notification, User } from '../../models';
import { presentNotification } from '../../presenters/notification';
import { runtime } from '../../runtime';

export async function mailNotification(id: string): Promise<void> {
  const notification = await Notification.findByPk(id, { raw: true });
  const user = notification && (await User.findByPk(notification.userId));
  if (!notification || !user || user.deletedAt) return;
  const courier = notification.courierId ? await User.findByPk(notification.courierId) : null;
  const { title, body } = presentNotification({ ...notification, courierName: courier?.name ?? null });
  const gateway = notification.kind.startsWith('payout_') ? runtime().payoutNotices : runtime().mail;
  await gateway.send({
    id,
    to: user.email,
    subject: title,
    text: `${body}\n\nOpen the Quadhop app for the details.`,
  });
}
