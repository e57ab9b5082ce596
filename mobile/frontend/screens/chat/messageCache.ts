import type { MessageView } from '@quadhop/contract';
import type { QueryClient } from '@tanstack/react-query';
import { pagesKey, refreshQueries } from '@/services/queryKeys';

export const chatArgs = (orderId: string) => ({ id: orderId, limit: 100 });

/** The sender hears of a message twice, by its reply and by the socket. It is listed once. */
export function addMessage(queries: QueryClient, message: MessageView): void {
  const queryKey = pagesKey('listMessages', chatArgs(message.orderId));
  queries.setQueryData(queryKey, (data) => {
    const [newest, ...older] = data?.pages ?? [];
    if (!data || !newest || data.pages.some(({ items }) => items.some(({ id }) => id === message.id)))
      return data;
    return { ...data, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] };
  });
  // A fetch under way began before this message, and would drop it.
  if (queries.isFetching({ queryKey })) void refreshQueries(queries, { queryKey });
}

/** Otherwise the next visit would refetch every page before it showed anything new. */
export function forgetOlderPages(queries: QueryClient, orderId: string): void {
  queries.setQueryData(
    pagesKey('listMessages', chatArgs(orderId)),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
