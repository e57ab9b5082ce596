import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { z } from 'zod';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useStored } from '@/hooks/useStored';
import {
  happen,
  launch,
  openScreen,
  orderRequest,
  prepare,
  probe,
  setNetwork,
  start,
} from '../../../test/app/frame';

const draftSlot = { name: 'draft', version: 1, schema: z.string(), empty: '' };

function useHome() {
  const [draft, stored] = useStored(draftSlot);
  const orders = usePagedQuery('listOrders', { scope: 'active' }).items.map((order) => order.description);
  return { name: useMe().name, orders, draft, stored };
}

async function startWithWork() {
  const scene = await start(useHome);
  await happen(() => scene.sam.call('createOrder', orderRequest(scene.campus)));
  await happen(() => probe.seen.stored.set('Two coffees'));
  return scene;
}

const SAMS_HOME = { name: 'Sam Rivera', orders: ['Veggie wrap'], draft: 'Two coffees' };
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('sign-in leads to the campus picker, then the tabs, with Earnings once a courier', async () => {
  const { server, campus, device } = prepare();
  await device.tokens.clear();
  await launch(server, device);
  expect(openScreen()).toBe('Welcome');

  const newcomer = server.addStudent(null);
  await happen(() => probe.session.signIn(newcomer));
  expect(openScreen()).toBe('FindCollege');
  expect(await device.tokens.get()).toBe(newcomer.token);
  expect(await everythingStored()).not.toContain(newcomer.token);

  await happen(() => probe.session.call('chooseCampus', { campusId: campus.id }));
  expect(openScreen()).toBe('Home');
  expect(screen.queryByRole('tab', { name: 'Earnings' })).toBeNull();

  await happen(() => server.changeAccount(newcomer.me, { roles: ['orderer', 'courier'] }));
  expect(screen.getByRole('tab', { name: 'Earnings' })).toBeOnTheScreen();
});

test('an expired sign-in asks for another, and then gives the cache and drafts back', async () => {
  const { server, sam, device } = await startWithWork();
  await happen(() => server.expireSessions(sam.me));
  expect(openScreen()).toBe('SignIn');
  expect(probe.session.ending).toBe('expired');
  expect(await device.tokens.get()).toBeNull();

  await setNetwork(server, false);
  probe.seen = undefined;
  await happen(() => probe.session.signIn(server.signIn(sam.me)));
  expect(probe.seen).toMatchObject(SAMS_HOME);
});

test('any call that finds the sign-in ended leads to sign-in', async () => {
  const { sam } = await start();
  await sam.call('signOut');
  await happen(() =>
    expect(probe.session.call('listLocations')).rejects.toMatchObject({ code: 'signed_out' }),
  );
  expect(openScreen()).toBe('SignIn');
});

describe('on a shared phone', () => {
  test('signing out leaves no cache, photo, notification or valid token', async () => {
    const clearPhotos = jest.spyOn(Image, 'clearDiskCache');
    const { server, sam, device } = await startWithWork();
    await happen(() =>
      server.notify(sam.me, { title: 'Delivered', body: '', opens: 'courier', orderId: null }),
    );
    expect(await everythingStored()).toContain('Veggie wrap');
    expect(device.push.shown).toHaveLength(1);

    await happen(async () => {
      // Two quick changes leave a throttled save of the cache still to come.
      await probe.session.account.queries.refetchQueries();
      await probe.session.signOut();
    });

    expect(openScreen()).toBe('Welcome');
    expect(await everythingStored()).not.toMatch(/Veggie wrap|Sam Rivera/);
    expect(device.push.shown).toEqual([]);
    expect(clearPhotos).toHaveBeenCalled();
    await expect(sam.call('getMe')).rejects.toMatchObject({ code: 'signed_out' });
  });

  test.each([
    ['signs out', () => probe.session.signOut()],
    ['is signed out by the server', ({ server, sam }) => server.expireSessions(sam.me)],
  ])('the next person sees nothing of one who %s, whose draft waits for them', async (_how, leave) => {
    const scene = await startWithWork();
    const { server, campus, sam, device } = scene;
    const samsCall = probe.session.call;
    await happen(() => leave(scene));
    await happen(() => probe.session.signIn(server.addStudent(campus, { name: 'Bo Lind' })));

    await happen(() =>
      server.notify(sam.me, { title: 'For Sam', body: '', opens: 'courier', orderId: null }),
    );
    await happen(() => expect(samsCall('listLocations')).rejects.toMatchObject({ code: 'signed_out' }));
    expect(openScreen()).toBe('Home');
    expect(probe.seen).toMatchObject({ name: 'Bo Lind', orders: [], draft: '' });
    expect(device.push.shown).toEqual([]);

    await happen(() => probe.session.signOut());
    await happen(() => probe.session.signIn(server.signIn(sam.me)));
    expect(probe.seen).toMatchObject(SAMS_HOME);
  });

  test('signing out needs no connection, and lasts over a restart', async () => {
    const { server, app } = await start();
    await setNetwork(server, false);
    await happen(() => probe.session.signOut());
    await app.restart();
    expect(openScreen()).toBe('Welcome');
  });
});

describe('deleting the account', () => {
  test('wipes its drafts and their photos', async () => {
    const { device } = await start(useHome);
    const { stored } = probe.seen;
    await happen(async () => stored.set(await device.photos.keep('file:///ticket.jpg')));
    await happen(() => probe.session.deleteAccount());
    await stored.set('A save that came late');

    expect(probe.session.ending).toBe('deleted');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(device.photos.kept.size).toBe(0);
  });

  test('changes nothing when the server refuses', async () => {
    const { app } = await startWithWork();
    await happen(() =>
      expect(probe.session.deleteAccount()).rejects.toMatchObject({ code: 'active_orders' }),
    );
    await app.restart();
    expect(openScreen()).toBe('Home');
    expect(probe.seen).toMatchObject(SAMS_HOME);
  });
});
