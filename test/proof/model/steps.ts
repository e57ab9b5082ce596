import { HOUR, MINUTE } from '@quadhop/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { clock, key, north, uploadPhoto } from '../../support';
import { answerTo } from '../../support/steps';
import { fingerprint } from '../fingerprint';
import { checkStep } from './checks';
import { cancelCharge, expireDue, heldForItems, isHeld, rules } from './rules';

const PROVIDER_TROUBLE = ['card_declined', 'payment_pending'];
const CHARGING = ['createOrder', 'answerCost', 'changeTip', 'payDebt'];
const TRIPS = [
  [0, 300],
  [1000, 400],
  [1001, 500],
  [2300, 600],
];

const choose = (items, pick) => items[pick % items.length];
const mostly = (usual, rare) => fc.oneof({ weight: 7, arbitrary: fc.constant(usual) }, fc.constant(rare));
const transmit = ({ name, order, courier, args }) => (courier ?? order.orderer).call(name, args);

/** Sends a call, holds its answer to the rules, and moves the model along with it. */
async function send(world, call) {
  const { name, order, args } = call;
  const refusals = () =>
    Object.entries(rules[name].refusals(call, world)).flatMap(([code, applies]) => (applies ? code : []));
  const before = refusals();
  // An earlier raise may land during this call, and a retried one keeps the outcome of its first try.
  const isRacing =
    name === 'changeTip' && order.tipRequests.some((earlier) => earlier.answer === 'payment_pending');
  if (name === 'changeTip' && !call.answer) order.tipRequests.push(call);

  const reply = transmit(call);
  call.answer = await answerTo(reply);
  world.seen.add(`${name} ${call.answer}`);
  const allowed = before.length > 0 ? before : ['ok'];
  if (world.faulty && CHARGING.includes(name) && before.length === 0) allowed.push(...PROVIDER_TROUBLE);
  if (world.faulty && name === 'changeTip') allowed.push('payment_pending');
  if (isRacing) allowed.push('ok', 'invalid', 'card_declined');
  expect(allowed, `the answer to ${name}`).toContain(call.answer);
  if (call.answer !== 'ok') return;

  const shown = await reply;
  rules[name].apply?.(call, world, shown);
  if (name === 'changeTip' && !isRacing) {
    const waits = order.courier.unrecovered + order.tip - args.tipCents > 2000;
    expect([shown.tipCents, shown.tipUnderReviewCents]).toEqual(
      waits ? [order.tip, args.tipCents] : [args.tipCents, null],
    );
  }
}

function sendNew(world, name, { args, ...parties }) {
  const call = { name, ...parties, args: { id: parties.order.id, key: key(), ...args } };
  // Accepting a job that one already holds does nothing, so there is nothing to repeat.
  if (name !== 'acceptJob' || call.order.courier !== call.courier) world.sent.push(call);
  return send(world, call);
}

const step = (weight, name, choices, run) => ({
  weight,
  arbitrary: fc.record({ pick: fc.nat(999), ...choices }).map((chosen) => ({
    check: () => true,
    toString: () => `${name} ${JSON.stringify(chosen)}`,
    async run(world, server) {
      await run(world, chosen, server);
      await checkStep(world, server.sandbox);
    },
  })),
});

/** Mostly sent about an order that it fits, by the person who may; now and then about any order, by any courier. */
const onOrder = (weight, name, sender, fits, choices, argsOf) =>
  step(weight, name, { stray: mostly(false, true), who: fc.nat(5), ...choices }, async (world, chosen) => {
    const order = choose(chosen.stray ? world.orders : world.orders.filter(fits), chosen.pick);
    if (!order) return;
    const courier =
      sender === 'courier'
        ? (!chosen.stray && order.courier) || choose(world.couriers, chosen.who)
        : undefined;
    await sendNew(world, name, { order, courier, args: await argsOf?.(order, chosen, courier) });
  });

const is =
  (...statuses) =>
  (order) =>
    statuses.includes(order.status);
const tip = fc.oneof(fc.constantFrom(0, 0, 49, 2000, 5000), fc.nat(5000));
const over = fc.oneof(fc.constantFrom(-300, -1, 0, 0, 1, 49, 50), fc.integer({ min: -3000, max: 3000 }));
const costOf = (order, chosen) => Math.max(0, heldForItems(order) + chosen.over);
const estimate = fc.oneof(fc.constant(0), fc.nat(10_000));
const jump = fc.constantFrom(
  1000,
  5000,
  5000,
  MINUTE,
  MINUTE,
  10 * MINUTE,
  10 * MINUTE,
  16 * MINUTE,
  HOUR,
  24 * HOUR,
);

export const anyStep = fc.oneof(
  step(8, 'createOrder', { trip: fc.constantFrom(...TRIPS), estimate, tip }, (world, chosen) => {
    const [meters, fee] = chosen.trip;
    const order = {
      ...{ orderer: choose(world.orderers, chosen.pick), fee, estimate: chosen.estimate, tip: chosen.tip },
      ...{
        courier: null,
        former: [],
        asked: null,
        approved: 0,
        bill: 0,
        margin: 0,
        tipRequests: [],
        tipChanges: 0,
      },
    };
    const args = {
      type: 'dining',
      description: 'Lunch',
      pickup: { placeId: world.campus.dining.id },
      dropoff: { name: 'The lawn', ...north(meters) },
      itemCostEstimateCents: order.estimate,
      tipCents: order.tip,
      holdCents: heldForItems(order) + fee + order.tip,
    };
    return sendNew(world, 'createOrder', { order, args });
  }),
  onOrder(9, 'acceptJob', 'courier', is('open'), {}),
  onOrder(
    2,
    'giveBack',
    'courier',
    is('accepted'),
    { reason: fc.constantFrom('other', 'place_closed') },
    (_, { reason }) => ({ reason }),
  ),
  onOrder(2, 'confirmOrder', 'orderer', (order) => order.hidden, {}),
  onOrder(2, 'cancelOrder', 'orderer', is('open', 'accepted'), { off: mostly(0, 1) }, (order, { off }) => ({
    chargeCents: cancelCharge(order) + off,
  })),
  onOrder(2, 'claimCost', 'courier', isHeld, { over }, (order, chosen) => ({
    amountCents: costOf(order, chosen),
  })),
  onOrder(
    6,
    'answerCost',
    'orderer',
    (order) => isHeld(order) && order.asked,
    { off: mostly(0, 1), approve: fc.constantFrom(true, true, false) },
    (order, { off, approve }) => ({ amountCents: (order.asked?.cost ?? 0) + off, approve }),
  ),
  onOrder(6, 'pickUp', 'courier', is('accepted'), { over }, (order, chosen) => ({
    itemCostActualCents: costOf(order, chosen),
  })),
  onOrder(
    8,
    'deliver',
    'courier',
    is('picked_up'),
    { atHeldAmount: mostly(true, false) },
    async (_, { atHeldAmount }, courier) => ({
      atHeldAmount,
      photoId: await uploadPhoto(courier),
    }),
  ),
  onOrder(6, 'changeTip', 'orderer', is('delivered'), { tip }, (_, chosen) => ({ tipCents: chosen.tip })),

  step(4, 'payDebt', {}, async (world, { pick }) => {
    const debt = choose(
      world.orderers.flatMap((orderer) => orderer.debts),
      pick,
    );
    const order = world.orders.find(({ id }) => id === debt?.orderId);
    if (debt) await sendNew(world, 'payDebt', { order, args: { id: debt.id } });
  }),
  step(4, 'retry', {}, async (world, { pick }) => {
    const call = choose(
      world.sent.filter(({ answer }) => answer === 'payment_pending'),
      pick,
    );
    if (call) await send(world, call);
  }),
  step(4, 'repeat', {}, async (world, { pick }, server) => {
    const call = choose(
      world.sent.filter(({ answer }) => answer === 'ok'),
      pick,
    );
    if (!call) return;
    // These also hurry their order's waiting payments along, so only the model can say what else changed.
    if (['changeTip', 'payDebt'].includes(call.name)) return void (await transmit(call));
    const before = await fingerprint(server);
    const answer = await answerTo(transmit(call));
    expect(await fingerprint(server), `after repeating ${call.name}`).toEqual(before);
    expect(answer === 'ok', `${call.name} repeated gave ${answer}`).toBe(
      !call.order.former.includes(call.courier) || call.name === 'giveBack',
    );
  }),
  step(6, 'clock', { jump, jobsRun: mostly(true, false) }, async (world, chosen, server) => {
    clock.advance(chosen.jump);
    if (!chosen.jobsRun) return;
    await server.drain();
    expireDue(world);
  }),
);
