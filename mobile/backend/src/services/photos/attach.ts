import type { AttachmentKind } from '@quadhop/contract';
import { Attachment } from '../../models';
import { claimPhotos } from './store';

export async function attachPhotos(
  orderId: string,
  kind: AttachmentKind,
  photoIds: string[],
  uploadedBy: string,
): Promise<void> {
  if (photoIds.length === 0) return;
  await claimPhotos(photoIds, uploadedBy);
  const attachments = photoIds.map((photoId) => ({ orderId, photoId, kind, uploadedBy }));
  await Attachment.bulkCreate(attachments, { ignoreDuplicates: true, returning: false });
}

/** Joins attachment `a` to order `o`. What a former courier attached is for the operator alone. */
export const SHOWN_ATTACHMENT = 'a.order_id = o.id AND a.uploaded_by IN (o.orderer_id, o.courier_id)';
