import { expect, test } from 'vitest';
import {
  accept,
  adminList,
  key,
  makeCourier,
  makePair,
  OPERATOR_EMAIL,
  orderAt,
  placeOrder,
} from '../../support';
import { answerTo } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();
const report = (fields = {}) => ({ key: key(), kind: 'person', text: 'They were rude', ...fields });
const openJobs = async (courier) => (await courier.call('listOpenJobs')).items.map(({ id }) => id);

test('a report reaches the operator’s list and mailbox once, however often it is sent', async () => {
  const { orderer, courier } = await makePair(server);
  const { id: orderId } = await orderAt('delivered', orderer, courier);
  const sent = report({ orderId });
  await Promise.all([orderer.call('sendReport', sent), orderer.call('sendReport', sent)]);
  await server.drain();

  expect(await adminList('reports', 'list')).toMatchObject([
    { person: orderer.email, about: courier.email, orderId, text: sent.text },
  ]);
  expect(server.inbox.messages.filter(({ to }) => to === OPERATOR_EMAIL)).toMatchObject([
    { subject: 'A person was reported', text: expect.stringContaining(sent.text) },
  ]);
});

test('only someone who shared an order can be reported or blocked', async () => {
  const { orderer, courier } = await makePair(server);
  const { id } = await placeOrder(orderer);
  const tries = (person) =>
    Promise.all(
      [person.call('sendReport', report({ orderId: id })), person.call('blockPerson', { id })].map(answerTo),
    );
  expect(await tries(orderer)).toEqual(['invalid', 'wrong_status']);
  expect(await tries(courier)).toEqual(['not_found', 'not_found']);

  await accept(courier, { id });
  await courier.call('giveBack', { id, key: key(), reason: 'other' });
  expect([await tries(orderer), await tries(courier)]).toEqual([
    ['ok', 'ok'],
    ['ok', 'ok'],
  ]);
});

test('an account sends at most ten reports an hour', async () => {
  const { orderer } = await makePair(server);
  const outcomes = await Promise.all(
    Array.from({ length: 11 }, () => answerTo(orderer.call('sendReport', report({ kind: 'problem' })))),
  );
  expect(outcomes.sort()).toEqual([...Array(10).fill('ok'), 'rate_limited']);
});

test.each([
  ['orderer', 'courier', 'Riley'],
  ['courier', 'orderer', 'Sam'],
])('a block by the %s keeps the two apart until they, not the %s, lift it', async (who, whom, firstName) => {
  const pair = await makePair(server);
  const { campus, orderer, courier } = pair;
  const shared = await orderAt('delivered', orderer, courier);
  const earlier = await placeOrder(orderer);
  const live = await courier.listen();
  await pair[who].call('blockPerson', { id: shared.id });
  await pair[who].call('blockPerson', { id: shared.id });
  const later = await placeOrder(orderer);

  await expect.poll(() => live.heard('job:unlisted')).toContainEqual({ id: earlier.id });
  expect(await openJobs(courier)).toEqual([]);
  expect(await answerTo(accept(courier, later))).toBe('job_unavailable');
  expect(await openJobs(await makeCourier(server, campus))).toEqual([later.id, earlier.id]);
  expect(live.heard('job:listed').map(({ id }) => id)).not.toContain(later.id);

  const { items } = await pair[who].call('listBlocks');
  expect(items).toMatchObject([{ firstName }]);
  expect((await pair[whom].call('listBlocks')).items).toEqual([]);
  await pair[whom].call('unblock', { id: items[0].id });
  expect(await openJobs(courier)).toEqual([]);
  await pair[who].call('unblock', { id: items[0].id });
  expect(await answerTo(accept(courier, later))).toBe('ok');
});
