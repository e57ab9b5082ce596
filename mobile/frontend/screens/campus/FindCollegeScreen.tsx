import { LIMITS, type College } from '@quadhop/contract';
import { useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SearchField } from '@/components/forms';
import { Header, Screen } from '@/components/navigation';
import { StateView } from '@/components/ui';
import { useOptionalMe } from '@/hooks/useMe';
import { observable, type Observable } from '@/services/observable';
import { queryState } from '@/services/queryState';
import { AccountLinks } from './AccountLinks';
import { CollegeSheet } from './CollegeSheet';
import { Matches } from './Matches';
import { NotListed } from './NotListed';
import { Suggestions } from './Suggestions';
import { useDirectory } from './useDirectory';
import { usePickCollege } from './usePickCollege';

const NONE: College[] = [];

interface SearchBoxProps {
  label: string;
  typed: Observable<string>;
  onChangeText(text: string): void;
  autoFocus: boolean;
}

function SearchBox({ typed, ...field }: SearchBoxProps) {
  const value = useSyncExternalStore(typed.subscribe, typed.get);
  return <SearchField {...field} value={value} maxLength={LIMITS.placeChars} />;
}

export function FindCollegeScreen() {
  const { t } = useTranslation('campus');
  const me = useOptionalMe();
  const isNewcomer = !!me && !me.campus;
  const scroller = useRef<ScrollView>(null);
  // Not this screen's state, so that a key draws only the field and the matches.
  const [typed] = useState(() => observable(''));

  const directory = useDirectory();
  const colleges = directory.data?.colleges ?? NONE;
  const { pick, busyId, sheet } = usePickCollege(colleges);
  const picking = { me, onPick: pick, busyId };

  function type(text: string) {
    typed.set(text);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <Header title={t('title')} subtitle={t('subtitle')} back={!isNewcomer} align="center">
      <SearchBox label={t('search')} typed={typed} onChangeText={type} autoFocus={!me} />
    </Header>
  );

  return (
    <Screen header={header} scrollRef={scroller} onRefresh={directory.refetch}>
      <StateView {...queryState(directory)}>
        {directory.data && (
          <Matches typed={typed} directory={directory.data} {...picking}>
            <Suggestions colleges={colleges} {...picking} />
          </Matches>
        )}
      </StateView>
      <NotListed typed={typed} />
      {isNewcomer && <AccountLinks email={me.email} />}
      {sheet && <CollegeSheet key={sheet.college.id} colleges={colleges} {...sheet} />}
    </Screen>
  );
}
