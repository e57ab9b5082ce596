import { CommonActions } from '@react-navigation/native';
import { ORDER_TYPES } from '@quadhop/contract';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createFakeDevice, createFakeServer, happen, launch, orderRequest } from '../../../test/app/launch';
import { layOut, nativeFaults } from '../../../test/app/nativeRules';
import { screensOf } from './routes';

let complaints;
beforeEach(() => void (complaints = jest.spyOn(console, 'error')));
afterEach(() => complaints.mockRestore());

async function check(name) {
  await happen(layOut);
  expect({ name, faults: nativeFaults(), logged: complaints.mock.calls }).toEqual({
    name,
    faults: [],
    logged: [],
  });
}

/** Shows a route above the stage's first screen. */
async function open(name, params) {
  const screens = () => screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation);
  const { navigation } = screens()[0].props;
  await happen(() =>
    navigation.dispatch(({ routes: [first] }) => CommonActions.reset({ routes: [first, { name, params }] })),
  );
  await check(name);
  expect(screens().map(({ props }) => props.route.name)).toContain(name);
}

async function press(name, role = 'button', part = screen) {
  await happen(() => fireEvent.press(part.getByRole(role, { name })));
  await check(name);
}

function prepare() {
  const server = createFakeServer();
  const campus = server.addCampus();
  server.addPlace(campus, { name: 'Main Library' });
  const [orderer, courier] = [server.addStudent(campus), server.addCourier(campus)];

  /** Places an order, and has the courier make these moves on it. */
  async function order(fields, ...moves) {
    const { id } = await orderer.call('createOrder', orderRequest(campus, fields));
    for (const move of moves) {
      const photoId = randomUUID();
      await courier.call('uploadPhoto', { id: photoId });
      await courier.call(move, { id, key: randomUUID(), photoId });
    }
    return id;
  }
  return { server, orderer, courier, order };
}

test.each(['signedOut', 'noCampus', 'member'])('every route of the %s stage opens', async (stage) => {
  const { server, orderer, order } = prepare();
  const id = await order({}, 'acceptJob');
  const person = { member: orderer, noCampus: server.addStudent(null) }[stage];
  await launch(server, createFakeDevice(person?.token));
  await check(stage);
  if (!person) {
    await open('FindCollege');
    await press(/Maple State/, 'button', within(screen.getByLabelText('Open now')));
  }

  const params = { id, orderId: id, type: 'dining', email: 'sam@maple.edu' };
  for (const { name } of screensOf(stage)) await open(name, name === 'EditLocation' ? undefined : params);
});

test('every type of request opens, and so do its sheets', async () => {
  const { server, orderer } = prepare();
  await launch(server, createFakeDevice(orderer.token));
  for (const type of ORDER_TYPES) await open('NewRequest', { type });

  await open('NewRequest', { type: 'dining' });
  for (const name of [/^Drop-off/, 'Drop a pin']) await press(name);
  expect(screen.getByRole('img', { name: 'Map' })).toBeOnTheScreen();
});

test.each([
  ['orderer', 'OrderDetail'],
  ['courier', 'Job'],
])('the %s’s tabs open, and %s at each step of a purchase and of a favor', async (role, route) => {
  const { server, order, ...people } = prepare();
  const favor = { type: 'person_to_person', recipientName: 'Alex Kim', recipientPhone: '2025550144' };
  const moves = ['acceptJob', 'pickUp', 'deliver'];
  const ids = [
    await order({ itemCostEstimateCents: 1000 }, ...moves),
    await order(favor, ...moves),
    await order({ itemCostEstimateCents: 1000 }, ...moves.slice(0, 2)),
    await order({ itemCostEstimateCents: 1000 }, 'acceptJob'),
    await order(favor, 'acceptJob'),
  ];
  await order({});
  await people.courier.call('sendMessage', { id: ids.at(-1), key: randomUUID(), body: 'On my way 🚲' });
  await launch(server, createFakeDevice(people[role].token));

  for (const tab of screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel))
    await press(tab, 'tab');
  for (const id of ids) await open(route, { id });
  await open('Chat', { id: ids.at(-1) });
  expect(screen.getByText('On my way 🚲')).toBeOnTheScreen();
});
