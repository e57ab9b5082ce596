import type { MessageView } from '@quadhop/contract';
import type { Message } from '../models';
import { iso } from './values';

export const presentMessage = (
  { id, orderId, senderId, body, sentAt }: Message,
  viewerId: string,
): MessageView => ({
  id,
  orderId,
  mine: senderId === viewerId,
  body,
  sentAt: iso(sentAt),
});
