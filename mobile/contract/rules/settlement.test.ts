import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from './limits';
import { itemHold, totalHold } from './price';
import { canChangeTip, costStanding, overageCharge, settleCancel, settleDelivery } from './settlement';

const deliveries = fc.nat(10_000).chain((estimate) => {
  const nearTheHold = fc.integer({ min: -2, max: 52 }).map((over) => Math.max(0, itemHold(estimate) + over));
  const cost = fc.option(fc.oneof(fc.nat(15_000), nearTheHold));
  return fc.record({
    itemCostEstimateCents: fc.constant(estimate),
    itemCostActualCents: cost,
    costApprovedCents: cost,
    feeCents: fc.constantFrom(300, 400, 500, 600, 700, 800),
    tipCents: fc.nat(5000),
  });
});

const forEveryDelivery = (check) =>
  fc.assert(
    fc.property(deliveries, (order) => check(order, settleDelivery(order))),
    { numRuns: 1000 },
  );

test('each capture fits its hold, and is one that a card can pay', () => {
  forEveryDelivery((order, { captureCents, overageCents }) => {
    expect(captureCents).toBeLessThanOrEqual(totalHold(order));
    expect(overageCents).toBeLessThanOrEqual(
      overageCharge(order.itemCostEstimateCents, order.costApprovedCents ?? 0),
    );
    expect(overageCents === 0 || overageCents >= 50).toBe(true);
  });
});

test('the courier is repaid what they spent, up to what the orderer agreed to, and the rest is reported', () => {
  forEveryDelivery((order, { repaidCents, shortfallCents }) => {
    const spent = order.itemCostActualCents ?? order.itemCostEstimateCents;
    const agreed = Math.max(itemHold(order.itemCostEstimateCents), order.costApprovedCents ?? 0);
    expect([repaidCents, shortfallCents]).toEqual(spent <= agreed ? [spent, 0] : [agreed, spent - agreed]);
  });
});

test('the platform keeps a fifth of the fee, less at most 49¢, and nothing of the tip or the items', () => {
  forEveryDelivery((order, settled) => {
    const charged = settled.captureCents + settled.overageCents;
    const kept = charged - settled.feeShareCents - order.tipCents - settled.repaidCents;
    expect(charged).toBe(settled.itemChargeCents + order.feeCents + order.tipCents);
    expect(kept).toBeLessThanOrEqual(order.feeCents / 5);
    expect(kept).toBeGreaterThanOrEqual(order.feeCents / 5 - 49);
  });
});

test.each([
  ['open', 400, 0, 0],
  ['accepted', 400, 200, 160],
  ['accepted', 500, 250, 200],
])(
  'cancelling when %s, with a fee of %i¢, charges %i¢ and pays %i¢',
  (status, feeCents, captureCents, feeShareCents) => {
    expect(settleCancel({ status, feeCents })).toEqual({ captureCents, feeShareCents });
  },
);

test.each([
  [{ itemCostActualCents: 1200 }, 0, 'clear'],
  [{}, 10 * MINUTE - 1, 'waiting'],
  [{}, 10 * MINUTE, 'short'],
  [{ costAnswer: 'declined' }, 0, 'short'],
  [{ costAnswer: 'approved', costApprovedCents: 1201 }, 0, 'clear'],
])('a cost of a cent over the hold, with %o, after %i ms is %s', (changes, now, standing) => {
  const asked = {
    itemCostEstimateCents: 1000,
    itemCostActualCents: 1201,
    costApprovedCents: null,
    costAskedAt: 0,
    costAnswer: 'waiting',
  };
  expect(costStanding({ ...asked, ...changes }, now)).toBe(standing);
});

test('a tip can change until 24 hours after delivery', () => {
  expect([24 * HOUR - 1, 24 * HOUR].map((now) => canChangeTip({ deliveredAt: 0 }, now))).toEqual([
    true,
    false,
  ]);
  expect(canChangeTip({ deliveredAt: null }, 0)).toBe(false);
});
