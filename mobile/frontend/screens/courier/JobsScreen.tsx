import { formatCents, LIMITS } from '@quadhop/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/forms';
import { Header, Screen } from '@/components/navigation';
import { Text, Touchable } from '@/components/ui';
import { makeStyles, space } from '@/constants/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { TabProps } from '@/navigation/params';
import { dotted } from '@/services/words';
import { useMyJobs } from './hooks/useMyJobs';
import { MyJobs } from './mine/MyJobs';
import { OpenJobs } from './open/OpenJobs';
import { useOpenJobs } from './open/useOpenJobs';

type Tab = TabProps<'Courier'>;

function EarnedToday({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('courier');
  const { data: totals } = useApiQuery('getEarningTotals');
  if (!totals) return null;
  return (
    <Touchable onPress={onPress}>
      <Text variant="title" color="onPrimary" align="right">
        {formatCents(totals.todayCents)}
      </Text>
      <Text variant="caption" color="onPrimary" align="right">
        {t('jobs.earnedToday')}
      </Text>
    </Touchable>
  );
}

export function JobsScreen() {
  const { t } = useTranslation('courier');
  const navigation = useNavigation<Tab['navigation']>();
  const list = useRoute<Tab['route']>().params?.list ?? 'open';
  const styles = useStyles();
  const open = useOpenJobs();
  const held = useMyJobs().jobs?.length ?? 0;
  const counted = (label: string, count: number) => dotted(label, count > 0 && String(count));

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('jobs.title')}
          subtitle={t('jobs.holding', { held, max: LIMITS.activeJobs })}
          trailing={<EarnedToday onPress={() => navigation.navigate('Earnings')} />}
        />
      }
    >
      <View style={styles.lists}>
        <Segmented<typeof list>
          label={t('jobs.lists')}
          options={[
            { value: 'open', label: counted(t('jobs.open'), open.ranked.length) },
            { value: 'mine', label: counted(t('jobs.mine'), held) },
          ]}
          value={list}
          onChange={(chosen) => navigation.setParams({ list: chosen })}
        />
      </View>
      {list === 'open' ? (
        <OpenJobs open={open} held={held} />
      ) : (
        <MyJobs onBrowse={() => navigation.setParams({ list: 'open' })} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // It lies over the list's own top padding, so that cards slide under a margin.
  lists: {
    zIndex: 1,
    padding: space.lg,
    paddingBottom: space.sm,
    marginBottom: -space.md,
    backgroundColor: colors.page,
  },
}));
