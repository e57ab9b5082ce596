import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  createFakeDevice,
  createFakeServer,
  happen,
  launch,
  pass,
  setNetwork,
} from '../../../../test/app/launch';

const email = 'maya@maple.edu';
const password = 'correct horse battery';

const press = (name, role = 'button') => happen(() => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) => happen(() => fireEvent.changeText(screen.getByLabelText(label), text));

async function reachCodeStep() {
  const server = createFakeServer();
  const device = createFakeDevice();
  await launch(server, device);
  await press('Sign up');
  const typed = {
    'Full name': 'Maya Okafor',
    Email: ' Maya@Maple.edu ',
    Phone: '202.555.0177',
    'Password (optional)': password,
  };
  for (const [label, text] of Object.entries(typed)) await type(label, text);
  await press(/I accept/, 'checkbox');
  await press('Create account');
  return { server, device };
}

test('the password leaves the phone only with the code', async () => {
  const { server, device } = await reachCodeStep();
  expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
  await type('Code', server.codeMailedTo(email));

  expect(server.received.filter((call) => JSON.stringify(call).includes(password))).toMatchObject([
    { name: 'verifyCode' },
  ]);
  expect(await device.tokens.get()).toEqual(expect.any(String));
});

test('a code typed offline is kept, and goes with one tap once the connection is back', async () => {
  const { server, device } = await reachCodeStep();
  await setNetwork(server, false);
  await type('Code', server.codeMailedTo(email));
  expect(screen.getByText(/couldn’t reach Quadhop/)).toBeOnTheScreen();

  await setNetwork(server, true);
  await press('Confirm');
  expect(await device.tokens.get()).toEqual(expect.any(String));
});

test('a new code is offered after half a minute, each time', async () => {
  const { server } = await reachCodeStep();
  const offer = () => screen.queryByRole('button', { name: 'Send a new code' });
  expect(offer()).toBeNull();
  await pass(30_000);
  await press('Send a new code');
  expect(server.received.filter(({ name }) => name === 'requestCode')).toHaveLength(1);
  expect(offer()).toBeNull();
});

test('the system’s back returns from the code to the form, as it was typed', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await reachCodeStep();
  await happen(listen.mock.lastCall[1]);
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('202.555.0177');
});
