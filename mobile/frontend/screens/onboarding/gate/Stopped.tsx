import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { HeldJobs } from '@/screens/courier/HeldJobs';
import { GateScreen } from './GateScreen';
import { Reason } from './Reason';

// A courier who may take no new jobs still has to finish those that they hold, so these come first.

export function Suspended() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'suspended' });
  return (
    <GateScreen>
      <HeldJobs />
      <EmptyState hero icon="slash" tone="danger" title={t('title')} message={t('message')} />
      <Reason />
    </GateScreen>
  );
}

export function SwitchedOff() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'off' });
  const write = useApiMutation('updateCourier');
  return (
    <GateScreen action={{ label: t('action'), onPress: () => write.mutate({ onDuty: true }), write }}>
      <HeldJobs />
      <EmptyState hero icon="moon" title={t('title')} message={t('message')} />
    </GateScreen>
  );
}
