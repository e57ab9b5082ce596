import type { Args, EndpointName, Output, Page } from '@quadhop/contract';
import type { DataTag, InfiniteData, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

export type PagedName = { [N in EndpointName]: Output<N> extends Page<unknown> ? N : never }[EndpointName];

/** Where an endpoint's answer is cached. As a filter it matches every query with at least these arguments. */
export const queryKey = <N extends EndpointName>(name: N, args?: Partial<Args<N>>) =>
  [name, args ?? {}] as QueryKey as DataTag<QueryKey, Output<N>>;

export const pagesKey = <N extends PagedName>(name: N, args?: Partial<Args<N>>) =>
  [...queryKey(name, args), 'pages'] as QueryKey as DataTag<QueryKey, InfiniteData<Output<N>>>;

/** Invalidating alone would let a first load, begun before the change, pass as fresh. */
export async function refreshQueries(queries: QueryClient, filters: QueryFilters): Promise<void> {
  await queries.cancelQueries({ ...filters, type: 'active' });
  await queries.invalidateQueries(filters);
}
