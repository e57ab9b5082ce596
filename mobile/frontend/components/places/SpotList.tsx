import type { PlaceKind } from '@quadhop/contract';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/cards';
import { SearchField } from '@/components/forms';
import { Column, IconCircle, List, StateView, Text } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { queryState } from '@/services/queryState';
import { searchPlaces } from './searchPlaces';
import { spotLabel } from './spot';
import { useSpotChoices, type SpotChoice, type SpotKind } from './useSpotChoices';

interface SpotListProps {
  kind: SpotKind;
  prefer?: PlaceKind;
  typed: string;
  onType(text: string): void;
  onChoose(choice: SpotChoice): void;
  onPin?: () => void;
}

const textOf = ({ title, subtitle = '' }: SpotChoice) => `${title} ${subtitle}`;

function search(choices: SpotChoice[], typed: string): SpotChoice[] {
  const { found, room } = searchPlaces(choices, textOf, typed);
  if (!room) return found;
  return found
    .filter(({ spot }) => !spot.detail && !spot.locationId)
    .map((choice) => {
      const spot = { ...choice.spot, detail: room };
      return { ...choice, title: spotLabel(spot), spot };
    });
}

export function SpotList({ kind, prefer, typed, onType, onChoose, onPin }: SpotListProps) {
  const { t } = useTranslation('request');
  const { choices, placesQuery } = useSpotChoices(kind, prefer);
  const query = useDeferredValue(typed.trim());
  const found = useMemo(() => search(choices, query), [choices, query]);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('spot.search')} value={typed} onChangeText={onType} />
      </View>
      <List
        // Each search starts at its best match, however far the last one was scrolled.
        key={query}
        data={found}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          onPin && (
            <View style={styles.row}>
              <ListRow
                leading={<IconCircle gradient icon="map" size={sizes.target} />}
                lines={1}
                title={t('spot.dropPin')}
                subtitle={query ? t('spot.dropPinFor', { name: query }) : t('spot.dropPinHint')}
                aria-label={t('spot.dropPin')}
                onPress={onPin}
              />
            </View>
          )
        }
        renderItem={({ item, index }) => (
          <Column gap="sm" style={styles.row}>
            {item.section !== found[index - 1]?.section && (
              <Text
                variant="caption"
                weight="semibold"
                color="muted"
                role="heading"
                aria-level={3}
                style={styles.section}
              >
                {t(`spot.section.${item.section}`)}
              </Text>
            )}
            <ListRow
              icon={item.icon}
              lines={2}
              title={item.title}
              subtitle={item.subtitle}
              chevron={false}
              onPress={() => onChoose(item)}
            />
          </Column>
        )}
        ListFooterComponent={
          <StateView
            {...queryState(placesQuery)}
            empty={
              found.length === 0 && {
                icon: 'search',
                title: t(query ? 'spot.noMatch' : 'spot.noPlaces'),
                message: t(onPin ? 'spot.noMatchPin' : 'spot.noMatchHint'),
              }
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  row: { paddingVertical: space.xs },
  section: { paddingTop: space.sm },
});
