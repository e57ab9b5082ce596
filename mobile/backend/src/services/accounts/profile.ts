import type { Input } from '@quadhop/contract';
import { Attachment, transaction } from '../../models';
import { tell } from '../../sockets/announce';
import { claimPhotos, removePhotos } from '../photos/store';
import type { Viewer } from './sessions';
import { lockSelf } from './users';

export const updateProfile = (
  viewer: Viewer,
  { notificationSettings, ...fields }: Input<'updateMe'>,
): Promise<void> =>
  transaction(async () => {
    const user = await lockSelf(viewer);
    const formerPhotoId = user.photoId;
    if (fields.photoId) await claimPhotos([fields.photoId], user.id);
    await user.update({
      ...fields,
      notificationSettings: { ...user.notificationSettings, ...notificationSettings },
    });
    if (formerPhotoId && formerPhotoId !== user.photoId) await dropPortrait(formerPhotoId);
    tell([user.id], 'account:changed');
  });

/** One that is also an order's photo stays: it may be the proof of a delivery. */
async function dropPortrait(photoId: string): Promise<void> {
  if ((await Attachment.count({ where: { photoId } })) === 0) await removePhotos([photoId]);
}
