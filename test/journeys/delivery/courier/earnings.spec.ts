import {
  button,
  expect,
  key,
  ledgerOf,
  makePair,
  openTab,
  orderAt,
  saveOnProviderPage,
  shot,
  test,
  text,
} from './helpers';

test('a lowered tip is made up by a later tip, in plain sight', async ({ server, open }) => {
  const { campus, orderer, courier } = await makePair(server);
  const first = await orderAt('delivered', orderer, courier, { tipCents: 300, itemCostEstimateCents: 940 });
  const page = await open(courier);
  await openTab(page, 'Earnings');
  const rows = page.getByRole('group', { name: 'Deliveries' });
  await expect(rows).toContainText('Fee $3.20 · tip $3.00 $9.40 of items repaid$6.20Sent');

  await orderer.call('changeTip', { id: first.id, key: key(), tipCents: 200 });
  await expect(text(page, '$1.00 of lowered tips will come out of your next tips')).toBeVisible();
  await shot(page, 'earnings-tip-cut');

  await orderAt('delivered', orderer, courier, { tipCents: 200, dropoff: { placeId: campus.lab.id } });
  await expect(rows).toContainText('Fee $4.00 · tip $2.00 $1.00 made up for a lowered tip$5.00Sent');
  await expect(page.getByRole('group', { name: 'Today' })).toContainText('$11.20');
  await shot(page, 'earnings');
  expect(server.sandbox.ledger.customer(courier.id).paidOut).toBe(1120 + 940);
});

test('a failed payout says what to do, and new details send it', async ({ server, open }) => {
  const { orderer, courier } = await makePair(server);
  await courier.usePayoutAccount('payouts_fail');
  const order = await orderAt('delivered', orderer, courier);
  const page = await open(courier);
  await openTab(page, 'Earnings');
  await openTab(page, 'Payouts');
  const rows = page.getByRole('group', { name: 'Payouts' });
  await expect(rows).toContainText(/\$3\.20We try again at .+Failed/);
  await shot(page, 'earnings-payout-failed');

  await button(page, 'Update payout account').click();
  await saveOnProviderPage(page, 'works');
  await expect(rows).toContainText('Sent');
  await expect(button(page, 'Update payout account')).toBeHidden();
  await shot(page, 'earnings-payouts');
  expect((await ledgerOf(server, order)).paidOut).toBe(320);
});
