import { missingParts, type Me } from '@quadhop/contract';
import { z } from 'zod';
import { useMe } from '@/hooks/useMe';
import { useStored } from '@/hooks/useStored';
import type { Slot } from '@/services/storage';

export const STEPS = ['you', 'student', 'payout', 'review'] as const;
export type Step = (typeof STEPS)[number];

export function firstOpenStep(me: Me): Step {
  const [missing] = missingParts(me);
  if (!missing) return 'review';
  return missing === 'payoutAccount' ? 'payout' : 'student';
}

const slot: Slot<boolean> = { name: 'applicationBegun', version: 1, schema: z.boolean(), empty: false };

/** Each step is saved on the server. The first leaves no mark there, so the device remembers that one. */
export function useBegun() {
  const me = useMe();
  const [marked, stored] = useStored(slot);
  return { begun: !!me.studentIdLast4 || marked, setBegun: stored.set };
}
