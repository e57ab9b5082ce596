import { Refusal } from '@quadhop/contract';
import sharp from 'sharp';
import { getPhotoBytes } from '../photos/store';
import type { Link } from './links';

const PORTRAIT_PIXELS = 168;

/** Enough to know the courier by. */
export async function readCourierPortrait({ courierPhotoId }: Link): Promise<Buffer> {
  if (!courierPhotoId) throw new Refusal('not_found');
  return sharp(await getPhotoBytes(courierPhotoId))
    .resize(PORTRAIT_PIXELS, PORTRAIT_PIXELS)
    .jpeg()
    .toBuffer();
}
