import type { PhotoFiles } from '@/services/photoFiles';

const store = () => caches.open('quadhop.photos');
const addressOf = (key: string) => `/kept-photos/${key}`;

async function read(key: string) {
  const kept = await (await store()).match(addressOf(key));
  if (!kept) throw new Error(`The photo ${key} is no longer in this browser.`);
  return kept.blob();
}

/** The browser's Cache Storage holds blobs across reloads. */
export const photos: PhotoFiles = {
  async keep(uri) {
    const key = crypto.randomUUID();
    const blob = await (await fetch(uri)).blob();
    await (await store()).put(addressOf(key), new Response(blob));
    return key;
  },
  uri: async (key) => URL.createObjectURL(await read(key)),
  append: async (form, field, key) => form.append(field, await read(key), 'photo.jpg'),
  async remove(key) {
    await (await store()).delete(addressOf(key));
  },
};
