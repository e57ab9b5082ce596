import {
  formatCents,
  formatDistance,
  ITEM_MARGIN_PERCENT,
  itemHold,
  totalHold,
  type OrderCore,
} from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '@/components/cards';
import { Divider } from '@/components/ui';

export type Price = Pick<OrderCore, 'distanceMeters' | 'feeCents' | 'itemCostEstimateCents' | 'tipCents'>;

/** What is held on the card. `extraCents` is the second hold, for an approved higher cost. */
export function HoldRows({ price, extraCents = 0 }: { price: Price; extraCents?: number }) {
  const { t } = useTranslation('order');
  const estimate = price.itemCostEstimateCents;
  return (
    <>
      <AmountRow
        label={t('money.fee')}
        detail={formatDistance(price.distanceMeters)}
        cents={price.feeCents}
      />
      {estimate > 0 && (
        <AmountRow
          label={t('money.itemHold')}
          detail={t('money.itemHoldDetail', { amount: formatCents(estimate), margin: ITEM_MARGIN_PERCENT })}
          cents={itemHold(estimate)}
        />
      )}
      {extraCents > 0 && <AmountRow label={t('money.extraHold')} cents={extraCents} />}
      <AmountRow label={t('money.tip')} cents={price.tipCents} />
      <Divider />
      <AmountRow total label={t('money.held')} cents={totalHold(price) + extraCents} />
    </>
  );
}
