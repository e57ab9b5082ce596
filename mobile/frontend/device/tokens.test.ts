import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokens } from './tokens';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

test('whoever installs the app again is not signed in as its last user', async () => {
  await tokens.set('secret');
  expect(await tokens.get()).toBe('secret');

  await AsyncStorage.clear();
  expect(await tokens.get()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
