import { hasPassed, type OrderView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { OrderSteps } from '@/components/order';
import { Button, FailureStrip, Photo, SectionTitle, Strip, Text } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { PresenceStrip } from '@/screens/handoff/PresenceStrip';
import { CancelButton } from './CancelButton';
import { courierName, lastEvent, minutesToExpiry, statusOf, turnOf } from './turn';
import { useOrderAction } from './useOrderAction';

/** Where the order stands, with whatever it waits for the orderer to decide. */
export function StatusCard({ order }: { order: OrderView }) {
  const { t } = useTranslation('order');
  const now = useNow();
  const sourceOf = usePhotoSource();
  const leftAt = order.outcome === 'left' && order.attachments.find(({ kind }) => kind === 'dropoff');
  const closedBecause = lastEvent(order, 'cancelled')?.actor === 'operator' && order.cancelReason;
  return (
    <Card label={t('orderDetail.status')}>
      {order.status === 'cancelled' || order.status === 'expired' ? (
        <SectionTitle title={statusOf(order).label} />
      ) : (
        <OrderSteps order={order} />
      )}
      <Strip {...turnOf(order, now)} />
      {leftAt && <Photo wide size={140} source={sourceOf(leftAt.url)} label={t('orderDetail.whereLeft')} />}
      <PresenceStrip order={order} />
      {!!closedBecause && (
        <Text color="muted">{t('orderDetail.closedBecause', { reason: closedBecause })}</Text>
      )}
      {order.status === 'open' && order.pausedFor && !hasPassed(order.expiresAt, now) && (
        <PostAgain order={order} now={now} />
      )}
      {order.status === 'accepted' && order.stalled && <FindAnotherCourier order={order} />}
    </Card>
  );
}

function PostAgain({ order, now }: { order: OrderView; now: number }) {
  const { t } = useTranslation('order');
  const online = useOnline();
  const confirm = useOrderAction('confirmOrder');
  return (
    <>
      <Text variant="caption" color="muted">
        {t('orderDetail.pausedHint', { count: minutesToExpiry(order, now) })}
      </Text>
      <FailureStrip error={confirm.error} />
      <Button
        small
        label={t('orderDetail.postAgain')}
        busy={confirm.isPending}
        disabled={!online}
        onPress={() => confirm.mutate({ id: order.id })}
      />
      <CancelButton order={order} />
    </>
  );
}

function FindAnotherCourier({ order }: { order: OrderView }) {
  const { t } = useTranslation('order');
  const dialog = useDialog();
  const online = useOnline();
  const release = useOrderAction('findAnotherCourier');

  async function ask() {
    const agreed = await dialog.confirm({
      icon: 'users',
      title: t('orderDetail.findAnotherTitle'),
      message: t('orderDetail.findAnotherMessage', { name: courierName(order) }),
      confirmLabel: t('orderDetail.findAnotherConfirm'),
      cancelLabel: t('orderDetail.keepWaiting'),
    });
    if (agreed) release.mutate({ id: order.id });
  }

  return (
    <>
      <FailureStrip error={release.error} />
      <Button
        small
        label={t('orderDetail.findAnother')}
        busy={release.isPending}
        disabled={!online}
        onPress={ask}
      />
    </>
  );
}
