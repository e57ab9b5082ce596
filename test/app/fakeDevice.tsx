import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { pushStandIn } from '../../dev/preview/standins/push';

function fakePhotos() {
  const kept = new Map();
  async function uri(key) {
    if (!kept.has(key)) throw new Error(`No photo ${key}`);
    return kept.get(key);
  }
  async function keep(source) {
    const key = randomUUID();
    kept.set(key, source);
    return key;
  }
  return {
    kept,
    uri,
    keep,
    download: (source) => keep(source.uri),
    append: async (form, field, key) => form.append(field, await uri(key)),
    remove: async (key) => void kept.delete(key),
  };
}

/** A phone in memory. Drive its pickers with `fireEvent(screen.getByTestId(…), 'confirm' | 'scan', value)`. */
export function createFakeDevice(token = null) {
  const handOff = () => jest.fn().mockResolvedValue(undefined);
  return {
    tokens: {
      get: async () => token,
      set: async (next) => void (token = next),
      clear: async () => void (token = null),
    },
    push: {
      ...pushStandIn,
      register: jest.fn().mockResolvedValue('push-token'),
      show: async (message) => void pushStandIn.shown.push(message),
    },
    photos: fakePhotos(),
    providerPages: { returnUrl: 'quadhop://return', open: jest.fn().mockResolvedValue(null) },
    apps: {
      call: handOff(),
      text: handOff(),
      directions: handOff(),
      openWeb: handOff(),
      share: handOff(),
      openSettings: handOff(),
    },
    TileMap: null,
    TimePicker: (props) => props.visible && <View testID="time-picker" {...props} />,
    QrScanner: (props) => <View testID="qr-scanner" {...props} />,
  };
}

afterEach(() => pushStandIn.clear());
