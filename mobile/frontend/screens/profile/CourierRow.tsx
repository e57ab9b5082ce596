import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/cards';
import { SwitchRow } from '@/components/forms';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useNotSaved } from '@/hooks/useNotSaved';
import { openTab } from '@/navigation/actions';

/** The courier's switch, or for anyone else the way to the Courier tab. */
export function CourierRow() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { courierStatus, onDuty } = useMe();
  const update = useApiMutation('updateCourier', { onError: useNotSaved() });

  if (courierStatus !== 'approved') {
    return (
      <ListRow
        gradient={courierStatus === 'none'}
        icon="navigation"
        title={t(`courier.${courierStatus}.title`)}
        subtitle={t(`courier.${courierStatus}.hint`)}
        onPress={() => openTab(navigation, 'Courier')}
      />
    );
  }
  return (
    <SwitchRow
      icon="navigation"
      label={t('courier.mode')}
      hint={t(onDuty ? 'courier.on' : 'courier.off')}
      value={update.isPending ? !!update.variables.onDuty : onDuty}
      disabled={update.isPending}
      onChange={(value) => update.mutate({ onDuty: value })}
    />
  );
}
