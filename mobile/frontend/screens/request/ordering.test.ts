import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  createFakeDevice,
  createFakeServer,
  happen,
  launch,
  orderRequest,
  pass,
  setNetwork,
} from '../../../../test/app/launch';

const button = (name) => screen.getByRole('button', { name });
const press = (name) => happen(() => fireEvent.press(button(name)));
const description = () => screen.getByLabelText('What would you like?');
const describeAs = (text) => happen(() => fireEvent.changeText(description(), text));

/** Sam is on Home, with one past order to repeat. */
async function start() {
  const server = createFakeServer();
  const campus = server.addCampus();
  const sam = server.addStudent(campus);
  const { id } = await sam.call('createOrder', orderRequest(campus, { tipCents: 200 }));
  await sam.call('cancelOrder', { id, key: randomUUID(), chargeCents: 0 });
  const device = createFakeDevice(sam.token);
  const active = async () => (await sam.call('listOrders', { scope: 'active' })).items;
  return { server, campus, sam, device, active, app: await launch(server, device) };
}

async function placeAndLoseReply(server) {
  await press(/^Order again/);
  server.loseNextReply('createOrder');
  await press('Place order');
  expect(screen.getByText(/^Your last try got no answer/)).toBeOnTheScreen();
  await pass(10_000);
}

test('an edit after a lost reply is neither ordered twice nor thrown away', async () => {
  const { server, active } = await start();
  await placeAndLoseReply(server);

  await press('Edit request');
  await describeAs('Tomato soup');
  await press('Go to checkout');
  await press('Place order');
  expect(screen.getByText('Your earlier try went through')).toBeOnTheScreen();
  expect(await active()).toMatchObject([{ description: 'Veggie wrap' }]);

  await press('OK');
  await press('Back');
  await press(/^Dining hall/);
  await press('Go to checkout');
  await press('Place order');
  expect(await active()).toMatchObject([{ description: 'Tomato soup' }, { description: 'Veggie wrap' }]);
});

test('a draft whose unanswered order has since ended is not passed off as placed', async () => {
  const { server, sam, active } = await start();
  await placeAndLoseReply(server);
  const [{ id }] = await active();
  await happen(() => sam.call('cancelOrder', { id, key: randomUUID(), chargeCents: 0 }));

  await press('Place order');
  expect(screen.getByText(/Nothing new was ordered/)).toBeOnTheScreen();
});

test('a draft whose reply was lost leaves Home once its order is found', async () => {
  const { server, app, active } = await start();
  await placeAndLoseReply(server);
  await app.restart();
  await pass(1000);

  expect(button(/^Dining hall/)).not.toHaveAccessibleName(/Draft/);
  expect(await active()).toHaveLength(1);
});

test('a draft that was edited after its reply was lost stays on Home', async () => {
  const { server, app } = await start();
  await placeAndLoseReply(server);
  await press('Edit request');
  await describeAs('');
  await app.restart();
  await pass(1000);

  expect(button(/^Dining hall/)).toHaveAccessibleName(/Draft/);
});

test('a double tap on “Go to checkout” places no order', async () => {
  const { active } = await start();
  await press(/^Order again/);
  await press('Edit request');

  await fireEvent.press(button('Go to checkout'));
  await pass(0);
  await pass(150);
  await press('Place order');
  expect(await active()).toEqual([]);
  await press('Place order');
  expect(await active()).toHaveLength(1);
});

test('checkout is disabled offline, and sends nothing by itself when the network returns', async () => {
  const { server, active } = await start();
  await press(/^Order again/);

  await setNetwork(server, false);
  expect(button('Place order')).toBeDisabled();
  await press('Place order');
  await setNetwork(server, true);

  expect(button('Place order')).toBeEnabled();
  expect(await active()).toEqual([]);
});

test('a draft belongs to its account, and is discarded only after a question', async () => {
  const { server, campus, sam, device, app } = await start();
  await press(/^Dining hall/);
  await describeAs('Tomato soup');

  await device.tokens.set(server.addStudent(campus).token);
  const others = await app.restart();
  await press(/^Dining hall/);
  expect(description()).toHaveDisplayValue('');

  await device.tokens.set(sam.token);
  await others.restart();
  await press(/^Dining hall/);
  await press('Discard draft');
  await press('Cancel');
  expect(description()).toHaveDisplayValue('Tomato soup');
  await press('Discard draft');
  await press('Discard');
  expect(description()).toHaveDisplayValue('');
});
