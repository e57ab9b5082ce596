import { DAY, hasPassed, isRefusal, MINUTE, WINDOWS, type EndpointName } from '@quadhop/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  QueryClient,
  type InfiniteData,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import {
  experimental_createQueryPersister as createQueryPersister,
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import { Unreachable } from './backend';
import { storageArea, type StorageArea } from './storage';

/** Raise `buster` when a kept answer changes shape. */
const KEEPING = { buster: '1', maxAge: WINDOWS.session };

/** What the app opens with. It is read in one piece at every start, so it stays small. */
const KEPT: EndpointName[] = ['getMe', 'listOrders', 'listMyJobs', 'listLocations'];
const KEPT_FOR_A_DAY: EndpointName[] = ['getOrder', 'getJob', 'listEndedJobs', 'getEarningTotals'];
const ALL_KEPT = [...KEPT, ...KEPT_FOR_A_DAY];

/** Large lists that seldom change. Each is stored by itself, and read when a screen first needs it. */
const CATALOGS = ['listCampuses', 'listPlaces'] as const satisfies EndpointName[];

const isAmong = (names: EndpointName[], query: Query) => names.some((name) => name === query.queryKey[0]);

export const isCatalog = (query: Query): boolean => isAmong(CATALOGS, query);

/** The library saves after every fetch. Writing an unchanged megabyte again would hold up the screen. */
function catalogPersister(area: StorageArea) {
  let saved: unknown;
  return createQueryPersister<PersistedQuery>({
    ...KEEPING,
    prefix: 'catalog',
    serialize: (query) => query,
    deserialize: (query) => query,
    storage: {
      getItem: async (key) => JSON.parse((await area.getItem(key)) ?? 'null'),
      removeItem: area.removeItem,
      async setItem(key, query) {
        if (query.state.data !== saved) await area.setItem(key, JSON.stringify(query));
        saved = query.state.data;
      },
    },
  });
}

function keepCatalog(queries: QueryClient, name: (typeof CATALOGS)[number], storage: StorageArea) {
  queries.setQueryDefaults([name], {
    persister: catalogPersister(storage).persisterFn,
    refetchInterval: false,
    refetchOnWindowFocus: false,
    refetchOnMount: ({ state }) => hasPassed(state.dataUpdatedAt + MINUTE, Date.now()) || state.isInvalidated,
  });
}

export function createQueryClient(): QueryClient {
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        // Live events can be lost.
        refetchInterval: MINUTE,
        retry: (failures, error) =>
          failures < 2 && (error instanceof Unreachable || isRefusal(error, 'internal', 'unavailable')),
      },
      // By default a write made offline would wait, and be sent later unasked.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  keepCatalog(queries, 'listCampuses', storageArea('directory'));
  return queries;
}

const shouldKeep = (query: Query) =>
  query.state.data !== undefined &&
  (isAmong(KEPT, query) ||
    (isAmong(KEPT_FOR_A_DAY, query) && !hasPassed(query.state.dataUpdatedAt + DAY, Date.now())));

/** The library's own subscription saves everything whenever any query so much as starts to fetch. */
const changesKept = (event: QueryCacheNotifyEvent) =>
  (event.type === 'removed' ||
    (event.type === 'updated' && ['success', 'setState'].includes(event.action.type))) &&
  isAmong(ALL_KEPT, event.query);

function firstPage(data: unknown) {
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Keeps each query's last good answer, even if a later refetch failed. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    state: {
      ...state,
      data: query.queryKey.includes('pages') ? firstPage(state.data) : state.data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** A query client that starts with what `storage` holds, and saves there until `stop`. */
export async function openAccountCache(storage: StorageArea) {
  const queries = createQueryClient();
  keepCatalog(queries, 'listPlaces', storage);
  for (const name of ALL_KEPT) queries.setQueryDefaults([name], { gcTime: Infinity });

  const options = {
    ...KEEPING,
    queryClient: queries,
    persister: createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 250, serialize }),
    dehydrateOptions: { shouldDehydrateQuery: shouldKeep },
  };
  // A cache that cannot be read is discarded, and fills again from the server.
  await persistQueryClientRestore(options).catch(() => undefined);
  const stop = queries.getQueryCache().subscribe((event) => {
    if (changesKept(event)) void persistQueryClientSave(options);
  });
  return { queries, stop };
}
