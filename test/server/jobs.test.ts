import { MINUTE } from '@quadhop/contract';
import { expect, onTestFinished, test } from 'vitest';
import { enqueue } from '../../mobile/backend/src/jobs/enqueue';
import { sql } from '../../mobile/backend/src/models';
import { key } from '../support';
import { mailSubjects, stopClock, wait } from '../support/steps';
import { useServer } from '../support/useServer';

const server = useServer();

test('a worker stops only once its finished jobs are off the queue, however slow the database', async () => {
  await sql(
    `CREATE FUNCTION linger() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(0.3); RETURN OLD; END'`,
  );
  onTestFinished(async () => void (await sql('DROP FUNCTION linger CASCADE')));
  await sql(
    'CREATE TRIGGER linger BEFORE DELETE ON graphile_worker._private_jobs FOR EACH ROW EXECUTE FUNCTION linger()',
  );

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
