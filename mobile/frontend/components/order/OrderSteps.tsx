import type { OrderCore } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { StatusSteps } from '@/components/cards';

const CURRENT_STEP = { open: 0, accepted: 1, picked_up: 2, delivered: 4 };

/** Draws nothing for an order that ended undelivered. */
export function OrderSteps({ order: { status, outcome } }: { order: Pick<OrderCore, 'status' | 'outcome'> }) {
  const { t } = useTranslation('order');
  if (status === 'cancelled' || status === 'expired') return null;
  return (
    <StatusSteps
      current={CURRENT_STEP[status]}
      steps={[
        { label: t('status.posted'), icon: 'send' },
        { label: t('status.accepted'), icon: 'user-check' },
        { label: t('status.picked_up'), icon: 'shopping-bag' },
        { label: t(outcome === 'returned' ? 'status.returned' : 'status.delivered'), icon: 'flag' },
      ]}
    />
  );
}
