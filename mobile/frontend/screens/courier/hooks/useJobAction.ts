import type { JobView } from '@quadhop/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useKeyedMutation } from '@/hooks/useApiMutation';
import { haptics } from '@/services/haptics';
import { showJob } from '@/services/jobs/cache';

/** A write that needs a connection and answers with the job. */
export function useJobAction(
  name: 'acceptJob' | 'reportNobodyThere',
  handlers: { onSuccess?(job: JobView): void; onError(error: Error, id: string): void },
) {
  const queries = useQueryClient();
  return useKeyedMutation(name, {
    onSuccess(job) {
      haptics.success();
      showJob(queries, job);
      handlers.onSuccess?.(job);
    },
    onError(error, { id }) {
      haptics.error();
      handlers.onError(error, id);
    },
  });
}
