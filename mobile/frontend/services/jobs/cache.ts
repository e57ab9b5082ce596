import { isHeld, type JobView } from '@quadhop/contract';
import type { QueryClient } from '@tanstack/react-query';
import { queryKey, refreshQueries } from '../queryKeys';

function changeHeldJobs(queries: QueryClient, change: (jobs: JobView[]) => JobView[]) {
  queries.setQueryData(queryKey('listMyJobs'), (jobs = []) => change(jobs));
  // A read that began before the write would undo it.
  for (const name of ['listMyJobs', 'listEndedJobs'] as const) {
    void refreshQueries(queries, { queryKey: queryKey(name) });
  }
}

export const dropJob = (queries: QueryClient, id: string): void =>
  changeHeldJobs(queries, (jobs) => jobs.filter((job) => job.id !== id));

/** Takes a write's answer as the truth, since the signal may be gone before a refetch. */
export function showJob(queries: QueryClient, job: JobView): void {
  queries.setQueryData(queryKey('getJob', { id: job.id }), job);
  if (!isHeld(job.status)) return dropJob(queries, job.id);
  changeHeldJobs(queries, (jobs) =>
    jobs.some(({ id }) => id === job.id)
      ? jobs.map((held) => (held.id === job.id ? job : held))
      : [...jobs, job],
  );
}

/** Names, phones and rooms are the courier's to see only while they hold the job. */
export function forgetOtherJobs(queries: QueryClient, held: JobView[]): void {
  for (const [key, job] of queries.getQueriesData<JobView>({
    queryKey: queryKey('getJob'),
    type: 'inactive',
  })) {
    if (job && isHeld(job.status) && !held.some(({ id }) => id === job.id))
      queries.removeQueries({ queryKey: key });
  }
}
