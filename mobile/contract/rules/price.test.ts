import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cancelCharge, courierShare, feeForDistance, itemHold, totalHold } from './price';

test.each([
  [0, 300],
  [0.49, 300],
  [1, 400],
  [999, 400],
  [1000.49, 400],
  [1000.5, 500],
  [2300, 600],
  [4000, 700],
  [4001, 800],
  [5500, 800],
])('%d m costs %i¢', (meters, cents) => {
  expect(feeForDistance(meters)).toBe(cents);
});

test('the fee is 300¢ and 100¢ for each kilometer post passed, the start included, up to 800¢', () => {
  fc.assert(
    fc.property(fc.nat(7000), (meters) => {
      const passed = [0, 1000, 2000, 3000, 4000].filter((post) => meters > post);
      expect(feeForDistance(meters)).toBe(300 + 100 * passed.length);
    }),
  );
});

test.each([
  ['the courier’s share', 80, courierShare],
  ['the cancel charge', 50, cancelCharge],
  ['the item hold', 120, itemHold],
])('%s is the most whole cents within %i percent', (_name, percent, rule) => {
  fc.assert(
    fc.property(fc.nat(15_000), (cents) => {
      expect(Number.isInteger(rule(cents))).toBe(true);
      expect(rule(cents) * 100).toBeLessThanOrEqual(cents * percent);
      expect((rule(cents) + 1) * 100).toBeGreaterThan(cents * percent);
    }),
  );
});

test('the hold leaves room on the items alone', () => {
  expect(totalHold({ itemCostEstimateCents: 999, feeCents: 500, tipCents: 200 })).toBe(1198 + 500 + 200);
});
