import '@/locales';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { GoogleMap } from './GoogleMap';
import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const camera = (status) =>
  useCameraPermissions.mockReturnValue([{ status, granted: status === 'granted' }, jest.fn(), jest.fn()]);

test('the scanner reports a code once, however long it stays in view', () => {
  camera('granted');
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);
  for (const data of ['4821', '4821', '4821', '1177'])
    fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
  expect(onScan.mock.calls).toEqual([['4821'], ['1177']]);
});

test('the scanner links to Settings when the camera is denied', async () => {
  camera('denied');
  render(<QrScanner onScan={jest.fn()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
});

test.each(['press', 'poiClick'])('Google’s map takes a %s as a pin', (event) => {
  const onPick = jest.fn();
  render(
    <GoogleMap
      pins={[]}
      camera={{ center: { lat: 39, lng: -77 }, metersPerPoint: 2 }}
      size={{ width: 320, height: 400 }}
      onPick={onPick}
    />,
  );
  const map = screen.UNSAFE_getByType('Map');
  fireEvent(map, event, { nativeEvent: { coordinate: { latitude: 39.001, longitude: -77.002 } } });
  expect(map.props.provider).toBe('google');
  expect(onPick).toHaveBeenCalledWith({ lat: 39.001, lng: -77.002 });
});
