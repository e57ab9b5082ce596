import { WINDOWS } from '@quadhop/contract';
import { sql } from '../models';
import { sweepCodes } from '../services/accounts/codes';
import { sweepSessions } from '../services/accounts/sessions';
import { sweepBurdens } from '../services/accounts/standing';
import { sweepLingering } from '../services/deletion/lingering';
import { sweepContacts } from '../services/deletion/orders';
import { sweepPhotos } from '../services/photos/store';
import { sweepRateLimits } from '../services/rateLimit';
import type { TaskName } from './tasks';
import { unlockAbandonedJobs } from './unlock';

/** Work that has a timed job of its own is left to it for this long. */
const GRACE = 20_000;

const DUE: [task: TaskName, overdueBy: number, ids: string][] = [
  [
    'flagStalled',
    0,
    `SELECT id FROM orders WHERE status IN ('accepted', 'picked_up') AND NOT stalled AND stalls_at <= $3`,
  ],
  [
    'dropUnclaimedHold',
    WINDOWS.unclaimedHold,
    `SELECT id FROM payment_operations WHERE claim = 'open' AND created_at <= $3`,
  ],
  ['runDueOperations', GRACE, 'SELECT DISTINCT queue_id AS id FROM payment_operations WHERE due_at <= $3'],
  ['expireOrder', GRACE, `SELECT id FROM orders WHERE status = 'open' AND expires_at <= $3`],
  ['retryPayout', GRACE, `SELECT id FROM payouts WHERE status = 'failed' AND next_retry_at <= $3`],
];

const TIDYING = [
  sweepPhotos,
  sweepRateLimits,
  sweepCodes,
  sweepSessions,
  sweepBurdens,
  sweepLingering,
  sweepContacts,
];

/**
 * Runs every minute. It finds due work from the tables themselves, because a job
 * whose process was killed is unlocked only after minutes, and money should not wait that long.
 */
export async function sweep(): Promise<void> {
  await unlockAbandonedJobs();
  for (const [task, overdueBy, ids] of DUE) {
    await sql(
      `SELECT count(graphile_worker.add_job($1, json_build_object('id', due.id), run_at => $2, job_key => $1 || due.id))
       FROM (${ids}) due`,
      task,
      new Date(),
      new Date(Date.now() - overdueBy),
    );
  }
  for (const tidy of TIDYING) await tidy();
}
