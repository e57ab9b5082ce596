import { WINDOWS } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { accept, clock, deliver, key, makeCourier, makePair, pickUp, placeOrder } from '../../support';
import { favorAt } from '../../support/handoffs';
import { wrongFor } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

const refused = (call: Promise<unknown>, body: object) => expect(call).rejects.toMatchObject({ body });

test('a request that names only a recipient is sent by its orderer, without codes', async () => {
  const { orderer, courier } = await makePair(server);
  const recipient = { recipientName: 'Alex Kim', recipientPhone: '+12025550122' };
  const order = await placeOrder(orderer, { type: 'person_to_person', ...recipient });
  expect(order).toMatchObject({
    ordererIs: 'sender',
    senderName: orderer.name,
    senderPhone: orderer.phone,
    ifAbsent: 'return',
    handoffs: [{ code: null }, { code: null }],
  });
  await accept(courier, order);
  await pickUp(courier, order);
  expect(await deliver(courier, order)).toMatchObject({ outcome: 'handed_over' });
});

test('each hand-off needs its own code, and the drop-off a photo too', async () => {
  const { courier, order, id, sender, recipient, moves, read } = await favorAt('accepted', server);
  await refused(pickUp(courier, order), { code: 'code_required' });
  await refused(pickUp(courier, order, { proof: { code: wrongFor(sender.code) } }), { triesLeft: 4 });
  await moves.picked_up();

  await refused(deliver(courier, order, { proof: { code: wrongFor(recipient.code) } }), { triesLeft: 4 });
  await refused(courier.call('deliver', { id, key: key(), proof: { code: recipient.code } }), {
    message: 'Add a drop-off photo',
  });
  await moves.delivered();
  expect((await read()).events.slice(-2)).toMatchObject([
    { kind: 'picked_up', party: 'sender', byCode: true },
    { kind: 'delivered', party: 'recipient', byCode: true },
  ]);
});

test('a wrong code whose reply was lost costs one try, however often it is sent', async () => {
  const { courier, order, sender } = await favorAt('accepted', server);
  const guess = { key: key(), proof: { code: wrongFor(sender.code) } };
  await refused(pickUp(courier, order, guess), { triesLeft: 4 });
  await refused(pickUp(courier, order, guess), { triesLeft: 4 });
  await refused(pickUp(courier, order, { ...guess, proof: { code: wrongFor(sender.code, 2) } }), {
    triesLeft: 3,
  });
});

test('five wrong codes lock it, even sent at once; a reason goes on, and the orderer is told', async () => {
  const { orderer, courier, order, sender, moves, read } = await favorAt('accepted', server);
  const answers = await Promise.all(
    [1, 2, 3, 4, 5, 6, 7].map((by) =>
      pickUp(courier, order, { proof: { code: wrongFor(sender.code, by) } }).catch((error) => error.code),
    ),
  );
  expect(answers.sort()).toEqual([...Array(3).fill('code_locked'), ...Array(4).fill('wrong_code')]);
  await refused(moves.picked_up(), { code: 'code_locked' });

  await pickUp(courier, order, { proof: { noCodeReason: 'code_refused' } });
  expect((await read()).events.at(-1)).toMatchObject({ byCode: false, noCodeReason: 'code_refused' });
  await server.drain();
  expect((await server.inbox.waitFor(orderer.email, /Riley gave/)).subject).toMatch(/without its code/);
});

test('an absent sender pauses the order, and the next courier starts with five tries', async () => {
  const { campus, orderer, courier, order, id, sender, read } = await favorAt('accepted', server);
  await refused(pickUp(courier, order, { proof: { code: wrongFor(sender.code) } }), { triesLeft: 4 });
  await courier.call('giveBack', { id, key: key(), reason: 'sender_absent' });
  expect(await read()).toMatchObject({ status: 'open', pausedFor: 'sender_absent' });

  await orderer.call('confirmOrder', { id, key: key() });
  const job = await accept(await makeCourier(server, campus), order);
  expect(job.handoffs).toMatchObject([{ triesLeft: 5 }, { triesLeft: 5 }]);
});

test('an item that was not as described is cancelled for free', async () => {
  const { orderer, courier, id } = await favorAt('accepted', server);
  await courier.call('giveBack', { id, key: key(), reason: 'not_as_described' });
  await orderer.call('cancelOrder', { id, key: key(), chargeCents: 0 });
  await server.drain();
  expect(server.sandbox.ledger.order(id)).toMatchObject({ captured: 0, openHolds: 0 });
});

test('a return waits five minutes and is confirmed by a fresh code of the sender’s', async () => {
  const { courier, order, end, read, nobodyThere } = await favorAt('picked_up', server);
  expect((await end('sender')).code).toBeNull();
  await nobodyThere();
  const { code } = await end('sender');
  const bringBack = (code) => deliver(courier, order, { outcome: 'returned', proof: { code } });

  await refused(bringBack(code), { code: 'still_waiting' });
  clock.advance(WINDOWS.nobodyThere);
  await refused(bringBack(wrongFor(code)), { code: 'wrong_code' });
  await bringBack(code);
  expect((await read()).events.at(-1)).toMatchObject({ outcome: 'returned', party: 'sender', byCode: true });
});
