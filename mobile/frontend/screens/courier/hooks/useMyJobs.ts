import { useMemo } from 'react';
import { useApiQuery, useRefresh } from '@/hooks/useApiQuery';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { useMe } from '@/hooks/useMe';
import { useStored } from '@/hooks/useStored';
import { MOVES, withMoves } from '@/services/jobs/moves';

/** The jobs held, with the moves that wait on this phone. `JobSync` keeps them fresh. */
export function useMyJobs({ refetchOnMount = false } = {}) {
  const enabled = useMe().courierStatus !== 'none';
  const query = useApiQuery('listMyJobs', {}, { enabled, refetchOnMount });
  const [moves] = useStored(MOVES);
  const { data } = query;
  const jobs = useMemo(() => moves && data?.map((job) => withMoves(job, moves)), [data, moves]);
  return { query, jobs };
}

export function useEndedJobs() {
  const refresh = useRefresh();
  // A claim that is repaid changes no order.
  useLiveEvent('earnings:changed', () => refresh('listEndedJobs'));
  return useApiQuery('listEndedJobs');
}
