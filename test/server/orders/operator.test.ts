import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MINUTE } from '@quadhop/contract';
import { expect, onTestFinished, test } from 'vitest';
import { Message } from '../../../mobile/backend/src/models';
import { admin, adminList, deliver, key, makePair, orderAt, placeOrder } from '../../support';
import { changeTip, reportsOn, reread, sendMessage, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

const npmRunAdmin = (...args) =>
  promisify(execFile)('npm', ['run', '--silent', 'admin', '--', ...args], {
    env: { ...process.env, DATABASE_URL: server.database.url, npm_config_update_notifier: 'false' },
  });

const actionsOn = async ({ id }) => (await adminList('history')).filter(({ subjectId }) => subjectId === id);

test('`npm run admin` closes a picked-up order, and both open apps hear of it', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier, { tipCents: 100 });
  const [ordererLive, courierLive] = [await orderer.listen(), await courier.listen()];

  const { stdout } = await npmRunAdmin('orders', 'close', order.id, '--reason', 'The courier fell ill');

  expect(stdout).toContain('The order is cancelled');
  await expect.poll(() => ordererLive.heard('order:changed')).toEqual([{ id: order.id }]);
  await expect
    .poll(() => courierLive.heard('notification:new'))
    .toMatchObject([{ title: 'A job is no longer yours' }]);
  await server.drain();
  expect(await reread(orderer, order)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'The courier fell ill',
  });
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 0, released: 500, paidOut: 0 });
  expect(await actionsOn(order)).toMatchObject([{ action: 'orders close' }]);
});

test('a stalled order is listed until it is released', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  await wait(server, 45 * MINUTE);
  expect(await adminList('orders', 'stalled')).toMatchObject([{ id: order.id, courier: courier.email }]);

  await admin('orders', 'release', order.id, '--reason', 'place_closed');

  expect(await reread(orderer, order)).toMatchObject({ status: 'open', pausedFor: 'place_closed' });
  expect(await admin('orders', 'stalled')).toBe('None.');
  expect(await actionsOn(order)).toMatchObject([{ action: 'orders release' }]);
});

test('refunds come out of every charge of an order, up to what was paid, and the courier keeps their pay', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('delivered', orderer, courier, { itemCostEstimateCents: 1000 });
  await changeTip(orderer, order, 200);

  expect(await admin('orders', 'refund', order.id, '--amount', '$3,50')).toContain('$3.50');
  await expect(admin('orders', 'refund', order.id, '--amount', '12.51')).rejects.toThrow('$12.50 left');
  await admin('orders', 'refund', order.id);
  await expect(admin('orders', 'refund', order.id)).rejects.toThrow('$0.00 left');
  await changeTip(orderer, order, 0);
  await server.drain();

  expect(server.sandbox.ledger.order(order.id)).toMatchObject({
    captured: 1600,
    refunded: 1600,
    paidOut: 1520,
  });
  expect((await reread(orderer, order)).receipt).toMatchObject({ totalCents: 0 });
  expect(await actionsOn(order)).toMatchObject([{ amountCents: 1250 }, { amountCents: 350 }]);
});

test('a command that does not fit says why, changes nothing and is not recorded', async () => {
  const { orderer, courier } = await makePair(server);
  const [open, delivered] = [await placeOrder(orderer), await orderAt('delivered', orderer, courier)];

  await expect(admin('orders', 'release', open.id)).rejects.toThrow('No courier has accepted');
  await expect(admin('orders', 'refund', open.id)).rejects.toThrow('not been charged');
  await expect(admin('orders', 'close', delivered.id, '--reason', 'Late')).rejects.toThrow(
    'already been delivered',
  );
  await expect(admin('orders', 'show', key())).rejects.toThrow('No order has that id');
  await expect(admin('reports', 'close', open.id)).rejects.toThrow('No report has that id');
  await expect(admin('payouts', 'retry', open.id)).rejects.toThrow('No failed payout has that id');

  for (const order of [open, delivered]) {
    expect(await reread(orderer, order)).toEqual(order);
    expect(await actionsOn(order)).toEqual([]);
  }
});

test('an order is shown with its history, chat, payments and photos, and the look is recorded', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier, { type: 'kiosk' });
  await sendMessage(courier, order, 'On my way');
  await deliver(courier, order);
  await server.drain();
  const folder = await mkdtemp(join(tmpdir(), 'quadhop-photos-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  const shown = await admin('orders', 'show', order.id, '--photos', folder);

  for (const line of [
    orderer.email,
    /courier +picked_up/,
    'On my way',
    /capture +checkout +\$4\.00 +succeeded/,
  ]) {
    expect(shown).toMatch(line);
  }
  expect((await readdir(folder)).map((name) => name.split('-')[0]).toSorted()).toEqual(['dropoff', 'ticket']);
  expect(await actionsOn(order)).toMatchObject([{ action: 'orders show' }]);
});

test('people’s text cannot color the terminal, reverse a line or pass for a line of ours', async () => {
  const { orderer, courier } = await makePair(server);
  const text = 'Soup \u202e\rplease\nCourier: Someone Else';
  const order = await orderAt('accepted', orderer, courier, { description: text });
  const { id } = await sendMessage(orderer, order, text);
  await orderer.call('sendReport', { key: key(), kind: 'problem', orderId: order.id, text });
  // The API refuses an escape character, but the terminal does not rely on that.
  await Message.update({ body: `\u001b[31m${text}` }, { where: { id } });

  for (const command of [
    ['orders', 'show', order.id],
    ['reports', 'list'],
    ['reports', 'list', '--json'],
  ]) {
    const shown = await admin(...command);
    expect(shown).toContain('Soup \\u202e');
    expect(shown.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\u202e]/u);
    expect(shown).not.toMatch(/^Courier: Someone Else/m);
  }
});

test('a reported problem can be closed once, and neither repaid nor allowed', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('delivered', orderer, courier);
  await orderer.call('sendReport', { key: key(), kind: 'problem', orderId: order.id, text: 'Cold' });
  const [{ id }] = await reportsOn(order);

  await expect(admin('reports', 'repay', id)).rejects.toThrow('not a courier’s claim');
  await expect(admin('reports', 'allow', id)).rejects.toThrow('not a lowered tip');
  await admin('reports', 'close', id);
  await expect(admin('reports', 'close', id)).rejects.toThrow('already closed');
  expect(await reportsOn(order)).toEqual([]);
});
