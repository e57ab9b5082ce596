import { MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import {
  accept,
  admin,
  clock,
  deliver,
  key,
  makeCourier,
  makePair,
  orderAt,
  pickUp,
  uploadPhoto,
} from '../../support';
import {
  answerCost,
  answerTo,
  cancel,
  claimCost,
  giveBack,
  reportsOn,
  reread,
  times,
  wait,
} from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

/** An accepted order with a 400¢ fee and a $10 estimate, of which $12 is held. */
async function shopping() {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('accepted', orderer, courier, { itemCostEstimateCents: 1000 });
  async function settle(fields) {
    await deliver(courier, order, fields);
    await server.drain();
    return server.sandbox.ledger.order(order.id);
  }
  return { orderer, courier, order, settle };
}

const mailAbout = (report) => server.inbox.messages.find(({ text }) => text.includes(report.id)).text;

test.each([
  [undefined, 1400, 1320],
  [0, 400, 320],
  [1200, 1600, 1520],
])(
  'an actual cost of %s needs no approval: %i¢ is captured and %i¢ paid out',
  async (cost, captured, paidOut) => {
    const { courier, order, settle } = await shopping();
    await pickUp(courier, order, { itemCostActualCents: cost });
    expect(await settle()).toMatchObject({ captured, paidOut, openHolds: 0 });
  },
);

test('a higher cost holds up the delivery until that exact amount is approved', async () => {
  const { orderer, courier, order, settle } = await shopping();
  await pickUp(courier, order, { itemCostActualCents: 1500 });
  expect(await answerTo(deliver(courier, order, { atHeldAmount: true }))).toBe('cost_unapproved');
  await claimCost(courier, order, 1800);
  await expect(answerCost(orderer, order, 1500)).rejects.toMatchObject({
    body: { code: 'amount_changed', amountCents: 1800 },
  });

  const approval = { id: order.id, key: key(), amountCents: 1800, approve: true };
  await times(3, () => orderer.call('answerCost', approval));

  expect(await settle()).toMatchObject({ held: 2200, captured: 2200, paidOut: 2120, openHolds: 0 });
  expect((await reread(orderer, order)).receipt).toMatchObject({ itemCents: 1800, totalCents: 2200 });
});

test('asked before buying, a second approval replaces the first, and only what was spent is charged', async () => {
  const { orderer, courier, order, settle } = await shopping();
  for (const amountCents of [1500, 2000]) {
    await claimCost(courier, order, amountCents);
    await answerCost(orderer, order, amountCents);
  }
  await pickUp(courier, order, { itemCostActualCents: 1700 });
  expect(await settle()).toMatchObject({
    held: 1600 + 300 + 800,
    captured: 2100,
    paidOut: 2020,
    openHolds: 0,
  });
});

test.each([
  [1249, 1600],
  [1250, 1650],
])(
  'an approved cost of %i¢ captures %i¢, since under 50¢ over is on the platform',
  async (cost, captured) => {
    const { orderer, courier, order, settle } = await shopping();
    await pickUp(courier, order, { itemCostActualCents: cost });
    expect(await answerTo(deliver(courier, order))).toBe('cost_unapproved');
    await answerCost(orderer, order, cost);
    expect(await settle()).toMatchObject({ captured, paidOut: 320 + cost });
    expect((await reread(orderer, order)).receipt.totalCents).toBe(captured);
  },
);

test('an approval counts only once its hold succeeds', async () => {
  const { orderer, courier, order, settle } = await shopping();
  await pickUp(courier, order, { itemCostActualCents: 1500 });
  await orderer.useCard('declined');
  expect(await answerTo(answerCost(orderer, order, 1500))).toBe('card_declined');

  await orderer.useCard('needs_confirmation');
  const approval = { id: order.id, key: key(), amountCents: 1500, approve: true };
  const { body } = await orderer.call('answerCost', approval).catch((refusal) => refusal);
  expect(await answerTo(deliver(courier, order))).toBe('cost_unapproved');
  await server.sandbox.confirm(body.actionUrl);
  await orderer.call('answerCost', approval);
  expect(await settle()).toMatchObject({ captured: 1900, openHolds: 0 });
});

test('a lowered claim lets the delivery go, and an unfinished approval neither blocks nor outlives it', async () => {
  const { orderer, courier, order, settle } = await shopping();
  await pickUp(courier, order, { itemCostActualCents: 1500 });
  await orderer.useCard('needs_confirmation');
  const { body } = await answerCost(orderer, order, 1500).catch((refusal) => refusal);

  await claimCost(courier, order, 1100);
  expect(await settle()).toMatchObject({ captured: 1500, paidOut: 1420 });
  await server.sandbox.confirm(body.actionUrl);
  await wait(server, 15 * MINUTE);
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 1500, openHolds: 0 });
});

test('after a decline the courier may deliver at the held amount, and the operator repays the rest', async () => {
  const { orderer, courier, order, settle } = await shopping();
  await pickUp(courier, order, { itemCostActualCents: 1500, photoId: await uploadPhoto(courier) });
  await answerCost(orderer, order, 1500, false);
  expect(await answerTo(deliver(courier, order))).toBe('cost_unapproved');
  expect(await settle({ atHeldAmount: true })).toMatchObject({ captured: 1600, paidOut: 1520 });

  const reports = await reportsOn(order);
  expect(reports).toMatchObject([
    { kind: 'cost_shortfall', person: courier.email, amountCents: 300, receipt: 'attached' },
  ]);
  expect(mailAbout(reports[0])).toContain('Receipt: attached');
  await admin('reports', 'repay', reports[0].id);
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 1600, paidOut: 1820 });
});

test('without a receipt of the courier’s own the delivery stands, and the operator repays only knowingly', async () => {
  const { orderer, courier: former, order } = await shopping();
  const photoId = await uploadPhoto(former);
  await former.call('claimCost', { id: order.id, key: key(), amountCents: 1100, photoId });
  await giveBack(former, order);
  const courier = await makeCourier(server, orderer.campus);
  await accept(courier, order);
  await pickUp(courier, order, { itemCostActualCents: 1500 });
  await answerCost(orderer, order, 1500, false);
  await deliver(courier, order, { atHeldAmount: true });
  await server.drain();

  const [report] = await reportsOn(order);
  expect(report).toMatchObject({ kind: 'cost_shortfall', receipt: 'missing' });
  expect(mailAbout(report)).toContain('Receipt: missing');
  await expect(admin('reports', 'repay', report.id)).rejects.toThrow('sent no receipt');
  await admin('reports', 'repay', report.id, '--without-receipt');
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 1600, paidOut: 1820 });
});

test('ten minutes of silence allow the same, counted from the first asking', async () => {
  const { orderer, courier, order, settle } = await shopping();
  await claimCost(courier, order, 1500);
  clock.advance(9 * MINUTE);
  await pickUp(courier, order, { itemCostActualCents: 1500 });
  expect(await answerTo(deliver(courier, order, { atHeldAmount: true }))).toBe('cost_unapproved');
  clock.advance(MINUTE);
  expect(await settle({ atHeldAmount: true })).toMatchObject({ captured: 1600 });
  expect(await answerTo(answerCost(orderer, order, 1500))).toBe('wrong_status');
});

test('a cancel releases the second hold too', async () => {
  const { orderer, courier, order } = await shopping();
  await claimCost(courier, order, 1500);
  await answerCost(orderer, order, 1500);
  await cancel(orderer, order, 200);
  await server.drain();
  expect(server.sandbox.ledger.order(order.id)).toMatchObject({ held: 1900, captured: 200, openHolds: 0 });
});

test('a cost is at most $150, and a kiosk job has none', async () => {
  const { orderer, courier, order } = await shopping();
  expect(await answerTo(claimCost(courier, order, 15_000))).toBe('ok');
  expect(await answerTo(pickUp(courier, order, { itemCostActualCents: 15_001 }))).toBe('invalid');
  const kiosk = await orderAt('accepted', orderer, courier, { type: 'kiosk' });
  await expect(claimCost(courier, kiosk, 100)).rejects.toThrow('no item cost');
  await expect(pickUp(courier, kiosk, { itemCostActualCents: 100 })).rejects.toThrow('no item cost');
});
