import { firstName, type OrderSummary } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Header, Screen } from '@/components/navigation';
import { DebtCard } from '@/components/payment';
import { SectionTitle, StateView } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import type { TabProps } from '@/navigation/params';
import { ActiveOrders, PastOrderCard } from '@/screens/order/OrderCards';
import { needsAttention } from '@/screens/order/turn';
import { useOrders } from '@/screens/order/useOrders';
import { ClosedCampusStrip } from '@/screens/request/ClosedCampusStrip';
import { InboxBell } from './InboxBell';
import { JobsUnderWay } from './JobsUnderWay';
import { RequestTiles } from './RequestTiles';

const REPEATS_SHOWN = 3;

const isRepeatOf = (a: OrderSummary, b: OrderSummary) =>
  a.description === b.description && a.pickup.name === b.pickup.name && a.dropoff.name === b.dropoff.name;

export function HomeScreen({ navigation }: TabProps<'Home'>) {
  const { t } = useTranslation('order');
  const { name, debts, courierStatus } = useMe();
  const { active, past, none, state, refetch } = useOrders();
  const repeats = past
    .filter((order) => past.find((newest) => isRepeatOf(newest, order)) === order)
    .slice(0, REPEATS_SHOWN);

  return (
    <Screen
      onRefresh={refetch}
      header={
        <Header
          greeting
          title={t('home.greeting', { name: firstName(name) })}
          subtitle={t('home.question')}
          trailing={<InboxBell />}
        />
      }
    >
      <ClosedCampusStrip />
      {debts.map((debt) => (
        <DebtCard
          key={debt.id}
          debt={debt}
          onOpenOrder={
            debt.inherited ? undefined : () => navigation.navigate('OrderDetail', { id: debt.orderId })
          }
        />
      ))}
      <JobsUnderWay onPress={() => navigation.navigate('Courier', { list: 'mine' })} />
      <ActiveOrders title={t('home.urgent')} orders={active.filter(needsAttention)} />
      <RequestTiles />
      <ActiveOrders title={t('home.active')} orders={active.filter((order) => !needsAttention(order))} />
      <StateView
        {...state}
        empty={none && { icon: 'inbox', title: t('home.empty'), message: t('home.emptyHint') }}
      >
        {repeats.length > 0 && <SectionTitle title={t('home.recent')} />}
        {repeats.map((order) => (
          <PastOrderCard key={order.id} order={order} />
        ))}
      </StateView>
      {courierStatus === 'none' && (
        <Card onPress={() => navigation.navigate('Courier')}>
          <ListRow
            chevron
            icon="navigation"
            tone="success"
            title={t('home.deliver')}
            subtitle={t('home.deliverHint')}
          />
        </Card>
      )}
    </Screen>
  );
}
