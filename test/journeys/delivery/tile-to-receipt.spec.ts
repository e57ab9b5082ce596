import { formatCents } from '@quadhop/contract';
import { expect, makePair, shot, test } from '../../browser';
import { acceptJob, markDelivered, markPickedUp } from '../../browser/courier';
import { button, card, choice, fillRequest, goToCheckout, submitOrder, textbox } from '../../browser/orderer';

const JOURNEYS = {
  dining: { request: { estimate: '10' }, tip: '$2', cost: '9.40', held: 1800, captured: 1540, paidOut: 1460 },
  restaurant: {
    request: {
      tile: 'Restaurant',
      from: 'Noodle Corner',
      to: 'Physics',
      description: 'Pad thai',
      estimate: '12,50',
    },
    tip: '$3',
    cost: '15',
    held: 2300,
    captured: 2300,
    paidOut: 2200,
  },
  kiosk: {
    request: { tile: 'Kiosk pickup', from: 'Union Kiosk', description: 'Order 142', photo: 'khaki' },
    tip: '$1',
    held: 500,
    captured: 500,
    paidOut: 420,
  },
  package: {
    request: { tile: 'Package', from: 'Campus Mail Room', description: 'Small box, tracking ends 4471' },
    tip: 'None',
    held: 400,
    captured: 400,
    paidOut: 320,
  },
};

for (const [type, { request, tip, cost, held, captured, paidOut }] of Object.entries(JOURNEYS)) {
  test(`a ${type} order goes from its tile to its receipt`, async ({ server, open }) => {
    const { orderer, courier } = await makePair(server);
    const [page, courierPage] = await Promise.all([open(orderer), open(courier)]);
    const shotOnce = (name) => type === 'dining' && shot(page, name);

    await fillRequest(page, request);
    await shot(page, `request-${type}`);
    await goToCheckout(page);
    await choice(page, tip).click();
    await expect(card(page, 'Price')).toContainText(`Held on your card${formatCents(held)}`);
    await shotOnce('checkout');
    await submitOrder(page);
    await shotOnce('order-open');

    await acceptJob(courierPage);
    await expect(card(page, 'Status')).toContainText(/Riley is heading to .+ about \d+ min/);
    await expect(card(page, 'Your courier')).toContainText('RileyNew');
    await shotOnce('order-accepted');

    await markPickedUp(courierPage, { cost });
    await expect(card(page, 'Status')).toContainText(/Riley has your .+ About \d+ min away/);
    await expect(card(page, 'Payment')).toContainText(`Charged at delivery${formatCents(captured)}`);
    await expect(button(page, 'Cancel order')).toBeHidden();
    await shotOnce('order-picked-up');

    await markDelivered(courierPage);
    await expect(card(page, 'Status')).toContainText('Riley handed it to you');
    await expect(card(page, 'Receipt')).toContainText(`Total charged${formatCents(captured)}`);
    await expect(card(page, 'Timeline').getByRole('listitem')).toHaveText([
      /^You placed/,
      /^Riley accepted/,
      /^Riley picked/,
      /^Riley handed/,
    ]);
    await shotOnce('order-delivered');
    await choice(page, '5 stars').click();
    await textbox(page, /^Add a comment/).fill('Still warm');
    await shotOnce('order-rating');
    await button(page, 'Send rating').click();
    await expect(card(page, 'Your courier')).toContainText('5.0 stars · 1 delivery');

    await button(page, 'Report a problem').scrollIntoViewIfNeeded();
    await shotOnce('order-timeline');
    await button(page, 'Enlarge: Drop-off').click();
    await expect(page.getByRole('dialog', { name: 'Drop-off' })).toBeVisible();

    await server.drain();
    const [order] = (await orderer.call('listOrders', { scope: 'past' })).items;
    expect(order).toMatchObject({ type, holdCents: held, dropoff: { detail: '214' } });
    expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured, paidOut, openHolds: 0 });
  });
}
