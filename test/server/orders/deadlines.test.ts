import { HOUR, MINUTE } from '@quadhop/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { accept, clock, key, makePair, OPERATOR_EMAIL, orderAt, pickUp, placeOrder } from '../../support';
import {
  answerTo,
  cancel,
  mailSubjects,
  openJobIds,
  reportsOn,
  reread,
  stopClock,
  times,
  wait,
} from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();
const fromNow = (millis) => new Date(Date.now() + millis).toISOString();
const findAnother = (orderer, { id }) => orderer.call('findAnotherCourier', { id, key: key() });

describe('expiry', () => {
  test('an accept works a millisecond before the deadline and not at it, though no job has run', async () => {
    onTestFinished(stopClock());
    const { orderer, courier } = await makePair(server);
    const [early, late] = await times(2, () => placeOrder(orderer));

    clock.advance(60 * MINUTE - 1);
    expect(await answerTo(accept(courier, early))).toBe('ok');
    expect(await openJobIds(courier)).toEqual([late.id]);
    clock.advance(1);
    expect(await answerTo(accept(courier, late))).toBe('job_unavailable');
    expect(await openJobIds(courier)).toEqual([]);

    await server.drain();
    expect(await reread(orderer, early)).toMatchObject({ status: 'accepted' });
    expect(await reread(orderer, late)).toMatchObject({ status: 'expired' });
  });

  test('it releases the hold, tells the orderer, and is dated at the deadline whatever the ready time', async () => {
    const { orderer } = await makePair(server);
    const order = await placeOrder(orderer, { readyAt: fromNow(2 * HOUR), tipCents: 100 });
    expect(Date.parse(order.expiresAt) - Date.parse(order.createdAt)).toBe(60 * MINUTE);

    await wait(server, 90 * MINUTE);

    expect((await reread(orderer, order)).events.at(-1)).toEqual({
      kind: 'expired',
      actor: 'system',
      at: order.expiresAt,
    });
    expect(server.sandbox.ledger.order(order.id)).toMatchObject({ captured: 0, released: 500 });
    expect(mailSubjects(server, orderer)).toEqual(['No courier took your order']);
  });

  test('a ready time is at most three hours ahead', async () => {
    const { orderer } = await makePair(server);
    expect(await answerTo(placeOrder(orderer, { readyAt: fromNow(3 * HOUR) }))).toBe('ok');
    await expect(placeOrder(orderer, { readyAt: fromNow(3 * HOUR + MINUTE) })).rejects.toThrow(
      'next 3 hours',
    );
  });
});

describe('a stall', () => {
  test('tells both sides and the operator once, after 45 minutes, and releases nothing', async () => {
    const { orderer, courier } = await makePair(server);
    const order = await orderAt('accepted', orderer, courier);
    await wait(server, 44 * MINUTE);
    expect(await answerTo(findAnother(orderer, order))).toBe('wrong_status');

    await wait(server, MINUTE);
    expect(await reread(orderer, order)).toMatchObject({ stalled: true });
    await wait(server, 5 * HOUR);

    expect(await reread(orderer, order)).toMatchObject({ status: 'accepted' });
    expect(mailSubjects(server, orderer)).toEqual(['Your order is taking long']);
    expect(mailSubjects(server, courier)).toEqual(['Still on this job?']);
    expect(await reportsOn(order)).toMatchObject([{ kind: 'stalled' }]);
    await server.inbox.waitFor(OPERATOR_EMAIL, new RegExp(order.id));
  });

  test('is counted from a later ready time', async () => {
    const { orderer, courier } = await makePair(server);
    const order = await orderAt('accepted', orderer, courier, { readyAt: fromNow(2 * HOUR) });
    await wait(server, 2 * HOUR + 44 * MINUTE);
    expect(await reread(orderer, order)).toMatchObject({ stalled: false });
    await wait(server, MINUTE);
    expect(await reread(orderer, order)).toMatchObject({ stalled: true });
  });

  test('lets the orderer find another courier, and then cancel free', async () => {
    const { orderer, courier } = await makePair(server);
    const order = await orderAt('accepted', orderer, courier);
    await wait(server, 70 * MINUTE);

    expect(await findAnother(orderer, order)).toMatchObject({
      status: 'open',
      stalled: false,
      courier: null,
    });
    expect(await answerTo(pickUp(courier, order))).toBe('job_ended');
    await server.drain();
    expect(await cancel(orderer, order, 0)).toMatchObject({ receipt: { totalCents: 0 } });
    expect(await reportsOn(order)).toEqual([]);
    expect(mailSubjects(server, courier)).toContain('A job is no longer yours');
  });

  test('ends with the next move, and after pickup leaves the job with its courier', async () => {
    const { orderer, courier } = await makePair(server);
    const order = await orderAt('accepted', orderer, courier);
    await wait(server, 45 * MINUTE);
    expect(await pickUp(courier, order)).toMatchObject({ stalled: false });
    expect(await reportsOn(order)).toEqual([]);

    await wait(server, 45 * MINUTE);
    expect(await reread(orderer, order)).toMatchObject({ stalled: true });
    expect(await answerTo(findAnother(orderer, order))).toBe('wrong_status');
  });
});
