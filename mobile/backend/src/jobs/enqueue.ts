import { sql } from '../models';
import type { TaskName } from './tasks';

/**
 * Adds a job in the current transaction, so that it exists only if that commits.
 * A job carries a row's id and nothing else: personal data never waits in the queue.
 */
export async function enqueue(task: TaskName, id: string, runAt = new Date()): Promise<void> {
  await sql(
    'SELECT 1 FROM graphile_worker.add_job($1, $2::json, run_at => $3)',
    task,
    JSON.stringify({ id }),
    runAt,
  );
}
