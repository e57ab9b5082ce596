import { LIMITS } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { EmptyState } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { GateScreen } from './GateScreen';

/** Shown once, on approval. */
export function HowItWorks() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'approved' });
  const write = useApiMutation('updateCourier');
  return (
    <GateScreen action={{ label: t('action'), onPress: () => write.mutate({ introSeen: true }), write }}>
      <EmptyState hero icon="check" tone="success" title={t('title')} message={t('message')} />
      <Card>
        <ListRow
          gradient
          icon="list"
          title={t('accept')}
          subtitle={t('acceptDetail', { jobs: LIMITS.activeJobs })}
        />
        <ListRow gradient icon="shopping-bag" title={t('pickUp')} subtitle={t('pickUpDetail')} />
        <ListRow gradient icon="camera" title={t('deliver')} subtitle={t('deliverDetail')} />
        <ListRow gradient icon="zap" title={t('paid')} subtitle={t('paidDetail')} />
      </Card>
    </GateScreen>
  );
}
