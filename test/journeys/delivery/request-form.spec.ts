import { formatCents, MINUTE } from '@quadhop/contract';
import { Place } from '../../../mobile/backend/src/models';
import { accept, CENTER, deliver, expect, key, makePair, north, pickUp, shot, test } from '../../browser';
import {
  alert,
  button,
  card,
  choice,
  choosePickup,
  descriptionBox,
  fillRequest,
  goBack,
  goToCheckout,
  searchPlaces,
  startPin,
  startRequest,
  submitOrder,
  textbox,
} from '../../browser/orderer';

const newestOrder = async (orderer) => (await orderer.call('listOrders', { scope: 'active' })).items[0];

test('money is read as people type it, and nonsense changes no total', async ({ server, open }) => {
  const page = await open((await makePair(server)).orderer);
  await fillRequest(page);
  for (const typed of ['-2', '1e3', 'abc']) {
    await textbox(page, 'Item cost estimate').fill(typed);
    await goToCheckout(page);
    await expect(alert(page, 'Enter an amount like 3.75')).toBeVisible();
  }
  await textbox(page, 'Item cost estimate').fill('9.99');
  await goToCheckout(page);
  await expect(card(page, 'Price')).toContainText('Item hold · $9.99 + 20%$11.98');

  await choice(page, 'Other').click();
  for (const [typed, cents] of [
    ['3,75', 375],
    ['19.99', 1999],
    ['3.75', 375],
    ['', 0],
    ['$3.75', 375],
  ]) {
    await textbox(page, 'Tip amount').fill(typed);
    await expect(card(page, 'Price')).toContainText(`Held on your card${formatCents(1598 + cents)}`);
  }
  for (const typed of ['-2', '1e3', 'abc', '50.01']) {
    await textbox(page, 'Tip amount').fill(typed);
    await expect(alert(page, /Enter an amount like 3.75|The most is \$50.00/)).toBeVisible();
    await expect(card(page, 'Price')).toContainText('Held on your card$19.73');
    await expect(button(page, 'Place order')).toBeDisabled();
  }
  await shot(page, 'checkout-bad-tip');
});

test('the form, the server and the receipt agree on each fee', async ({ server, open }) => {
  const { campus, orderer, courier } = await makePair(server);
  const trips = [
    ['Alder', 999, 400],
    ['Birch', 1001, 500],
    ['Cedar', 2300, 600],
    ['Dogwood', 5500, 800],
  ];
  for (const [name, meters] of [['South Gate', 0], ...trips])
    await Place.create({ campusId: campus.id, name, kind: 'other', ...north(meters - 2800) });
  const page = await open(orderer);

  for (const [to, , feeCents] of trips) {
    await fillRequest(page, { from: 'South Gate', to });
    await expect(card(page, 'Fee quote')).toContainText(formatCents(feeCents));
    await goToCheckout(page);
    await submitOrder(page);
    const order = await newestOrder(orderer);
    for (const move of [accept, pickUp, deliver]) await move(courier, order);
    await expect(card(page, 'Receipt')).toContainText(`Total charged${formatCents(feeCents)}`);
    await server.drain();
    expect(server.sandbox.ledger.order(order.id).captured).toBe(feeCents);
    await goBack(page);
  }
});

const NO_LOCATION = {
  denied: {
    message: 'Location is off for Quadhop',
    phone: () => void (navigator.permissions.query = async () => ({ state: 'denied' })),
  },
  silent: {
    message: 'We couldn’t find you',
    phone: () => void (navigator.geolocation.getCurrentPosition = () => undefined),
  },
};

for (const [how, { message, phone }] of Object.entries(NO_LOCATION)) {
  test(`when location is ${how}, the pin is at the campus center`, async ({ server, open }) => {
    const { orderer } = await makePair(server);
    const page = await open(orderer, { permissions: ['geolocation'] });
    await page.evaluate(phone);
    await fillRequest(page, { from: 'Main Library' });

    await startPin(page, 'Pickup', 'Taco truck');
    await button(page, 'Use my location').click();
    await expect(page.getByText(message)).toBeVisible();
    await expect(button(page, 'Settings')).toHaveCount(how === 'denied' ? 1 : 0);
    await shot(page, `pin-location-${how}`);
    await button(page, 'Use this pin').click();
    await goToCheckout(page);
    await submitOrder(page);

    expect((await newestOrder(orderer)).pickup).toMatchObject({
      name: 'Taco truck',
      placeId: null,
      ...CENTER,
    });
  });
}

test('places are searched, remembered, and saved only on request', async ({ server, open }) => {
  const { orderer } = await makePair(server);
  const page = await open(orderer);
  await startRequest(page, 'Restaurant');
  await shot(page, 'request-blank');
  await goToCheckout(page);
  await expect(page.getByRole('alert')).toHaveText([/pick it up/, /bring it/, /Say what/]);
  await shot(page, 'request-faults');
  await goBack(page);

  await fillRequest(page, { from: 'Physics' });
  expect(await orderer.call('listLocations')).toEqual([]);
  await button(page, /^Drop-off/).click();
  await searchPlaces(page, 'libary');
  await page.getByRole('button', { name: 'Main Library' }).click();
  await choice(page, 'Lobby').click();
  await page.getByRole('switch', { name: 'Save this location' }).click();
  await textbox(page, 'Label').fill('Study spot');
  await shot(page, 'spot-detail');
  await button(page, 'Done').click();
  await expect(button(page, /^Drop-off/)).toContainText('Main Library, Lobby');
  expect(await orderer.call('listLocations')).toMatchObject([{ label: 'Study spot', room: 'Lobby' }]);

  await button(page, /^Pickup/).click();
  const sheet = page.getByRole('dialog', { name: 'Pickup' });
  await expect(sheet.getByRole('button')).toContainText([
    'Physics',
    'North Dining',
    'Study spot',
    'Maple Hall',
  ]);
  await shot(page, 'spot-list');
});

test('a draft keeps the address on screen when its saved location is edited', async ({ server, open }) => {
  const { orderer } = await makePair(server);
  const home = { id: key(), label: 'My dorm', building: 'Maple Hall', room: '214', ...north(800) };
  await orderer.call('saveLocation', home);
  const page = await open(orderer);
  await startRequest(page, 'Dining hall');
  await choosePickup(page, 'North Dining');
  await button(page, /^Drop-off/).click();
  await page.getByRole('button', { name: 'My dorm' }).click();
  await descriptionBox(page).fill('Soup');

  await orderer.call('saveLocation', { ...home, building: 'Oak Hall', ...north(500) });
  await goToCheckout(page);
  await submitOrder(page);
  expect((await newestOrder(orderer)).dropoff).toMatchObject({ name: 'Maple Hall', detail: '214' });
});

test('a ready time is limited, and a late one is told that expiry does not wait', async ({
  server,
  open,
}) => {
  const { orderer } = await makePair(server);
  const page = await open(orderer);
  const expiryNote = page.getByText('A request expires if nobody accepts it');
  async function readyIn(minutes) {
    const time = new Date(Date.now() + minutes * MINUTE);
    await choice(page, /^(Choose a time|Ready at)/).click();
    await page
      .getByLabel('Time of day')
      .fill(time.toLocaleTimeString('en-GB', { timeZone: 'America/New_York', timeStyle: 'short' }));
    await button(page, 'Set time').click();
    return new Date(time.setSeconds(0, 0)).toISOString();
  }
  await fillRequest(page);

  await readyIn(300);
  await expect(alert(page, 'within the next 3 hours')).toBeVisible();
  await readyIn(90);
  await expect(expiryNote).toBeVisible();
  await shot(page, 'request-ready-late');
  const readyAt = await readyIn(30);
  await expect(expiryNote).toBeHidden();
  await choice(page, 'Bring it back').click();
  await textbox(page, 'Note for your courier').fill('Knock twice');
  await goToCheckout(page);
  await submitOrder(page);

  const order = await newestOrder(orderer);
  expect(order).toMatchObject({ readyAt, ifAbsent: 'return', note: 'Knock twice' });
});

test('among plain buildings, a dining hall is suggested and a typed room is kept', async ({
  server,
  open,
}) => {
  const { campus, orderer } = await makePair(server);
  for (const name of ['Agriculture Shed', 'The Diner'])
    await Place.create({ campusId: campus.id, name, kind: 'other', ...north(200) });
  const page = await open(orderer);
  await startRequest(page, 'Dining hall');
  await button(page, /^Pickup/).click();
  const top = async (name) => (await button(page, name).boundingBox()).y;
  await expect.poll(async () => (await top('The Diner')) < (await top('Agriculture Shed'))).toBe(true);
  await button(page, 'The Diner').click();

  await button(page, /^Drop-off/).click();
  await searchPlaces(page, 'maple 4102');
  await button(page, 'Maple Hall, room 4102').click();
  await descriptionBox(page).fill('Pancakes');
  await goToCheckout(page);
  await submitOrder(page);
  expect((await newestOrder(orderer)).dropoff).toMatchObject({ name: 'Maple Hall', detail: '4102' });
});
