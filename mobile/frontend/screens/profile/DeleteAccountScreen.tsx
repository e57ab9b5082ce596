import { isRefusal } from '@quadhop/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Header, Screen } from '@/components/navigation';
import { Button, FailureStrip, Row } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useSession } from '@/context/SessionContext';
import { useMe } from '@/hooks/useMe';
import { useOpenPage } from '@/hooks/useOpenPage';
import { openTab } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

const EFFECTS = [
  ['removed', 'trash-2'],
  ['kept', 'archive'],
  ['owed', 'dollar-sign'],
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('account');
  const { deleteAccount } = useSession();
  const { email, roles } = useMe();
  const dialog = useDialog();
  const openPage = useOpenPage();
  const { mutate, error, isPending } = useMutation({ mutationFn: deleteAccount });

  async function askToDelete() {
    const question = { title: t('deletion.confirmTitle'), message: t('deletion.confirmHint') };
    if (
      await dialog.confirm({
        ...question,
        icon: 'trash-2',
        confirmLabel: t('deletion.confirm'),
        destructive: true,
      })
    )
      mutate();
  }

  return (
    <Screen
      header={<Header back title={t('deletion.title')} subtitle={email} />}
      footer={
        <>
          <FailureStrip error={error} />
          {isRefusal(error, 'active_orders') && (
            <Row wrap justify="space-evenly">
              <Button
                variant="text"
                label={t('deletion.seeOrders')}
                onPress={() => openTab(navigation, 'Orders')}
              />
              {roles.includes('courier') && (
                <Button
                  variant="text"
                  label={t('deletion.seeJobs')}
                  onPress={() => openTab(navigation, 'Courier', { list: 'mine' })}
                />
              )}
            </Row>
          )}
          <Button variant="danger" label={t('deletion.submit')} busy={isPending} onPress={askToDelete} />
        </>
      }
    >
      <Card divided>
        {EFFECTS.map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.hint`)}
          />
        ))}
      </Card>
      <Button variant="text" label={t('pages.privacy')} onPress={() => openPage('privacy')} />
    </Screen>
  );
}
