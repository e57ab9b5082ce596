import { LIMITS, Refusal, type Input } from '@quadhop/contract';
import sharp from 'sharp';
import type { Viewer } from '../accounts/sessions';
import { putPhoto } from './store';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const LONGEST_SIDE = 2048;

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

/** Decoding it whole proves the file; encoding it afresh drops its metadata. */
export async function uploadPhoto(viewer: Viewer, { id, photo }: Input<'uploadPhoto'>): Promise<void> {
  if (!JPEG_START.equals(photo.subarray(0, JPEG_START.length))) throw new Refusal('bad_photo');
  const clean = await sharp(photo, { limitInputPixels: LIMITS.photoPixels, failOn: 'error' })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(() => {
      throw new Refusal('bad_photo', {
        message: `That photo is damaged, or over ${LIMITS.photoPixels / 1e6} megapixels`,
      });
    });
  await putPhoto(id, viewer.id, clean);
}
