import { HOUR } from '@quadhop/contract';
import {
  BETWEEN_FRIENDS,
  button,
  expect,
  heading,
  jobCards,
  makePair,
  makeUser,
  markDelivered,
  markPickedUp,
  north,
  openMyJobs,
  openNextStop,
  openTab,
  orderAt,
  placeOrder,
  shot,
  test,
  text,
} from './helpers';

test('three jobs become one route, with the kiosk ticket a tap away', async ({ server, open }) => {
  const { campus, orderer, courier } = await makePair(server);
  const page = await open(courier);
  await openMyJobs(page);
  await expect(heading(page, 'You hold no jobs')).toBeVisible();
  await shot(page, 'my-jobs-empty');

  await orderAt('accepted', orderer, courier, { readyAt: new Date(Date.now() + HOUR).toISOString() });
  await orderAt('accepted', orderer, courier, {
    ...BETWEEN_FRIENDS,
    pickup: { placeId: campus.library.id },
    dropoff: { placeId: campus.lab.id },
  });
  await orderAt('accepted', orderer, courier, {
    type: 'kiosk',
    description: 'Order 4417',
    pickup: { placeId: campus.kiosk.id },
  });

  await expect(heading(page, '6 stops')).toBeVisible();
  await expect
    .poll(() =>
      page.getByLabel(/^Stop \d/).evaluateAll((stops) => stops.map(({ ariaLabel }) => ariaLabel).sort()),
    )
    .toEqual([
      'Stop 1: Pick up at Union Kiosk',
      'Stop 2: Collect from Jordan',
      'Stop 3: Deliver to Sam',
      'Stop 4: Hand to Alex',
      'Stop 5: Pick up at North Dining',
      'Stop 6: Deliver to Sam',
    ]);
  await shot(page, 'my-jobs');

  await button(page, 'Show ticket').click();
  await expect(page.getByRole('dialog', { name: 'Ticket' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await button(page, 'Close').click();
  await button(page, 'Open job').click();
  await expect(text(page, 'Stop 1 of 6')).toBeVisible();
  await shot(page, 'job-kiosk');

  await markPickedUp(page);
  await expect(text(page, 'First on your route: Collect from Jordan')).toBeVisible();
  await shot(page, 'job-not-first');
  await button(page, 'Go').click();
  await expect(heading(page, 'Collect from Jordan')).toBeVisible();
});

test('a courier reaches each person, hands over by code, and rates the orderer', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier, BETWEEN_FRIENDS);
  const codeOf = (party) => order.handoffs.find((handoff) => handoff.party === party).code;
  const page = await open(courier);
  await openNextStop(page);

  await button(page, 'Call Jordan').click();
  await button(page, 'Directions').click();
  await markPickedUp(page, { code: codeOf('sender') });
  await button(page, 'Text Alex').click();
  expect(await page.evaluate(() => window.quadhop.handOffs)).toMatchObject([
    { kind: 'call', detail: expect.stringContaining('2025550111') },
    { kind: 'directions' },
    { kind: 'text', detail: expect.stringContaining('2025550122') },
  ]);
  await shot(page, 'job-hand-over');

  await button(page, 'Chat with Sam').click();
  await button(page, 'I’m outside').click();
  await expect
    .poll(async () => (await orderer.call('listMessages', { id: order.id })).items)
    .toMatchObject([{ body: 'I’m outside' }]);
  await button(page, 'Back').click();

  await markDelivered(page, { code: codeOf('recipient') });
  await button(page, 'Done').click();
  await openTab(page, 'My Jobs');
  await shot(page, 'my-jobs-ended');
  await page.getByRole('button', { name: /North Dining to Maple Hall.*Rate/ }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Send rating').click();
  await expect(text(page, 'You rated the orderer')).toBeVisible();
  expect(await orderer.call('getMe')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('very long names push no button off a small phone', async ({ server, open }) => {
  const { campus, courier } = await makePair(server);
  const name = 'Maximiliana-Wolfeschlegelsteinhausenbergerdorff Featherstonehaugh';
  const orderer = await makeUser(server, campus, { name });
  const fields = {
    description: 'Two large pepperoni pizzas with extra cheese, garlic knots and a lemonade. '.repeat(3),
    pickup: { name: 'The Adele H. Stamp Student Union and Center for Campus Life Food Court', ...north(100) },
    dropoff: {
      name: 'Brendan Iribe Center for Computer Science and Engineering',
      detail: 'Fourth floor, behind the second set of glass doors',
      ...north(900),
    },
    itemCostEstimateCents: 10000,
    tipCents: 5000,
  };
  await orderAt('delivered', orderer, courier, fields);
  await orderAt('picked_up', orderer, courier, fields);
  await placeOrder(orderer, fields);

  const page = await open(courier, { viewport: { width: 320, height: 568 } });
  async function expectWhole(label) {
    await button(page, label).scrollIntoViewIfNeeded();
    await expect(button(page, label)).toBeInViewport({ ratio: 0.98 });
  }
  await openTab(page, 'Earnings');
  await expect(text(page, '$100.00 of items repaid')).toBeVisible();
  await shot(page, 'earnings-long');
  await openTab(page, 'Courier');
  await expect(jobCards(page)).toHaveCount(1);
  await expectWhole('Accept');
  await shot(page, 'open-jobs-long');
  await openTab(page, 'My Jobs');
  await expectWhole('Open job');
  await shot(page, 'my-jobs-long');
  await button(page, 'Open job').click();
  for (const label of [/^Chat with/, 'Directions', /^Call/, /^Text/, 'Delivered']) await expectWhole(label);
  await shot(page, 'job-long');
});

test('a courier who opens the app halfway through a job is led back to it', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  await orderAt('picked_up', orderer, courier);
  const page = await open(courier);
  await shot(page, 'home-job-under-way');
  await button(page, /^You have a job to finish/).click();
  await button(page, 'Open job').click();
  await markDelivered(page);
  await button(page, 'Done').click();
  await openTab(page, 'Home');
  await expect(button(page, /^You have a job to finish/)).toBeHidden();
});
