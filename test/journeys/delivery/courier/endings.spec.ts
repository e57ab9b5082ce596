import { WINDOWS } from '@quadhop/contract';
import {
  accept,
  admin,
  adminList,
  attachPhoto,
  button,
  expect,
  goOffline,
  goOnline,
  heading,
  key,
  ledgerOf,
  makeCourier,
  makePair,
  markDelivered,
  markPickedUp,
  openMyJobs,
  openNextStop,
  openTab,
  orderAt,
  placeOrder,
  shot,
  tapDelivered,
  test,
  text,
  watchOrder,
} from './helpers';

async function giveBack(page, reason) {
  await button(page, 'Give this job back').click();
  await expect(text(page, 'Giving back 3 jobs in a day pauses accepting')).toBeVisible();
  await page.getByRole('radio', { name: reason }).click();
  await shot(page, 'job-give-back');
  await button(page, 'Give it back').click();
  await expect(heading(page, 'You hold no jobs')).toBeVisible();
}

test('a job given back for a closed place waits for the orderer, and never returns to that courier', async ({
  server,
  open,
}) => {
  const { campus, orderer, courier } = await makePair(server);
  const other = await makeCourier(server, campus);
  const order = await orderAt('accepted', orderer, courier);
  const sam = await watchOrder(await open(orderer));
  const riley = await open(courier);
  await openNextStop(riley);

  await giveBack(riley, 'The place is closed');
  await expect(text(sam, 'a courier said the place was closed')).toBeVisible();
  expect((await other.call('listOpenJobs')).items).toEqual([]);

  await button(sam, 'Post it again').click();
  await expect.poll(async () => (await other.call('listOpenJobs')).items).toMatchObject([{ id: order.id }]);
  await openTab(riley, 'Open Jobs');
  await expect(heading(riley, 'No open jobs right now')).toBeVisible();
  expect(await ledgerOf(server, order)).toMatchObject({ captured: 0, paidOut: 0, openHolds: 1 });
});

test('the third give-back of a day pauses accepting', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  for (const reason of ['other', 'cannot_make_it']) {
    const { id } = await orderAt('accepted', orderer, courier);
    await courier.call('giveBack', { id, key: key(), reason });
  }
  await orderAt('accepted', orderer, courier);
  await placeOrder(orderer);
  const page = await open(courier);
  await openNextStop(page);

  await giveBack(page, 'I can’t make it');
  await openTab(page, 'Open Jobs');
  await expect(text(page, 'accepting is paused until tomorrow')).toBeVisible();
  await expect(button(page, 'Accept')).toBeDisabled();
  await shot(page, 'open-jobs-paused');
});

test('"Picked up" from an old screen is refused once another courier has the job', async ({
  server,
  open,
}) => {
  const { campus, orderer, courier } = await makePair(server);
  const next = await makeCourier(server, campus);
  const order = await orderAt('accepted', orderer, courier);
  const page = await open(courier);
  await openNextStop(page);

  await goOffline(page);
  await courier.call('giveBack', { id: order.id, key: key(), reason: 'cannot_make_it' });
  await accept(next, order);
  await markPickedUp(page);
  await goOnline(page);

  await expect(page.getByRole('group', { name: '“Picked up” didn’t go through' })).toContainText(
    'This job is no longer yours',
  );
  await shot(page, 'job-released');
  expect(await next.call('listMyJobs')).toMatchObject([{ id: order.id, status: 'accepted' }]);
});

test('a cancel shows in My Jobs with no refresh, and items already bought are repaid', async ({
  server,
  open,
}) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
  const sam = await watchOrder(await open(orderer));
  const riley = await open(courier);
  await openMyJobs(riley);
  await expect(text(riley, 'Holding 1 of 3 jobs')).toBeVisible();

  await button(sam, 'Cancel order').click();
  await button(sam, 'Cancel and pay $2.00').click();
  await expect(text(riley, 'The job from North Dining was cancelled')).toBeVisible();
  await expect(text(riley, 'Holding 0 of 3 jobs')).toBeVisible();
  await shot(riley, 'my-jobs-cancelled');

  await riley.getByRole('button', { name: 'North Dining to Maple Hall' }).click();
  await expect(heading(riley, 'This job was cancelled')).toBeVisible();
  await shot(riley, 'job-cancelled');
  await button(riley, 'Claim what I paid').click();
  await riley.getByRole('textbox', { name: 'Item cost' }).fill('9.40');
  await attachPhoto(button(riley, 'Add receipt photo'));
  await expect(button(riley, 'Remove photo 1')).toBeEnabled();
  await shot(riley, 'job-claim');
  await button(riley, 'Send claim').click();
  await expect(text(riley, 'Your receipt is with our team')).toBeVisible();

  const claim = (await adminList('reports', 'list')).find(({ orderId }) => orderId === order.id);
  await admin('reports', 'repay', claim.id);
  await expect(text(riley, 'You were repaid for the items')).toBeVisible();
  await button(riley, 'Done').click();
  await openTab(riley, 'Earnings');
  await expect(riley.getByRole('group', { name: 'Deliveries' })).toContainText(
    /not counted as earnings\$9\.40Sent.*for your time\$1\.60Sent/,
  );
  await expect(riley.getByRole('group', { name: 'Today' })).toContainText('$1.60');
  expect(await ledgerOf(server, order)).toMatchObject({ captured: 200, paidOut: 1100, openHolds: 0 });
});

test('with nobody there, the courier waits five minutes and then leaves it', async ({
  server,
  open,
  advanceClock,
}) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier);
  const sam = await watchOrder(await open(orderer));
  const riley = await open(courier);
  await openNextStop(riley);

  await button(riley, 'Nobody is here').click();
  await expect(riley.getByRole('timer')).toHaveText(/^(5:00|4:\d\d)$/);
  await expect(riley.getByRole('radio', { name: 'Leave it' })).toBeHidden();
  await expect(text(sam, 'can’t find you')).toBeVisible();
  await shot(riley, 'job-waiting');

  await advanceClock(WINDOWS.nobodyThere);
  await expect(riley.getByRole('radio')).toHaveText(['Leave it', 'They came']);
  await tapDelivered(riley);
  await expect(riley.getByRole('alert')).toContainText('Choose how this delivery ends');
  await riley.getByRole('radio', { name: 'Leave it' }).click();
  await shot(riley, 'job-wait-over');
  await markDelivered(riley, { photo: '' });

  await expect(heading(riley, 'Left at the drop-off')).toBeVisible();
  await expect(text(sam, 'Nobody was there, so Riley left it')).toBeVisible();
  expect(await ledgerOf(server, order)).toMatchObject({ captured: 400, paidOut: 320 });
});

test('bringing it back makes the pickup the next stop', async ({ server, open, advanceClock }) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('picked_up', orderer, courier, { ifAbsent: 'return' });
  const page = await open(courier);
  await openNextStop(page);
  await button(page, 'Nobody is here').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await advanceClock(WINDOWS.nobodyThere);
  await page.getByRole('radio', { name: 'Bring it back' }).click();

  await button(page, 'Back').click();
  await page.getByRole('group', { name: 'Stop 1: Return to North Dining' }).getByRole('button').click();
  await shot(page, 'job-return');
  await markDelivered(page);
  expect(await orderer.call('getOrder', { id: order.id })).toMatchObject({
    status: 'delivered',
    outcome: 'returned',
  });
});
