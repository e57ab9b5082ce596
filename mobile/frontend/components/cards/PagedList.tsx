import type { ComponentProps, ReactElement } from 'react';
import { StateView, type EmptyState } from '@/components/ui';
import { queryState } from '@/services/queryState';
import { CardList } from './CardList';

interface PagedListProps<Item> {
  query: Parameters<typeof queryState>[0] & { items: Item[]; loadMore(): void; isFetchingNextPage: boolean };
  empty: ComponentProps<typeof EmptyState>;
  renderItem(item: Item): ReactElement;
}

/** The cards of a paged query, with its states. It fills a screen that does not scroll. */
export function PagedList<Item extends { id: string }>({ query, empty, renderItem }: PagedListProps<Item>) {
  return (
    <CardList
      data={query.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      onRefresh={async () => query.refetch()}
      onEndReached={query.loadMore}
      ListEmptyComponent={<StateView {...queryState(query)} empty={empty} />}
      ListFooterComponent={<StateView loading={query.isFetchingNextPage} />}
    />
  );
}
