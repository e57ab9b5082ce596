import { isRefusal, MessageView } from '@quadhop/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { z } from 'zod';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useStored } from '@/hooks/useStored';
import { newKey } from '@/services/keys';
import type { Slot } from '@/services/storage';
import { addMessage } from './messageCache';

interface Attempt {
  unsent?: 'sending' | 'failed';
  /** The server's reason, if it gave one. */
  refusal?: string;
}
export type ChatMessage = MessageView & Attempt;

export const OUTBOX: Slot<MessageView[]> = {
  name: 'unsentMessages',
  version: 1,
  schema: z.array(MessageView),
  empty: [],
};

/** Messages stay on the device until the server has them. Each is sent under its own id, so a retry adds no copy. */
export function useOutbox(orderId: string) {
  // A scope sends them one at a time, so they arrive in the order written.
  const { mutateAsync: post } = useApiMutation('sendMessage', { scope: { id: `chat:${orderId}` } });
  const queries = useQueryClient();
  const [kept, stored] = useStored(OUTBOX);
  const [attempts, setAttempts] = useState<Record<string, Attempt>>({});

  const remove = useCallback(
    ({ id }: MessageView) => stored.update((all) => all.filter((other) => other.id !== id)),
    [stored],
  );

  const deliver = useCallback(
    async ({ id, body, sentAt }: Pick<MessageView, 'id' | 'body' | 'sentAt'>) => {
      const message = { id, orderId, body, sentAt, mine: true };
      const note = (attempt: Attempt) => setAttempts((all) => ({ ...all, [id]: attempt }));
      note({ unsent: 'sending' });
      try {
        await stored.update((all) => [...all.filter((other) => other.id !== id), message]);
        addMessage(queries, await post({ id: orderId, key: id, body }));
        await remove(message);
      } catch (error) {
        note({ unsent: 'failed', refusal: isRefusal(error) ? error.message : undefined });
      }
    },
    [post, orderId, queries, remove, stored],
  );

  const unsent = useMemo(
    () =>
      (kept ?? [])
        .filter((message) => message.orderId === orderId)
        .map((message): ChatMessage => ({ ...message, unsent: 'failed', ...attempts[message.id] })),
    [kept, attempts, orderId],
  );

  const send = (body: string) => deliver({ id: newKey(), body, sentAt: new Date().toISOString() });
  return { unsent, send, retry: deliver, remove };
}
