import { useState } from 'react';
import { z } from 'zod';
import { useStored } from '@/hooks/useStored';
import type { Slot } from '@/services/storage';

export const TYPED: Slot<Record<string, string>> = {
  name: 'typedMessages',
  version: 1,
  schema: z.record(z.string(), z.string()),
  empty: {},
};

/** A half-written message, which outlasts a look back at its order. */
export function useTypedMessage(orderId: string) {
  const [kept, stored] = useStored(TYPED);
  // Storage answers a moment late, which would move the caret.
  const [typed, setTyped] = useState<string>();

  function type(text: string) {
    setTyped(text);
    void stored.update((all) =>
      Object.fromEntries(Object.entries({ ...all, [orderId]: text }).filter(([, left]) => left)),
    );
  }
  return [typed ?? kept?.[orderId] ?? '', type] as const;
}
