import { Campus, Place } from '../../../mobile/backend/src/models';
import {
  confirmOnProviderPage,
  expect,
  makeCampus,
  makePair,
  makeUser,
  north,
  openTab,
  orderAt,
  restart,
  saveOnProviderPage,
  shot,
  test,
} from '../../browser';
import {
  alert,
  button,
  card,
  choice,
  descriptionBox,
  fillRequest,
  goBack,
  goToCheckout,
  startRequest,
  submitOrder,
} from '../../browser/orderer';

const activeOrders = async (orderer) => (await orderer.call('listOrders', { scope: 'active' })).items;

async function atCheckout({ server, open }, behavior, request?) {
  const orderer = await makeUser(server, await makeCampus(), { card: behavior });
  const page = await open(orderer);
  await fillRequest(page, request);
  await goToCheckout(page);
  return { orderer, page, ledger: () => server.sandbox.ledger.customer(orderer.id) };
}

test('a first card is added, and a declined one keeps the form', async ({ server, open }) => {
  const { page, ledger } = await atCheckout({ server, open }, null);
  await choice(page, '$2').click();
  await shot(page, 'checkout-no-card');
  await button(page, 'Add a card').click();
  await saveOnProviderPage(page, 'declined');
  await button(page, 'Place order').click();
  await expect(alert(page, 'Your card was declined')).toBeVisible();
  await expect(button(page, 'Change card')).toBeInViewport();
  await shot(page, 'checkout-declined');

  await button(page, 'Edit request').click();
  await expect(descriptionBox(page)).toHaveValue('Veggie wrap, iced tea');
  await goToCheckout(page);
  await expect(choice(page, '$2')).toBeChecked();
  await button(page, 'Change card').click();
  await saveOnProviderPage(page, 'works');
  await expect(page.getByText('Visa ending 4242')).toBeVisible();
  await submitOrder(page);
  expect(ledger()).toMatchObject({ held: 600, openHolds: 1 });
});

test('the bank’s confirmation can be closed, refused, and then given', async ({ server, open }) => {
  const { page, orderer, ledger } = await atCheckout({ server, open }, 'needs_confirmation');
  await button(page, 'Place order').click();
  await button(page, 'Close page').click();
  await expect(alert(page, 'Your bank has not confirmed')).toBeVisible();
  await button(page, 'Place order').click();
  await confirmOnProviderPage(page, 'refuse');
  await expect(alert(page, 'Your card was declined')).toBeVisible();
  expect(await activeOrders(orderer)).toEqual([]);

  await button(page, 'Place order').click();
  await confirmOnProviderPage(page, 'approve');
  await expect(card(page, 'Status')).toContainText('Looking for a courier');
  expect(ledger()).toMatchObject({ held: 400, openHolds: 1 });
});

test('a changed price is asked again', async ({ server, open }) => {
  const { page, orderer, ledger } = await atCheckout({ server, open }, 'works');
  await Place.update(north(1500), { where: { id: orderer.campus.dorm.id } });

  await button(page, 'Place order').click();
  await expect(alert(page, 'The price has changed: $5.00')).toBeVisible();
  await expect(card(page, 'Price')).toContainText('Held on your card$5.00');
  expect(ledger().held).toBe(0);
  await submitOrder(page);
  expect(ledger()).toMatchObject({ held: 500, openHolds: 1 });
});

test('three taps, a lost reply, a restart and a retry make one order and one hold', async ({
  server,
  open,
}) => {
  const { page, orderer, ledger } = await atCheckout({ server, open }, 'works', { photo: 'plum' });
  // The retry comes before Home has heard what became of the first try.
  await page.route(`${server.url}/api/**/checkouts/*`, () => undefined);
  const orders = `${server.url}/api/**/orders`;
  await page.route(orders, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await expect(button(page, 'Place order')).toBeEnabled();
  await button(page, 'Place order').evaluate((element) => [1, 2, 3].forEach(() => element.click()));
  await expect(page.getByText('Your last try got no answer')).toBeVisible();
  await shot(page, 'checkout-unanswered');
  expect(await activeOrders(orderer)).toHaveLength(1);

  await page.unroute(orders);
  await restart(page);
  await startRequest(page, 'Dining hall');
  await goToCheckout(page);
  await submitOrder(page);

  expect(await activeOrders(orderer)).toHaveLength(1);
  expect(ledger()).toMatchObject({ held: 400, openHolds: 1 });
  await goBack(page);
  await expect(button(page, /^Dining hall/)).not.toContainText('Draft');
});

test('a failed capture is a debt, which another card pays', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  await orderer.useCard('capture_fails');
  const order = await orderAt('delivered', orderer, courier, { tipCents: 100 });
  await server.drain();
  const page = await open(orderer);
  await expect(button(page, /^You owe \$5.00/)).toBeVisible();
  await shot(page, 'home-debt');

  await button(page, /^Order again/).click();
  await expect(button(page, 'Place order')).toBeDisabled();
  await goBack(page);
  await button(page, 'Pay $5.00').click();
  await expect(alert(page, 'Your card was declined')).toBeVisible();
  await button(page, 'Change card').click();
  await saveOnProviderPage(page, 'works');
  await expect(page.getByText('Visa ending 4242')).toBeVisible();
  await button(page, 'Pay $5.00').click();
  await button(page, 'OK').click();

  await expect(button(page, /^You owe/)).toBeHidden();
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 500, openHolds: 0 });
  await button(page, /^Order again/).click();
  await submitOrder(page);
});

test('Order again takes two taps from Home, and three when it asks about a draft', async ({
  server,
  open,
}) => {
  const { orderer, courier } = await makePair(server);
  await orderAt('delivered', orderer, courier, { itemCostEstimateCents: 1000, tipCents: 200 });
  const page = await open(orderer);

  await button(page, /^Order again/).click();
  await submitOrder(page);
  await goBack(page);
  await startRequest(page, 'Dining hall');
  await descriptionBox(page).fill('Half a thought');
  await goBack(page);
  await shot(page, 'home');

  await button(page, /^Order again/).click();
  await shot(page, 'order-again-question');
  await button(page, 'Keep draft').click();
  await startRequest(page, 'Dining hall');
  await expect(descriptionBox(page)).toHaveValue('Half a thought');
  await goBack(page);

  await button(page, /^Order again/).click();
  await button(page, 'Replace draft').click();
  await submitOrder(page);

  const repeat = { description: 'Veggie wrap, iced tea', holdCents: 1800, dropoff: { detail: 'Room 214' } };
  expect(await activeOrders(orderer)).toMatchObject([repeat, repeat]);
  await goBack(page);
  await openTab(page, 'Orders');
  await expect(button(page, /^Veggie wrap/)).toHaveCount(3);
  await shot(page, 'orders');
});

test('a closed campus says so and takes no request', async ({ server, open }) => {
  const { campus, orderer } = await makePair(server);
  await Campus.update({ active: false }, { where: { id: campus.id } });
  const page = await open(orderer);
  await expect(page.getByText('is not taking new orders')).toBeVisible();
  await shot(page, 'home-closed');
  await startRequest(page, 'Package');
  await expect(button(page, 'Go to checkout')).toBeDisabled();
});
