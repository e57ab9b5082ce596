import { MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { accept, deliver, key, makeCourier, makePair, orderAt, placeOrder } from '../../support';
import { answerTo, giveBack, mailSubjects, reread, sendMessage, times, wait } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();
const REMINDER = 'A message is waiting for you';

const bodies = async (person, { id }) =>
  (await person.call('listMessages', { id })).items.map(({ body }) => body);

async function chatting(status = 'accepted') {
  const pair = await makePair(server);
  return { ...pair, order: await orderAt(status, pair.orderer, pair.courier) };
}

test('only spaces and 1,001 characters are refused; 1,000 and markup arrive as typed', async () => {
  const { orderer, courier, order } = await chatting();
  await expect(sendMessage(orderer, order, ' \n\t ')).rejects.toThrow('Write a message');
  await expect(sendMessage(orderer, order, 'x'.repeat(1001))).rejects.toThrow('at most 1000 characters');

  const typed = ['x'.repeat(1000), `<b>It's</b> $1 \\ "50%" :id ?\n🍜`];
  for (const body of typed) await sendMessage(orderer, order, body);
  expect(await bodies(courier, order)).toEqual(typed.toReversed());
});

test('Send tapped five times makes one message', async () => {
  const { orderer, courier, order } = await chatting();
  const live = await courier.listen();
  const message = { id: order.id, key: key(), body: 'No onions' };

  const answers = await times(5, () => orderer.call('sendMessage', message));

  expect(answers).toEqual(Array(5).fill(answers[0]));
  expect(await bodies(courier, order)).toEqual(['No onions']);
  await expect.poll(() => live.heard('message:new')).toEqual([{ ...answers[0], mine: false }]);
});

test('pages go back in time without a gap while new messages arrive', async () => {
  const { orderer, courier, order } = await chatting();
  for (const body of ['one', 'two', 'three']) await sendMessage(courier, order, body);
  const { next } = await orderer.call('listMessages', { id: order.id, limit: 2 });
  await sendMessage(courier, order, 'four');
  expect(await orderer.call('listMessages', { id: order.id, limit: 2, cursor: next })).toMatchObject({
    items: [{ body: 'one' }],
    next: null,
  });
});

test('chat is open while a courier holds the order, and the orderer keeps it afterwards', async () => {
  const { orderer, courier, order } = await chatting('picked_up');
  expect(await answerTo(sendMessage(orderer, await placeOrder(orderer), 'Anyone?'))).toBe('wrong_status');
  await sendMessage(courier, order, 'Outside');
  await deliver(courier, order);

  expect(await answerTo(sendMessage(orderer, order, 'Thanks'))).toBe('wrong_status');
  expect(await answerTo(sendMessage(courier, order, 'Enjoy'))).toBe('job_ended');
  expect(await bodies(orderer, order)).toEqual(['Outside']);
});

test('the next courier does not read what was said to the last', async () => {
  const { campus, orderer, courier, order } = await chatting();
  const next = await makeCourier(server, campus);
  await sendMessage(orderer, order, 'The gate code is 4410');
  await giveBack(courier, order);
  expect(await accept(next, order)).toMatchObject({ unreadCount: 0 });
  expect(await bodies(next, order)).toEqual([]);
});

test('each run of unread messages brings one email, and a message read in time none', async () => {
  const { orderer, courier, order } = await chatting();
  const read = () => orderer.call('readMessages', { id: order.id });
  await sendMessage(courier, order, 'In the queue');
  await read();
  for (const body of ['No wraps left', 'Salad instead?']) await sendMessage(courier, order, body);
  await wait(server, 2 * MINUTE);
  expect(await reread(orderer, order)).toMatchObject({ unreadCount: 2 });
  expect(mailSubjects(server, orderer)).toEqual([REMINDER]);

  await read();
  await sendMessage(courier, order, 'Which dressing?');
  await wait(server, 2 * MINUTE);
  expect(mailSubjects(server, orderer)).toEqual([REMINDER, REMINDER]);
});

test('a former courier’s unread goodbye does not silence the next courier’s question', async () => {
  const { campus, orderer, courier, order } = await chatting();
  const next = await makeCourier(server, campus);
  await sendMessage(courier, order, 'Sorry, I cannot make it');
  await giveBack(courier, order);
  await wait(server, 2 * MINUTE);

  await accept(next, order);
  await sendMessage(next, order, 'Salad instead?');
  await wait(server, 2 * MINUTE);
  expect(mailSubjects(server, orderer)).toEqual([REMINDER]);
});
