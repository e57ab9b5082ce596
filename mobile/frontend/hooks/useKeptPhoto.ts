import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { useDevice } from '@/context/DeviceContext';

/** The image source of a photo kept on this device: null until it is found, and if it is gone. */
export function useKeptPhoto(key: string | null | undefined): ImageSource | null {
  const { photos } = useDevice();
  const [sources, setSources] = useState<Record<string, ImageSource | null>>({});

  useEffect(() => {
    if (!key) return;
    void photos
      .uri(key)
      .then(
        (uri) => ({ uri }),
        () => null,
      )
      .then((source) => setSources((known) => ({ ...known, [key]: source })));
  }, [key, photos]);

  return key ? (sources[key] ?? null) : null;
}
