import type { Point } from '@quadhop/contract';
import * as Location from 'expo-location';
import { useCallback, useState } from 'react';

const PROMPT_MS = 20_000;
/** Indoors, a phone may never answer. */
const POSITION_MS = 8000;
const FOLLOW_MS = 45_000;

type Fix = { source: 'device'; point: Point } | { source: 'denied' | 'unavailable'; point?: undefined };

export interface DevicePosition {
  point: Point;
  /** Anything but `device` means that `point` is the fallback. */
  source: Fix['source'];
}

function within<T>(ms: number, work: Promise<T>) {
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The device gave no position in time.')), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function readFix({ mayAsk }: { mayAsk: boolean }): Promise<Fix> {
  const permission = mayAsk
    ? Location.requestForegroundPermissionsAsync
    : Location.getForegroundPermissionsAsync;
  try {
    if (!(await within(PROMPT_MS, permission())).granted) return { source: 'denied' };
    const { coords } = await within(
      POSITION_MS,
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: mayAsk,
      }),
    );
    return { source: 'device', point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { source: 'unavailable' };
  }
}

/**
 * Where the phone is, or else `fallback`. Only `locate` asks for permission. Where that was already given,
 * `follow` reads the position at once and then at intervals, and returns a function that stops.
 */
export function useDevicePosition(fallback: Point) {
  const [fix, setFix] = useState<Fix>();
  const [locating, setLocating] = useState(false);
  const { lat, lng } = fallback;

  const follow = useCallback(() => {
    async function read() {
      const found = await readFix({ mayAsk: false });
      // Indoors, the last position is better than none.
      setFix((known) => (found.point ? found : (known ?? found)));
    }
    void read();
    const timer = setInterval(read, FOLLOW_MS);
    return () => clearInterval(timer);
  }, []);

  const locate = useCallback(async (): Promise<DevicePosition> => {
    setLocating(true);
    const found = await readFix({ mayAsk: true });
    setFix(found);
    setLocating(false);
    return { source: found.source, point: found.point ?? { lat, lng } };
  }, [lat, lng]);

  return { point: fix?.point ?? fallback, source: fix?.source, locating, locate, follow };
}
