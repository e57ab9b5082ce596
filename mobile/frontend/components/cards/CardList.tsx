import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Pull to refresh; the spinner stays until the promise settles. */
  onRefresh(): Promise<unknown>;
}

const Gap = () => <View style={styles.gap} />;

/** A recycling list for a `Screen` that doesn't scroll, spaced like one that does. */
export function CardList<Item>({ onRefresh, ...list }: CardListProps<Item>) {
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  }

  return (
    <FlashList
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={{ disabled: true }}
      // Offline, a refetch waits for as long as the connection does.
      refreshing={refreshing && online}
      onRefresh={refresh}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { paddingBottom: space.md },
  gap: { height: space.md },
});
