import { isHeld, isRefusal } from '@quadhop/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from '@/hooks/useApiQuery';
import { queryKey } from '@/services/queryKeys';

/** The order behind a chat, and the other person. A notification does not say which side one is on. */
export function useChatOrder(id: string) {
  const queries = useQueryClient();
  const held = queries.getQueryData(queryKey('listMyJobs'))?.find((job) => job.id === id);
  const knownJob = !!held || !!queries.getQueryData(queryKey('getJob', { id }));
  const placed = useApiQuery('getOrder', { id }, { enabled: !knownJob });
  const carried = useApiQuery(
    'getJob',
    { id },
    { enabled: knownJob || isRefusal(placed.error, 'not_found') },
  );
  const job = carried.data ?? held;
  const jobEnded = isRefusal(carried.error, 'job_ended', 'not_found') || (!!job && !isHeld(job.status));
  return job
    ? ({ role: 'courier', order: job, other: job.orderer, jobEnded } as const)
    : ({ role: 'orderer', order: placed.data, other: placed.data?.courier, jobEnded } as const);
}
