import { HOUR } from '@quadhop/contract';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { runtime } from '../../mobile/backend/src/runtime';
import { closeOrder } from '../../mobile/backend/src/services/orders/cancel';
import { refundOrder } from '../../mobile/backend/src/services/orders/refund';
import { deliver, key, makePair, orderAt, pickUp } from '../support';
import {
  answerCost,
  answerTo,
  cancel,
  changeTip,
  claimCost,
  giveBack,
  reread,
  sendMessage,
  wait,
} from '../support/steps';
import { useServer } from '../support/useServer';

// The model takes one step at a time. Here both people, the operator and the jobs all act at once.
const server = useServer({ liveJobs: true });
const numRuns = Number(process.env.RUNS ?? 6);

const sum = (rows) => rows.reduce((total, { amountCents }) => total + amountCents, 0);

const WHILE_HELD = {
  approve: ({ orderer, order }) => answerCost(orderer, order, 1500),
  decline: ({ orderer, order }) => answerCost(orderer, order, 1500, false),
  lower: ({ courier, order }) => claimCost(courier, order, 1100),
  newCard: ({ orderer }) => orderer.useCard('works'),
  chat: ({ courier, order }) => sendMessage(courier, order, 'Hello'),
  pickUp: ({ courier, order }) => pickUp(courier, order, { itemCostActualCents: 1500 }),
};
const ENDINGS = {
  cancel: ({ orderer, order }) => cancel(orderer, order, 200),
  giveBack: ({ courier, order }) => giveBack(courier, order),
  close: ({ order }) => closeOrder(order.id, 'Fire drill'),
  deliver: ({ courier, order }) => pickUp(courier, order).then(() => deliver(courier, order)),
};
const ONCE_DELIVERED = {
  raise: ({ orderer, order }) => changeTip(orderer, order, 800),
  raiseMore: ({ orderer, order }) => changeTip(orderer, order, 1200),
  cut: ({ orderer, order }) => changeTip(orderer, order, 100),
  refund: ({ order }) => refundOrder(order.id, 700),
  newCard: WHILE_HELD.newCard,
  newAccount: ({ courier }) => courier.usePayoutAccount('works'),
  rate: ({ orderer, courier, order }) =>
    Promise.all([orderer, courier].map((each) => each.call('rateOrder', { id: order.id, stars: 5 }))),
  async payDebts({ orderer }) {
    for (const { id } of (await orderer.call('getMe')).debts)
      await orderer.call('payDebt', { id, key: key() });
  },
};

async function checkBooks({ orderer, courier, order }) {
  const { status, receipt, itemCostActualCents } = await reread(orderer, order);
  const { captured, refunded, paidOut, openHolds } = server.sandbox.ledger.order(order.id);
  const { unrecoveredTipCutCents } = await courier.call('getEarningTotals');
  const repaid = status === 'delivered' ? itemCostActualCents : 0;
  expect(openHolds).toBe(0);
  expect(captured - refunded + sum((await orderer.call('getMe')).debts)).toBe(receipt.totalCents);
  expect(paidOut).toBe(receipt.feeCents * 0.8 + receipt.tipCents + repaid + unrecoveredTipCutCents);
  expect(paidOut).toBe(sum((await courier.call('listPayouts')).items));
}

test.each([
  ['accepted', { ...WHILE_HELD, ...ENDINGS }],
  ['delivered', ONCE_DELIVERED],
])(
  'calls that collide on an order that is %s neither deadlock nor unbalance the books',
  { timeout: numRuns * 20_000 },
  async (status, acts) => {
    vi.spyOn(runtime().mail, 'send').mockResolvedValue();
    const bursts = fc.array(fc.array(fc.constantFrom(...Object.keys(acts)), { minLength: 3, maxLength: 6 }), {
      minLength: 3,
      maxLength: 3,
    });

    await fc.assert(
      fc.asyncProperty(
        bursts,
        fc.constantFrom('works', 'capture_fails'),
        fc.nat(),
        async (story, card, seed) => {
          const { orderer, courier } = await makePair(server);
          await orderer.useCard(card);
          const order = await orderAt(status, orderer, courier, {
            itemCostEstimateCents: 1000,
            tipCents: 500,
          });
          if (status === 'accepted') await claimCost(courier, order, 1500);
          const scene = { orderer, courier, order };

          server.sandbox.faults.random({ fraction: 0.2, seed });
          for (const burst of story) await Promise.all(burst.map((name) => answerTo(acts[name](scene))));
          server.sandbox.faults.clear();

          await answerTo(ENDINGS.close(scene));
          await wait(server, HOUR);
          await wait(server, HOUR);
          await checkBooks(scene);
        },
      ),
      { numRuns, unbiased: true, endOnFailure: true },
    );
  },
);
