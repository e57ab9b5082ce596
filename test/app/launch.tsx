import NetInfo from '@react-native-community/netinfo';
import { act, render } from '@testing-library/react-native';
import { App } from '@/App';

export { createFakeServer } from '../../dev/fake';
export { orderRequest } from '../../dev/fake/requests';
export { createFakeDevice } from './fakeDevice';

/** Moves the fake clock, and lets the app do what falls due. */
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something outside React, such as a change on the server, and lets the app catch up. */
export async function happen(action) {
  let result;
  await act(async () => {
    result = await action();
  });
  await pass(0);
  await pass(500);
  return result;
}

/** Starts the whole app on this phone. AsyncStorage lasts for the test, so a restart finds what was stored. */
export async function launch(server, device) {
  const view = render(<App device={device} backend={server.backend} />);
  await happen(() => undefined);
  return {
    restart() {
      view.unmount();
      return launch(server, device);
    },
  };
}

/** Takes the phone's network away, or gives it back. */
export const setNetwork = (server, isConnected) =>
  happen(() => {
    server.setReachable(isConnected);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  });
