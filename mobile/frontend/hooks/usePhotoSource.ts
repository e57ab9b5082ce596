import { useCallback, useState } from 'react';
import { useAccount } from '@/context/SessionContext';
import type { PhotoSource } from '@/services/backend';

/** Gives a function from a photo's path on the server to a source for expo-image. */
export function usePhotoSource() {
  const { photoSource } = useAccount();
  // expo-image may load a photo again whenever it is handed a new object.
  const [sources] = useState(() => new Map<string, PhotoSource>());
  return useCallback(
    (path: string) => {
      const source = sources.get(path) ?? photoSource(path);
      sources.set(path, source);
      return source;
    },
    [photoSource, sources],
  );
}
