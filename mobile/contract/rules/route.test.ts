import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceMeters } from './geo';
import { HOUR, MINUTE } from './limits';
import { detourMinutes, planRoute } from './route';

const NOW = Date.UTC(2026, 10, 2, 17);
const north = (meters) => ({ lat: 40 + meters / 111_195.08, lng: -75 });

const offset = fc.integer({ min: -1500, max: 1500 }).map((steps) => steps / 100_000);
const point = fc.tuple(offset, offset).map(([lat, lng]) => ({ lat: 40 + lat, lng: -75 + lng }));
const errands = fc.array(
  fc.record({
    pickup: fc.option(point),
    dropoff: point,
    readyAt: fc.option(fc.integer({ min: NOW - HOUR, max: NOW + 2 * HOUR }), { freq: 2 }),
  }),
  { maxLength: 3 },
);

const permutations = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        permutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );

/** When a walk through these stops ends; never, if it drops something off before picking it up. */
function walk(stops, from) {
  const carried = new Set();
  let time = NOW;
  for (const { errand, kind } of stops) {
    if (kind === 'dropoff' && errand.pickup && !carried.has(errand)) return Infinity;
    time += distanceMeters(from, errand[kind]) * 750;
    if (kind === 'pickup') time = Math.max(time, errand.readyAt);
    carried.add(errand);
    from = errand[kind];
  }
  return time;
}

describe('the order of stops', () => {
  test('visits every stop once, and ends as soon as the best of all permutations', () => {
    fc.assert(
      fc.property(errands, point, (jobs, from) => {
        const stops = jobs.flatMap((errand) =>
          ['pickup', 'dropoff'].filter((kind) => errand[kind]).map((kind) => ({ errand, kind })),
        );
        const names = (list) => list.map(({ errand, kind }) => `${jobs.indexOf(errand)} ${kind}`).sort();
        const route = planRoute(jobs, from, NOW);

        expect(names(route)).toEqual(names(stops));
        expect(walk(route, from)).toBe(Math.min(...permutations(stops).map((order) => walk(order, from))));
        expect(route.at(-1)?.doneAt ?? NOW).toBe(walk(route, from));
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  test('delivers what is in hand instead of carrying it through a wait', () => {
    const later = { pickup: north(0), dropoff: north(800), readyAt: NOW + 40 * MINUTE };
    const inHand = { pickup: null, dropoff: north(400), readyAt: null };
    expect(planRoute([later, inHand], north(0), NOW).map(({ errand }) => errand)).toEqual([
      inHand,
      later,
      later,
    ]);
  });
});

describe('a detour', () => {
  test.each([
    ['along the way', 200, 600, 0],
    ['against the way', 600, 200, 10],
    ['past the destination', 0, 1200, 10],
  ])('%s, from %i m to %i m of an 800 m walk, takes %i minutes', (_, pickup, dropoff, minutes) => {
    expect(detourMinutes(north(0), north(800), { pickup: north(pickup), dropoff: north(dropoff) })).toBe(
      minutes,
    );
  });

  test('is never negative, and is the same walked backwards', () => {
    fc.assert(
      fc.property(point, point, point, point, (from, to, pickup, dropoff) => {
        const minutes = detourMinutes(from, to, { pickup, dropoff });
        expect(minutes).toBeGreaterThanOrEqual(0);
        expect(detourMinutes(to, from, { pickup: dropoff, dropoff: pickup })).toBe(minutes);
      }),
      { seed: 7 },
    );
  });
});
