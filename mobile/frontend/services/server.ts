import NetInfo from '@react-native-community/netinfo';
import type { Backend } from './backend';
import { createHttpBackend, healthUrl } from './httpBackend';

/** For entry points: makes this address the app's server. */
export function connectToServer(serverUrl: string): Backend {
  // Left alone, netinfo would test the connection by calling Google.
  NetInfo.configure({ reachabilityUrl: healthUrl(serverUrl), reachabilityTest: async ({ ok }) => ok });
  return createHttpBackend(serverUrl);
}
