import { expect, test } from 'vitest';
import { startSession } from '../../mobile/backend/src/services/accounts/sessions';
import { tell } from '../../mobile/backend/src/sockets/announce';
import { accept, admin, deliver, listen, pickUp, placeOrder } from '../support';
import { giveBack, sendMessage } from '../support/steps';
import { useServer } from '../support/useServer';
import { makeScene, OUTSIDERS, SECRETS, SIGNED_IN } from './scene';

const server = useServer();

/** Connects everyone. `audience(act)` then gives, for each event that `act` sets off, who heard it. */
async function listening() {
  const scene = await makeScene(server);
  const sockets = Object.fromEntries(
    await Promise.all(SIGNED_IN.map(async (role) => [role, await scene[role].listen()])),
  );

  /** A socket's events keep their order, so once this last one is in, no earlier one is still on its way. */
  async function takeEvents(role) {
    const { events } = sockets[role];
    tell([scene[role].id], 'end');
    await expect.poll(() => events.at(-1)?.name, { interval: 5 }).toBe('end');
    return events.splice(0).slice(0, -1);
  }

  async function audience(act) {
    await Promise.all(SIGNED_IN.map(takeEvents));
    await act();
    const heard = {};
    for (const role of SIGNED_IN) {
      const events = await takeEvents(role);
      if (OUTSIDERS.includes(role)) expect(JSON.stringify(events), role).not.toMatch(SECRETS);
      for (const name of new Set(events.map((event) => event.name))) (heard[name] ??= []).push(role);
    }
    return heard;
  }
  return { ...scene, sockets, audience };
}

test.each([undefined, '', 'made-up', { length: 1 }])(
  'a socket with the token %j is turned away',
  async (token) => {
    await expect(listen(server.url, token)).rejects.toThrow('signed_out');
  },
);

test('a new job goes to the working couriers of its campus', async () => {
  const { orderer, audience } = await listening();
  expect(await audience(() => placeOrder(orderer, { note: 'Knock twice' }))).toEqual({
    'job:listed': ['stranger', 'former', 'courier'],
    'order:changed': ['orderer'],
  });
});

test('chat, moves, pay and account changes go to those whose they are', async () => {
  const { orderer, courier, order, audience } = await listening();
  expect(await audience(() => sendMessage(orderer, order, 'Blue door'))).toEqual({
    'message:new': ['courier', 'orderer'],
    'notification:new': ['courier'],
  });
  expect(await audience(() => pickUp(courier, order).then(() => deliver(courier, order)))).toEqual({
    'order:changed': ['courier', 'orderer'],
    'notification:new': ['orderer'],
    'earnings:changed': ['courier'],
  });
  expect(await audience(() => orderer.call('removeCard'))).toEqual({ 'account:changed': ['orderer'] });
});

test('a courier who gives a job back hears neither its new listing nor its chat', async () => {
  const { orderer, courier, stranger, order, audience } = await listening();
  expect((await audience(() => giveBack(courier, order)))['job:listed']).toEqual(['stranger']);
  await accept(stranger, order);
  expect((await audience(() => sendMessage(orderer, order, 'Hello')))['message:new']).toEqual([
    'stranger',
    'orderer',
  ]);
});

test('suspension, switching off and a block each end news of jobs, but not of a job that is held', async () => {
  const { orderer, courier, former, stranger, order, audience } = await listening();
  await pickUp(courier, order);
  await admin('couriers', 'suspend', courier.email, '--reason', 'Under review');
  await stranger.call('updateCourier', { onDuty: false });
  await former.call('blockPerson', { id: order.id });

  expect(await audience(() => placeOrder(orderer))).toEqual({ 'order:changed': ['orderer'] });
  expect((await audience(() => deliver(courier, order)))['order:changed']).toEqual(['courier', 'orderer']);
});

test('closing and opening a campus reach everyone on it, and nobody else', async () => {
  const { campus, orderer, audience } = await listening();
  const members = SIGNED_IN.filter((role) => role !== 'otherCampus');
  for (const action of ['close', 'open']) {
    expect(await audience(() => admin('campuses', action, campus.id))).toEqual({
      'account:changed': members,
    });
    expect((await orderer.call('getMe')).campus.active).toBe(action === 'open');
  }
});

test('signing out drops that session’s socket, and no other', async () => {
  const { orderer, sockets } = await listening();
  const otherPhone = await listen(server.url, await startSession(orderer.id));
  await orderer.call('signOut');
  await expect.poll(() => sockets.orderer.socket.connected).toBe(false);
  await expect(orderer.listen()).rejects.toThrow('signed_out');
  expect([otherPhone.socket.connected, sockets.courier.socket.connected]).toEqual([true, true]);
});
