import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { PagedList } from '@/components/cards/PagedList';
import { Header, Screen } from '@/components/navigation';
import { Avatar, Button } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useNotSaved } from '@/hooks/useNotSaved';
import { formatDay } from '@/services/time';

export function BlockedPeopleScreen() {
  const { t } = useTranslation('account');
  const dialog = useDialog();
  const blocks = usePagedQuery('listBlocks');
  const unblock = useApiMutation('unblock', {
    refresh: ['listBlocks', 'listOpenJobs'],
    onError: useNotSaved(),
  });

  async function askToUnblock(id: string, name: string) {
    const question = { title: t('blocked.confirmTitle', { name }), message: t('blocked.confirmHint') };
    if (await dialog.confirm({ ...question, confirmLabel: t('blocked.unblock') })) unblock.mutate({ id });
  }

  return (
    <Screen scroll={false} header={<Header back title={t('blocked.title')} />}>
      <PagedList
        query={blocks}
        empty={{ icon: 'slash', title: t('blocked.emptyTitle'), message: t('blocked.emptyHint') }}
        renderItem={({ id, firstName: name, createdAt }) => (
          <Card>
            <ListRow
              leading={<Avatar name={name} />}
              title={name}
              subtitle={t('blocked.since', { day: formatDay(createdAt) })}
              lines={1}
              trailing={
                <Button
                  variant="text"
                  label={t('blocked.unblock')}
                  aria-label={t('blocked.unblockName', { name })}
                  busy={unblock.isPending && unblock.variables.id === id}
                  onPress={() => askToUnblock(id, name)}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
