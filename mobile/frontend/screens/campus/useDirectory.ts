import { MINUTE } from '@quadhop/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { useOptionalMe } from '@/hooks/useMe';
import type { Directory } from '@/services/backend';
import { buildIndex, type CollegeIndex } from '@/services/collegeSearch';
import { noticeFailure } from '@/services/connection';

/** The copy on the device shows at once. Asking whether it is still current costs an empty answer. */
export function useDirectory() {
  const { backend } = useSession();
  const query = useQuery({
    queryKey: ['listCampuses', 'withEtag'],
    queryFn: ({ client, queryKey }) =>
      backend.readDirectory(client.getQueryData<Directory>(queryKey)).catch(noticeFailure),
    structuralSharing: false,
    refetchOnWindowFocus: true,
    refetchInterval: MINUTE,
  });

  // A waitlist ends when its campus opens, which is how that news arrives live.
  const waitlists = useOptionalMe()?.waitlistCampusIds.length;
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [waitlists, refetch]);
  return query;
}

/** It outlives the screen, which is opened again after sign-up. */
let latest: { etag: string; index: Promise<CollegeIndex> } | undefined;

function indexOf({ etag, colleges }: Directory) {
  if (!latest || latest.etag !== etag) latest = { etag, index: buildIndex(colleges) };
  return latest.index;
}

/** Undefined until the first index is built. An older one serves while a newer one is being built. */
export function useCollegeIndex(directory: Directory | undefined): CollegeIndex | undefined {
  const [index, setIndex] = useState<CollegeIndex>();
  useEffect(() => {
    let wanted = true;
    if (directory) void indexOf(directory).then((built) => wanted && setIndex(built));
    return () => void (wanted = false);
  }, [directory]);
  return index;
}
