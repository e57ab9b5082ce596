import { fireEvent, screen } from '@testing-library/react-native';
import {
  createFakeDevice,
  createFakeServer,
  happen,
  launch,
  orderRequest,
  setNetwork,
} from '../../../../test/app/launch';
import { HandoffCards } from './HandoffCards';
import { peopleIn } from './useRecentPeople';

const mockHome = jest.fn();
jest.mock('@/screens/home/HomeScreen', () => ({ HomeScreen: () => mockHome() }));

const LINK = 'https://quadhop.example/h/ForAlex';
const press = (name) => happen(() => void fireEvent.press(screen.getByRole('button', { name })));

/** The cards of an order that Sam is sending to Alex. */
async function showCards() {
  const server = createFakeServer();
  const campus = server.addCampus();
  const sam = server.addStudent(campus);
  const request = { type: 'person_to_person', recipientName: 'Alex Kim', recipientPhone: '+12025550122' };
  const order = await sam.call('createOrder', orderRequest(campus, request));
  const handoffs = [
    { party: 'sender', code: '1111', linkUrl: 'https://quadhop.example/h/ForSam' },
    { party: 'recipient', code: '4821', linkUrl: LINK },
  ];
  mockHome.mockReturnValue(<HandoffCards order={{ ...order, handoffs }} />);
  const device = createFakeDevice(sam.token);
  await launch(server, device);
  return { server, apps: device.apps };
}

test('the orderer has their own code, and sends the friend a link without one', async () => {
  const { apps } = await showCards();
  expect(screen.getByRole('img', { name: 'Your code 1 1 1 1' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Share/ })).toHaveLength(1);

  await press('Share Alex’s link');
  await press('Text Alex their link');
  const message = `Hi Alex, I asked a Quadhop courier to bring you something. Your private link: ${LINK}`;
  expect(apps.share).toHaveBeenCalledWith(message);
  expect(apps.text).toHaveBeenCalledWith('+12025550122', message);
});

test('a device that cannot text says so', async () => {
  const { apps } = await showCards();
  apps.text.mockRejectedValue(new Error('No handler for sms:'));
  await press('Text Alex their link');
  expect(screen.getByText('This device can’t send texts')).toBeOnTheScreen();
});

test('a link is not called new until the server has replaced it', async () => {
  const { server } = await showCards();
  await setNetwork(server, false);
  for (const name of ['More for Alex', 'Replace link', 'Replace link']) await press(name);
  expect(screen.getByText(/couldn’t reach Quadhop/)).toBeOnTheScreen();
  expect(screen.queryByText('Alex has a new link')).toBeNull();
});

test('a correction that fails keeps what was typed, and closing asks first', async () => {
  const { server } = await showCards();
  await press('More for Alex');
  await press('Correct details');
  const phone = () => screen.getByLabelText('Phone');

  await happen(() => fireEvent.changeText(phone(), '555'));
  await press('Save');
  expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
  expect(phone()).toHaveDisplayValue('555');

  await setNetwork(server, false);
  await happen(() => fireEvent.changeText(phone(), '202.555.0199'));
  await press('Save');
  expect(screen.getByText(/couldn’t reach Quadhop/)).toBeOnTheScreen();
  await press('Close');
  await press('Keep editing');
  expect(phone()).toHaveDisplayValue('202.555.0199');
});

test('recent people are each friend once, as last met, and never the orderer', () => {
  const lent = (createdAt, recipientName, name) => ({
    createdAt,
    ordererIs: 'sender',
    senderName: 'Sam',
    senderPhone: '+12025550143',
    recipientName,
    recipientPhone: '+12025550122',
    dropoff: { name },
  });
  const orders = [
    lent('2026-10-01', 'Alx', 'Gym'),
    { createdAt: '2026-10-03' },
    lent('2026-10-02', 'Alex', 'Physics'),
  ];
  expect(peopleIn(orders)).toEqual([{ name: 'Alex', phone: '+12025550122', spot: { name: 'Physics' } }]);
});
