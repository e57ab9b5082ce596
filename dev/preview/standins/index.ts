import type { Device } from '@/services/device';
import { apps, handOffs } from './apps';
import { showNote } from './note';
import { photos } from './photos';
import { providerPages } from './providerPages';
import { pushStandIn } from './push';
import { QrScanner } from './QrScanner';
import { TimePicker } from './TimePicker';
import { tokens } from './tokens';

// For journeys, and for a developer at the console.
Object.assign(window, { quadhop: { push: pushStandIn, handOffs } });

export const browserDevice: Device = {
  tokens,
  push: {
    ...pushStandIn,
    show(message) {
      showNote(`${message.title}\n${message.body}`);
      return pushStandIn.show(message);
    },
  },
  photos,
  providerPages,
  apps,
  TileMap: null,
  TimePicker,
  QrScanner,
};
