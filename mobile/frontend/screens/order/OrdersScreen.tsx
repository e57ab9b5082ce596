import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/cards/CardList';
import { Header, Screen } from '@/components/navigation';
import { Column, SectionTitle, StateView } from '@/components/ui';
import type { TabProps } from '@/navigation/params';
import { ActiveOrders, PastOrderCard } from './OrderCards';
import { useOrders } from './useOrders';

export function OrdersScreen({ navigation }: TabProps<'Orders'>) {
  const { t } = useTranslation('order');
  const { active, past, none, state, loadMore, refetch } = useOrders();
  const action = { label: t('orders.start'), onPress: () => navigation.navigate('Home') };

  return (
    <Screen scroll={false} header={<Header title={t('orders.title')} subtitle={t('orders.subtitle')} />}>
      <CardList
        data={past}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PastOrderCard order={item} />}
        onEndReached={loadMore}
        onRefresh={refetch}
        ListHeaderComponent={
          <Column>
            <ActiveOrders title={t('orders.active')} orders={active} />
            {past.length > 0 && <SectionTitle title={t('orders.past')} />}
          </Column>
        }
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
