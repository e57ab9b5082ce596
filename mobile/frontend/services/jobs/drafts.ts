import { after, DAY, hasPassed, OUTCOMES } from '@quadhop/contract';
import { z } from 'zod';
import type { PhotoFiles } from '../photoFiles';
import type { Slot, Stored } from '../storage';

/** What a courier has entered for a job. It stays until the server has it, so a refusal loses nothing. */
const draftSchema = z.object({
  /** Dollars as typed. */
  cost: z.string().optional(),
  /** The receipt, or the item. */
  pickupPhoto: z.string().optional(),
  dropoffPhoto: z.string().optional(),
  outcome: z.enum(OUTCOMES).optional(),
  savedAt: z.number().optional(),
});
export type JobDraft = z.infer<typeof draftSchema>;

export type JobDrafts = Record<string, JobDraft>;

export const DRAFTS: Slot<JobDrafts> = {
  name: 'jobDrafts',
  version: 1,
  schema: z.record(z.string(), draftSchema),
  empty: {},
};

/** Well past the day in which a receipt can still be claimed. */
const KEPT_FOR = 7 * DAY;

export function jobDrafts(stored: Stored<JobDrafts>, photos: PhotoFiles) {
  const removePhotos = (...keys: (string | undefined)[]) =>
    Promise.allSettled(keys.map((key) => key && photos.remove(key)));

  const change = (id: string, fields: JobDraft) =>
    stored.update((drafts) => ({ ...drafts, [id]: { ...drafts[id], ...fields, savedAt: Date.now() } }));

  async function discard(id: string) {
    const draft = (await stored.read())[id];
    await stored.update(({ [id]: _discarded, ...others }) => others);
    await removePhotos(draft?.pickupPhoto, draft?.dropoffPhoto);
  }

  return {
    change,
    discard,

    async discardCost(id: string) {
      const draft = (await stored.read())[id];
      await change(id, { cost: undefined, pickupPhoto: undefined });
      await removePhotos(draft?.pickupPhoto);
    },

    async discardOld(exceptIds: string[]) {
      for (const [id, { savedAt = 0 }] of Object.entries(await stored.read())) {
        if (!exceptIds.includes(id) && hasPassed(after(savedAt, KEPT_FOR), Date.now())) await discard(id);
      }
    },
  };
}
