import { expect, onTestFinished, test } from 'vitest';
import { enqueue } from '../../mobile/backend/src/jobs/enqueue';
import { sql } from '../../mobile/backend/src/models';
import { key } from '../support';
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
