import { Place } from '../../mobile/backend/src/models';
import {
  attachPhoto,
  expect,
  goOffline,
  goOnline,
  makeCampus,
  makeCourier,
  makePair,
  makeUser,
  north,
  openTab,
  restart,
  shot,
  test,
  untilStored,
} from '../browser';
import { pickCollege } from '../browser/applicant';
import { jobCards } from '../browser/courier';
import {
  alert,
  button,
  card,
  choosePickup,
  descriptionBox,
  fillRequest,
  goBack,
  goToCheckout,
  startPin,
  startRequest,
  submitOrder,
} from '../browser/orderer';

test('1. Empty start: a fresh user picks a campus and has no orders', async ({ server, open }) => {
  const campus = await makeCampus();
  const student = await makeUser(server, null, { email: `fresh@${campus.domains[0]}`, card: null });
  const page = await open(student);

  await pickCollege(page, campus.name);

  await expect(page.getByRole('heading', { name: 'No orders yet – start one' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Active orders' })).toBeHidden();
  await shot(page, 'home-empty');
  await openTab(page, 'Orders');
  await expect(page.getByRole('heading', { name: 'Nothing ordered yet' })).toBeVisible();
  await shot(page, 'orders-empty');
});

test('2. Kiosk photo required: without one, the request is blocked', async ({ server, open }) => {
  const { orderer } = await makePair(server);
  const page = await open(orderer);
  await fillRequest(page, { tile: 'Kiosk pickup', from: 'Union Kiosk', description: 'Order 142' });

  await goToCheckout(page);
  await expect(alert(page, 'Add your ticket photo')).toBeInViewport();
  await expect(button(page, 'Place order')).toBeHidden();
  expect(server.sandbox.ledger.customer(orderer.id).held).toBe(0);
  await shot(page, 'request-kiosk-no-photo');

  await attachPhoto(button(page, 'Add ticket photo'));
  await expect(alert(page, 'Add your ticket photo')).toBeHidden();
  await goToCheckout(page);
  await expect(button(page, 'Place order')).toBeEnabled();
});

test('3. Fee cap: 2.3 km is 600¢, and 9 km is outside the delivery area', async ({ server, open }) => {
  const { campus, orderer } = await makePair(server);
  await Place.create({ campusId: campus.id, name: 'South Commons', kind: 'dining_hall', ...north(-1500) });
  const far = north(800 - 9000);
  const page = await open(orderer, {
    geolocation: { latitude: far.lat, longitude: far.lng },
    permissions: ['geolocation'],
  });

  await fillRequest(page, { from: 'South Commons' });
  await expect(card(page, 'Fee quote')).toHaveText('$6.00Delivery fee · 2.3 km');

  await startPin(page, 'Pickup', 'Highway Diner');
  await button(page, 'Use my location').click();
  await expect(alert(page, 'Outside the delivery area')).toBeVisible();
  await button(page, 'Use this pin').click();
  await goToCheckout(page);
  await expect(alert(page, 'Outside the delivery area')).toBeVisible();
  await expect(card(page, 'Fee quote')).not.toContainText('$');
  await expect(button(page, 'Place order')).toBeHidden();
  await shot(page, 'request-outside-area');

  await choosePickup(page, 'North Dining');
  await expect(alert(page, 'Outside the delivery area')).toBeHidden();
});

test('4. Checkout: the order is open, and its campus’s couriers see it', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  const stranger = await makeCourier(server, await makeCampus());
  const [page, courierPage] = await Promise.all([open(orderer), open(courier)]);
  await openTab(courierPage, 'Courier');

  await fillRequest(page, { estimate: '10' });
  await goToCheckout(page);
  await submitOrder(page);

  await expect(jobCards(courierPage, /North Dining to Maple Hall/)).toBeVisible();
  expect(JSON.stringify(await stranger.call('listOpenJobs'))).not.toContain('North Dining');
  await goBack(page);
  await expect(button(page, /^Veggie wrap/)).toContainText('Open');
  expect(server.sandbox.ledger.customer(orderer.id)).toMatchObject({ held: 1600, captured: 0, openHolds: 1 });
});

test('11. Offline guard: submit is disabled, the banner shows, and the draft survives a restart', async ({
  server,
  open,
}) => {
  const { orderer } = await makePair(server);
  const page = await open(orderer);
  await fillRequest(page, {
    tile: 'Kiosk pickup',
    from: 'Union Kiosk',
    description: 'Order 14',
    photo: 'tomato',
  });

  await untilStored(page, '"getMe"');
  await goOffline(page);
  await expect(page.getByRole('status').filter({ hasText: 'You’re offline' })).toBeVisible();
  await expect(button(page, 'Go to checkout')).toBeDisabled();
  await descriptionBox(page).fill('Order 142');
  await shot(page, 'request-offline');

  await restart(page);
  await expect(button(page, /^Kiosk pickup/)).toContainText('Draft');
  await startRequest(page, 'Kiosk pickup');
  await expect(descriptionBox(page)).toHaveValue('Order 142');
  await expect(button(page, /^Drop-off/)).toContainText('Maple Hall, room 214');
  await expect(button(page, 'Go to checkout')).toBeDisabled();
  expect(server.sandbox.ledger.customer(orderer.id).held).toBe(0);

  await goOnline(page);
  await goToCheckout(page);
  await submitOrder(page);
  await expect(button(page, 'Enlarge: Ticket')).toBeVisible();
});
