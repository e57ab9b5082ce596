import { accept, expect, makeCourier, makePair, openTab, orderAt, placeOrder, shot, test } from '../browser';
import { acceptJob, button, jobCards, markDelivered, markPickedUp } from '../browser/courier';

test('5. Capacity: a courier holding 3 orders cannot accept a fourth', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  await orderAt('accepted', orderer, courier);
  await orderAt('accepted', orderer, courier);
  const fourth = await placeOrder(orderer, { type: 'package' });
  await placeOrder(orderer);

  const page = await open(courier);
  await acceptJob(page, 'Dining hall');
  await button(page, 'Back').click();

  await expect(page.getByText('Holding 3 of 3 jobs')).toBeVisible();
  await expect(jobCards(page, 'Package').getByRole('button', { name: 'Accept' })).toBeDisabled();
  await shot(page, 'open-jobs-full');
  await expect(accept(courier, fourth)).rejects.toMatchObject({ code: 'at_capacity' });
  expect(await orderer.call('getOrder', { id: fourth.id })).toMatchObject({ status: 'open' });
});

test('6. Race: of two couriers accepting at once, one gets it and the other sees "Already taken"', async ({
  server,
  open,
}) => {
  const { campus, orderer, courier } = await makePair(server);
  const couriers = [courier, await makeCourier(server, campus, { name: 'Morgan Diaz' })];
  const order = await placeOrder(orderer);
  const pages = await Promise.all(couriers.map((each) => open(each)));

  // Neither tap reaches the server until both have been made.
  const taps = [];
  for (const page of pages) {
    await page.route('**/accept', (route) => void taps.push(route));
    await openTab(page, 'Courier');
    await button(page, 'Accept').click();
  }
  await expect.poll(() => taps.length).toBe(2);
  const replies = pages.map((page) => page.waitForResponse('**/accept'));
  await Promise.all(taps.map((route) => route.continue()));
  const won = (await Promise.all(replies)).map((reply) => reply.ok());
  expect(won.toSorted()).toEqual([false, true]);

  const [winner, loser] = [true, false].map((result) => won.indexOf(result));
  await expect(button(pages[winner], 'Picked up')).toBeVisible();
  await expect(pages[loser].getByRole('alertdialog', { name: 'Already taken' })).toBeVisible();
  await shot(pages[loser], 'open-jobs-already-taken');
  await button(pages[loser], 'OK').click();
  await expect(pages[loser].getByText('No open jobs right now')).toBeVisible();

  expect(await couriers[winner].call('listMyJobs')).toMatchObject([{ id: order.id }]);
  expect(await couriers[loser].call('listMyJobs')).toEqual([]);
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ held: 400, openHolds: 1, captured: 0 });
});

test('7. Delivery flow: picked up, delivered with a photo, and the orderer is asked to rate', async ({
  server,
  open,
}) => {
  const { orderer, courier } = await makePair(server);
  const order = await placeOrder(orderer, {
    itemCostEstimateCents: 1000,
    tipCents: 200,
    note: 'No ice, please',
  });
  const sam = await open(orderer);
  await sam.getByRole('button', { name: 'Veggie wrap' }).click();

  const riley = await open(courier);
  await acceptJob(riley);
  await shot(riley, 'job-pickup');
  await markPickedUp(riley, { cost: '9.40' });
  await expect(sam.getByRole('listitem', { name: 'Picked up: current step' })).toBeVisible();
  await shot(riley, 'job-dropoff');

  await button(riley, 'Delivered').click();
  await expect(riley.getByRole('alert')).toContainText('Add a drop-off photo');
  await markDelivered(riley);
  await shot(riley, 'job-delivered');

  await expect(sam.getByRole('listitem', { name: 'Delivered: done' })).toBeVisible();
  await expect(sam.getByRole('heading', { name: 'How did it go with Riley?' })).toBeVisible();
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ held: 1800, captured: 1540, openHolds: 0 });
  expect(server.sandbox.ledger.customer(courier.id).paidOut).toBe(320 + 200 + 940);
});

test('10. Earnings: a 500¢ fee and a 200¢ tip show 600¢, paid out the same day', async ({ server, open }) => {
  const { campus, orderer, courier } = await makePair(server);
  const order = await placeOrder(orderer, { dropoff: { placeId: campus.lab.id }, tipCents: 200 });
  expect(order.feeCents).toBe(500);

  const page = await open(courier);
  await openTab(page, 'Earnings');
  await expect(page.getByText('No earnings yet')).toBeVisible();
  await shot(page, 'earnings-empty');
  await acceptJob(page);
  await markPickedUp(page);
  await markDelivered(page);
  await button(page, 'Done').click();

  await openTab(page, 'Earnings');
  await expect(page.getByRole('group', { name: 'Today' })).toContainText('$6.00');
  await expect(page.getByRole('group', { name: 'This week' })).toContainText('$6.00');
  await expect(page.getByRole('group', { name: 'Deliveries' })).toContainText(
    'Fee $4.00 · tip $2.00$6.00Sent',
  );
  await openTab(page, 'Payouts');
  await expect(page.getByRole('group', { name: 'Payouts' })).toContainText(/\$6\.00Today, .+Sent/);
  await server.drain();
  expect(server.sandbox.ledger.order(order.id).captured).toBe(700);
  expect(server.sandbox.ledger.customer(courier.id).paidOut).toBe(600);
});
