import { MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import {
  accept,
  clock,
  key,
  makeCourier,
  makePair,
  OPERATOR_EMAIL,
  orderAt,
  pickUp,
  placeOrder,
} from '../../support';
import {
  answerCost,
  answerTo,
  cancel,
  claimCost,
  giveBack,
  openJobIds,
  reread,
  wait,
} from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

test('after A gives a job back and B accepts it, A’s old screen cannot move it', async () => {
  const { campus, orderer, courier: a } = await makePair(server);
  const b = await makeCourier(server, campus);
  const order = await orderAt('accepted', orderer, a);
  await giveBack(a, order);
  expect(await openJobIds(a)).toEqual([]);
  expect(await answerTo(accept(a, order))).toBe('job_unavailable');

  await accept(b, order);

  expect(await answerTo(pickUp(a, order))).toBe('job_ended');
  expect(await answerTo(giveBack(a, order))).toBe('job_ended');
  expect(await b.call('listMyJobs')).toMatchObject([{ id: order.id, status: 'accepted' }]);
});

test('a give-back is free and starts a new hour', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  clock.advance(40 * MINUTE);
  await giveBack(courier, order);

  await wait(server, 58 * MINUTE);
  expect(await reread(orderer, order)).toMatchObject({ status: 'open', courier: null });
  await wait(server, 2 * MINUTE);
  expect(await reread(orderer, order)).toMatchObject({ status: 'expired' });
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 0, openHolds: 0, paidOut: 0 });
});

test('a job that is picked up cannot be given back', async () => {
  const { orderer, courier } = await makePair(server);
  expect(await answerTo(giveBack(courier, await orderAt('picked_up', orderer, courier)))).toBe(
    'wrong_status',
  );
});

test.each(['place_closed', 'sender_absent', 'not_as_described'])(
  'the reason %s hides the order until the orderer confirms it',
  async (reason) => {
    const { campus, orderer, courier } = await makePair(server);
    const next = await makeCourier(server, campus);
    const order = await orderAt('accepted', orderer, courier);
    const live = await next.listen();
    await giveBack(courier, order, reason);

    expect(await reread(orderer, order)).toMatchObject({ status: 'open', pausedFor: reason });
    expect(await openJobIds(next)).toEqual([]);
    expect(await answerTo(accept(next, order))).toBe('job_unavailable');
    expect(live.heard('job:listed')).toEqual([]);

    await orderer.call('confirmOrder', { id: order.id, key: key() });
    await expect.poll(() => live.heard('job:listed')).toMatchObject([{ id: order.id }]);
    expect(await answerTo(accept(next, order))).toBe('ok');
  },
);

test('a hidden order can be cancelled free, and then not confirmed', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  await giveBack(courier, order, 'place_closed');
  expect(await cancel(orderer, order, 0)).toMatchObject({ status: 'cancelled', pausedFor: null });
  expect(await answerTo(orderer.call('confirmOrder', { id: order.id, key: key() }))).toBe('wrong_status');
});

test('a cost approved for one courier is released, and does not pass to the next', async () => {
  const { campus, orderer, courier } = await makePair(server);
  const next = await makeCourier(server, campus);
  const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
  await claimCost(courier, order, 2000);
  await answerCost(orderer, order, 2000);
  await giveBack(courier, order);
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ released: 800, openHolds: 1 });

  await accept(next, order);
  expect(await pickUp(next, order, { itemCostActualCents: 2000 })).toMatchObject({ costAnswer: 'waiting' });
});

test('a third give-back in a day pauses accepts until the campus’s midnight, and tells the operator', async () => {
  clock.set('2031-03-04T23:00:00-05:00');
  const { orderer, courier } = await makePair(server);
  const takeAndGiveBack = async () => giveBack(courier, await orderAt('accepted', orderer, courier));
  await takeAndGiveBack();

  clock.set('2031-03-05T00:01:00-05:00');
  await takeAndGiveBack();
  await takeAndGiveBack();
  clock.set('2031-03-05T23:50:00-05:00');
  await takeAndGiveBack();

  const order = await placeOrder(orderer);
  expect(await answerTo(accept(courier, order))).toBe('accepts_paused');
  expect(await courier.call('getMe')).toMatchObject({ acceptsPausedUntil: '2031-03-06T05:00:00.000Z' });
  await wait(server, 10 * MINUTE);
  expect((await server.inbox.waitFor(OPERATOR_EMAIL, /giving jobs back/)).text).toContain(courier.email);
  expect(await answerTo(accept(courier, order))).toBe('ok');
});
