import { answerRequests } from '../../test/app/nativeNetwork';
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppRegistry } from 'react-native';
import { io } from 'socket.io-client';
import { createFakeServer, pass } from '../../test/app/launch';
import { tokens } from './device/tokens';

jest.mock('expo-secure-store');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: () => Promise.reject(new Error('No Firebase')),
  getLastNotificationResponse: () => null,
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('socket.io-client', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  return {
    io: jest.fn(() => Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() })),
  };
});

const SERVER = 'https://quadhop.invalid';

test('the production entry takes up the phone’s stored sign-in at the configured server', async () => {
  const fake = createFakeServer();
  const { me } = fake.addStudent(fake.addCampus());
  const requests = answerRequests(({ url }) => {
    if (url.endsWith('/health')) return [200, ''];
    return url.endsWith('/api/me') ? [200, me] : [404, { code: 'not_found', message: 'Not here' }];
  });
  await tokens.set('stored-token');
  SecureStore.getItemAsync.mockResolvedValue('stored-token');
  const register = jest.spyOn(AppRegistry, 'registerComponent');

  process.env.EXPO_PUBLIC_API_URL = SERVER;
  jest.requireActual('./index');
  const [name, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  render(<Root />);

  expect(name).toBe('main');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  await pass(500);
  expect(requests).toContainEqual(
    expect.objectContaining({
      url: `${SERVER}/api/me`,
      headers: expect.objectContaining({ authorization: 'Bearer stored-token' }),
    }),
  );
  expect(io).toHaveBeenLastCalledWith(
    SERVER,
    expect.objectContaining({ transports: ['websocket'], auth: { token: 'stored-token' } }),
  );
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER}/health` }),
  );
});
