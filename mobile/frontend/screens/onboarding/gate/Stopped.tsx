import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { EmptyState } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { HeldJobs } from '@/screens/courier/HeldJobs';
import { GateScreen } from './GateScreen';
import { Reason } from './Reason';

/** It shrinks while the courier still holds jobs, so that those stay in sight. */
function Standing({
  message,
  ...notice
}: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'tone' | 'title' | 'message'>) {
  const holdsJobs = !!useApiQuery('listMyJobs').data?.length;
  return holdsJobs ? (
    <Card>
      <ListRow {...notice} subtitle={message} />
    </Card>
  ) : (
    <EmptyState hero {...notice} message={message} />
  );
}

export function Suspended() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'suspended' });
  return (
    <GateScreen>
      <Standing icon="slash" tone="danger" title={t('title')} message={t('message')} />
      <Reason />
      <HeldJobs />
    </GateScreen>
  );
}

export function SwitchedOff() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'off' });
  const write = useApiMutation('updateCourier');
  return (
    <GateScreen action={{ label: t('action'), onPress: () => write.mutate({ onDuty: true }), write }}>
      <Standing icon="moon" title={t('title')} message={t('message')} />
      <HeldJobs />
    </GateScreen>
  );
}
