import { MINUTE } from '@quadhop/contract';
import { sql } from '../models';

/** Well past the gateways' time-outs, which bound how long a job can run. */
const ABANDONED_AFTER = 2 * MINUTE;

/**
 * Frees the jobs of a process that was killed, which the queue would keep locked for four hours.
 * `locked_by` names a whole process. If that one was only slow, the jobs that it holds may run twice.
 */
export async function unlockAbandonedJobs(): Promise<void> {
  await sql(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at <= $1 HAVING count(*) > 0`,
    new Date(Date.now() - ABANDONED_AFTER),
  );
}
