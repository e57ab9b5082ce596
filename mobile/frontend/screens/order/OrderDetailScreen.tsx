import { canMove, isActive, isHeld, type OrderView } from '@quadhop/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Header, Screen } from '@/components/navigation';
import { RatingCard, TripMap } from '@/components/order';
import { DebtCard } from '@/components/payment';
import { AfterPaint, Button, StateView } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { i18n } from '@/locales';
import type { ScreenProps } from '@/navigation/params';
import { PrefetchChat } from '@/screens/chat/PrefetchChat';
import { HandoffCards } from '@/screens/handoff/HandoffCards';
import { routeOfPeople } from '@/screens/handoff/people';
import { queryState } from '@/services/queryState';
import { formatDayAndTime, formatTime } from '@/services/time';
import { CancelButton } from './CancelButton';
import { CostCard } from './CostCard';
import { CourierCard } from './CourierCard';
import { DetailsCard } from './DetailsCard';
import { OrderAgainButton } from './OrderAgainButton';
import { ReceiptCard } from './ReceiptCard';
import { StatusCard } from './StatusCard';
import { Timeline } from './Timeline';
import { TipCard } from './TipCard';
import { courierName } from './turn';

function titlesOf(order: OrderView | undefined) {
  const title = i18n.t('order:orderDetail.title');
  if (!order) return { title };
  if (order.type === 'person_to_person') return { title: order.description, subtitle: routeOfPeople(order) };
  const type = i18n.t(`orderType.${order.type}`);
  const subtitle = isSameDay(order.createdAt, Date.now())
    ? i18n.t('order:orderDetail.placed', { type, time: formatTime(order.createdAt) })
    : i18n.t('order:orderDetail.placedEarlier', { type, time: formatDayAndTime(order.createdAt) });
  return { title, subtitle };
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { id } = route.params;
  const scroller = useRef<ScrollView>(null);
  const query = useApiQuery('getOrder', { id });
  const order = query.data;
  const endedAt = order?.endedAt;

  // Cancel is at the foot of the screen, and how the order ended is told at its head.
  useEffect(() => {
    if (endedAt) scroller.current?.scrollTo({ y: 0 });
  }, [endedAt]);

  return (
    <Screen header={<Header back {...titlesOf(order)} />} scrollRef={scroller} onRefresh={query.refetch}>
      <StateView {...queryState(query)}>{order && <Sections key={id} order={order} />}</StateView>
    </Screen>
  );
}

function Sections({ order }: { order: OrderView }) {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  const { id, status, costAskedCents, deliveredAt } = order;
  const debts = useMe().debts.filter(({ orderId }) => orderId === id);
  return (
    <>
      <StatusCard order={order} />
      {isHeld(status) && costAskedCents !== null && order.costAnswer !== 'approved' && (
        <CostCard order={order} amountCents={costAskedCents} />
      )}
      {debts.map((debt) => (
        <DebtCard key={debt.id} debt={debt} />
      ))}
      {!!deliveredAt && <RatingCard orderId={id} name={courierName(order)} myStars={order.myStars} />}
      {!!deliveredAt && <TipCard order={order} deliveredAt={deliveredAt} />}
      {order.courier && <CourierCard order={order} courier={order.courier} />}
      <HandoffCards order={order} />
      {!isActive(status) && <ReceiptCard order={order} unpaid={debts.length > 0} />}
      {!isActive(status) && <OrderAgainButton order={order} variant={deliveredAt ? 'outline' : 'primary'} />}
      <TripMap order={order} />
      <AfterPaint>
        {isHeld(status) && <PrefetchChat id={id} />}
        <DetailsCard order={order} />
        {isActive(status) && <ReceiptCard order={order} unpaid={false} />}
        <Timeline order={order} />
        {canMove(status, 'cancelled', 'orderer') && !order.pausedFor && <CancelButton order={order} />}
        <Button
          variant="text"
          label={t('orderDetail.report')}
          onPress={() => navigation.navigate('Report', { orderId: id })}
        />
      </AfterPaint>
    </>
  );
}
