import { isActive, type OrderSummary } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/cards/CardList';
import { Header, Screen } from '@/components/navigation';
import { SectionTitle, StateView } from '@/components/ui';
import type { TabProps } from '@/navigation/params';
import { ActiveOrderCard, PastOrderCard } from './OrderCards';
import { useOrders } from './useOrders';

/** An order, or the title of a section. */
type Row = OrderSummary | string;

const section = (title: string, orders: OrderSummary[]): Row[] =>
  orders.length > 0 ? [title, ...orders] : [];

function drawRow({ item }: { item: Row }) {
  if (typeof item === 'string') return <SectionTitle title={item} />;
  return isActive(item.status) ? <ActiveOrderCard order={item} /> : <PastOrderCard order={item} />;
}

export function OrdersScreen({ navigation }: TabProps<'Orders'>) {
  const { t } = useTranslation('order');
  const { active, past, none, state, loadMore, refetch } = useOrders();
  const action = { label: t('orders.start'), onPress: () => navigation.navigate('Home') };

  return (
    <Screen scroll={false} header={<Header title={t('orders.title')} subtitle={t('orders.subtitle')} />}>
      <CardList
        data={[...section(t('orders.active'), active), ...section(t('orders.past'), past)]}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => (typeof row === 'string' ? 'title' : row.status)}
        renderItem={drawRow}
        onEndReached={loadMore}
        onRefresh={refetch}
        ListFooterComponent={
          <StateView
            {...state}
            empty={none && { icon: 'list', title: t('orders.empty'), message: t('orders.emptyHint'), action }}
          />
        }
      />
    </Screen>
  );
}
