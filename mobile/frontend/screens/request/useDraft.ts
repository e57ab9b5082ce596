import type { OrderType } from '@quadhop/contract';
import { useMemo } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { useStored } from '@/hooks/useStored';
import type { PhotoFiles } from '@/services/photoFiles';
import type { Stored } from '@/services/storage';
import { draftSlot, type Draft } from './draft';

/** Puts another draft, or none, in a draft's place, and deletes the photos that it kept. */
export async function replaceDraft(stored: Stored<Draft | null>, files: PhotoFiles, next: Draft | null) {
  const photos = (await stored.read())?.values.photos ?? [];
  await stored.set(next);
  await Promise.allSettled(photos.map((key) => files.remove(key)));
}

/** This account's draft of one type of request: undefined while it is read, null if there is none. */
export function useDraft(type: OrderType) {
  const { photos } = useDevice();
  const [draft, stored] = useStored(draftSlot(type));
  const actions = useMemo(
    () => ({
      change: (changes: Partial<Draft>) => stored.update((kept) => kept && { ...kept, ...changes }),
      replace: (next: Draft | null) => replaceDraft(stored, photos, next),
    }),
    [stored, photos],
  );
  return { draft, ...actions };
}
