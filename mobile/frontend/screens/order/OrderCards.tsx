import { formatCents, type OrderSummary } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Badge, Column, Icon, Row, SectionTitle, Strip, Text } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { formatDayAndTime } from '@/services/time';
import { OrderAgainButton } from './OrderAgainButton';
import { statusOf, turnOf } from './turn';

interface Props {
  order: OrderSummary;
}

function OrderRow({ order, onPress }: Props & { onPress?: () => void }) {
  const { t } = useTranslation('order');
  return (
    <ListRow
      icon={TYPE_ICONS[order.type]}
      title={order.description}
      subtitle={t('orders.route', { from: order.pickup.name, to: order.dropoff.name })}
      lines={2}
      trailing={<Badge {...statusOf(order)} />}
      onPress={onPress}
    />
  );
}

export function ActiveOrders({ title, orders }: { title: string; orders: OrderSummary[] }) {
  return (
    <>
      {orders.length > 0 && <SectionTitle title={title} />}
      {orders.map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
    </>
  );
}

export function ActiveOrderCard({ order }: Props) {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <Card onPress={() => navigation.navigate('OrderDetail', { id: order.id })}>
      <OrderRow order={order} />
      <Strip {...turnOf(order, now)} />
      {order.unreadCount > 0 && order.courier && (
        <Row gap="sm" justify="center">
          <Icon name="message-circle" size={16} />
          <Text variant="strong" color="link">
            {t('orders.unread', { count: order.unreadCount })}
          </Text>
        </Row>
      )}
    </Card>
  );
}

export function PastOrderCard({ order }: Props) {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const total = order.receipt?.totalCents;
  return (
    <Card divided>
      <OrderRow order={order} onPress={() => navigation.navigate('OrderDetail', { id: order.id })} />
      <Row wrap justify="space-between" gap="sm">
        <Column gap="none">
          <Text variant="strong">{total ? formatCents(total) : t('orders.noCharge')}</Text>
          <Text variant="caption" color="muted">
            {formatDayAndTime(order.createdAt)}
          </Text>
        </Column>
        <OrderAgainButton variant="text" order={order} />
      </Row>
    </Card>
  );
}
