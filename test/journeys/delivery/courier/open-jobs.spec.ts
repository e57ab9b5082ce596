import { HOUR, MINUTE, pathTo } from '@quadhop/contract';
import { Order } from '../../../../mobile/backend/src/models';
import {
  accept,
  BETWEEN_FRIENDS,
  button,
  expect,
  goOffline,
  heading,
  jobCards,
  key,
  makeCourier,
  makePair,
  north,
  openTab,
  placeOrder,
  shot,
  test,
  text,
} from './helpers';

const standingAt = ({ lat, lng }) => ({
  geolocation: { latitude: lat, longitude: lng },
  permissions: ['geolocation'],
});
const sortBy = (page, name) => page.getByRole('radio', { name }).click();
const alertsOn = (page) => page.evaluate(() => window.quadhop.push.shown.map(({ title }) => title));

/** From the top of the screen down: a recycling list keeps its cards in the page in any order. */
async function expectCards(page, texts) {
  const fromTop = (cards, count) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .slice(0, count)
      .map((card) => card.textContent);
  await expect
    .poll(() => jobCards(page).evaluateAll(fromTop, texts.length))
    .toEqual(texts.map((words) => expect.stringContaining(words)));
}

test('cards come and go as jobs are placed, taken and cancelled, with no refetch', async ({
  server,
  open,
}) => {
  const { campus, orderer, courier } = await makePair(server);
  const page = await open(courier);
  await openTab(page, 'Courier');
  await expect(heading(page, 'No open jobs right now')).toBeVisible();
  await shot(page, 'open-jobs-empty');
  const dining = await placeOrder(orderer);
  await expect(jobCards(page)).toHaveCount(1);

  // From here on, a refetch would never be answered.
  await page.route(`**${pathTo('listOpenJobs')}*`, () => undefined);
  const kiosk = await placeOrder(orderer, { type: 'kiosk', description: 'Order 4417' });
  await expectCards(page, ['Kiosk pickup', 'Dining hall']);
  await expect(jobCards(page, 'Kiosk')).not.toContainText(/4417|Room 214|Sam/);

  await accept(await makeCourier(server, campus), dining);
  await expect(jobCards(page)).toHaveCount(1);
  await orderer.call('cancelOrder', { id: kiosk.id, key: key(), chargeCents: 0 });
  await expect(heading(page, 'No open jobs right now')).toBeVisible();
});

test('offline, Accept is disabled and a card still leaves at its deadline', async ({
  server,
  open,
  advanceClock,
}) => {
  const { orderer, courier } = await makePair(server);
  await placeOrder(orderer);
  const page = await open(courier);
  await openTab(page, 'Courier');
  await expect(jobCards(page)).toContainText('60 min left');

  await goOffline(page);
  await expect(button(page, 'Accept')).toBeDisabled();
  await shot(page, 'open-jobs-offline');
  await advanceClock(HOUR);
  await expect(jobCards(page)).toHaveCount(0);
});

test('jobs sort by nearest, best paid and newest, and rank by detour on my way', async ({ server, open }) => {
  const { campus, orderer, courier } = await makePair(server);
  const between = (from, to) => ({ pickup: { placeId: from.id }, dropoff: { placeId: to.id } });
  await placeOrder(orderer, { type: 'package', ...between(campus.kiosk, campus.restaurant) });
  await placeOrder(orderer, { ...BETWEEN_FRIENDS, ...between(campus.library, campus.dorm), tipCents: 200 });
  await placeOrder(orderer, {
    type: 'restaurant',
    description: 'Pad see ew, spring rolls',
    ...between(campus.restaurant, campus.mailRoom),
    itemCostEstimateCents: 1000,
    tipCents: 100,
    readyAt: new Date(Date.now() + 20 * MINUTE).toISOString(),
  });
  const page = await open(courier, standingAt(north(0)));
  await openTab(page, 'Courier');

  await expectCards(page, ['Restaurant', 'Person to person', 'Package']);
  await expect(jobCards(page, 'Restaurant')).toContainText('You front up to $12.00, repaid');
  await sortBy(page, 'Nearest');
  await expectCards(page, ['Package', 'Restaurant', 'Person to person']);
  await sortBy(page, 'Best paid');
  await expectCards(page, ['$5.20with $2.00 tip', '$4.20', '$3.20no tip yet']);
  await shot(page, 'open-jobs');

  await sortBy(page, 'Newest');
  await button(page, 'Where are you heading?').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Physics' }).click();
  await expectCards(page, ['On your way · +1 min', '+9 min of walking', '+12 min of walking']);
  await shot(page, 'open-jobs-heading');
  await button(page, 'Clear destination').click();
  await expectCards(page, ['Restaurant']);
});

test('without a position, nearest is measured from the campus center', async ({ server, open }) => {
  const { campus, orderer, courier } = await makePair(server);
  await placeOrder(orderer);
  await placeOrder(orderer, { type: 'package', pickup: { placeId: campus.mailRoom.id } });
  const page = await open(courier, { permissions: [] });
  await openTab(page, 'Courier');
  await sortBy(page, 'Nearest');
  await expect(text(page, 'Measured from the campus center')).toBeVisible();
  await expectCards(page, ['Dining hall', 'Package']);
  await shot(page, 'open-jobs-no-position');
});

test('500 jobs are all sorted, and only those near the screen are drawn', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  const oldest = await placeOrder(orderer, { tipCents: 900 });
  const { id, seq, ...row } = (await Order.findByPk(oldest.id)).get();
  await Order.bulkCreate(
    Array.from({ length: 499 }, (_, tipCents) => ({ ...row, id: key(), paymentRef: key(), tipCents })),
  );

  const page = await open(courier);
  await openTab(page, 'Courier');
  await expect(page.getByRole('tab', { name: 'Open Jobs · 500' })).toBeVisible();
  await sortBy(page, 'Best paid');
  await expectCards(page, ['$12.20', '$8.18']);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2000);
  const watched = jobCards(page).filter({ hasText: '$8.09' });
  await expect(watched).toBeInViewport();
  const top = async () => Math.round((await watched.boundingBox()).y);
  await watched.hover();
  const before = await top();
  await orderer.call('cancelOrder', { id, key: key(), chargeCents: 0 });
  await expect(page.getByRole('tab', { name: 'Open Jobs · 499' })).toBeVisible();
  await expect.poll(top, 'The card in view stays under the thumb').toBe(before);

  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(text(page, 'no tip yet')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await jobCards(page).count()).toBeLessThan(30);
  // The copies have no holds to release when they expire.
  await Order.update({ status: 'expired', endedAt: new Date() }, { where: { ordererId: orderer.id } });
});

test('a new job raises a notification only while that setting is on', async ({ server, open }) => {
  const { campus, orderer, courier } = await makePair(server);
  const quiet = await makeCourier(server, campus);
  const pages = [];
  for (const person of [courier, quiet]) {
    const { notificationSettings } = await person.call('getMe');
    await person.call('updateMe', {
      notificationSettings: { ...notificationSettings, newJobs: person === courier },
    });
    const page = await open(person);
    await openTab(page, 'Courier');
    await expect(heading(page, 'No open jobs right now')).toBeVisible();
    await openTab(page, 'My Jobs');
    pages.push(page);
  }

  await placeOrder(orderer, { tipCents: 200 });
  for (const page of pages) await expect(page.getByRole('tab', { name: 'Open Jobs · 1' })).toBeVisible();
  expect(await Promise.all(pages.map(alertsOn))).toEqual([['New job for $5.20'], []]);

  await pages[0].evaluate(() => window.quadhop.push.tap(window.quadhop.push.shown[0]));
  await expect(jobCards(pages[0])).toHaveCount(1);
});
