import { after, canChangeTip, formatCents, WINDOWS, type OrderView } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { CardRow, needsAnotherCard, TipPicker } from '@/components/payment';
import { Button, Sheet, Strip } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { errorMessage } from '@/services/errorMessage';
import { formatDay, formatTime } from '@/services/time';
import { courierName } from './turn';
import { useOrderAction } from './useOrderAction';

export function TipCard({ order, deliveredAt }: { order: OrderView; deliveredAt: string }) {
  const { t } = useTranslation('order');
  const now = useNow();
  const [changing, setChanging] = useState(false);
  const changeable = canChangeTip(order, now);
  const { tipCents, tipUnderReviewCents } = order;
  if (!changeable && tipUnderReviewCents === null) return null;

  const until = after(deliveredAt, WINDOWS.tipChange);
  const action = t(tipCents ? 'tip.change' : 'tip.add');
  return (
    <Card label={t('tip.label')}>
      <ListRow
        icon="heart"
        title={tipCents ? t('tip.given', { amount: formatCents(tipCents) }) : t('tip.notGiven')}
        subtitle={
          changeable
            ? t('tip.until', { time: formatTime(until), day: formatDay(until, now).toLowerCase() })
            : null
        }
        trailing={
          changeable && (
            <Button
              variant="text"
              label={tipCents ? t('tip.changeShort') : action}
              aria-label={action}
              onPress={() => setChanging(true)}
            />
          )
        }
      />
      {tipUnderReviewCents !== null && (
        <Strip
          tone="warning"
          icon="clock"
          text={t('tip.underReview', { amount: formatCents(tipUnderReviewCents) })}
        />
      )}
      {changing && <TipSheet order={order} title={action} onClose={() => setChanging(false)} />}
    </Card>
  );
}

function TipSheet({ order, title, onClose }: { order: OrderView; title: string; onClose(): void }) {
  const { t } = useTranslation('order');
  const online = useOnline();
  const change = useOrderAction('changeTip');
  const wanted = order.tipUnderReviewCents ?? order.tipCents;
  const [tipCents, setTipCents] = useState<number | null>(wanted);
  const difference = (tipCents ?? order.tipCents) - order.tipCents;
  const effect = difference > 0 ? 'tip.raise' : 'tip.cut';

  return (
    <Sheet
      visible
      title={title}
      subtitle={t('tip.keeps', { name: courierName(order) })}
      onClose={onClose}
      footer={
        <Button
          label={t('tip.save')}
          busy={change.isPending}
          disabled={!online || tipCents === null || tipCents === wanted}
          onPress={() =>
            change.mutate({ id: order.id, tipCents: tipCents ?? wanted }, { onSuccess: onClose })
          }
        />
      }
    >
      <TipPicker
        startCents={wanted}
        disabled={change.isPending}
        onChange={(cents) => {
          setTipCents(cents);
          change.reset();
        }}
      />
      {change.isError ? (
        <Strip tone="danger" text={errorMessage(change.error)} />
      ) : (
        <Strip
          icon="credit-card"
          text={t(difference ? effect : 'tip.same', {
            amount: formatCents(Math.abs(difference) || order.tipCents),
          })}
        />
      )}
      {needsAnotherCard(change.error) && (
        <Card>
          <CardRow onChanged={change.reset} />
        </Card>
      )}
    </Sheet>
  );
}
