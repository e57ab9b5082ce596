import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { rmSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { watch } from '../test/release/builtServer';
import { apiClient, makeUser, startTestServer } from '../test/support';
import { createDatabase } from '../test/support/database';
import { query } from './database';
import { TEST_PASSWORD, testLogins } from './seed/logins';
import { listen } from './web/listen';

// Below the range from which the system hands out free ports to the other tests.
const port = randomInt(20_000, 30_000);
const apiUrl = `http://127.0.0.1:${port + 1}`;

function runDev(DATABASE_URL, ...options) {
  const args = ['run', '--silent', 'dev', '--', '--port', String(port), ...options];
  const dev = watch(spawn('npm', args, { env: { ...process.env, DATABASE_URL } }));
  function stop() {
    dev.child.kill('SIGINT');
    return dev.ended;
  }
  onTestFinished(stop);
  return { ...dev, stop };
}

async function startAsCourier(databaseUrl) {
  const dev = runDev(databaseUrl);
  await expect.poll(dev.output, { timeout: 120_000 }).toContain(apiUrl);
  const { token } = await apiClient(apiUrl)('signIn', {
    email: testLogins.jordan.email,
    password: TEST_PASSWORD,
  });
  return { ...dev, call: apiClient(apiUrl, token) };
}

test(
  'it creates and seeds its database once, and stops everything on Ctrl-C',
  { timeout: 300_000 },
  async () => {
    const database = await createDatabase();
    await database.drop();
    onTestFinished(database.drop);
    onTestFinished(() => rmSync(new URL(`.state/${database.name}.jsonl`, import.meta.url), { force: true }));

    const first = await startAsCourier(database.url);
    const jobs = await first.call('listOpenJobs');
    expect(new Set(jobs.items.map(({ type }) => type)).size).toBe(5);
    expect((await first.call('listPayouts')).items).toMatchObject(Array(3).fill({ status: 'sent' }));
    expect(await first.call('listCampuses')).toHaveLength(101);
    await first.stop();

    // It could not take the same ports if anything were still running.
    const second = await startAsCourier(database.url);
    expect(await second.call('listOpenJobs')).toEqual(jobs);
  },
);

test('with no database it says in two lines what to do', async () => {
  const vacant = await listen(() => undefined);
  await vacant.close();

  const { code, output } = await runDev(`postgres://ana:hunter2@127.0.0.1:${vacant.port}/quadhop`).ended;

  expect(code).toBe(1);
  expect(output).toMatch(/^Cannot use PostgreSQL at 127\.0\.0\.1.*\nStart it, or set DATABASE_URL.*\n$/);
  expect(output).not.toContain('hunter2');
});

test('it refuses a database with real users, even when told to reset', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { email } = await makeUser(server, null);

  const { code, output } = await runDev(server.database.url, '--reset').ended;

  expect(code).toBe(1);
  expect(output).toContain('holds real users');
  expect(await query(server.database.url, 'SELECT email FROM users')).toEqual([{ email }]);
});
