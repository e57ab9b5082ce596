import { HOUR, MINUTE } from '@quadhop/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { query } from '../../../dev/database';
import { runtime } from '../../../mobile/backend/src/runtime';
import { admin, deliver, makePair, orderAt, pickUp, placeOrder } from '../../support';
import { answerCost, answerTo, cancel, changeTip, openReports, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

test.each(['error_before', 'error_after', 'drop_before', 'drop_after', 'late'])(
  'after the provider’s %s a capture happens once, and is not taken for a debt',
  async (fault) => {
    const { orderer, courier } = await makePair(server);
    server.sandbox.faults.next('capture', fault);
    const order = await orderAt('delivered', orderer, courier);
    await server.drain();
    await wait(server, MINUTE);
    expect(server.sandbox.ledger.order(order.id)).toMatchObject({
      captured: 400,
      openHolds: 0,
      paidOut: 320,
    });
    expect((await orderer.call('getMe')).debts).toEqual([]);
  },
);

test('an order’s operations wait behind one with no answer, and its payout does not', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  await pickUp(courier, order, { itemCostActualCents: 700 });
  await answerCost(orderer, order, 700);
  const before = server.sandbox.ledger.operations().length;
  server.sandbox.faults.next('capture', 'error_before', 4);
  await deliver(courier, order);
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 0, paidOut: 1020 });
  await expect(admin('orders', 'refund', order.id)).rejects.toThrow('still being confirmed');

  for (let tries = 0; tries < 4; tries++) await wait(server, MINUTE);
  expect(server.sandbox.ledger.operations().slice(before)).toMatchObject([
    { request: { kind: 'payout' } },
    { request: { kind: 'capture', amountCents: 400 } },
    { request: { kind: 'capture', amountCents: 700 } },
  ]);
});

test('a refund or release that fails is asked for again under a new key', async () => {
  const { orderer, courier } = await makePair(server);
  for (const kind of ['refund', 'release']) server.sandbox.faults.next(kind, 'decline');
  await changeTip(orderer, await orderAt('delivered', orderer, courier, { tipCents: 300 }), 0);
  await cancel(orderer, await placeOrder(orderer), 0);
  await server.drain();
  expect(server.sandbox.ledger.customer(orderer.id)).toMatchObject({ refunded: 0, openHolds: 1 });

  await wait(server, HOUR);
  expect(server.sandbox.ledger.customer(orderer.id)).toMatchObject({ refunded: 300, openHolds: 0 });
});

test('a long outage tells the operator once for each payment, even one with no order, until it is over', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier);
  const stuck = async () =>
    (await openReports())
      .filter(({ kind }) => kind === 'payment_stuck')
      .toSorted((a, b) => a.amountCents - b.amountCents);
  server.sandbox.faults.next('any', 'error_before', Infinity);
  await deliver(courier, order);
  expect(await answerTo(placeOrder(orderer, { tipCents: 100 }))).toBe('payment_pending');

  for (let tries = 0; tries < 24; tries++) await wait(server, 6 * MINUTE);
  expect(await stuck()).toMatchObject([
    { amountCents: 320, orderId: order.id, person: courier.email },
    { amountCents: 400, orderId: order.id, person: orderer.email },
    { amountCents: 500, orderId: null, person: orderer.email },
  ]);

  server.sandbox.faults.clear();
  await wait(server, 6 * MINUTE);
  expect(server.sandbox.ledger.customer(orderer.id)).toMatchObject({ captured: 400, openHolds: 0 });
  expect(server.sandbox.ledger.customer(courier.id).paidOut).toBe(320);
  expect(await stuck()).toEqual([]);
});

test('no transaction is open while the provider is asked', async () => {
  const { orderer, courier } = await makePair(server);
  const { payments } = runtime();
  const { perform } = payments;
  const openDuring = {};
  const watched = vi.spyOn(payments, 'perform').mockImplementation(async (key, request) => {
    const open = await query(
      server.database.url,
      `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'`,
    );
    openDuring[request.kind] = (openDuring[request.kind] ?? 0) + open.length;
    return perform(key, request);
  });
  onTestFinished(() => watched.mockRestore());

  await changeTip(orderer, await orderAt('delivered', orderer, courier, { tipCents: 300 }), 0);
  await cancel(orderer, await placeOrder(orderer), 0);
  await server.drain();
  expect(openDuring).toEqual({ authorize: 0, capture: 0, refund: 0, release: 0, payout: 0 });
});
