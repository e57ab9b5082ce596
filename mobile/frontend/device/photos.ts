import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/services/photoFiles';

const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (key: string) => new File(folder(), `${key}.jpg`);

async function uriOf(key: string) {
  const file = fileOf(key);
  if (!file.exists) throw new Error(`The photo ${key} is no longer on this phone.`);
  return file.uri;
}

async function save(write: (file: File) => Promise<unknown>) {
  const key = randomUUID();
  folder().create({ idempotent: true });
  await write(fileOf(key));
  return key;
}

export const photos: PhotoFiles = {
  keep: (uri) => save((file) => new File(uri).copy(file)),

  download: ({ uri, headers }) => save((file) => File.downloadFileAsync(uri, file, { headers })),

  uri: uriOf,

  async append(form, field, key) {
    // React Native's FormData streams a file from such a part; the DOM's types don't know of it.
    const part = { uri: await uriOf(key), name: 'photo.jpg', type: 'image/jpeg' };
    form.append(field, part as unknown as Blob);
  },

  async remove(key) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
};
