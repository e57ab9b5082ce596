import { expect, test } from 'vitest';
import { accept, deliver, makePair, pickUp, placeOrder } from '../support';
import { useServer } from '../support/useServer';

const server = useServer();

test('an order is posted, carried, charged and paid out', async () => {
  const { campus, orderer, courier } = await makePair(server);
  const [ordererLive, courierLive] = [await orderer.listen(), await courier.listen()];

  const order = await placeOrder(orderer, {
    dropoff: { placeId: campus.lab.id },
    itemCostEstimateCents: 1000,
    tipCents: 200,
  });
  expect(order).toMatchObject({ status: 'open', feeCents: 500, holdCents: 1900 });
  const { items: cards } = await courier.call('listOpenJobs');
  expect(cards).toMatchObject([{ id: order.id, payoutCents: 600, frontCents: 1200 }]);
  await expect.poll(() => courierLive.heard('job:listed')).toEqual(cards);

  await accept(courier, order);
  await pickUp(courier, order, { itemCostActualCents: 940 });
  await deliver(courier, order);
  await server.drain();

  expect(server.sandbox.ledger.order(order.id)).toMatchObject({
    held: 1900,
    captured: 1640,
    openHolds: 0,
    paidOut: 1540,
  });
  expect(await courier.call('getEarningTotals')).toMatchObject({ todayCents: 600, weekCents: 600 });
  expect((await courier.call('listEarnings')).items).toMatchObject([
    { feeShareCents: 400, tipCents: 200, repaidCents: 940, payoutStatus: 'sent' },
  ]);
  expect((await courier.call('listPayouts')).items).toMatchObject([{ amountCents: 1540, status: 'sent' }]);
  expect(await courier.call('listEndedJobs')).toMatchObject([{ ending: 'delivered', canRate: true }]);
  expect((await orderer.call('listOrders', { scope: 'past' })).items).toMatchObject([
    { receipt: { totalCents: 1640 } },
  ]);
  await expect
    .poll(() => ordererLive.heard('notification:new').map(({ title }) => title))
    .toEqual(['Riley accepted your order', 'Riley picked up your order', 'Your order was delivered']);
  await server.inbox.waitFor(courier.email, /We sent you \$15\.40/);
});
