import { College } from '@quadhop/contract';
import { useMemo } from 'react';
import { z } from 'zod';
import type { Slot } from '@/services/storage';
import { useOptionalMe } from './useMe';
import { useDeviceStored } from './useStored';

const Choice = z.object({
  college: College,
  /** They came by "Earn as a courier", so the application opens once they have joined. */
  toDeliver: z.boolean(),
  /** Null until someone signs in. From then on, the phone's other users don't see it. */
  userId: z.string().nullable(),
});

const slot: Slot<z.infer<typeof Choice> | null> = {
  name: 'college',
  version: 1,
  schema: Choice.nullable(),
  empty: null,
};

/** The college that someone picked and has not joined yet. It lasts through sign-up and restarts. */
export function useChosenCollege() {
  const userId = useOptionalMe()?.id ?? null;
  const [kept, stored] = useDeviceStored(slot);
  return useMemo(() => {
    const choice = kept && (kept.userId === null || kept.userId === userId) ? kept : null;
    return {
      choice,
      college: choice?.college ?? null,
      choose: (college: College, toDeliver = choice?.toDeliver ?? false) =>
        void stored.set({ college, toDeliver, userId }),
      forget: () => void stored.set(null),
    };
  }, [kept, stored, userId]);
}
