import { Refusal, type Call } from '@quadhop/contract';
import type { PhotoFiles } from './photoFiles';

/**
 * Uploads a kept photo, whose key becomes its id on the server.
 * Do it just before use: a repeat is harmless, and the server sweeps uploads that nothing claims.
 */
export async function uploadPhoto(call: Call, files: PhotoFiles, key: string): Promise<string> {
  const form = new FormData();
  await files.append(form, 'photo', key).catch(() => {
    throw new Refusal('photo_missing');
  });
  await call('uploadPhoto', { id: key, form });
  return key;
}
