import { HOUR, MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import {
  accept,
  admin,
  adminList,
  clock,
  deliver,
  makeCourier,
  makePair,
  orderAt,
  pickUp,
} from '../../support';
import {
  answerTo,
  cancel,
  claimPurchase,
  giveBack,
  mailSubjects,
  reportsOn,
  reread,
  times,
} from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

const ENDINGS = {
  cancelled: ({ orderer, order }) => cancel(orderer, order, 200),
  'given back': ({ courier, order }) => giveBack(courier, order),
  released: ({ order }) => admin('orders', 'release', order.id),
  closed: ({ order }) => admin('orders', 'close', order.id, '--reason', 'Fire drill'),
};

async function boughtThen(ending) {
  const pair = await makePair(server);
  const scene = {
    ...pair,
    order: await orderAt('accepted', pair.orderer, pair.courier, { itemCostEstimateCents: 1000 }),
  };
  await ENDINGS[ending](scene);
  return scene;
}

async function claim({ courier, order }) {
  await claimPurchase(courier, order, 950);
  return (await reportsOn(order))[0].id;
}

test.each(Object.keys(ENDINGS))(
  'items bought for a job that was %s are repaid once, and are not earnings',
  async (ending) => {
    const { orderer, courier, order } = await boughtThen(ending);
    const feeShare = ending === 'cancelled' ? 160 : 0;
    await times(2, () => claimPurchase(courier, order, 950));
    const reports = await reportsOn(order);
    expect(reports).toMatchObject([{ kind: 'purchase_claim', amountCents: 950 }]);

    await admin('reports', 'repay', reports[0].id);
    await expect(admin('reports', 'repay', reports[0].id)).rejects.toThrow('already closed');
    await claimPurchase(courier, order, 950);
    await server.drain();

    expect(await reportsOn(order)).toEqual([]);
    expect(server.sandbox.ledger.customer(courier.id).paidOut).toBe(feeShare + 950);
    expect(await courier.call('getEarningTotals')).toMatchObject({ todayCents: feeShare });
    expect(await courier.call('listEndedJobs')).toMatchObject([{ claim: 'repaid' }]);
    expect((await orderer.call('getMe')).debts).toEqual([]);
    expect((await adminList('history'))[0]).toMatchObject({ action: 'reports repay', amountCents: 950 });
  },
);

test('the operator may repay a part, never more, and record it as the orderer’s debt', async () => {
  const scene = await boughtThen('cancelled');
  const id = await claim(scene);
  await expect(admin('reports', 'repay', id, '--amount', '9.51')).rejects.toThrow('$9.50 claimed');
  await admin('reports', 'repay', id, '--amount', '8', '--charge-orderer');

  expect((await scene.orderer.call('getMe')).debts).toMatchObject([{ amountCents: 800 }]);
  expect((await reread(scene.orderer, scene.order)).receipt).toMatchObject({
    itemCents: 800,
    totalCents: 1000,
  });
});

test('a purchase charged to the orderer stays on the receipt when another courier then delivers', async () => {
  const scene = await boughtThen('released');
  const { campus, orderer, order } = scene;
  await admin('reports', 'repay', await claim(scene), '--charge-orderer');
  const next = await makeCourier(server, campus);
  for (const move of [accept, pickUp, deliver]) await move(next, order);
  await server.drain();

  expect(server.sandbox.ledger.order(order.id).captured).toBe(1400);
  expect((await orderer.call('getMe')).debts).toMatchObject([{ amountCents: 950 }]);
  expect((await reread(orderer, order)).receipt.totalCents).toBe(1400 + 950);
});

test('a refused claim pays nothing, and the courier is told', async () => {
  const scene = await boughtThen('given back');
  await admin('reports', 'close', await claim(scene));
  await server.drain();
  expect(server.sandbox.ledger.customer(scene.courier.id).paidOut).toBe(0);
  expect(await scene.courier.call('listEndedJobs')).toMatchObject([{ claim: 'refused' }]);
  expect(mailSubjects(server, scene.courier)).toEqual(['Your claim for $9.50 was not approved']);
});

test('the receipt is due within 24 hours', async () => {
  const [prompt, late] = await times(2, () => boughtThen('cancelled'));
  clock.advance(24 * HOUR - MINUTE);
  expect(await answerTo(claim(prompt))).toBe('ok');
  clock.advance(MINUTE);
  await expect(claim(late)).rejects.toThrow('last 24 hours');
});

test('a delivered job, a job still held and a kiosk job have nothing to claim', async () => {
  const { orderer, courier } = await makePair(server);
  const delivered = await orderAt('delivered', orderer, courier, { itemCostEstimateCents: 1000 });
  const kiosk = await orderAt('accepted', orderer, courier, { type: 'kiosk' });
  expect(await answerTo(claimPurchase(courier, delivered, 950))).toBe('wrong_status');
  expect(await answerTo(claimPurchase(courier, kiosk, 950))).toBe('not_found');
  await cancel(orderer, kiosk, 200);
  expect(await answerTo(claimPurchase(courier, kiosk, 950))).toBe('wrong_status');
});
