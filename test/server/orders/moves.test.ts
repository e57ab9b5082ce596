import { HOUR, MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { clock, deliver, key, makePair, orderAt, pickUp, placeOrder, uploadPhoto } from '../../support';
import { answerTo, cancel, reread, times } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

test('a cancel reaches the courier’s open app, and frees the slot', async () => {
  const { orderer, courier } = await makePair(server);
  const [order] = await times(3, () => orderAt('accepted', orderer, courier));
  const live = await courier.listen();

  await cancel(orderer, order, 200);

  await expect.poll(() => live.heard('notification:new')).toMatchObject([{ title: 'A job was cancelled' }]);
  expect(live.heard('order:changed')).toEqual([{ id: order.id }]);
  expect(await orderAt('accepted', orderer, courier)).toMatchObject({ status: 'accepted' });
});

test('"Picked up" and "Delivered" that arrive after a cancel are refused, and 200¢ is captured in all', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000, tipCents: 300 });
  await cancel(orderer, order, 200);

  expect(await answerTo(pickUp(courier, order))).toBe('job_ended');
  expect(await answerTo(deliver(courier, order))).toBe('job_ended');
  await server.drain();

  expect(server.sandbox.ledger.order(order.id)).toMatchObject({
    captured: 200,
    released: 1700,
    paidOut: 160,
  });
  expect(await reread(orderer, order)).toMatchObject({
    status: 'cancelled',
    receipt: { tipCents: 0, totalCents: 200 },
  });
});

test('a cancel sent twice captures half of a 500¢ fee once, and the courier gets 80% of that today', async () => {
  const { campus, orderer, courier } = await makePair(server);
  const { id } = await orderAt('accepted', orderer, courier, { dropoff: { placeId: campus.lab.id } });
  const request = { id, key: key(), chargeCents: 250 };

  expect(await times(2, () => answerTo(orderer.call('cancelOrder', request)))).toEqual(['ok', 'ok']);
  expect(await answerTo(cancel(orderer, { id }, 250))).toBe('wrong_status');
  await server.drain();

  expect(server.sandbox.ledger.order(id)).toMatchObject({ captured: 250, openHolds: 0, paidOut: 200 });
  expect(await courier.call('getEarningTotals')).toMatchObject({ todayCents: 200 });
});

test('cancelling an open order is free', async () => {
  const { orderer } = await makePair(server);
  const order = await cancel(orderer, await placeOrder(orderer, { tipCents: 100 }), 0);
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 0, released: 500 });
});

test('a free cancel that an accept beat changes nothing, and names the new charge', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  await expect(cancel(orderer, order, 0)).rejects.toMatchObject({
    body: { code: 'amount_changed', amountCents: 200 },
  });
  expect(await reread(orderer, order)).toEqual(order);
});

test('of a cancel and a pickup sent together, exactly one happens', async () => {
  const { orderer, courier } = await makePair(server);
  for (const order of await times(3, () => orderAt('accepted', orderer, courier))) {
    const answers = await Promise.all([cancel(orderer, order, 200), pickUp(courier, order)].map(answerTo));
    expect([
      ['ok', 'job_ended', 'cancelled'],
      ['wrong_status', 'ok', 'picked_up'],
    ]).toContainEqual([...answers, (await reread(orderer, order)).status]);
  }
});

test('no step can be skipped, and a delivery needs its own photo', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  expect(await answerTo(deliver(courier, order))).toBe('wrong_status');
  await pickUp(courier, order);

  expect(await answerTo(pickUp(courier, order))).toBe('wrong_status');
  expect(await answerTo(cancel(orderer, order, 200))).toBe('wrong_status');
  await expect(courier.call('deliver', { id: order.id, key: key() })).rejects.toThrow('Add a drop-off photo');
  for (const photoId of [key(), await uploadPhoto(orderer)]) {
    expect(await answerTo(deliver(courier, order, { photoId }))).toBe('photo_missing');
  }
  expect(await reread(orderer, order)).toMatchObject({ status: 'picked_up' });
});

test('queued moves take effect once, and the history keeps when each was tapped', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  const minutesIn = (minutes) => new Date(Date.parse(order.acceptedAt) + minutes * MINUTE).toISOString();
  const pickup = { key: key(), tappedAt: minutesIn(5) };
  const dropoff = { key: key(), tappedAt: minutesIn(15), photoId: await uploadPhoto(courier) };
  clock.advance(30 * MINUTE);

  await times(2, () => pickUp(courier, order, pickup));
  await times(2, () => deliver(courier, order, dropoff));
  await pickUp(courier, order, pickup);
  await server.drain();

  expect((await reread(orderer, order)).events).toMatchObject([
    { kind: 'placed', actor: 'orderer' },
    { kind: 'accepted', actor: 'courier' },
    { kind: 'picked_up', actor: 'courier', at: pickup.tappedAt },
    { kind: 'delivered', actor: 'courier', at: dropoff.tappedAt },
  ]);
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 400, paidOut: 320 });
});

test('a phone’s wrong clock cannot date a move before the last one, or in the future', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier);
  await pickUp(courier, order, { tappedAt: '1970-01-01T00:00:00Z' });
  const job = await deliver(courier, order, { tappedAt: new Date(Date.now() + 9 * HOUR).toISOString() });
  expect(job.pickedUpAt).toBe(order.acceptedAt);
  expect(Date.parse(job.events.at(-1).at)).toBeLessThanOrEqual(Date.now());
});

test('both sides rate once, after delivery', async () => {
  const { orderer, courier } = await makePair(server);
  const { id } = await orderAt('picked_up', orderer, courier);
  expect(await answerTo(orderer.call('rateOrder', { id, stars: 5 }))).toBe('wrong_status');
  await deliver(courier, { id });

  await times(3, () => orderer.call('rateOrder', { id, stars: 4 }));
  await courier.call('rateOrder', { id, stars: 2 });

  expect(await answerTo(orderer.call('rateOrder', { id, stars: 1 }))).toBe('wrong_status');
  expect(await courier.call('getMe')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await orderer.call('getMe')).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});
