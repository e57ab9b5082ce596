import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeptReady, StateView } from '@/components/ui';
import type { Directory } from '@/services/backend';
import type { Observable } from '@/services/observable';
import { CollegeList } from './CollegeList';
import type { Picking } from './CollegeRow';
import { useCollegeSearch } from './useCollegeSearch';

const NothingMore = memo(function NothingMore({ loading, by }: { loading: boolean; by: 'address' | 'name' }) {
  const { t } = useTranslation('campus');
  return (
    <StateView
      loading={loading}
      empty={{ icon: 'search', title: t('noResults.title'), message: t(`noResults.${by}`) }}
    />
  );
});

interface MatchesProps extends Picking {
  typed: Observable<string>;
  directory: Directory;
  /** Shown while nothing is typed. */
  children: ReactNode;
}

export function Matches({ typed, directory, children, ...picking }: MatchesProps) {
  const { t } = useTranslation('campus');
  const query = useSyncExternalStore(typed.subscribe, () => typed.get().trim());
  const { found, isWhole } = useCollegeSearch(directory, query);

  return (
    <>
      <KeptReady shown={!query}>{children}</KeptReady>
      <KeptReady shown={found.length > 0}>
        <CollegeList
          label={t('sections.results')}
          colleges={found}
          spares={directory.colleges}
          {...picking}
        />
      </KeptReady>
      <KeptReady shown={!!query && (found.length === 0 || !isWhole)}>
        <NothingMore loading={!isWhole} by={query.includes('@') ? 'address' : 'name'} />
      </KeptReady>
    </>
  );
}
