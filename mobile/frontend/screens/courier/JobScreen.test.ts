import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import {
  createFakeDevice,
  createFakeServer,
  happen,
  launch,
  orderRequest,
  setNetwork,
} from '../../../../test/app/launch';

jest.mock('@/services/pickJpeg', () => ({ pickJpeg: async () => ({ status: 'picked', uri: 'photo.jpg' }) }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const button = (name) => screen.getByRole('button', { name });
const press = (name, role = 'button') => happen(() => fireEvent.press(screen.getByRole(role, { name })));

async function addPhoto(label) {
  await press(label);
  await press('Choose from library');
}

async function acceptJob() {
  const server = createFakeServer();
  const campus = server.addCampus();
  const sam = server.addStudent(campus);
  const app = await launch(server, createFakeDevice(server.addCourier(campus).token));
  await press('Courier', 'tab');
  const { id } = await happen(() =>
    sam.call('createOrder', orderRequest(campus, { itemCostEstimateCents: 1000, tipCents: 200 })),
  );
  await press('Accept');
  return { server, app, sam, id, order: () => sam.call('getOrder', { id }) };
}

test('a job is accepted, bought and delivered, with a haptic for each move', async () => {
  const { order } = await acceptJob();
  await happen(() => fireEvent.changeText(screen.getByLabelText('Item cost'), '9,40'));
  await press('Picked up');
  await addPhoto('Add drop-off photo');
  await press('Delivered');

  expect(screen.getByLabelText('Your pay')).toHaveTextContent(/Earned\$5\.20.*\$9\.40/);
  expect(await order()).toMatchObject({ status: 'delivered', receipt: { totalCents: 1540 } });
  expect(notificationAsync.mock.calls.flat()).toEqual(['success', 'success', 'success']);
});

test('offline, what was entered outlives a restart, and nothing reads as delivered until it is', async () => {
  const { server, app, order } = await acceptJob();
  await setNetwork(server, false);
  await happen(() => fireEvent.changeText(screen.getByLabelText('Item cost'), '11'));
  await addPhoto('Add receipt photo');

  await app.restart();
  await press('Courier', 'tab');
  await press(/^My Jobs/, 'tab');
  await press('Open job');
  await press('Picked up');
  expect(button('Picked up: Waiting to sync')).toBeDisabled();
  await addPhoto('Add drop-off photo');
  await press('Delivered');
  expect(button('Waiting to sync')).toBeDisabled();
  expect(screen.queryByLabelText('Your pay')).toBeNull();

  await setNetwork(server, true);
  expect(screen.getByLabelText('Your pay')).toBeOnTheScreen();
  expect(await order()).toMatchObject({
    itemCostActualCents: 1100,
    attachments: [{ kind: 'receipt' }, { kind: 'dropoff' }],
  });
});

test('a cancel shows on the open job, and its private details leave the phone', async () => {
  const { sam, id } = await acceptJob();
  const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(await stored()).toContain('Room 214');

  await happen(() => sam.call('cancelOrder', { id, key: id, chargeCents: 200 }));
  expect(screen.getByText('This job was cancelled')).toBeOnTheScreen();
  await press('Done');
  expect(await stored()).not.toContain('Room 214');
});
