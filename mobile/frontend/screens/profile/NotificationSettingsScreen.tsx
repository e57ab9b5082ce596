import type { NotificationSettings } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { SwitchRow } from '@/components/forms';
import { Header, Screen } from '@/components/navigation';
import { SectionTitle, Text, type IconName } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMe } from '@/hooks/useMe';
import { useNotSaved } from '@/hooks/useNotSaved';

function Setting({ name, icon }: { name: keyof NotificationSettings; icon: IconName }) {
  const { t } = useTranslation('account');
  const saved = useMe().notificationSettings;
  // One at a time, so that an earlier answer cannot arrive last and undo a later switch.
  const update = useApiMutation('updateMe', {
    scope: { id: 'notificationSettings' },
    onError: useNotSaved(),
  });
  const shown = update.isPending ? update.variables.notificationSettings : saved;
  return (
    <SwitchRow
      icon={icon}
      label={t(`notifications.${name}.label`)}
      hint={t(`notifications.${name}.hint`)}
      value={!!shown?.[name]}
      onChange={(value) => update.mutate({ notificationSettings: { [name]: value } })}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('account');
  const { apps } = useDevice();
  const isCourier = useMe().roles.includes('courier');
  return (
    <Screen header={<Header back title={t('notifications.title')} />}>
      <SectionTitle title={t('notifications.topics')} />
      <Card divided>
        <Setting name="orders" icon="package" />
        <Setting name="chat" icon="message-circle" />
        {isCourier && <Setting name="newJobs" icon="navigation" />}
        {isCourier && <Setting name="payouts" icon="dollar-sign" />}
      </Card>
      <SectionTitle title={t('notifications.channels')} />
      <Card divided>
        <Setting name="email" icon="mail" />
        <ListRow
          icon="smartphone"
          title={t('notifications.system')}
          subtitle={t('notifications.systemHint')}
          onPress={() => void apps.openSettings()}
        />
      </Card>
      <Text variant="caption" color="muted">
        {t('notifications.always')}
      </Text>
    </Screen>
  );
}
