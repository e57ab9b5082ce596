import { expect, test } from 'vitest';
import {
  accept,
  deliver,
  key,
  makeCampus,
  makeCourier,
  makePair,
  makeUser,
  orderAt,
  pickUp,
  placeOrder,
} from '../../support';
import { answerTo, cancel, openJobIds, reread, times } from '../../support/steps';
import { useServer } from '../../support/useServer';

const server = useServer();

test('of ten couriers who accept at once, one wins and nine see "Already taken"', async () => {
  const { campus, orderer } = await makePair(server);
  const couriers = await times(10, () => makeCourier(server, campus));
  const sockets = await Promise.all(couriers.map((courier) => courier.listen()));
  const order = await placeOrder(orderer);

  const answers = await Promise.all(
    couriers.map((courier) =>
      accept(courier, order).then(
        ({ status }) => status,
        ({ message }) => message,
      ),
    ),
  );

  expect(answers.toSorted()).toEqual([...Array(9).fill('Already taken'), 'accepted']);
  for (const courier of couriers) expect(await openJobIds(courier)).toEqual([]);
  for (const live of sockets) await expect.poll(() => live.heard('job:unlisted')).toEqual([{ id: order.id }]);
  expect((await reread(orderer, order)).events).toMatchObject([{ kind: 'placed' }, { kind: 'accepted' }]);
});

test('a courier who holds two and accepts two more at once ends with three', async () => {
  const { orderer, courier } = await makePair(server);
  await orderAt('accepted', orderer, courier);
  await orderAt('picked_up', orderer, courier);
  const orders = await times(2, () => placeOrder(orderer));

  const answers = await Promise.all(orders.map((order) => answerTo(accept(courier, order))));

  expect(answers.toSorted()).toEqual(['at_capacity', 'ok']);
  expect(await courier.call('listMyJobs')).toHaveLength(3);
  expect(await openJobIds(courier)).toEqual([orders[answers.indexOf('at_capacity')].id]);
});

test('ten couriers who grab at forty orders hold three each, and ten stay open', async () => {
  const campus = await makeCampus();
  const orderers = await times(4, () => makeUser(server, campus));
  const couriers = await times(10, () => makeCourier(server, campus));
  const orders = await times(40, (index) => placeOrder(orderers[index % 4]));

  const wins = await Promise.all(
    couriers.map(async (courier) => {
      const won = [];
      for (let first = 0; first < 40; first += 8) {
        const batch = orders.slice(first, first + 8);
        const answers = await Promise.all(batch.map((order) => answerTo(accept(courier, order))));
        expect(['ok', 'already_taken', 'at_capacity']).toEqual(expect.arrayContaining(answers));
        won.push(...batch.filter((_, index) => answers[index] === 'ok').map(({ id }) => id));
      }
      return won;
    }),
  );

  expect(wins.map((won) => won.length)).toEqual(Array(10).fill(3));
  expect(new Set(wins.flat()).size).toBe(30);
  for (const [index, courier] of couriers.entries()) {
    expect((await courier.call('listMyJobs')).map(({ id }) => id).toSorted()).toEqual(wins[index].toSorted());
  }
  expect(await openJobIds(couriers[0])).toHaveLength(10);
});

test('a delivery frees a slot', async () => {
  const { orderer, courier } = await makePair(server);
  const [first] = await times(3, () => orderAt('picked_up', orderer, courier));
  const fourth = await placeOrder(orderer);
  expect(await answerTo(accept(courier, fourth))).toBe('at_capacity');
  await deliver(courier, first);
  expect(await answerTo(accept(courier, fourth))).toBe('ok');
});

test('the winner who retries gets the job again, even after moving it on', async () => {
  const { orderer, courier } = await makePair(server);
  const request = { id: (await placeOrder(orderer)).id, key: key() };
  expect(await times(3, () => answerTo(courier.call('acceptJob', request)))).toEqual(['ok', 'ok', 'ok']);
  await pickUp(courier, request);
  expect(await courier.call('acceptJob', request)).toMatchObject({
    status: 'picked_up',
    events: [{ kind: 'accepted' }, { kind: 'picked_up' }],
  });
});

test.each([
  ['has not applied', { courierStatus: 'none' }, 'not_courier'],
  ['awaits approval', { courierStatus: 'pending' }, 'not_courier'],
  ['is suspended', { courierStatus: 'suspended' }, 'not_courier'],
  ['is switched off', { onDuty: false }, 'off_duty'],
])('someone who %s neither sees nor takes jobs', async (_who, fields, code) => {
  const { campus, orderer } = await makePair(server);
  const person = await makeCourier(server, campus, fields);
  expect(await answerTo(accept(person, await placeOrder(orderer)))).toBe(code);
  expect(await answerTo(person.call('listOpenJobs'))).toBe(code);
});

test('a courier is not offered their own order, another campus’s or a cancelled one', async () => {
  const { orderer, courier } = await makePair(server);
  const own = await placeOrder(courier);
  const elsewhere = await placeOrder((await makePair(server)).orderer);
  const cancelled = await cancel(orderer, await placeOrder(orderer), 0);

  expect(await openJobIds(courier)).toEqual([]);
  expect(await answerTo(accept(courier, own))).toBe('own_order');
  expect(await answerTo(accept(courier, elsewhere))).toBe('not_found');
  expect(await answerTo(accept(courier, cancelled))).toBe('job_unavailable');
});
