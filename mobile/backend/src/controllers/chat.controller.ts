import { toPage } from '../models';
import { presentMessage } from '../presenters/message';
import { markRead, readChat, sendMessage } from '../services/chat/messages';
import { thenDone, type Controllers } from './controller';

export const chatController = {
  listMessages: async ({ viewer, input }) =>
    toPage(await readChat(viewer, input), input, (message) => presentMessage(message, viewer.id)),
  sendMessage: async ({ viewer, input }) => presentMessage(await sendMessage(viewer, input), viewer.id),
  readMessages: thenDone(markRead),
} satisfies Partial<Controllers>;
