import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useOnline } from '@/hooks/useOnline';
import { chatArgs, forgetOlderPages } from './messageCache';
import { useOutbox, type ChatMessage } from './useOutbox';

/** Only while the chat is on screen: a message that stays unread is sent on by email. */
function useMarkRead(id: string, newestTheirs: string | undefined) {
  const { mutate } = useApiMutation('readMessages', { refresh: ['listNotifications'] });
  const onTop = useIsFocused();
  const shown = useAfterPaint();
  const online = useOnline();
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useEffect(() => {
    if (newestTheirs && shown && onTop && online && inForeground) mutate({ id });
  }, [id, newestTheirs, shown, onTop, online, inForeground, mutate]);
}

/** An order's messages, oldest first, followed by those that have not reached the server. */
export function useChat(id: string) {
  const queries = useQueryClient();
  const query = usePagedQuery('listMessages', chatArgs(id));
  const { items } = query;
  const { unsent, ...outbox } = useOutbox(id);
  const { remove } = outbox;

  const { messages, arrived } = useMemo(() => {
    const hasArrived = (message: ChatMessage) => items.some((listed) => listed.id === message.id);
    const all: ChatMessage[] = [...items].reverse();
    return {
      messages: all.concat(unsent.filter((message) => !hasArrived(message))),
      arrived: unsent.filter(hasArrived),
    };
  }, [items, unsent]);

  // Such a message was saved, and only its reply was lost.
  useEffect(() => arrived.forEach((message) => void remove(message)), [arrived, remove]);
  useEffect(() => () => forgetOlderPages(queries, id), [queries, id]);
  useMarkRead(id, items.find(({ mine }) => !mine)?.id);

  return { query, messages, ...outbox };
}
