import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { query, urlOf } from '../../dev/database';
import { listen } from '../../dev/web/listen';
import { connect, sql } from '../../mobile/backend/src/models';
import { apiClient, deliver, makePair, orderAt, orderRequest, startSurroundings } from '../support';
import { createDatabase } from '../support/database';
import { buildRelease } from './builtServer';

let release, around, models;

beforeAll(async () => {
  release = buildRelease();
  around = await startSurroundings();
  models = connect(around.database.url);
});

afterAll(async () => {
  release?.remove();
  await models?.close();
  await around?.close();
});

async function serve(settings = {}) {
  const server = await release.serve({ ...around.environment, ...settings });
  onTestFinished(async () => {
    server.child.kill('SIGTERM');
    await server.ended;
  });
  return { ...server, sandbox: around.sandbox };
}

async function askToStop(server) {
  server.child.kill('SIGTERM');
  await expect.poll(server.output).toContain('Finishing');
}

const statusOf = async (server, path) => (await fetch(server.url + path)).status;

test('every missing setting is named', async () => {
  const { code, output } = await release.launch('index', {}).ended;

  expect(code).toBe(1);
  const { HOST, PORT, LOG_LEVEL, ...required } = around.environment;
  for (const name of Object.keys(required)) expect(output).toContain(`${name} is not set`);
});

test('every weak setting is named, without its value', async () => {
  const weak = {
    SECRET_KEY: 'a'.repeat(40),
    PAYMENTS_KEY: 'changeme',
    PUBLIC_URL: 'http://quadhop.example',
    PAYMENTS_URL: 'http://pay.quadhop.example',
  };
  const { code, output } = await release.launch('index', { ...around.environment, ...weak }).ended;

  expect(code).toBe(1);
  for (const [name, value] of Object.entries(weak)) {
    expect(output).toContain(name);
    expect(output).not.toContain(value);
  }
});

test('the built operator command needs only DATABASE_URL', async () => {
  const { code, output } = await release.launch('admin', { DATABASE_URL: around.database.url }, 'migrate')
    .ended;
  expect({ code, output }).toEqual({ code: 0, output: expect.stringMatching(/Applied|up to date/) });
});

test('the built server mails a code, renders its pages and pays for a delivery', async () => {
  const server = await serve();
  const call = apiClient(server.url);
  const email = 'new-student@example.edu';
  await call('signUp', { email, name: 'Ana Silva', phone: '2025550143', acceptTerms: true });
  const [code] = (await around.inbox.waitFor(email, /\b\d{6}\b/)).match;
  expect((await call('verifyCode', { email, code })).me.name).toBe('Ana Silva');

  expect(await (await fetch(`${server.url}/privacy`)).text()).toContain(around.environment.OPERATOR_NAME);

  const { orderer, courier } = await makePair(server);
  const order = await orderAt('delivered', orderer, courier);
  await expect
    .poll(() => around.sandbox.ledger.order(order.id))
    .toMatchObject({ captured: 400, paidOut: 320 });
});

test('without its database the server is healthy but not ready, and then recovers', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const server = await serve({ DATABASE_URL: database.url });
  const allowConnections = (allow) =>
    query(urlOf('postgres'), `ALTER DATABASE ${database.name} ALLOW_CONNECTIONS ${allow}`);
  expect(await statusOf(server, '/ready')).toBe(200);

  await allowConnections(false);
  await query(
    urlOf('postgres'),
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${database.name}' AND usename = current_user`,
  );
  await expect.poll(() => statusOf(server, '/ready')).toBe(503);
  expect(await statusOf(server, '/health')).toBe(200);

  await allowConnections(true);
  await expect.poll(() => statusOf(server, '/ready')).toBe(200);
});

test('on SIGTERM a request under way is answered, and sockets are let go', async () => {
  const server = await serve();
  const { orderer, courier } = await makePair(server);
  const { socket } = await courier.listen();
  const body = JSON.stringify(await orderRequest(orderer));
  const checkout = request(`${server.url}/api/orders`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${orderer.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(checkout, 'continue');

  await askToStop(server);
  const [response] = await once(checkout.end(body), 'response');

  expect(await json(response)).toMatchObject({ status: 'open' });
  expect((await server.ended).code).toBe(0);
  await expect.poll(() => socket.connected).toBe(false);
});

test('on SIGTERM a job under way is finished', async () => {
  const gate = new EventEmitter();
  let opened = Promise.resolve([]);
  const slowProvider = await listen(async (incoming, outgoing) => {
    gate.emit('reached');
    await opened;
    const { method, headers } = incoming;
    const forward = (answer) => answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers));
    incoming.pipe(request(around.sandbox.url + incoming.url, { method, headers }, forward));
  });
  onTestFinished(slowProvider.close);
  const server = await serve({ PAYMENTS_URL: slowProvider.url });
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier);
  opened = once(gate, 'open');
  await Promise.all([once(gate, 'reached'), deliver(courier, order)]);

  await askToStop(server);
  gate.emit('open');

  expect((await server.ended).code).toBe(0);
  expect(
    await sql('SELECT task_identifier FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR attempts > 0'),
  ).toEqual([]);
  const { captured, paidOut } = around.sandbox.ledger.order(order.id);
  expect(captured + paidOut).toBeGreaterThan(0);
});
