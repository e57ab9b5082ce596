import { MINUTE } from '@quadhop/contract';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/context/SessionContext';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useOptionalMe } from '@/hooks/useMe';
import type { Backend, Directory } from '@/services/backend';
import { noticeFailure } from '@/services/connection';

const directoryQuery = (backend: Backend) =>
  queryOptions({
    queryKey: ['listCampuses', 'withEtag'],
    queryFn: ({ client, queryKey }) =>
      backend.readDirectory(client.getQueryData<Directory>(queryKey)).catch(noticeFailure),
    structuralSharing: false,
    refetchOnWindowFocus: true,
    refetchInterval: MINUTE,
  });

/** For a screen that leads to the picker. */
export function usePrefetchDirectory(): void {
  const { backend } = useSession();
  const queries = useQueryClient();
  const shown = useAfterPaint();
  useEffect(() => {
    if (shown) void queries.prefetchQuery(directoryQuery(backend));
  }, [shown, queries, backend]);
}

/** The copy on the device shows at once. Asking whether it is still current costs an empty answer. */
export function useDirectory() {
  const { backend } = useSession();
  const query = useQuery(directoryQuery(backend));

  // A waitlist ends when its campus opens, which is how that news arrives live.
  const waitlists = useOptionalMe()?.waitlistCampusIds.length;
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [waitlists, refetch]);
  return query;
}
