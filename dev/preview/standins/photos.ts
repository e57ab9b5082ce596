import type { PhotoFiles } from '@/services/photoFiles';

const store = () => caches.open('quadhop.photos');
const addressOf = (key: string) => `/kept-photos/${key}`;

async function read(key: string) {
  const kept = await (await store()).match(addressOf(key));
  if (!kept) throw new Error(`The photo ${key} is no longer in this browser.`);
  return kept.blob();
}

async function save(response: Response) {
  if (!response.ok) throw new Error(`The photo could not be fetched (${response.status}).`);
  const key = crypto.randomUUID();
  await (await store()).put(addressOf(key), new Response(await response.blob()));
  return key;
}

/** The browser's Cache Storage holds blobs across reloads. */
export const photos: PhotoFiles = {
  keep: (uri) => fetch(uri).then(save),
  download: ({ uri, headers }) => fetch(uri, { headers }).then(save),
  uri: async (key) => URL.createObjectURL(await read(key)),
  append: async (form, field, key) => form.append(field, await read(key), 'photo.jpg'),
  async remove(key) {
    await (await store()).delete(addressOf(key));
  },
};
