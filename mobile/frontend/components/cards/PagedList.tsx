import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StateView, type EmptyState } from '@/components/ui';
import { space } from '@/constants/theme';
import { queryState } from '@/services/queryState';

interface PagedListProps<Item> {
  query: Parameters<typeof queryState>[0] & { items: Item[]; loadMore(): void; isFetchingNextPage: boolean };
  empty: ComponentProps<typeof EmptyState>;
  renderItem(item: Item): ReactElement;
}

const Gap = () => <View style={styles.gap} />;

/** The cards of a paged query, with its states. It fills a screen that does not scroll. */
export function PagedList<Item extends { id: string }>({ query, empty, renderItem }: PagedListProps<Item>) {
  return (
    <FlashList
      data={query.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={query.loadMore}
      // A row that arrives at the top should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={<StateView {...queryState(query)} empty={empty} />}
      ListFooterComponent={<StateView loading={query.isFetchingNextPage} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg }, gap: { height: space.md } });
