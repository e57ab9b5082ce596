import { DAY, MINUTE } from '@quadhop/contract';
import {
  accept,
  admin,
  deliver,
  expect,
  key,
  makeCampus,
  makeCourier,
  makePair,
  makeUser,
  north,
  orderAt,
  pickUp,
  placeOrder,
  shot,
  test,
  uploadPhoto,
} from '../../browser';
import { alert, button, card, choice, goBack, openOrder, textbox } from '../../browser/orderer';

async function watchOrder({ server, open }, status, fields?) {
  const { orderer, courier } = await makePair(server);
  const order = await (status === 'open'
    ? placeOrder(orderer, fields)
    : orderAt(status, orderer, courier, fields));
  const page = await open(orderer);
  await openOrder(page);
  const ledger = () => server.drain().then(() => server.sandbox.ledger.order(order.id));
  return { orderer, courier, order, page, ledger, status: card(page, 'Status') };
}

test('a tip goes up and down for 24 hours, and a declined raise leaves it', async ({
  server,
  open,
  advanceClock,
}) => {
  const { page, orderer, ledger } = await watchOrder({ server, open }, 'delivered', { tipCents: 200 });

  await button(page, 'Change tip').click();
  await choice(page, 'Other').click();
  await textbox(page, 'Tip amount').fill('5');
  await expect(page.getByText('$3.00 more will be charged')).toBeVisible();
  await shot(page, 'tip-raise');
  await button(page, 'Save tip').click();
  await expect(card(page, 'Receipt')).toContainText('Tip$5.00Total charged$9.00');
  expect(await ledger()).toMatchObject({ captured: 900, paidOut: 820 });

  await button(page, 'Change tip').click();
  await choice(page, '$1').click();
  await expect(page.getByText('$4.00 will be refunded')).toBeVisible();
  await button(page, 'Save tip').click();
  await expect(card(page, 'Receipt')).toContainText('Tip$1.00Total charged$5.00');
  expect(await ledger()).toMatchObject({ captured: 900, refunded: 400 });

  await orderer.useCard('declined');
  await button(page, 'Change tip').click();
  await choice(page, '$3').click();
  await button(page, 'Save tip').click();
  await expect(alert(page, 'Your card was declined')).toBeVisible();
  await expect(button(page, 'Change card')).toBeVisible();
  await button(page, 'Close').click();
  await expect(card(page, 'Tip')).toContainText('You tipped $1.00');

  await advanceClock(DAY);
  await expect(button(page, 'Change tip')).toBeHidden();
});

test('a large cut of a tip shows as under review', async ({ server, open }) => {
  const { page, ledger } = await watchOrder({ server, open }, 'delivered', { tipCents: 3000 });
  await button(page, 'Change tip').click();
  await choice(page, 'None').click();
  await button(page, 'Save tip').click();
  await expect(card(page, 'Tip')).toContainText('Lowering the tip to $0.00 is under review');
  await shot(page, 'tip-under-review');
  expect(await ledger()).toMatchObject({ captured: 3400, refunded: 0 });
});

test('a stalled order finds another courier, and is then free to cancel', async ({
  server,
  open,
  advanceClock,
}) => {
  const { page, status, ledger } = await watchOrder({ server, open }, 'accepted');
  await expect(button(page, 'Find another courier')).toBeHidden();

  await advanceClock(45 * MINUTE);
  await expect(status).toContainText('Riley hasn’t picked it up in a while');
  await shot(page, 'order-stalled');
  await button(page, 'Find another courier').click();
  await button(page, 'Find another').click();
  await expect(status).toContainText('Looking for a new courier');
  await expect(card(page, 'Your courier')).toBeHidden();

  await button(page, 'Cancel order').click();
  await button(page, 'Cancel for free').click();
  await expect(status).toContainText('You were not charged');
  expect(await ledger()).toMatchObject({ captured: 0, openHolds: 0 });
});

test('a courier who accepts during a free cancel makes it ask again', async ({ server, open }) => {
  const { page, courier, order, status, ledger } = await watchOrder({ server, open }, 'open');
  await button(page, 'Cancel order').click();
  await accept(courier, order);
  await button(page, 'Cancel for free').click();
  await expect(page.getByRole('alertdialog', { name: 'The charge has changed' })).toContainText('$2.00');
  await button(page, 'Keep order').click();
  await expect(status).toContainText('Riley is heading');
  expect(await ledger()).toMatchObject({ captured: 0, openHolds: 1 });
});

test('an order given back for a closed place waits to be posted again', async ({ server, open }) => {
  const { page, courier, order, status } = await watchOrder({ server, open }, 'accepted');
  await courier.call('giveBack', { id: order.id, key: key(), reason: 'place_closed' });
  await expect(status).toContainText('Your turn: a courier said the place was closed');
  await shot(page, 'order-paused');
  await button(page, 'Post it again').click();
  await expect(status).toContainText('Looking for a new one');
  await expect(card(page, 'Timeline')).not.toContainText('Riley');
});

for (const [ifAbsent, outcome, warning, ending] of [
  ['leave', 'left', 'It will be left there in 5 min', 'Riley left it at Maple Hall, Room 214'],
  ['return', 'returned', 'It goes back in 5 min', 'Riley took it back to North Dining'],
]) {
  test(`with nobody there, the orderer is told that it was ${outcome}`, async ({
    server,
    open,
    advanceClock,
  }) => {
    const { page, courier, order, status } = await watchOrder({ server, open }, 'picked_up', { ifAbsent });
    await courier.call('reportNobodyThere', { id: order.id, key: key() });
    await expect(status).toContainText(warning);
    await shot(page, `order-nobody-there-${ifAbsent}`);
    await advanceClock(5 * MINUTE);
    await deliver(courier, order, { outcome });
    await expect(status).toContainText(ending);
    await shot(page, `order-${outcome}`);
  });
}

test('an order that the operator closes says why, and costs nothing', async ({ server, open }) => {
  const { page, order, status } = await watchOrder({ server, open }, 'picked_up');
  await admin('orders', 'close', order.id, '--reason', 'The courier could not be reached');
  await expect(status).toContainText(/Quadhop closed this order.+The courier could not be reached/);
  await expect(card(page, 'Receipt')).toContainText('Total charged$0.00');
  await shot(page, 'order-closed');
});

test('the longest names and amounts stay within a small screen', async ({ server, open }) => {
  const campus = await makeCampus();
  const orderer = await makeUser(server, campus, { name: 'Oluwadamilola-Alexandrina Featherstonehaugh' });
  const courier = await makeCourier(server, campus, {
    name: 'Venkatanarasimharajuvaripeta Wolfeschlegelstein',
  });
  const order = await orderAt('accepted', orderer, courier, {
    description: `Veggie wrap ${'with extra hummus and no onions, '.repeat(14)}`,
    pickup: {
      name: 'The Margaret and Bartholomew Winterbottom Memorial Center for Student Dining',
      ...north(0),
    },
    dropoff: {
      name: 'Edward St. John Interdisciplinary Learning and Teaching Center',
      detail: 'Third floor, past the second set of glass doors',
      ...north(900),
    },
    itemCostEstimateCents: 10000,
    tipCents: 5000,
  });
  await pickUp(courier, order, { itemCostActualCents: 14999, photoId: await uploadPhoto(courier) });
  await courier.call('sendMessage', { id: order.id, key: key(), body: 'w'.repeat(300) });
  const page = await open(orderer, { viewport: { width: 320, height: 568 } });
  async function check(name, landmark) {
    await landmark.scrollIntoViewIfNeeded();
    const rightEdge = (all) => Math.max(...all.map((each) => each.getBoundingClientRect().right));
    await expect.poll(() => page.getByRole('button').evaluateAll(rightEdge)).toBeLessThanOrEqual(320);
    await shot(page, `long-${name}`);
  }

  await expect(page.getByRole('heading', { name: 'Needs your attention' })).toBeInViewport();
  await check('home', button(page, /^Veggie wrap/));
  await openOrder(page);
  await check('order', card(page, 'Status'));
  await check('cost', button(page, 'Approve $149.99'));
  await button(page, 'Approve $149.99').click();
  await expect(card(page, 'The items cost more')).toBeHidden();
  await check('courier', page.getByRole('img', { name: /^Map of/ }));
  await deliver(courier, order);
  await check('receipt', card(page, 'Receipt'));
  await goBack(page);
  await check('recent', button(page, /^Order again/));
  await button(page, /^Order again/).click();
  await check('checkout', button(page, 'Edit request'));
  await button(page, 'Edit request').click();
  await check('request', button(page, /^Pickup/));
});
