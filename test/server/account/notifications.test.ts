import { HOUR, MINUTE } from '@quadhop/contract';
import { expect, test } from 'vitest';
import { clock, key, makePair, orderAt, placeOrder } from '../../support';
import { useServer } from '../../support/useServer';

const server = useServer();
const subjectsFor = ({ email }) =>
  server.inbox.messages.filter(({ to }) => to === email).map(({ subject }) => subject);

const NEWS = {
  orders: {
    reader: 'orderer',
    title: 'No courier took your order',
    async happen({ orderer }) {
      await placeOrder(orderer);
      clock.advance(HOUR);
    },
  },
  chat: {
    reader: 'orderer',
    title: 'A message is waiting for you',
    async happen({ orderer, courier }) {
      const { id } = await orderAt('accepted', orderer, courier);
      await courier.call('sendMessage', { id, key: key(), body: 'Which door?' });
      clock.advance(10 * MINUTE);
    },
  },
  payouts: {
    reader: 'courier',
    title: 'We sent you $3.20',
    happen: ({ orderer, courier }) => orderAt('delivered', orderer, courier),
  },
};

test.each(
  Object.keys(NEWS).flatMap((topic) => [
    { topic, off: 'newJobs', alert: true, mail: true },
    { topic, off: 'email', alert: true, mail: false },
    { topic, off: topic, alert: false, mail: false },
  ]),
)(
  'news of $topic with $off off: alert $alert, mail $mail, and always the inbox',
  async ({ topic, off, alert, mail }) => {
    const { reader, title, happen } = NEWS[topic];
    const pair = await makePair(server);
    const person = pair[reader];
    await person.call('updateMe', { notificationSettings: { [off]: false } });
    const live = await person.listen();
    await happen(pair);
    await server.drain();

    await expect
      .poll(() => live.heard('notification:new'))
      .toContainEqual(expect.objectContaining({ title, alert }));
    expect(subjectsFor(person).includes(title)).toBe(mail);
    expect((await person.call('listNotifications')).items[0].title).toBe(title);
  },
);

test('settings changed at the same moment all hold, and a debt is mailed with every one off', async () => {
  const { orderer, courier } = await makePair(server);
  const names = Object.keys((await orderer.call('getMe')).notificationSettings);
  await Promise.all(
    names.map((name) => orderer.call('updateMe', { notificationSettings: { [name]: false } })),
  );
  expect(Object.values((await orderer.call('getMe')).notificationSettings)).not.toContain(true);

  await orderer.useCard('capture_fails');
  await orderAt('delivered', orderer, courier);
  await server.drain();
  expect(subjectsFor(orderer)).toEqual(['You owe $4.00 for an order']);
});

test('the inbox is paged, newest first, and reading it clears only one’s own count', async () => {
  const { orderer, courier } = await makePair(server);
  const order = await orderAt('delivered', orderer, courier);
  await server.drain();

  const first = await orderer.call('listNotifications', { limit: 2 });
  expect(first).toMatchObject({
    unreadCount: 3,
    items: [{ title: 'Your order was delivered', opens: 'order', orderId: order.id }, { read: false }],
  });
  await orderer.call('readNotifications');
  expect(await orderer.call('listNotifications', { cursor: first.next })).toMatchObject({
    unreadCount: 0,
    next: null,
    items: [{ title: 'Riley accepted your order', read: true }],
  });
  expect((await courier.call('listNotifications')).unreadCount).toBe(1);
});
