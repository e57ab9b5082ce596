import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl, ScrollView } from 'react-native';
import { Overlay } from '@/components/ui/Overlay';
import { createFakeDevice, createFakeServer, happen, launch, setNetwork } from '../../test/app/launch';
import { backInSheet } from '../../test/app/overlay';

// What a browser cannot show: the keyboard, the system's back, pulling to refresh and a phone's screen reader.

const press = (name, role = 'button') => happen(() => fireEvent.press(screen.getByRole(role, { name })));
const goBack = () => happen(backInSheet);

let server, device;
beforeEach(async () => {
  server = createFakeServer();
  device = createFakeDevice(server.addCourier(server.addCampus()).token);
  await launch(server, device);
});

test('back steps out of a sheet, and a tapped notification waits until it has closed', async () => {
  for (const name of [/^Dining/, /^Drop-off/, 'Drop a pin']) await press(name);
  await happen(() => device.push.tap({ data: { opens: 'earnings', orderId: null } }));
  expect(screen.queryByRole('searchbox')).toBeNull();

  await goBack();
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  await goBack();
  expect(screen.getByRole('tab', { name: 'Earnings' })).toBeSelected();
});

test('an amount’s number pad can be closed, and a form’s errors are spoken', async () => {
  await press(/^Dining/);
  expect(screen.getByPlaceholderText('0.00')).toHaveProp('returnKeyType', 'done');
  await press(/checkout/i);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choose where to bring it');
});

test('no list around a sheet takes its first tap to close the keyboard', async () => {
  await press('Courier', 'tab');
  await press(/Where are you heading/);
  const around = screen.UNSAFE_getAllByType(ScrollView).filter((list) => list.findAllByType(Overlay).length);
  expect(around.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual(['handled']);
});

test('a pull to refresh does not spin while offline', async () => {
  await setNetwork(server, false);
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  await happen(() => void control().onRefresh());
  expect(control().refreshing).toBe(false);
});
