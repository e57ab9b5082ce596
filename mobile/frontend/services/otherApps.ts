import type { Point } from '@quadhop/contract';

/** Hands over to another app. Each rejects when the device has none for the job. */
export interface OtherApps {
  call(phone: string): Promise<void>;
  text(phone: string, body?: string): Promise<void>;
  directions(to: Point): Promise<void>;
  openWeb(url: string): Promise<void>;
  share(message: string): Promise<void>;
  openSettings(): Promise<void>;
}
