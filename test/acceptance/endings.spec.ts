import { MINUTE } from '@quadhop/contract';
import { expect, makePair, orderAt, placeOrder, shot, test } from '../browser';
import { button, card, openOrder } from '../browser/orderer';

test('8. Cancel charge: an accepted order with a 400¢ fee costs 200¢', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000, tipCents: 200 });
  const page = await open(orderer);
  await openOrder(page);

  await button(page, 'Cancel order').click();
  await shot(page, 'order-cancel-question');
  await button(page, 'Cancel and pay $2.00').click();

  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeInViewport();
  await expect(card(page, 'Receipt')).toContainText('Total charged$2.00');
  await shot(page, 'order-cancelled');
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({
    captured: 200,
    released: 1600,
    openHolds: 0,
  });
});

test('9. Expiry: after 60 minutes the order expires and its hold is released', async ({
  server,
  open,
  advanceClock,
}) => {
  const { orderer } = await makePair(server);
  const order = await placeOrder(orderer);
  const page = await open(orderer);
  await openOrder(page);

  await advanceClock(58 * MINUTE);
  await expect(card(page, 'Status')).toContainText(/ [12] min left/);
  expect(server.sandbox.ledger.order(order.id).openHolds).toBe(1);

  await advanceClock(2 * MINUTE);
  await expect(page.getByRole('heading', { name: 'Expired' })).toBeVisible();
  await expect(button(page, /^Order again/)).toBeVisible();
  await shot(page, 'order-expired');
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 0, released: 400, openHolds: 0 });
});
