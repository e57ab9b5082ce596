import { z } from 'zod';
import type { Account } from '../account';
import type { PhotoFiles } from '../photoFiles';
import type { Slot } from '../storage';

/** The key of the phone's copy of each held job's photos, by the photo's path on the server. */
export const PHOTO_COPIES: Slot<Record<string, string>> = {
  name: 'jobPhotos',
  version: 1,
  schema: z.record(z.string(), z.string()),
  empty: {},
};

/** Leaves the phone with copies of just these photos. One that fails to arrive is tried at the next call. */
export async function keepCopiesOf(paths: string[], account: Account, photos: PhotoFiles): Promise<void> {
  const stored = account.storage.open(PHOTO_COPIES);
  const copies = await stored.read();

  async function add(path: string) {
    const key = await photos.download(account.photoSource(path));
    await stored.update((others) => ({ ...others, [path]: key }));
  }

  async function remove([path, key]: [string, string]) {
    await photos.remove(key);
    await stored.update(({ [path]: _removed, ...others }) => others);
  }

  await Promise.allSettled([
    ...paths.filter((path) => !copies[path]).map(add),
    ...Object.entries(copies)
      .filter(([path]) => !paths.includes(path))
      .map(remove),
  ]);
}
