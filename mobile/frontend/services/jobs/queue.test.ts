import { DAY, MINUTE } from '@quadhop/contract';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID as key } from 'node:crypto';
import { createFakeServer } from '../../../../dev/fake';
import { orderRequest } from '../../../../dev/fake/requests';
import { createFakeDevice } from '../../../../test/app/fakeDevice';
import { openAccount } from '../account';
import { queryKey } from '../queryKeys';
import { slotStorage, storageArea } from '../storage';
import { MOVES } from './moves';
import { jobQueueOf } from './queue';

function prepare() {
  const server = createFakeServer();
  const campus = server.addCampus();
  const sam = server.addStudent(campus);
  const riley = server.addCourier(campus);
  const { photos } = createFakeDevice();

  async function hold(fields) {
    const { id } = await sam.call('createOrder', orderRequest(campus, fields));
    await riley.call('acceptJob', { id, key: key() });
    return id;
  }

  /** Each call is a fresh start of the app, with only what the phone has stored. */
  async function start({ me, token, call } = riley) {
    onlineManager.setOnline(true);
    const account = await openAccount({
      id: me.id,
      server: { ...server.backend.withToken(token), call },
      storage: slotStorage(storageArea(me.id)),
      photos,
      onExpired() {},
    });
    const queue = jobQueueOf(account, photos);
    async function tap(kind, jobId, fields) {
      const photo = await photos.keep(kind);
      await queue.drafts.change(jobId, { [kind === 'pickUp' ? 'pickupPhoto' : 'dropoffPhoto']: photo });
      await queue.add({
        kind,
        jobId,
        photo,
        pickupName: 'North Dining',
        dropoffName: 'Maple Hall',
        ...fields,
      });
      return photo;
    }
    return { ...queue, account, tap, moves: account.storage.open(MOVES).read };
  }

  const order = (id) => sam.call('getOrder', { id });
  const sent = (...names) => server.received.filter(({ name }) => names.includes(name));
  return { server, campus, sam, riley, photos, hold, start, order, sent };
}

test('taps survive a restart, go once and in order with their times, and leave nothing behind', async () => {
  const { photos, hold, start, order, sent } = prepare();
  const id = await hold();
  const before = await start();
  await before.tap('pickUp', id);
  await before.add({ kind: 'pickUp', jobId: id });
  await before.tap('deliver', id);
  const tappedAt = new Date().toISOString();

  jest.advanceTimersByTime(20 * MINUTE);
  const queue = await start();
  await Promise.all([queue.sync(), queue.sync()]);

  expect(sent('pickUp', 'deliver').map(({ name }) => name)).toEqual(['pickUp', 'deliver']);
  expect(await order(id)).toMatchObject({ status: 'delivered', pickedUpAt: tappedAt });
  expect(await queue.moves()).toEqual([]);
  expect(photos.kept.size).toBe(0);
});

test.each(['uploadPhoto', 'pickUp', 'deliver'])('a lost reply to %s ends in one delivery', async (name) => {
  const { server, riley, hold, start, sent } = prepare();
  const id = await hold();
  const before = await start();
  await before.tap('pickUp', id);
  await before.tap('deliver', id);
  server.loseNextReply(name);
  await before.sync();
  expect(await before.moves()).not.toEqual([]);

  const queue = await start();
  await queue.sync();
  expect(await queue.moves()).toEqual([]);
  expect(new Set(sent('pickUp', 'deliver').map(({ args }) => args.key)).size).toBe(2);
  expect((await riley.call('listEarnings')).items).toHaveLength(1);
});

test('an approval that comes while the queue is asking about it sends the delivery at once', async () => {
  const { riley, hold, start, order } = prepare();
  const id = await hold();
  const job = await riley.call('pickUp', { id, key: key() });
  const unapproved = { ...job, itemCostActualCents: 1500, costAskedAt: new Date().toISOString() };
  const queue = await start({
    ...riley,
    async call(name, args) {
      if (name !== 'getJob') return riley.call(name, args);
      show({ ...unapproved, costApprovedCents: 1500 });
      void queue.syncJob(id);
      return unapproved;
    },
  });
  const show = (held) => queue.account.queries.setQueryData(queryKey('listMyJobs'), [held]);
  show(unapproved);
  await queue.tap('deliver', id);

  await queue.sync();
  expect(await order(id)).toMatchObject({ status: 'delivered' });
});

test('a refusal stops only its job, and a correction takes its place and time', async () => {
  const { photos, hold, start, order } = prepare();
  const [stuck, other] = [await hold(), await hold()];
  const queue = await start();
  await photos.remove(await queue.tap('pickUp', stuck));
  const tappedAt = new Date().toISOString();
  const dropoffPhoto = await queue.tap('deliver', stuck);
  await queue.tap('pickUp', other);
  await queue.sync();

  expect((await queue.moves()).map(({ refusal }) => refusal?.code)).toEqual(['photo_missing', undefined]);
  expect([...photos.kept.keys()]).toEqual([dropoffPhoto]);
  expect((await order(other)).status).toBe('picked_up');

  jest.advanceTimersByTime(MINUTE);
  await queue.tap('pickUp', stuck);
  await queue.sync();
  expect(await order(stuck)).toMatchObject({ status: 'delivered', pickedUpAt: tappedAt });
});

test('a pickup already made from another phone does not hold up the delivery', async () => {
  const { riley, hold, start, order } = prepare();
  const id = await hold();
  const queue = await start();
  await queue.tap('pickUp', id);
  await queue.tap('deliver', id);
  await riley.call('pickUp', { id, key: key() });
  await queue.sync();
  expect((await order(id)).status).toBe('delivered');
});

test('a queue waits out an expired sign-in, and is never another account’s', async () => {
  const { server, campus, riley, hold, start, order } = prepare();
  const id = await hold();
  const before = await start();
  await before.tap('pickUp', id);
  server.expireSessions(riley.me);
  await before.sync();

  const stranger = await start(server.addCourier(campus));
  await stranger.sync();
  expect(await stranger.moves()).toEqual([]);
  expect((await order(id)).status).toBe('accepted');

  await (await start(server.signIn(riley.me))).sync();
  expect((await order(id)).status).toBe('picked_up');
});

test('a cancelled job’s photos stay until its refusal has been dismissed', async () => {
  const { sam, photos, hold, start } = prepare();
  const id = await hold();
  const queue = await start();
  await queue.tap('pickUp', id);
  await queue.tap('deliver', id);
  await sam.call('cancelOrder', { id, key: key(), chargeCents: 200 });
  await queue.sync();

  jest.setSystemTime(Date.now() + 8 * DAY);
  await queue.tidy();
  expect((await queue.moves())[0].refusal.code).toBe('job_ended');
  expect(photos.kept.size).toBe(2);

  await queue.dismiss(id);
  await queue.tidy();
  expect(photos.kept.size).toBe(0);
});
