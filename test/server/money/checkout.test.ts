import { MINUTE } from '@quadhop/contract';
import { describe, expect, test } from 'vitest';
import { BETWEEN_FRIENDS, makePair, orderRequest, placeOrder } from '../../support';
import { answerTo, times, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

async function atCheckout(card = 'works') {
  const { orderer } = await makePair(server);
  await orderer.useCard(card);
  const request = await orderRequest(orderer);
  return {
    orderer,
    submit: (changes) => orderer.call('createOrder', { ...request, ...changes }),
    ledger: () => server.sandbox.ledger.customer(orderer.id),
    orders: async () => (await orderer.call('listOrders', { scope: 'active' })).items,
  };
}

test('an estimate of $9.99 holds 1198¢, beside the fee and tip', async () => {
  const { submit, ledger } = await atCheckout();
  await submit({ itemCostEstimateCents: 999, tipCents: 375, holdCents: 1198 + 400 + 375 });
  expect(ledger()).toMatchObject({ held: 1973, captured: 0, openHolds: 1 });
});

test('a hold other than the one that the orderer saw is refused, with the right amount', async () => {
  const { submit, ledger, orders } = await atCheckout();
  await expect(submit({ holdCents: 300 })).rejects.toMatchObject({
    body: { code: 'amount_changed', amountCents: 400 },
  });
  expect([ledger().held, await orders()]).toEqual([0, []]);
});

test.each([
  [{ itemCostEstimateCents: 10_000, tipCents: 5000 }, 'ok'],
  [{ type: 'restaurant', itemCostEstimateCents: 100 }, 'ok'],
  [{ type: 'package', itemCostEstimateCents: 100 }, 'ok'],
  [{ itemCostEstimateCents: 10_001 }, 'invalid'],
  [{ tipCents: 5001 }, 'invalid'],
  [{ tipCents: -200 }, 'invalid'],
  [{ tipCents: 1.5 }, 'invalid'],
  [{ type: 'kiosk', itemCostEstimateCents: 100 }, 'invalid'],
  [{ ...BETWEEN_FRIENDS, itemCostEstimateCents: 100 }, 'invalid'],
])('amounts of %o are %s', async (fields, answer) => {
  const { orderer } = await makePair(server);
  expect(await answerTo(placeOrder(orderer, fields))).toBe(answer);
});

test('Submit tapped three times, then again much later, makes one order and one hold', async () => {
  const { submit, ledger, orders } = await atCheckout();
  const answers = await times(3, () => submit());
  await wait(server, 20 * MINUTE);
  answers.push(await submit());

  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(await orders()).toHaveLength(1);
  expect(ledger()).toMatchObject({ held: 400, openHolds: 1 });
});

test.each(['error_before', 'error_after', 'drop_before', 'drop_after', 'late'])(
  'after the provider’s %s, a retry makes one order and one hold',
  async (fault) => {
    const { submit, ledger, orders } = await atCheckout();
    server.sandbox.faults.next('authorize', fault);
    expect(await answerTo(submit())).toBe('payment_pending');
    expect(await orders()).toEqual([]);

    expect(await submit()).toMatchObject({ status: 'open' });
    expect(ledger()).toMatchObject({ held: 400, openHolds: 1 });
  },
);

test.each(['drop_before', 'drop_after', 'late'])(
  'a hold that is abandoned after %s is released',
  async (fault) => {
    const { submit, ledger, orders } = await atCheckout();
    server.sandbox.faults.next('authorize', fault);
    await answerTo(submit());
    await wait(server, 14 * MINUTE);
    expect(ledger().openHolds).toBe(1);

    await wait(server, MINUTE);
    expect(ledger()).toMatchObject({ captured: 0, openHolds: 0 });
    expect(await orders()).toEqual([]);

    await submit();
    await wait(server, 20 * MINUTE);
    expect(ledger()).toMatchObject({ held: 800, released: 400, openHolds: 1 });
  },
);

test('a tip changed after a lost answer gets its own hold, and the first is released', async () => {
  const { submit, ledger } = await atCheckout();
  server.sandbox.faults.next('authorize', 'drop_after');
  await answerTo(submit());
  await submit({ tipCents: 100, holdCents: 500 });
  await server.drain();
  expect(ledger()).toMatchObject({ held: 900, released: 400, openHolds: 1 });
});

test('a declined or missing card makes no order, and the same request then works with another', async () => {
  const { orderer, submit, ledger, orders } = await atCheckout('declined');
  expect(await answerTo(submit())).toBe('card_declined');
  await orderer.call('removeCard');
  expect(await answerTo(submit())).toBe('card_required');
  expect(await orders()).toEqual([]);

  await orderer.useCard('works');
  await submit();
  expect(ledger()).toMatchObject({ held: 400, openHolds: 1 });
});

test('a decline that arrived late is not blamed on the card that replaced it', async () => {
  const { orderer, submit } = await atCheckout('declined');
  server.sandbox.faults.next('authorize', 'late');
  expect(await answerTo(submit())).toBe('payment_pending');
  await wait(server, MINUTE);

  await orderer.useCard('works');
  expect(await answerTo(submit())).toBe('ok');
});

test('an eleventh order under way is refused and leaves no hold, even when all are sent at once', async () => {
  const { orderer, ledger } = await atCheckout();
  const answers = await times(11, () => answerTo(placeOrder(orderer)));
  await server.drain();
  expect(answers.toSorted()).toEqual(['limit_reached', ...Array(10).fill('ok')]);
  expect(ledger().openHolds).toBe(10);
});

test('a token is saved only if the provider says that it is this user’s, and of this kind', async () => {
  const { orderer, courier } = await makePair(server);
  const { issueToken } = server.sandbox;
  const tokens = [
    issueToken({ kind: 'card', customer: courier.id }),
    issueToken({ kind: 'payout_account', customer: orderer.id }),
    'unheard-of',
  ];
  for (const token of tokens) {
    await expect(orderer.call('savePaymentMethod', { kind: 'card', token })).rejects.toThrow(
      'not set up for your account',
    );
  }
});

describe('when the bank wants the payment confirmed', () => {
  async function asked() {
    const checkout = await atCheckout('needs_confirmation');
    const { body } = await checkout.submit().catch((refusal) => refusal);
    expect(body.code).toBe('action_required');
    return { ...checkout, actionUrl: body.actionUrl };
  }

  test('the order waits for the confirmation', async () => {
    const { submit, ledger, orders, actionUrl } = await asked();
    await expect(submit()).rejects.toMatchObject({ body: { actionUrl } });
    expect(await orders()).toEqual([]);
    await server.sandbox.confirm(actionUrl);
    await submit();
    expect(ledger()).toMatchObject({ held: 400, openHolds: 1 });
  });

  test('a refusal there is a decline, however late the app asks', async () => {
    const { submit, actionUrl } = await asked();
    await server.sandbox.confirm(actionUrl, 'refuse');
    await wait(server, MINUTE);
    expect(await answerTo(submit())).toBe('card_declined');
  });

  test('a confirmation that the app never follows up is released', async () => {
    const { ledger, actionUrl } = await asked();
    await server.sandbox.confirm(actionUrl);
    await wait(server, 15 * MINUTE);
    expect(ledger()).toMatchObject({ released: 400, openHolds: 0 });
  });

  test('another card can be used instead, and the old page then holds nothing', async () => {
    const { orderer, submit, ledger, actionUrl } = await asked();
    await orderer.useCard('works');
    await submit();
    await server.sandbox.confirm(actionUrl);
    await server.drain();
    expect(ledger()).toMatchObject({ held: 800, released: 400, openHolds: 1 });
  });
});

test('asking what became of a checkout places nothing, and answers only its orderer', async () => {
  const { orderer, courier } = await makePair(server);
  const request = await orderRequest(orderer);
  const foundBy = async (person) => (await person.call('findCheckout', { id: request.key })).order;
  expect(await foundBy(orderer)).toBeNull();

  const { id } = await orderer.call('createOrder', request);
  expect(await foundBy(orderer)).toMatchObject({ id });
  expect(await foundBy(courier)).toBeNull();
});
