import type { FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Pull to refresh; the spinner stays until the promise settles. */
  onRefresh(): Promise<unknown>;
}

const Gap = () => <View style={styles.gap} />;

/** A recycling list for a `Screen` that doesn't scroll, spaced like one that does. */
export function CardList<Item>({ onRefresh, ...list }: CardListProps<Item>) {
  const pull = usePullToRefresh(onRefresh);
  return (
    <List
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={{ disabled: true }}
      // Otherwise the list takes the first tap on any sheet opened from it, to close the keyboard.
      keyboardShouldPersistTaps="handled"
      {...pull}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { paddingBottom: space.md },
  gap: { height: space.md },
});
