import type { Args, Call, EndpointName, Output, Page } from '@quadhop/contract';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useSession } from '@/context/SessionContext';
import { pagesKey, queryKey, refreshQueries, type PagedName } from '@/services/queryKeys';

/** `Call` for code that is generic over the endpoint, where the compiler cannot tell if `args` is optional. */
export const callWith = <N extends EndpointName>(call: Call, name: N, args: unknown) =>
  (call as (name: N, args: unknown) => Promise<Output<N>>)(name, args);

type ArgsThen<N extends EndpointName, Options> =
  Record<never, never> extends Args<N>
    ? [args?: Args<N>, options?: Options]
    : [args: Args<N>, options?: Options];

type QueryOptions<N extends EndpointName, Data> = Omit<
  UseQueryOptions<Output<N>, Error, Data>,
  'queryKey' | 'queryFn'
>;

export const apiQuery = <N extends EndpointName>(call: Call, name: N, args?: Args<N>) => ({
  queryKey: queryKey(name, args),
  queryFn: () => callWith(call, name, args),
});

type Rows<N extends PagedName> = Page<Output<N> extends Page<infer Row> ? Row : never>;

export const pagedQuery = <N extends PagedName>(call: Call, name: N, args?: Args<N>) =>
  infiniteQueryOptions({
    queryKey: pagesKey(name, args) as QueryKey,
    queryFn: ({ pageParam }) =>
      callWith(call, name, { ...(args as object), cursor: pageParam ?? undefined }) as Promise<Rows<N>>,
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next,
  });

export function useApiQuery<N extends EndpointName, Data = Output<N>>(
  name: N,
  ...[args, options]: ArgsThen<N, QueryOptions<N, Data>>
) {
  const { call } = useSession();
  return useQuery<Output<N>, Error, Data>({ ...apiQuery(call, name, args), ...options });
}

/** Adds `items`, the rows of every page so far, and `loadMore`, for a list's `onEndReached`. */
export function usePagedQuery<N extends PagedName>(
  name: N,
  ...[args, options]: ArgsThen<N, { enabled?: boolean; staleTime?: number; refetchInterval?: number | false }>
) {
  const { call } = useSession();
  // A screen is drawn again when any field that was read changes, so `isFetching` and the like are left unread.
  const { data, error, isPaused, refetch, isFetchingNextPage, hasNextPage, fetchNextPage } = useInfiniteQuery(
    { ...pagedQuery(call, name, args), ...options },
  );
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  return { data, error, isPaused, refetch, isFetchingNextPage, items, loadMore };
}

/** Gives a function that refetches an endpoint's queries: all of them, or those with these arguments. */
export function useRefresh() {
  const queries = useQueryClient();
  return useCallback(
    <N extends EndpointName>(name: N, args?: Partial<Args<N>>) =>
      void refreshQueries(queries, { queryKey: queryKey(name, args) }),
    [queries],
  );
}
