import { MINUTE, toMillis, WINDOWS } from '@quadhop/contract';
import {
  adminList,
  button,
  expect,
  goOffline,
  goOnline,
  heading,
  key,
  ledgerOf,
  makePair,
  markPickedUp,
  openMyJobs,
  openNextStop,
  orderAt,
  photoColor,
  restart,
  shot,
  tapDelivered,
  test,
  text,
  untilStored,
  watchOrder,
} from './helpers';

const keptPhotos = (page) =>
  page.evaluate(async () => (await (await caches.open('quadhop.photos')).keys()).length);

async function finishUnsynced(page, { cost, photo = 'green' } = {}) {
  await markPickedUp(page, { cost });
  await tapDelivered(page, { photo });
  await expect(button(page, 'Waiting to sync')).toBeDisabled();
}

test('a whole kiosk job is done with no signal, across restarts, and syncs once', async ({
  server,
  open,
  advanceClock,
}) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier, { type: 'kiosk', description: 'Order 4417' });
  const sam = await watchOrder(await open(orderer), 'Order 4417');
  const page = await open(courier);
  await openMyJobs(page);
  await expect.poll(() => keptPhotos(page)).toBe(1);
  await untilStored(page, 'jobPhotos');
  await untilStored(page, 'Order 4417');

  await goOffline(page);
  await restart(page);
  await openMyJobs(page);
  await button(page, 'Show ticket').click();
  await expect(page.getByRole('dialog', { name: 'Ticket' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await button(page, 'Close').click();
  await button(page, 'Open job').click();
  await markPickedUp(page);
  await expect(button(page, 'Picked up: Waiting to sync')).toBeDisabled();
  await expect(button(page, 'Nobody is here')).toBeDisabled();
  await shot(page, 'job-offline');
  await tapDelivered(page);
  await expect(button(page, 'Waiting to sync')).toBeDisabled();
  await shot(page, 'job-waiting-to-sync');

  await restart(page);
  await openMyJobs(page);
  await expect(text(page, 'Waiting to sync')).toBeVisible();
  await shot(page, 'my-jobs-unsynced');
  const doneBy = Date.now();
  await advanceClock(20 * MINUTE);
  await goOnline(page);

  await expect(sam.getByRole('listitem', { name: 'Delivered: done' })).toBeVisible();
  await expect(heading(page, 'You hold no jobs')).toBeVisible();
  const { events } = await orderer.call('getOrder', { id: order.id });
  expect(events.map(({ kind }) => kind)).toEqual(['placed', 'accepted', 'picked_up', 'delivered']);
  expect(toMillis(events.at(-1).at)).toBeLessThan(doneBy);
  expect(await ledgerOf(server, order)).toMatchObject({ captured: 400, paidOut: 320 });
  await expect.poll(() => keptPhotos(page)).toBe(0);
});

test('two queued deliveries keep their own photos when the app closes mid-upload', async ({
  server,
  open,
}) => {
  const { campus, orderer, courier } = await makePair(server);
  const orders = {
    red: await orderAt('picked_up', orderer, courier),
    blue: await orderAt('picked_up', orderer, courier, { dropoff: { placeId: campus.lab.id } }),
  };
  const page = await open(courier);
  await openMyJobs(page);
  await expect(heading(page, '2 stops')).toBeVisible();
  await goOffline(page);
  for (const photo of Object.keys(orders)) {
    await button(page, 'Open job').click();
    await tapDelivered(page, { photo });
    await button(page, 'Back to My Jobs').click();
  }

  const stuck = [];
  await page.route('**/api/photos/*', (route) => (stuck.length < 2 ? stuck.push(route) : route.continue()));
  await goOnline(page);
  await expect.poll(() => stuck.length).toBe(2);
  await restart(page);

  await expect.poll(() => courier.call('listMyJobs')).toEqual([]);
  for (const [color, order] of Object.entries(orders)) {
    expect(await photoColor(server, orderer, order, 'dropoff')).toBe(color);
    expect(await ledgerOf(server, order)).toMatchObject({ captured: order.feeCents, openHolds: 0 });
  }
});

test('moves that a cancel beat are refused, keep their photos, and claim the purchase', async ({
  server,
  open,
}) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
  const page = await open(courier);
  await openNextStop(page);
  await goOffline(page);
  await finishUnsynced(page, { cost: '9.40' });
  await button(page, 'Back to My Jobs').click();
  await orderer.call('cancelOrder', { id: order.id, key: key(), chargeCents: 200 });
  await goOnline(page);

  const name = '“Picked up” didn’t go through';
  await page.getByRole('alertdialog', { name }).getByRole('button', { name: 'Later' }).click();
  const notice = page.getByRole('group', { name });
  await expect(notice).toContainText(/already cancelled.*We sent your receipt for \$9\.40/);
  await expect(notice.getByRole('button', { name: 'Enlarge' })).toHaveCount(2);
  await shot(page, 'my-jobs-refused');
  await button(page, 'Dismiss').click();
  await expect(notice).toBeHidden();
  await expect(text(page, 'Claim sent')).toBeVisible();

  const reports = (await adminList('reports', 'list')).filter(({ orderId }) => orderId === order.id);
  expect(reports).toMatchObject([{ kind: 'purchase_claim', amountCents: 940 }]);
  expect(await ledgerOf(server, order)).toMatchObject({ captured: 200, openHolds: 0 });
});

test.describe('a queued "Delivered" behind an unapproved cost', () => {
  async function waitingForApproval(server, open) {
    const { orderer, courier } = await makePair(server);
    const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
    const page = await open(courier);
    await openNextStop(page);
    await goOffline(page);
    await finishUnsynced(page, { cost: '15' });
    await goOnline(page);
    await expect(page.getByRole('timer')).toContainText('it is sent at $12.00');
    await expect(text(page, '“Delivered” waits for Sam to approve $15.00')).toBeVisible();
    expect(await orderer.call('getOrder', { id: order.id })).toMatchObject({ status: 'picked_up' });
    return { orderer, order, page };
  }

  test('goes as soon as it is approved', async ({ server, open }) => {
    const { orderer, order, page } = await waitingForApproval(server, open);
    await shot(page, 'job-sync-behind-cost');
    await button(await watchOrder(await open(orderer)), 'Approve $15.00').click();
    await expect(heading(page, 'Delivered')).toBeVisible();
    expect(await ledgerOf(server, order)).toMatchObject({ captured: 1900, paidOut: 1820 });
  });

  test('goes even if the news of its approval is lost', async ({ server, open, advanceClock }) => {
    const { orderer, order, page } = await waitingForApproval(server, open);
    await page.routeWebSocket(/socket\.io/, () => undefined);
    await Promise.all([page.waitForResponse('**/jobs/mine'), restart(page)]);
    await openMyJobs(page);
    await expect(text(page, 'Waiting to sync')).toBeVisible();
    await orderer.call('answerCost', { id: order.id, key: key(), amountCents: 1500, approve: true });
    await advanceClock(MINUTE);
    await expect(heading(page, 'You hold no jobs')).toBeVisible();
    expect(await ledgerOf(server, order)).toMatchObject({ captured: 1900, paidOut: 1820 });
  });

  test('goes at the held amount after ten minutes of silence', async ({ server, open, advanceClock }) => {
    const { order, page } = await waitingForApproval(server, open);
    await advanceClock(WINDOWS.costAnswer);
    await expect(heading(page, 'Delivered')).toBeVisible();
    expect(await ledgerOf(server, order)).toMatchObject({ captured: 1600, paidOut: 1520 });
  });
});
