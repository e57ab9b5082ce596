import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FailureStrip } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Checklist } from './Checklist';
import { GateScreen } from './GateScreen';

export function Pending() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'pending' });
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const withdrawing = useApiMutation('withdrawApplication', { refresh: ['getMe'] });

  async function withdraw() {
    const sure = await dialog.confirm({
      title: t('askTitle'),
      message: t('askMessage'),
      confirmLabel: t('askConfirm'),
      cancelLabel: t('askCancel'),
      destructive: true,
    });
    if (sure) withdrawing.mutate();
  }

  return (
    <GateScreen>
      <EmptyState hero icon="clock" title={t('title')} message={t('message')} />
      <Checklist />
      <Button variant="outline" label={t('edit')} onPress={() => navigation.navigate('CourierApplication')} />
      <FailureStrip error={withdrawing.error} />
      <Button variant="dangerText" label={t('withdraw')} busy={withdrawing.isPending} onPress={withdraw} />
    </GateScreen>
  );
}
