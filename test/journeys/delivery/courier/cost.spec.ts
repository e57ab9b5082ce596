import { WINDOWS } from '@quadhop/contract';
import {
  adminList,
  button,
  expect,
  ledgerOf,
  makePair,
  markDelivered,
  markPickedUp,
  openNextStop,
  orderAt,
  shot,
  tapPickedUp,
  test,
  text,
  watchOrder,
} from './helpers';

/** A $10 estimate, so $12 is covered. */
async function atTheTill(server, open) {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
  const riley = await open(courier);
  await openNextStop(riley);
  return { orderer, order, riley, cost: riley.getByRole('textbox', { name: 'Item cost' }) };
}

test('a higher cost is asked before buying, approved, and repaid in full', async ({ server, open }) => {
  const { orderer, order, riley, cost } = await atTheTill(server, open);
  const sam = await watchOrder(await open(orderer));

  await cost.fill('15');
  await expect(text(riley, 'That is $3.00 more than is covered')).toBeVisible();
  await shot(riley, 'job-cost-over');
  await button(riley, 'Ask for $15.00').click();
  await expect(text(riley, 'Waiting for Sam to approve $15.00.')).toBeVisible();
  await button(sam, 'Approve $15.00').click();
  await expect(text(riley, 'Sam approved $15.00.')).toBeVisible();
  await shot(riley, 'job-cost-approved');

  await markPickedUp(riley, { photo: 'ivory' });
  await markDelivered(riley);
  expect(await ledgerOf(server, order)).toMatchObject({ captured: 1900, paidOut: 1820, openHolds: 0 });
});

test('a declined cost is delivered at the held amount, and the rest goes to the operator', async ({
  server,
  open,
}) => {
  const { orderer, order, riley } = await atTheTill(server, open);
  const sam = await watchOrder(await open(orderer));

  await tapPickedUp(riley, { cost: '15,00', photo: '' });
  await expect(riley.getByRole('alert')).toContainText('Add the receipt');
  await markPickedUp(riley, { photo: 'ivory' });
  await expect(button(riley, 'Delivered')).toBeDisabled();
  await shot(riley, 'job-cost-waiting');

  await button(sam, 'Decline').click();
  await expect(button(riley, 'Deliver at $12.00')).toBeEnabled();
  await shot(riley, 'job-cost-declined');
  await markDelivered(riley);
  await expect(text(riley, 'The other $3.00 that you paid went to our team')).toBeVisible();
  expect(await ledgerOf(server, order)).toMatchObject({ captured: 1600, paidOut: 1520, openHolds: 0 });
  expect(await adminList('reports', 'list')).toContainEqual(
    expect.objectContaining({ kind: 'cost_shortfall', orderId: order.id, amountCents: 300 }),
  );
});

test('ten minutes of silence allow the held amount, and the claim can be lowered instead', async ({
  server,
  open,
  advanceClock,
}) => {
  const { order, riley, cost } = await atTheTill(server, open);
  await markPickedUp(riley, { cost: '15' });
  await advanceClock(WINDOWS.costAnswer);
  await expect(button(riley, 'Deliver at $12.00')).toBeEnabled();

  await button(riley, 'Lower the cost').click();
  await cost.fill('$11.50');
  await shot(riley, 'job-cost-lower');
  await button(riley, 'Save cost').click();
  await expect(button(riley, 'Delivered')).toBeEnabled();
  await markDelivered(riley);
  expect(await ledgerOf(server, order)).toMatchObject({ captured: 1550, paidOut: 1470, openHolds: 0 });
});

test('a cost that is no amount is refused beside its field, and nothing is sent', async ({
  server,
  open,
}) => {
  const { orderer, order, riley, cost } = await atTheTill(server, open);
  const messages = {
    '': 'Enter what the items cost',
    '-2': 'like 3.75',
    '1e3': 'like 3.75',
    '150.01': 'The most is $150.00',
  };
  for (const [typed, message] of Object.entries(messages)) {
    await cost.fill(typed);
    await button(riley, 'Picked up').click();
    await expect(riley.getByRole('alert')).toContainText(message);
    await expect(cost).toHaveValue(typed);
  }
  expect(await orderer.call('getOrder', { id: order.id })).toMatchObject({ status: 'accepted' });
});
