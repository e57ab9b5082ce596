import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// React Native's own XMLHttpRequest and FormData, as on a phone. Only the native side is a stand-in.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

let lastId = 0;

const withHeaderMap = (part) => ({ ...part, headers: Object.fromEntries(part.headers) });

const readRequest = Platform.select({
  android: (method, url, id, headers, data) =>
    withHeaderMap({
      id,
      method,
      url,
      headers,
      data: { ...data, formData: data.formData?.map(withHeaderMap) },
    }),
  ios({ method, url, headers, data }, giveId) {
    giveId(++lastId);
    return { id: lastId, method, url, headers, data };
  },
});

/** Answers each request with `respond`'s status and body, or fails it on null. Gives the requests made. */
export function answerRequests(respond) {
  const requests = [];
  NativeModules.Networking.sendRequest.mockImplementation(async (...args) => {
    const { id, ...request } = readRequest(...args);
    requests.push(request);
    const answer = await respond(request);
    if (answer) {
      const [status, body] = answer;
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, {}, request.url]);
      DeviceEventEmitter.emit('didReceiveNetworkData', [
        id,
        typeof body === 'string' ? body : JSON.stringify(body),
      ]);
    }
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, answer ? '' : 'No route to host', false]);
  });
  return requests;
}
