import type { ComponentType } from 'react';
import type { OtherApps } from './otherApps';
import type { PhotoFiles } from './photoFiles';
import type { ProviderPages } from './providerPages';
import type { PushGateway } from './pushGateway';
import type { TileMapProps } from './tileMap';
import type { TokenStore } from './tokenStore';

export interface TimePickerProps {
  visible: boolean;
  value: Date;
  /** The chosen time of day, on the date of `value`. */
  onConfirm(time: Date): void;
  onCancel(): void;
}

export interface QrScannerProps {
  /** Called once for each different code that comes into view. */
  onScan(text: string): void;
}

/** All that the app needs of a phone. The entry point builds one and hands it to the app. */
export interface Device {
  tokens: TokenStore;
  push: PushGateway;
  photos: PhotoFiles;
  providerPages: ProviderPages;
  apps: OtherApps;
  /** Null when the build has no map key for this platform. */
  TileMap: ComponentType<TileMapProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
  /** A square viewfinder that asks for the camera when it mounts. */
  QrScanner: ComponentType<QrScannerProps>;
}
