import '@/locales';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { DeviceProvider } from '@/context/DeviceContext';
import { DialogProvider } from '@/context/DialogContext';
import { PhotoField } from './PhotoField';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const device = { photos: { keep: async (uri) => `kept ${uri}` }, apps: { openSettings: jest.fn() } };
const onChange = jest.fn();
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** An image that saves itself under a name made of its size and format. */
const decoded = (size) => ({
  release() {},
  resize: decoded,
  renderAsync: async () => ({
    ...size,
    release() {},
    saveAsync: async ({ format }) => ({ uri: `${size.width ?? 'auto'}x${size.height ?? 'auto'}.${format}` }),
  }),
});

beforeEach(async () => {
  jest.clearAllMocks();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'ticket.heic' }] });
  render(
    <DeviceProvider device={device}>
      <DialogProvider>
        <PhotoField label="Add ticket" value={[]} onChange={onChange} />
      </DialogProvider>
    </DeviceProvider>,
  );
  await press('Add ticket');
});

test.each([
  [4032, 3024, '1600xauto'],
  [3024, 4032, 'autox1600'],
  [800, 600, '800x600'],
])('a HEIC of %i by %i is kept as a JPEG of %s', async (width, height, saved) => {
  ImageManipulator.manipulate.mockReturnValue(decoded({ width, height }));
  await press('Choose from library');
  expect(onChange).toHaveBeenCalledWith([`kept ${saved}.jpeg`]);
});

test('a photo taken while Android closed the app is offered, not lost', async () => {
  expect(screen.queryByText('Use the photo from just now')).toBeNull();
  await press('Cancel');
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'door.jpg' }] });
  ImageManipulator.manipulate.mockReturnValue(decoded({ width: 800, height: 600 }));

  await press('Add ticket');
  await press('Use the photo from just now');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('door.jpg');
  expect(onChange).toHaveBeenCalledWith(['kept 800x600.jpeg']);
});

test('a file that is no picture is explained', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error('Cannot decode')),
  });
  await press('Choose from library');
  expect(screen.getByText('We couldn’t add that photo')).toBeVisible();
  expect(onChange).not.toHaveBeenCalled();
});

test('a denied camera is explained, with a link to Settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Take a photo');
  expect(screen.getByText('Camera access is off')).toBeVisible();
  await press('Open Settings');
  expect(device.apps.openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a denied library is explained', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );
  await press('Choose from library');
  expect(screen.getByText('Photo access is off')).toBeVisible();
});
