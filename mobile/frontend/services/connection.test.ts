import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { usePlaces } from '@/hooks/usePlaces';
import {
  happen,
  launch,
  openScreen,
  orderRequest,
  pass,
  prepare,
  probe,
  setNetwork,
  start,
} from '../../../test/app/frame';
import { errorMessage } from './errorMessage';
import { queryState } from './queryState';

const banner = () => screen.queryByText(/You’re offline/);
const useOrders = () => usePagedQuery('listOrders', { scope: 'active', limit: 2 });

test('the banner follows the network, and what was missed is fetched afterwards', async () => {
  const { server, campus, sam } = await start(useOrders);
  expect(banner()).toBeNull();

  await setNetwork(server, false);
  expect(banner()).toBeOnTheScreen();

  await happen(async () => {
    server.setReachable(true);
    await sam.call('createOrder', orderRequest(campus));
  });
  expect(probe.seen.items).toHaveLength(0);

  await setNetwork(server, true);
  expect(banner()).toBeNull();
  expect(probe.seen.items).toHaveLength(1);
});

test('a server that stops answering counts as offline, and its return is noticed unasked', async () => {
  const { server } = await start();
  await happen(() => server.setReachable(false));
  await pass(30_000);
  expect(banner()).toBeOnTheScreen();

  server.setReachable(true);
  await pass(2_000);
  expect(banner()).toBeNull();
});

test('a start with no connection opens with the first page of orders, and the places', async () => {
  const { server, campus, sam, device } = prepare(function useHome() {
    return { orders: useOrders(), places: usePlaces().data, colleges: useApiQuery('listCampuses').data };
  });
  server.addPlace(campus, { name: 'Main Library' });
  for (const description of ['Tea', 'Soup', 'Rice'])
    await sam.call('createOrder', orderRequest(campus, { description }));
  const app = await launch(server, device);
  await happen(() => probe.seen.orders.loadMore());
  expect(probe.seen.orders.items).toHaveLength(3);

  await happen(() => server.setReachable(false));
  await app.restart();

  expect(banner()).toBeOnTheScreen();
  expect(probe.seen.orders.items.map((order) => order.description)).toEqual(['Rice', 'Soup']);
  expect(probe.seen.places).toMatchObject([{ name: 'Main Library' }]);
  expect(probe.seen.colleges).toMatchObject([{ id: campus.id }]);
  expect(await AsyncStorage.getItem(`quadhop:cache:${sam.me.id}:queries`)).not.toMatch(
    /listPlaces|listCampuses/,
  );
});

test('a stored list of places is brought up to date', async () => {
  const { server, campus, app } = await start(function useHome() {
    return usePlaces().data;
  });
  server.addPlace(campus, { name: 'New Café' });
  await app.restart();
  expect(probe.seen).toMatchObject([{ name: 'New Café' }]);
});

test('what was never stored says so offline, rather than spin', async () => {
  const { server, app } = await start(function useInbox() {
    return queryState(usePagedQuery('listNotifications'));
  });
  await happen(() => server.setReachable(false));
  await app.restart();
  await pass(1_500);
  expect(probe.seen).toMatchObject({ loading: false, error: expect.stringContaining('connection is back') });
});

test.each([
  ['by itself', () => pass(2_000)],
  ['on a retry', () => happen(() => fireEvent.press(screen.getByRole('button', { name: 'Try again' })))],
])('a first start with no connection keeps the sign-in, and goes on %s', async (_how, recover) => {
  const { server, device } = prepare();
  server.setReachable(false);
  await launch(server, device);
  expect(screen.getByText(/couldn’t reach Quadhop/)).toBeOnTheScreen();

  server.setReachable(true);
  await recover();
  expect(openScreen()).toBe('Home');
});

test('a write made offline fails at once, and is not sent later', async () => {
  const { server, sent } = await start(function useWrite() {
    return useApiMutation('readNotifications');
  });
  await setNetwork(server, false);
  await happen(() => probe.seen.mutate());
  expect(errorMessage(probe.seen.error)).toMatch(/couldn’t reach Quadhop/);

  await setNetwork(server, true);
  expect(sent('readNotifications')).toEqual([]);
});
