import { LIMITS } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/cards/CardList';
import { StateView } from '@/components/ui';
import { queryState } from '@/services/queryState';
import { useMyJobRows } from './useMyJobRows';

export function MyJobs({ onBrowse }: { onBrowse(): void }) {
  const { t } = useTranslation('courier');
  const { query, rows, idle, refresh } = useMyJobRows();
  const empty = {
    icon: 'map',
    title: t('mine.empty'),
    message: t('mine.emptyHint', { max: LIMITS.activeJobs }),
    action: { label: t('mine.browse'), onPress: onBrowse },
  } as const;

  return (
    <CardList
      data={rows}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item }) => item}
      ListHeaderComponent={idle ? <StateView {...queryState(query)} empty={empty} /> : null}
      onRefresh={refresh}
    />
  );
}
