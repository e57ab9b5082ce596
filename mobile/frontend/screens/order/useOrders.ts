import { usePagedQuery } from '@/hooks/useApiQuery';
import { queryState } from '@/services/queryState';

export function useOrders() {
  const active = usePagedQuery('listOrders', { scope: 'active' });
  const past = usePagedQuery('listOrders', { scope: 'past' });
  return {
    // The two lists refetch apart, so for a moment both may hold an order that has just ended.
    active: active.items.filter(({ id }) => !past.items.some((ended) => ended.id === id)),
    past: past.items,
    none: active.items.length + past.items.length === 0,
    /** For `StateView`, until both lists have come. */
    state: queryState(active.data ? past : active),
    loadMore: past.loadMore,
    refetch: () => Promise.all([active.refetch(), past.refetch()]),
  };
}
