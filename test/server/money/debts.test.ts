import { MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { admin, adminList, key, makePair, orderAt, placeOrder } from '../../support';
import { answerTo, cancel, changeTip, reread, times, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

async function owing() {
  const { orderer, courier } = await makePair(server);
  await orderer.useCard('capture_fails');
  const order = await orderAt('delivered', orderer, courier, { itemCostEstimateCents: 1000, tipCents: 200 });
  await server.drain();
  const debts = async () => (await orderer.call('getMe')).debts;
  const [{ id }] = await debts();
  return {
    orderer,
    order,
    debts,
    pay: () => orderer.call('payDebt', { id, key: key() }),
    ledger: () => server.sandbox.ledger.order(order.id),
  };
}

test('after a failed capture the delivery stands, the courier is paid, and the orderer owes it', async () => {
  const { orderer, order, debts, ledger } = await owing();
  expect(await reread(orderer, order)).toMatchObject({ status: 'delivered' });
  expect(ledger()).toMatchObject({ captured: 0, openHolds: 0, paidOut: 1520 });
  expect(await debts()).toMatchObject([{ orderId: order.id, amountCents: 1600 }]);
  expect(await adminList('debts', 'list')).toMatchObject([{ orderer: orderer.email, amountCents: 1600 }]);
  await server.inbox.waitFor(orderer.email, /You owe \$16\.00/);
});

test('ordering waits until another card has paid it', async () => {
  const { orderer, pay, ledger } = await owing();
  expect(await answerTo(pay())).toBe('card_declined');
  await orderer.useCard('works');
  expect(await answerTo(placeOrder(orderer))).toBe('debt_owed');

  expect(await pay()).toMatchObject({ debts: [] });
  await server.drain();
  expect(ledger()).toMatchObject({ captured: 1600, openHolds: 0 });
  expect(await answerTo(placeOrder(orderer))).toBe('ok');
});

test('paying from three phones at once charges once', async () => {
  const { orderer, pay, debts, ledger } = await owing();
  await orderer.useCard('works');
  await times(3, () => answerTo(pay()));
  await wait(server, 15 * MINUTE);
  expect(ledger()).toMatchObject({ captured: 1600, openHolds: 0 });
  expect(await debts()).toEqual([]);
});

test('a lowered tip comes off the debt while it is unpaid, and goes back to the card once it is paid', async () => {
  const { orderer, order, pay, debts, ledger } = await owing();
  await changeTip(orderer, order, 150);
  expect(await debts()).toMatchObject([{ amountCents: 1550 }]);
  await orderer.useCard('works');
  await pay();
  await changeTip(orderer, order, 0);
  await server.drain();
  expect(ledger()).toMatchObject({ captured: 1550, refunded: 150 });
});

test('a debt too small for a card to pay is forgiven', async () => {
  const { order, pay, ledger } = await owing();
  await admin('orders', 'refund', order.id, '--amount', '15.51');
  expect(await pay()).toMatchObject({ debts: [] });
  expect(ledger()).toMatchObject({ captured: 0, refunded: 0 });
});

test('a cancel charge that fails is owed too, and the courier still gets their share', async () => {
  const { orderer, courier } = await makePair(server);
  await orderer.useCard('capture_fails');
  const order = await cancel(orderer, await orderAt('accepted', orderer, courier), 200);
  await server.drain();
  expect((await orderer.call('getMe')).debts).toMatchObject([{ amountCents: 200 }]);
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ openHolds: 0, paidOut: 160 });
});
