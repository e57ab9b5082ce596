import { useTranslation } from 'react-i18next';
import { EmptyState, StateView } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useBegun } from '../application/progress';
import { WhatToExpect } from '../WhatToExpect';
import { Checklist } from './Checklist';
import { GateScreen } from './GateScreen';
import { Reason } from './Reason';

/** Status `none`: part of the way through, rejected, or new. */
export function NotApplied() {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const wasRejected = !!useMe().courierStatusReason;
  const { begun } = useBegun();
  const apply = (label: string) => ({ label, onPress: () => navigation.navigate('CourierApplication') });

  if (begun === undefined) {
    return (
      <GateScreen>
        <StateView loading />
      </GateScreen>
    );
  }
  if (begun) {
    return (
      <GateScreen action={apply(t('begun.action'))}>
        <EmptyState hero icon="edit-3" title={t('begun.title')} message={t('begun.message')} />
        <Checklist />
        {wasRejected && <Reason />}
      </GateScreen>
    );
  }
  if (wasRejected) {
    return (
      <GateScreen action={apply(t('rejected.action'))}>
        <EmptyState
          hero
          icon="alert-circle"
          tone="warning"
          title={t('rejected.title')}
          message={t('rejected.message')}
        />
        <Reason />
      </GateScreen>
    );
  }
  return (
    <GateScreen action={apply(t('become'))}>
      <WhatToExpect />
    </GateScreen>
  );
}
