import { useQueryClient } from '@tanstack/react-query';
import { useRefresh } from '@/hooks/useApiQuery';
import { useLiveEvent } from '@/hooks/useLiveEvent';
import { addMessage } from './messageCache';

/** Keeps chats, and both roles' unread counts, up to date. */
export function ChatUpdates() {
  const queries = useQueryClient();
  const refresh = useRefresh();
  useLiveEvent('message:new', (message) => {
    addMessage(queries, message);
    if (message.mine) return;
    for (const one of ['getOrder', 'getJob'] as const) refresh(one, { id: message.orderId });
    refresh('listOrders', { scope: 'active' });
    refresh('listMyJobs');
  });
  return null;
}
