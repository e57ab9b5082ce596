import '@/locales';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Modal, Platform } from 'react-native';
import { PhotoField } from '@/components/forms';
import { DeviceProvider } from '@/context/DeviceContext';
import { DialogProvider } from '@/context/DialogContext';
import { providerPages } from '@/device/providerPages';
import { Button } from './Button';
import { Sheet } from './Sheet';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  getPendingResultAsync: async () => null,
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ createURL: (path) => `quadhop://${path}` }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const ios = Platform.OS === 'ios';

const page = (open) => (
  <DeviceProvider device={{}}>
    <DialogProvider>
      <Sheet visible={open} title="Item cost" onClose={() => undefined}>
        <PhotoField label="Add receipt" value={[]} onChange={() => undefined} />
        <Button label="Change card" onPress={() => providerPages.open('https://pay.example')} />
      </Sheet>
    </DialogProvider>
  </DeviceProvider>
);

const title = () => screen.getByText('Item cost', { includeHiddenElements: true });

async function press(...names) {
  for (const name of names) await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe.each([
  ['the camera', launchCameraAsync, ['Add receipt', 'Take a photo']],
  ['the provider’s page', openAuthSessionAsync, ['Change card']],
])('a sheet that has opened %s', (_name, launch, taps) => {
  let leave;
  beforeEach(async () => {
    launch.mockReturnValue(new Promise((resolve) => (leave = () => act(async () => resolve({})))));
    render(page(true));
    await press(...taps);
    expect(launch).toHaveBeenCalledTimes(1);
  });

  test('steps aside on iOS, and comes back as it was', async () => {
    const before = title();
    (ios ? expect(before).not : expect(before)).toBeVisible();
    await leave();
    expect(before).toBeOnTheScreen();
    expect(before).toBeVisible();
  });

  test('can be removed under it, since on iOS it is no Modal', async () => {
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(ios ? 0 : 1);
    screen.rerender(page(false));
    await leave();
    screen.rerender(page(true));
    expect(title()).toBeVisible();
  });
});

test('a camera that fails to open gives the sheet back, with the reason', async () => {
  launchCameraAsync.mockRejectedValue(new Error('No camera'));
  render(page(true));
  await press('Add receipt', 'Take a photo');
  expect(screen.getByText('We couldn’t add that photo')).toBeVisible();
});
