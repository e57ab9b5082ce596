import { setTimeout } from 'node:timers/promises';
import { isRefusal } from '@quadhop/contract';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { connect, sql } from '../../mobile/backend/src/models';
import { buildRelease } from '../release/builtServer';
import {
  accept,
  apiClient,
  listen,
  makeCourier,
  makePair,
  orderAt,
  orderRequest,
  placeOrder,
  startSurroundings,
} from '../support';
import { answerTo, mailSubjects, sendMessage, times } from '../support/steps';

let release, around, models;
const processes = [];

beforeAll(async () => {
  release = buildRelease();
  around = await startSurroundings();
  models = connect(around.database.url);
});

const startMissing = () =>
  times(2, async (index) => {
    processes[index] ??= await release.serve({ ...around.environment, PGAPPNAME: 'under-test' });
  });

async function kill(index) {
  const running = processes[index];
  processes[index] = undefined;
  running?.child.kill('SIGKILL');
  await running?.ended;
}

beforeEach(async () => void (await startMissing()));
afterEach(() => around.sandbox.faults.clear());
afterAll(async () => {
  await times(2, kill);
  release?.remove();
  await models?.close();
  await around?.close();
});

const first = () => ({ url: processes[0].url, sandbox: around.sandbox });

/** The same person, talking to this process. */
const via = (index, person) => ({ ...person, call: apiClient(processes[index % 2].url, person.token) });

/** These processes keep their own clocks, so the payments are made older instead, and the minute's sweep is called early. */
async function sweepAfter(interval) {
  await sql(
    'UPDATE payment_operations SET created_at = created_at - $1::interval, due_at = due_at - $1::interval',
    interval,
  );
  await sql(`SELECT 1 FROM graphile_worker.add_job('sweep')`);
}

test('of ten couriers on two processes, one wins the order', async () => {
  const { campus, orderer } = await makePair(first());
  const couriers = await times(10, async (index) => via(index, await makeCourier(first(), campus)));
  for (const order of await times(3, () => placeOrder(orderer))) {
    const answers = await Promise.all(couriers.map((courier) => answerTo(accept(courier, order))));
    expect(answers.toSorted()).toEqual([...Array(9).fill('already_taken'), 'ok']);
  }
});

test('a courier who accepts ten orders through both processes holds three', async () => {
  const { orderer, courier } = await makePair(first());
  const orders = await times(10, () => placeOrder(orderer));
  const answers = await Promise.all(
    orders.map((order, index) => answerTo(accept(via(index, courier), order))),
  );
  expect(answers.toSorted()).toEqual([...Array(7).fill('at_capacity'), 'ok', 'ok', 'ok']);
  expect(await courier.call('listMyJobs')).toHaveLength(3);
});

test('a checkout sent to both processes makes one order and one hold', async () => {
  const { orderer } = await makePair(first());
  const request = await orderRequest(orderer);
  const orders = await times(6, (index) => via(index, orderer).call('createOrder', request));
  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  expect(around.sandbox.ledger.customer(orderer.id)).toMatchObject({ held: 400, openHolds: 1 });
});

test('jobs, chat and a sign-out on one process reach a socket on the other', async () => {
  const { orderer, courier } = await makePair(first());
  const live = await listen(processes[1].url, courier.token);
  const order = await orderAt('accepted', orderer, courier);
  await sendMessage(orderer, order, '語'.repeat(1000));

  await expect.poll(() => live.heard('message:new')).toMatchObject([{ body: '語'.repeat(1000) }]);
  expect(live.heard('job:listed')).toMatchObject([{ id: order.id, payoutCents: 320 }]);
  expect(live.heard('job:unlisted')).toEqual([{ id: order.id }]);
  await courier.call('signOut');
  await expect.poll(() => live.socket.connected).toBe(false);
});

test('after a kill mid-checkout, a retry uses the same hold, and an abandoned hold is released', async () => {
  const { orderer: returning, courier: leaving } = await makePair(first());
  const request = await orderRequest(returning);
  const ledger = ({ id }) => around.sandbox.ledger.customer(id);
  around.sandbox.faults.next('authorize', 'hang_after', 2);
  const lost = Promise.allSettled([returning, leaving].map((person) => person.call('createOrder', request)));
  await expect.poll(() => ledger(returning).held + ledger(leaving).held).toBe(800);

  await kill(0);

  expect(await lost).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(await via(1, returning).call('createOrder', request)).toMatchObject({ status: 'open' });
  await sweepAfter('15 minutes');
  await expect.poll(() => ledger(leaving)).toMatchObject({ held: 400, openHolds: 0 });
  expect(ledger(returning)).toMatchObject({ held: 400, openHolds: 1 });
  expect((await via(1, leaving).call('listOrders', { scope: 'active' })).items).toEqual([]);
});

test('after a kill mid-payout, the other processes finish it, and nobody is paid or charged twice', async () => {
  await kill(1);
  const { orderer, courier } = await makePair(first());
  for (const kind of ['capture', 'payout']) around.sandbox.faults.next(kind, 'hang_after');
  const order = await orderAt('delivered', orderer, courier);
  const ledger = () => around.sandbox.ledger.order(order.id);
  const payouts = async () => (await via(1, courier).call('listPayouts')).items;
  await expect.poll(ledger).toMatchObject({ captured: 400, paidOut: 320 });

  await kill(0);
  expect(await sql('SELECT status FROM payouts WHERE order_id = $1', order.id)).toEqual([
    { status: 'pending' },
  ]);
  await startMissing();
  await sweepAfter('1 minute');

  await expect.poll(payouts).toMatchObject([{ status: 'sent' }]);
  expect(ledger()).toMatchObject({ captured: 400, paidOut: 320 });
  expect((await via(1, orderer).call('getMe')).debts).toEqual([]);
});

test('with the database’s connections cut again and again, every delivery settles once and events flow again', async () => {
  const cutConnections = () =>
    sql(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'under-test'`,
    );
  const cuts = [];
  let calls = 0;
  /** Repeats a call that met a server error, as the app does, taking turns between the processes. */
  const patient = (person) => ({
    ...person,
    async call(name, args) {
      if (++calls % 15 === 0) cuts.push(cutConnections());
      for (let tries = 1; ; tries++) {
        try {
          return await via(calls + tries, person).call(name, args);
        } catch (error) {
          if (tries === 20 || !isRefusal(error, 'internal', 'unavailable')) throw error;
          await setTimeout(50);
        }
      }
    },
  });
  const pairs = await times(8, () => makePair(first()));

  const orders = await Promise.all(
    pairs.map(({ orderer, courier }) => orderAt('delivered', patient(orderer), patient(courier))),
  );

  expect((await Promise.all(cuts)).flat().length).toBeGreaterThan(10);
  await sweepAfter('1 minute');
  const { ledger } = around.sandbox;
  for (const [index, { orderer }] of pairs.entries()) {
    await expect.poll(() => ledger.order(orders[index].id)).toMatchObject({ captured: 400, paidOut: 320 });
    expect(ledger.customer(orderer.id)).toMatchObject({ held: 400, openHolds: 0 });
  }
  for (const [from, to] of [
    [0, 1],
    [1, 0],
  ]) {
    const live = await listen(processes[to].url, pairs[0].orderer.token);
    const change = () => via(from, pairs[0].orderer).call('removeCard');
    await expect
      .poll(() => change().then(() => live.heard('account:changed')), { interval: 250 })
      .not.toEqual([]);
  }
});

test('with SMTP down, sign-up and deliveries go on, and their mail follows once', async () => {
  const { orderer, courier } = await makePair(first());
  const newcomer = { email: 'ana@example.edu', name: 'Ana Silva', phone: '2025550143', acceptTerms: true };
  const started = new Date();
  const refused = () =>
    sql('SELECT id FROM graphile_worker.jobs WHERE created_at >= $1 AND last_error IS NOT NULL', started);
  around.inbox.refuseMail(true);

  await apiClient(processes[1].url)('signUp', newcomer);
  const order = await orderAt('delivered', orderer, courier);
  await expect.poll(async () => (await refused()).length).toBeGreaterThanOrEqual(2);
  await expect
    .poll(() => around.sandbox.ledger.order(order.id))
    .toMatchObject({ captured: 400, paidOut: 320 });

  around.inbox.refuseMail(false);
  await expect.poll(refused, { timeout: 30_000 }).toEqual([]);
  expect(mailSubjects(around, newcomer)).toHaveLength(1);
  await expect.poll(() => mailSubjects(around, courier)).toEqual(['We sent you $3.20']);
});
