import { END_OF, formatPhone, isInsideArea, parsePhone, PARTIES, type Party } from '@quadhop/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Avatar, Text, Touchable } from '@/components/ui';
import { makeStyles, radius, space } from '@/constants/theme';
import { useCampus } from '@/hooks/useMe';
import type { RequestForm } from '../request/draft';
import { useRecentPeople, type RecentPerson } from './useRecentPeople';

const MOST_SHOWN = 8;

/** One tap fills an end with a friend's name, phone and last meeting place. */
export function RecentPeople({ form, party }: { form: RequestForm; party: Party }) {
  const { t } = useTranslation('handoff');
  const styles = useStyles();
  const campus = useCampus();
  const values = useWatch({ control: form.control });
  const recent = useRecentPeople();
  const phoneAt = (end: Party) => parsePhone(values[`${end}Phone`] ?? '');
  const taken = PARTIES.filter((each) => each !== values.ordererIs).map(phoneAt);
  const people = recent.filter(({ phone }) => !taken.includes(phone));
  if (people.length === 0) return null;

  function choose({ name, phone, spot }: RecentPerson) {
    const checked = { shouldDirty: true, shouldValidate: true };
    // A place that came with another recent person goes with them; one that was picked stays.
    const keepPlace = values[END_OF[party]] && !recent.some((other) => other.phone === phoneAt(party));
    form.setValue(`${party}Name`, name, checked);
    form.setValue(`${party}Phone`, formatPhone(phone), checked);
    if (!keepPlace && isInsideArea(campus, spot))
      form.setValue(END_OF[party], { ...spot, locationId: null }, checked);
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('end.recent')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.people}
    >
      {people.slice(0, MOST_SHOWN).map((person) => (
        <Touchable
          key={person.phone}
          aria-label={t('end.choose', { name: person.name })}
          onPress={() => choose(person)}
          style={styles.person}
        >
          <Avatar name={person.name} size={32} />
          <Text weight="medium" numberOfLines={1} style={styles.name}>
            {person.name}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  people: { gap: space.sm },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 5,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { maxWidth: 130 },
}));
