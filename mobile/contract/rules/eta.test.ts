import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateTimes } from './eta';
import { HOUR, MINUTE } from './limits';

const trip = { status: 'accepted', distanceMeters: 800, readyAt: null, acceptedAt: 0, pickedUpAt: null };

test('800 m is ten minutes’ walk from the pickup', () => {
  const times = estimateTimes({ ...trip, status: 'picked_up', pickedUpAt: 5 * MINUTE }, 6 * MINUTE);
  expect(times).toEqual({ pickupAt: new Date(5 * MINUTE), dropoffAt: new Date(15 * MINUTE) });
});

test('a pickup is never estimated in the past or before the ready time, nor a drop-off before it', () => {
  fc.assert(
    fc.property(
      fc.nat(6000),
      fc.option(fc.nat(3 * HOUR)),
      fc.nat(5 * HOUR),
      (distanceMeters, readyAt, now) => {
        const { pickupAt, dropoffAt } = estimateTimes({ ...trip, distanceMeters, readyAt }, now);
        expect(+pickupAt).toBeGreaterThanOrEqual(Math.max(now + 1, readyAt ?? 0));
        expect(+dropoffAt).toBeGreaterThanOrEqual(+pickupAt);
      },
    ),
  );
});

test.each(['open', 'delivered', 'cancelled', 'expired'])('an order that is %s has no estimate', (status) => {
  expect(estimateTimes({ ...trip, status }, 0)).toBeNull();
});
