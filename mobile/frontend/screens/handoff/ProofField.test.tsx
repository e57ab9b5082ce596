import '@/locales';
import { codeToQr, MINUTE } from '@quadhop/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceProvider } from '@/context/DeviceContext';
import { DialogProvider } from '@/context/DialogContext';
import { createFakeDevice } from '../../../../test/app/fakeDevice';
import { PresenceStrip } from './PresenceStrip';
import { ProofField } from './ProofField';

const given = jest.fn();

const jobWith = (handoff = {}) => ({
  status: 'accepted',
  senderName: 'Jordan Lee',
  waitingSince: null,
  handoffs: [{ party: 'sender', triesLeft: 5, presence: null, ...handoff }],
});

function Pickup({ job = jobWith(), ...props }) {
  const [proof, setProof] = useState(null);
  return (
    <DeviceProvider device={createFakeDevice()}>
      <DialogProvider>
        <ProofField
          {...props}
          job={job}
          party="sender"
          value={proof}
          onChange={given.mockImplementation(setProof)}
        />
      </DialogProvider>
    </DeviceProvider>
  );
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('Hand-off code'), text);
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

test('only a whole code is a proof, and erasing a digit keeps the rest', async () => {
  render(<Pickup />);
  await screen.findByText(/Jordan has 4 digits/);
  ['048', '04 82', '048'].forEach(type);
  expect(given.mock.calls.flat()).toEqual([null, { code: '0482' }, null]);
  expect(screen.getByLabelText('Hand-off code')).toHaveDisplayValue('048');
});

test('the scanner stays open until it sees one of our codes', () => {
  render(<Pickup />);
  press('Scan it');
  fireEvent(screen.getByTestId('qr-scanner'), 'scan', 'https://example.com/4821');
  expect(screen.getByText(/isn’t a Quadhop code/)).toBeOnTheScreen();
  expect(given).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('qr-scanner'), 'scan', codeToQr('4821'));
  expect(given).toHaveBeenLastCalledWith({ code: '4821' });
  expect(screen.queryByTestId('qr-scanner')).toBeNull();
});

test('a reason stands in for the code until the courier goes back to typing', () => {
  render(<Pickup />);
  type('4821');
  press('No code?');
  press('They never got the link', 'radio');
  press('Enter the code instead');
  expect(given.mock.calls.flat()).toEqual([{ code: '4821' }, null, { noCodeReason: 'no_link' }, null]);
});

test('tries left follow the newer of the job and a refusal, and at none only reasons remain', () => {
  render(<Pickup job={jobWith({ triesLeft: 2 })} triesLeft={1} />);
  expect(screen.getByText('1 try left')).toBeOnTheScreen();

  screen.rerender(<Pickup job={jobWith({ triesLeft: 0 })} />);
  expect(screen.getAllByRole('radio')).toHaveLength(4);
  expect(screen.queryByLabelText(/Hand-off code|Enter the code instead/)).toBeNull();
});

test('“I’m here” ages into a time, and goes once that person’s part is over', () => {
  const job = jobWith({
    presence: { inMinutes: 0, note: '{{name}} $t(appName)', at: new Date().toISOString() },
  });
  render(<PresenceStrip order={job} />);
  expect(screen.getByText('Jordan is there and waiting: “{{name}} $t(appName)”')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(16 * MINUTE));
  expect(screen.getByText(/^Jordan was there at \d/)).toBeOnTheScreen();
  screen.rerender(<PresenceStrip order={{ ...job, status: 'picked_up' }} />);
  expect(screen.queryByText(/Jordan/)).toBeNull();
});
