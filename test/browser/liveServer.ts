import { expect } from '@playwright/test';
import { run } from 'graphile-worker';
import { workerOptions } from '../../mobile/backend/src/jobs/worker';
import { createPool, sql } from '../../mobile/backend/src/models';
import { startTestServer, type TestServer } from '../support';

const CONCURRENCY = 4;

const RUNNING =
  'SELECT task_identifier, locked_at, last_error FROM graphile_worker.jobs WHERE locked_at IS NOT NULL';
const UNFINISHED = `${RUNNING} OR (run_at <= $1 AND attempts < max_attempts)`;

const untilNone = (jobs: () => Promise<unknown[]>) =>
  expect.poll(jobs, { intervals: [50], timeout: 60_000 }).toEqual([]);

/**
 * A test server that runs its jobs as they come. Only `drain` sweeps: the minute's timer would make up for
 * every minute that a test skips, and a month of sweeps keeps mail and payments waiting.
 */
export async function startLiveServer(): Promise<TestServer> {
  const server = await startTestServer();
  const pgPool = createPool(server.database.url, CONCURRENCY);
  const worker = await run({ ...workerOptions, pgPool, concurrency: CONCURRENCY, parsedCronItems: [] });
  return {
    ...server,
    async drain() {
      // After a jump of the clock, the sweep would take a running job for an abandoned one and run it again.
      await untilNone(() => sql(RUNNING));
      await untilNone(() => server.drain().then(() => sql(UNFINISHED, new Date())));
    },
    async close() {
      await worker.stop();
      await pgPool.end();
      await server.close();
    },
  };
}
