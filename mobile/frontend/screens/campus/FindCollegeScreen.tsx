import { LIMITS, type College } from '@quadhop/contract';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SearchField } from '@/components/forms';
import { Header, Screen } from '@/components/navigation';
import { StateView } from '@/components/ui';
import { useOptionalMe } from '@/hooks/useMe';
import { searchColleges } from '@/services/collegeSearch';
import { queryState } from '@/services/queryState';
import { AccountLinks } from './AccountLinks';
import { CollegeList } from './CollegeList';
import { CollegeSheet } from './CollegeSheet';
import { NotListed } from './NotListed';
import { Suggestions } from './Suggestions';
import { useCollegeIndex, useDirectory } from './useDirectory';
import { usePickCollege } from './usePickCollege';

const NONE: College[] = [];

export function FindCollegeScreen() {
  const { t } = useTranslation('campus');
  const me = useOptionalMe();
  const isNewcomer = !!me && !me.campus;
  const scroller = useRef<ScrollView>(null);
  const [typed, setTyped] = useState('');
  const query = typed.trim();

  const directory = useDirectory();
  const colleges = directory.data?.colleges ?? NONE;
  const index = useCollegeIndex(directory.data);
  const found = useMemo(() => (index ? searchColleges(index, query) : NONE), [index, query]);
  const { pick, busyId, sheet } = usePickCollege(colleges);

  function type(text: string) {
    setTyped(text);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <Header title={t('title')} subtitle={t('subtitle')} back={!isNewcomer} align="center">
      <SearchField
        label={t('search')}
        value={typed}
        onChangeText={type}
        maxLength={LIMITS.placeChars}
        autoFocus={!me}
      />
    </Header>
  );
  const nothingFound = {
    icon: 'search',
    title: t('noResults.title'),
    message: t(query.includes('@') ? 'noResults.address' : 'noResults.name'),
  } as const;

  return (
    <Screen header={header} scrollRef={scroller} onRefresh={directory.refetch}>
      <StateView {...queryState(directory)}>
        {query ? (
          <StateView loading={!index} empty={found.length === 0 && nothingFound}>
            <CollegeList label={t('sections.results')} colleges={found} onPick={pick} busyId={busyId} />
          </StateView>
        ) : (
          <Suggestions colleges={colleges} onPick={pick} busyId={busyId} />
        )}
      </StateView>
      <NotListed searched={query} />
      {isNewcomer && <AccountLinks email={me.email} />}
      {sheet && <CollegeSheet key={sheet.college.id} colleges={colleges} {...sheet} />}
    </Screen>
  );
}
