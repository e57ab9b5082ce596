import type { OrderView, Person } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Avatar, Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { dotted, ratingOf } from '@/services/words';

export function CourierCard({ order: { id, unreadCount }, courier }: { order: OrderView; courier: Person }) {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const sourceOf = usePhotoSource();
  const record = dotted(
    ratingOf(courier),
    courier.deliveryCount > 0 && t('courier.deliveries', { count: courier.deliveryCount }),
  );
  return (
    <Card label={t('courier.label')}>
      <ListRow
        leading={
          <Avatar name={courier.firstName} source={courier.photoUrl ? sourceOf(courier.photoUrl) : null} />
        }
        title={courier.firstName}
        subtitle={record}
        lines={2}
        trailing={
          <Button
            small
            variant={unreadCount ? 'primary' : 'outline'}
            icon="message-circle"
            label={unreadCount ? t('courier.chatUnread', { count: unreadCount }) : t('courier.chat')}
            aria-label={
              unreadCount ? t('courier.chatUnreadLabel', { count: unreadCount }) : t('courier.chat')
            }
            onPress={() => navigation.navigate('Chat', { id })}
          />
        }
      />
    </Card>
  );
}
