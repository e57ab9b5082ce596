import type { AttachmentKind } from '@quadhop/contract';
import { column, defineModel } from './define';

export const Attachment = defineModel('attachments', {
  id: column.id,
  orderId: column.uuid,
  photoId: column.uuid,
  kind: column.oneOf<AttachmentKind>(),
  uploadedBy: column.uuid,
  createdAt: column.now,
});
export type Attachment = InstanceType<typeof Attachment>;
