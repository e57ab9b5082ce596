import { HOUR } from '@quadhop/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runtime } from '../../mobile/backend/src/runtime';
import { clock, makeCampus, makeCourier, makeUser } from '../support';
import { stopClock, times, wait } from '../support/steps';
import { useServer } from '../support/useServer';
import { checkBooks, checkStep } from './model/checks';
import { expireDue, rules } from './model/rules';
import { anyStep } from './model/steps';

const server = useServer();

/** Set RUNS, with SEED, for a longer search. */
const numRuns = Number(process.env.RUNS ?? 10);

const stories = fc.record({
  steps: fc.array(anyStep, { minLength: 120, maxLength: 120 }),
  faults: fc.record({ fraction: fc.constantFrom(0, 0.2, 0.4, 0.4, 0.6), seed: fc.nat() }),
});

async function newWorld() {
  clock.set('2030-03-01T12:00Z');
  const campus = await makeCampus({ timeZone: 'UTC' });
  return {
    campus,
    orderers: await times(2, async () => ({ ...(await makeUser(server, campus)), debts: [] })),
    couriers: await times(2, async () => ({
      ...(await makeCourier(server, campus)),
      giveBackDays: [],
      due: 0,
      unrecovered: 0,
    })),
    orders: [],
    sent: [],
  };
}

test(
  'whatever people do, and however the provider fails, no cent is lost',
  { timeout: numRuns * 30_000 },
  async () => {
    onTestFinished(stopClock());
    // Mail has tests of its own, and would take most of the time here.
    vi.spyOn(runtime().mail, 'send').mockResolvedValue();
    const seen = new Set();

    await fc.assert(
      fc.asyncProperty(stories, async ({ steps, faults }) => {
        const world = { ...(await newWorld()), faulty: faults.fraction > 0, seen };
        server.sandbox.faults.random(faults);
        await fc.asyncModelRun(() => ({ model: world, real: server }), steps);

        server.sandbox.faults.clear();
        await wait(server, HOUR);
        await wait(server, HOUR);
        expireDue(world);
        await checkStep(world, server.sandbox);
        checkBooks(world, server.sandbox);
      }),
      { numRuns, unbiased: true, endOnFailure: true },
    );

    const wanted = [
      ...Object.keys(rules).map((name) => `${name} ok`),
      'acceptJob at_capacity',
      'deliver cost_unapproved',
      'createOrder payment_pending',
    ];
    expect(
      wanted.filter((answer) => !seen.has(answer)),
      'answers that no story reached',
    ).toEqual([]);
  },
);
