import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Device } from '@/services/device';
import { apps } from './apps';
import { GoogleMap } from './GoogleMap';
import { photos } from './photos';
import { providerPages } from './providerPages';
import { push } from './push';
import { QrScanner } from './QrScanner';
import { TimePicker } from './TimePicker';
import { tokens } from './tokens';

// Google's map crashes the app when it is mounted without a key.
const hasMapKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;

export const device: Device = {
  tokens,
  push,
  photos,
  providerPages,
  apps,
  TileMap: hasMapKey ? GoogleMap : null,
  TimePicker,
  QrScanner,
};
