import { setTimeout } from 'node:timers/promises';
import { runOnce } from 'graphile-worker';
import { startInbox } from '../../dev/inbox';
import { startSandbox } from '../../dev/payments';
import { createGateways } from '../../mobile/backend/src/gateways';
import { sweep } from '../../mobile/backend/src/jobs/sweep';
import { workerOptions } from '../../mobile/backend/src/jobs/worker';
import { createPool, sql } from '../../mobile/backend/src/models';
import { startApi, startServer } from '../../mobile/backend/src/server';
import { readSettings } from '../../mobile/backend/src/settings';
import { apiClient } from './client';
import { createDatabase } from './database';

const PAYMENTS_KEY = 'test-payments-key-0123456789';
export const OPERATOR_EMAIL = 'operator@quadhop.example';

/** A database, a sandbox and an inbox, with the settings that point a server at them. */
export async function startSurroundings() {
  const [database, sandbox, inbox] = await Promise.all([
    createDatabase(),
    startSandbox({ key: PAYMENTS_KEY }),
    startInbox(),
  ]);
  const environment = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'test-secret-key-0123456789-abcdefghij',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Quadhop <hello@quadhop.example>',
    PAYMENTS_URL: sandbox.url,
    PAYMENTS_KEY,
    OPERATOR_NAME: 'Quadhop Test Operator',
    OPERATOR_ADDRESS: '1 Test Quad, Testville',
    OPERATOR_EMAIL,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  };
  const close = () => Promise.all([sandbox.close(), inbox.close(), database.drop()]);
  return { database, sandbox, inbox, environment, close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * The real server inside this process, at most one at a time. Jobs wait for `drain`,
 * unless `liveJobs` also runs them as production does.
 */
export async function startTestServer({ liveJobs = false, environment = {} } = {}) {
  const around = await startSurroundings();
  const settings = readSettings({ ...around.environment, ...environment });
  const server = await (liveJobs ? startServer : startApi)(settings, createGateways(settings));
  const url = `http://127.0.0.1:${server.port}`;
  settings.PUBLIC_URL = url;
  const pgPool = createPool(settings.DATABASE_URL, 2);

  const jobsRemain = async () =>
    (
      await sql(
        'SELECT 1 FROM graphile_worker.jobs WHERE CASE WHEN locked_at IS NULL THEN run_at <= $1 AND attempts < max_attempts ELSE $2 END',
        new Date(),
        // With no worker of our own, a locked job is one whose process was killed.
        liveJobs,
      )
    ).length > 0;

  return {
    ...around,
    url,
    /** Signed out. */
    call: apiClient(url),
    /** Runs the minute's sweep, then every job that is due by this process's clock. */
    async drain() {
      await sweep();
      while (await jobsRemain()) {
        await runOnce({ ...workerOptions, pgPool });
        if (liveJobs) await setTimeout(20);
      }
    },
    async close() {
      await Promise.all([server.stop(), pgPool.end()]);
      await around.close();
    },
  };
}
