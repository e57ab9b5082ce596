import { HOUR, MINUTE } from '@quadhop/contract';
import { describe, expect, test } from 'vitest';
import { admin, clock, key, makePair, orderAt } from '../../support';
import { answerTo, changeTip, reportsOn, reread, times, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

/** A delivered and paid order with a 400¢ fee, of which the courier gets 320¢. */
async function tipped(tipCents) {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('delivered', orderer, courier, { tipCents });
  async function money() {
    await server.drain();
    const { captured, refunded, openHolds } = server.sandbox.ledger.customer(orderer.id);
    expect(openHolds).toBe(0);
    return { paid: captured - refunded, paidOut: server.sandbox.ledger.customer(courier.id).paidOut };
  }
  await server.drain();
  return { orderer, courier, order, money };
}

test('a tip can be changed from delivery until 24 hours after it', async () => {
  const { orderer, courier, order } = await tipped(200);
  expect(await answerTo(changeTip(orderer, await orderAt('picked_up', orderer, courier), 300))).toBe(
    'wrong_status',
  );
  clock.advance(24 * HOUR - MINUTE);
  expect(await changeTip(orderer, order, 300)).toMatchObject({ tipCents: 300 });
  clock.advance(MINUTE);
  for (const tipCents of [0, 500])
    await expect(changeTip(orderer, order, tipCents)).rejects.toThrow('24 hours');
});

describe('a raise', () => {
  test('is charged once and paid out whole, in a payout of its own', async () => {
    const { orderer, courier, order, money } = await tipped(200);
    const raise = { id: order.id, key: key(), tipCents: 500 };
    await times(3, () => orderer.call('changeTip', raise));
    await changeTip(orderer, order, 500);

    expect(await money()).toEqual({ paid: 900, paidOut: 820 });
    expect((await courier.call('listPayouts')).items).toMatchObject([
      { amountCents: 300 },
      { amountCents: 520 },
    ]);
  });

  test('sent from two phones at once ends at that total, not at twice the raise', async () => {
    const { orderer, order, money } = await tipped(200);
    await times(2, () => answerTo(changeTip(orderer, order, 500)));
    clock.advance(15 * MINUTE);
    expect(await money()).toEqual({ paid: 900, paidOut: 820 });
  });

  test('is at least 50¢, and a tip at most $50', async () => {
    const { orderer, order } = await tipped(200);
    await expect(changeTip(orderer, order, 249)).rejects.toThrow('at least $0.50');
    await expect(changeTip(orderer, order, 5001)).rejects.toThrow('The most is $50.00');
    expect(await changeTip(orderer, order, 250)).toMatchObject({ tipCents: 250 });
  });

  test.each(['declined', 'capture_fails'])(
    'on a card that %s leaves the old tip, and no debt',
    async (card) => {
      const { orderer, order, money } = await tipped(200);
      await orderer.useCard(card);
      expect(await answerTo(changeTip(orderer, order, 500))).toBe('card_declined');
      expect(await money()).toEqual({ paid: 600, paidOut: 520 });
      expect(await reread(orderer, order)).toMatchObject({ tipCents: 200 });
      expect((await orderer.call('getMe')).debts).toEqual([]);
    },
  );

  test('whose charge has no answer yet pays nothing out, bars a cut, and finishes by itself', async () => {
    const { orderer, courier, order, money } = await tipped(200);
    server.sandbox.faults.next('capture', 'drop_after', Infinity);
    expect(await answerTo(changeTip(orderer, order, 500))).toBe('payment_pending');
    expect(await answerTo(changeTip(orderer, order, 0))).toBe('payment_pending');
    await server.drain();
    expect(server.sandbox.ledger.customer(courier.id).paidOut).toBe(520);

    server.sandbox.faults.clear();
    await wait(server, MINUTE);
    expect(await money()).toEqual({ paid: 900, paidOut: 820 });
    expect(await reread(orderer, order)).toMatchObject({ tipCents: 500 });
  });

  test('still reaches a courier who has deleted their account', async () => {
    const { orderer, courier, order, money } = await tipped(200);
    await courier.call('deleteMe');
    await wait(server, 23 * HOUR);
    await changeTip(orderer, order, 500);
    expect(await money()).toEqual({ paid: 900, paidOut: 820 });
  });
});

describe('a cut', () => {
  test('is refunded, and comes visibly out of later tips, never out of fees or repayments', async () => {
    const { orderer, courier, order, money } = await tipped(500);
    await changeTip(orderer, order, 100);
    expect(await money()).toEqual({ paid: 500, paidOut: 820 });
    expect(await courier.call('getEarningTotals')).toMatchObject({ unrecoveredTipCutCents: 400 });

    await orderAt('delivered', orderer, courier, { tipCents: 150, itemCostEstimateCents: 1000 });
    await orderAt('delivered', orderer, courier, { tipCents: 300 });

    expect((await courier.call('listPayouts')).items).toMatchObject([
      { amountCents: 370 },
      { amountCents: 1320 },
      { amountCents: 820 },
    ]);
    expect((await courier.call('listEarnings')).items).toMatchObject([
      { tipCents: 300, recoveredCents: 250 },
      { tipCents: 150, recoveredCents: 150 },
      { kind: 'tip_change', tipCents: -400, payoutId: null },
      { tipCents: 500, recoveredCents: 0 },
    ]);
    expect(await courier.call('getEarningTotals')).toMatchObject({
      todayCents: 3 * 320 + 100 + 150 + 300,
      unrecoveredTipCutCents: 0,
    });
  });

  test('repeated after a later raise does not cut again', async () => {
    const { orderer, order, money } = await tipped(500);
    const cut = { id: order.id, key: key(), tipCents: 100 };
    await orderer.call('changeTip', cut);
    await changeTip(orderer, order, 600);
    expect(await orderer.call('changeTip', cut)).toMatchObject({ tipCents: 600 });
    expect(await money()).toEqual({ paid: 1000, paidOut: 920 });
  });

  test('of twenty $50 tips that were paid out costs the platform at most $20', async () => {
    const { orderer, courier, order, money } = await tipped(5000);
    const orders = [order];
    while (orders.length < 20) orders.push(await orderAt('delivered', orderer, courier, { tipCents: 5000 }));
    expect(await money()).toEqual({ paid: 20 * 5400, paidOut: 20 * 5320 });

    for (const tipCents of [0, 4500, 0])
      await Promise.all(orders.map((each) => changeTip(orderer, each, tipCents)));

    expect(await money()).toEqual({ paid: 20 * 5400 - 2000, paidOut: 20 * 5320 });
    const { items } = await orderer.call('listOrders', { scope: 'past' });
    expect(items.map((each) => each.tipUnderReviewCents)).toEqual(Array(20).fill(0));
  });

  test.each([
    ['allow', 0],
    ['close', 1],
  ])(
    'past twenty dollars waits for the operator, whose "%s" leaves a tip of %i¢',
    async (command, tipCents) => {
      const { orderer, order, money } = await tipped(2001);
      expect(await changeTip(orderer, order, 1)).toMatchObject({ tipCents: 1, tipUnderReviewCents: null });
      expect(await changeTip(orderer, order, 0)).toMatchObject({ tipCents: 1, tipUnderReviewCents: 0 });

      await admin('reports', command, (await reportsOn(order))[0].id);

      expect(await reread(orderer, order)).toMatchObject({ tipCents, tipUnderReviewCents: null });
      expect(await money()).toEqual({ paid: 400 + tipCents, paidOut: 2321 });
    },
  );

  test('under review is withdrawn by choosing the old tip again', async () => {
    const { orderer, order } = await tipped(3000);
    await changeTip(orderer, order, 0);
    expect(await changeTip(orderer, order, 3000)).toMatchObject({ tipUnderReviewCents: null });
    expect(await reportsOn(order)).toEqual([]);
  });
});
