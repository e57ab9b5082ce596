import { fireEvent, screen } from '@testing-library/react-native';
import {
  createFakeDevice,
  createFakeServer,
  happen,
  launch,
  orderRequest,
  setNetwork,
} from '../../../test/app/launch';

test('Open Jobs is loaded and kept current before it is first opened', async () => {
  const server = createFakeServer();
  const campus = server.addCampus();
  const sam = server.addStudent(campus);
  await sam.call('createOrder', orderRequest(campus));
  await launch(server, createFakeDevice(server.addCourier(campus).token));
  await happen(() => undefined);
  await happen(() => sam.call('createOrder', orderRequest(campus)));
  await setNetwork(server, false);

  await happen(() => fireEvent.press(screen.getByRole('tab', { name: 'Courier' })));
  expect(screen.getByRole('tab', { name: 'Open Jobs · 2' })).toBeOnTheScreen();
});

test('an active order that was never opened is current and readable with no signal', async () => {
  const server = createFakeServer();
  const campus = server.addCampus();
  const sam = server.addStudent(campus);
  const { id } = await sam.call('createOrder', orderRequest(campus));
  await launch(server, createFakeDevice(sam.token));
  await happen(() => undefined);
  await happen(() => server.addCourier(campus).call('acceptJob', { id, key: crypto.randomUUID() }));
  await setNetwork(server, false);

  await happen(() => fireEvent.press(screen.getByText('Veggie wrap')));
  expect(screen.getByRole('button', { name: 'Chat' })).toBeOnTheScreen();
});
