import { expect, test } from 'vitest';
import { BETWEEN_FRIENDS, key, makePair, placeOrder } from '../../support';
import { favorAt } from '../../support/handoffs';
import { useServer } from '../../support/useServer';
import { visit } from './page';

const server = useServer();

const ALEX = { party: 'recipient', name: 'Alex Kim', phone: '+12025550122' } as const;

test.each([
  ['(202) 555-0143', '+12025550143'],
  ['202.555.0143', '+12025550143'],
  ['+44 20 7946 0123', '+442079460123'],
])('%s is stored as %s, at checkout and in a correction', async (typed, stored) => {
  const { orderer, order, id } = await favorAt('open', server, { senderPhone: typed });
  expect(order.senderPhone).toBe(stored);
  expect((await orderer.call('correctContact', { id, ...ALEX, phone: typed })).recipientPhone).toBe(stored);
});

test('555 is refused beside its field', async () => {
  const { orderer, id, read } = await favorAt('open', server);
  const message = expect.stringContaining('full phone number');
  await expect(placeOrder(orderer, { ...BETWEEN_FRIENDS, senderPhone: '555' })).rejects.toMatchObject({
    body: { fields: { senderPhone: message } },
  });
  await expect(orderer.call('correctContact', { id, ...ALEX, phone: '555' })).rejects.toMatchObject({
    body: { fields: { phone: message } },
  });
  expect((await read()).recipientPhone).toBe(ALEX.phone);
});

test('a corrected name and room reach the courier once, and keep the link', async () => {
  const { orderer, courier, id, recipient, end } = await favorAt('picked_up', server);
  const correction = { id, ...ALEX, name: 'Alexa Kim', detail: 'Lab B-21' };
  await orderer.call('correctContact', correction);
  await orderer.call('correctContact', correction);

  const job = await courier.call('getJob', { id });
  expect(job).toMatchObject({ recipientName: 'Alexa Kim', dropoff: { detail: 'Lab B-21' } });
  expect((await courier.call('listNotifications')).items).toMatchObject([
    { title: 'A contact was corrected' },
  ]);
  expect(await end('recipient')).toEqual(recipient);
});

test('a corrected phone closes the link, which may have been texted to a stranger', async () => {
  const { orderer, id, recipient, end } = await favorAt('accepted', server);
  const order = await orderer.call('correctContact', { id, ...ALEX, phone: '202 555 0123' });
  expect(order.dropoff.detail).toBe('Lab B-12');
  expect((await visit(recipient.linkUrl)).status).toBe(404);
  expect((await end('recipient')).code).not.toBe(recipient.code);
});

test('an orderer who is an end tells the courier from the app, until their part is over', async () => {
  const { orderer, courier, id, moves } = await favorAt('accepted', server, { ordererIs: 'sender' });
  const presence = { inMinutes: 5, note: 'Red jacket' };
  await orderer.call('tellPresence', { id, ...presence });
  expect((await courier.call('getJob', { id })).handoffs).toMatchObject([{ presence }, { presence: null }]);

  await moves.picked_up();
  await expect(orderer.call('tellPresence', { id, ...presence })).rejects.toMatchObject({
    code: 'wrong_status',
  });
});

test('only the orderer of a person-to-person order changes its hand-offs', async () => {
  const attempts = (person, { id }) =>
    Promise.all(
      [
        person.call('correctContact', { id, ...ALEX }),
        person.call('replaceLink', { id, key: key(), party: 'sender' }),
        person.call('tellPresence', { id, inMinutes: 0 }),
      ].map((call) => call.then(() => 'ok').catch((error) => error.code)),
    );
  const { orderer, courier, order, moves } = await favorAt('picked_up', server);
  const stranger = (await makePair(server)).orderer;

  expect(await attempts(courier, order)).toEqual(Array(3).fill('not_found'));
  expect(await attempts(stranger, order)).toEqual(Array(3).fill('not_found'));
  expect(await attempts(orderer, await placeOrder(orderer))).toEqual(Array(3).fill('wrong_status'));
  expect(await attempts(orderer, order)).toEqual(['ok', 'ok', 'wrong_status']);
  await moves.delivered();
  expect(await attempts(orderer, order)).toEqual(['wrong_status', 'ok', 'wrong_status']);
});
