import { coveredCost, formatCents, type OrderView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card } from '@/components/cards';
import { CardRow, needsAnotherCard } from '@/components/payment';
import { Button, Column, Divider, FailureStrip, Photo, Row, SectionTitle, Strip } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { courierName } from './turn';
import { useOrderAction } from './useOrderAction';

/** A higher item cost to approve or decline. One that was declined can still be approved. */
export function CostCard({ order, amountCents }: { order: OrderView; amountCents: number }) {
  const { t } = useTranslation('order');
  const online = useOnline();
  const sourceOf = usePhotoSource();
  const answer = useOrderAction('answerCost');
  const receipt = order.attachments.filter(({ kind }) => kind === 'receipt').at(-1);
  const covered = coveredCost(order);
  const declined = order.costAnswer === 'declined';

  const answering = (approve: boolean) => ({
    busy: answer.isPending && answer.variables.approve === approve,
    disabled: !online || answer.isPending,
    onPress: () => answer.mutate({ id: order.id, amountCents, approve }),
  });

  return (
    <Card label={t('cost.title')}>
      <SectionTitle
        title={t('cost.title')}
        hint={t(order.status === 'picked_up' ? 'cost.bought' : 'cost.notBought', {
          name: courierName(order),
        })}
      />
      {receipt && <Photo wide size={120} source={sourceOf(receipt.url)} label={t('details.photo.receipt')} />}
      <AmountRow label={t('cost.covered')} cents={covered} />
      <AmountRow label={t('cost.extra')} cents={amountCents - covered} />
      <Divider />
      <AmountRow total label={t('cost.asked')} cents={amountCents} />
      {declined && <Strip tone="neutral" text={t('cost.declined', { amount: formatCents(covered) })} />}
      <FailureStrip error={answer.error} />
      {needsAnotherCard(answer.error) && <CardRow onChanged={answer.reset} />}
      <Row gap="sm">
        {!declined && <Button small variant="outline" label={t('cost.decline')} {...answering(false)} />}
        <Column fill>
          <Button
            small
            variant={declined ? 'outline' : 'primary'}
            label={t('cost.approve', { amount: formatCents(amountCents) })}
            {...answering(true)}
          />
        </Column>
      </Row>
    </Card>
  );
}
