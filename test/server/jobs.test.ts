import { MINUTE } from '@quadhop/contract';
import { expect, onTestFinished, test } from 'vitest';
import { enqueue } from '../../mobile/backend/src/jobs/enqueue';
import { startWorker } from '../../mobile/backend/src/jobs/worker';
import { sql } from '../../mobile/backend/src/models';
import { key } from '../support';
import { mailSubjects, stopClock, wait } from '../support/steps';
import { useServer } from '../support/useServer';

const server = useServer();

const behave = async () => void (await sql('DROP FUNCTION IF EXISTS mishap CASCADE'));

/** Has the database do this whenever a finished job is taken off the queue. */
async function onCompletion(call) {
  await sql(
    `CREATE FUNCTION mishap() RETURNS trigger LANGUAGE plpgsql AS $$BEGIN PERFORM ${call}; RETURN OLD; END$$`,
  );
  onTestFinished(behave);
  await sql(
    'CREATE TRIGGER mishap BEFORE DELETE ON graphile_worker._private_jobs FOR EACH ROW EXECUTE FUNCTION mishap()',
  );
}

test('a worker stops only once its finished jobs are off the queue, however slow the database', async () => {
  await onCompletion('pg_sleep(0.3)');
  await enqueue('expireOrder', key());
  await server.drain();
  expect(await sql('SELECT id FROM graphile_worker.jobs')).toEqual([]);
});

test('a mail that a killed process had taken is sent after two minutes, and a newer one is left to its process', async () => {
  onTestFinished(stopClock());
  async function takenBy(pool, email) {
    await server.call('requestCode', { email });
    await sql(
      'UPDATE graphile_worker._private_jobs SET attempts = 1, locked_by = $1, locked_at = $2 WHERE locked_by IS NULL',
      pool,
      new Date(),
    );
    return () => mailSubjects(server, { email }).length;
  }

  const abandoned = await takenBy('pool-killed', 'ana@example.edu');
  await wait(server, 2 * MINUTE - 1);
  expect(abandoned()).toBe(0);

  const underWay = await takenBy('pool-living', 'ben@example.edu');
  await wait(server, 1);
  expect([abandoned(), underWay()]).toEqual([1, 0]);
});

test('a worker goes on after its connection is cut as it completes a job', async () => {
  await sql('CREATE SEQUENCE cuts');
  await onCompletion(`nextval('cuts'), pg_terminate_backend(pg_backend_pid())`);
  const worker = await startWorker(server.database.url);
  onTestFinished(worker.stop);
  const cuts = async () => Number((await sql(`SELECT pg_sequence_last_value('cuts') AS count`))[0].count);

  for (const count of [1, 2]) {
    await enqueue('expireOrder', key());
    await expect.poll(cuts).toBeGreaterThanOrEqual(count);
  }

  await behave();
  await enqueue('mailReport', key());
  await expect
    .poll(() => sql(`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'mailReport'`))
    .toEqual([]);
});
