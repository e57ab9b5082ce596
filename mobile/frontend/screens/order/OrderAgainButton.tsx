import type { OrderSummary } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import { useCampus } from '@/hooks/useMe';
import { valuesFromOrder } from '@/screens/request/draft';
import { useStartRequest } from '@/screens/request/useStartRequest';

export function OrderAgainButton({ order, ...look }: { order: OrderSummary } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('order');
  const { active } = useCampus();
  const start = useStartRequest();
  return (
    <Button
      {...look}
      icon="rotate-ccw"
      label={t('orders.again')}
      aria-label={t('orders.againLabel', { description: order.description })}
      disabled={!active}
      onPress={() => start(valuesFromOrder(order), order.tipUnderReviewCents ?? order.tipCents)}
    />
  );
}
