import { act, renderHook } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useDevicePosition } from './useDevicePosition';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const center = { lat: 38.988, lng: -76.943 };
const here = { coords: { latitude: 38.99, longitude: -76.95 } };
const silence = new Promise(() => {});

test.each([
  ['answers', { granted: true }, here, { source: 'device', point: { lat: 38.99, lng: -76.95 } }],
  ['is denied', { granted: false }, here, { source: 'denied', point: center }],
  ['never answers', { granted: true }, silence, { source: 'unavailable', point: center }],
  ['is left at its prompt', silence, here, { source: 'unavailable', point: center }],
])('when location %s', async (_name, permission, position, expected) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getCurrentPositionAsync.mockResolvedValue(position);
  const { result } = renderHook(() => useDevicePosition(center));

  const [found] = await act(() => Promise.all([result.current.locate(), jest.runAllTimersAsync()]));
  expect(found).toEqual(expected);
  expect(result.current).toMatchObject({ ...expected, locating: false });
});

test('following asks nothing, and keeps the last position when the signal goes', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(silence).mockResolvedValueOnce(here);
  const { result } = renderHook(() => useDevicePosition(center));
  result.current.follow();

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(2);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(result.current).toMatchObject({ source: 'device', point: { lat: 38.99, lng: -76.95 } });
});
