import { hashKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { isFinalRefusal } from '@/services/backend';
import { newKey } from '@/services/keys';

/** Gives a function that sends an action under one key, until the server has carried it out or refused it. */
export function useActionKey() {
  const [undecided] = useState(() => new Map<string, string>());
  return useCallback(
    async <T>(action: unknown, send: (key: string) => Promise<T>): Promise<T> => {
      const hash = hashKey([action]);
      const key = undecided.get(hash) ?? newKey();
      undecided.set(hash, key);
      try {
        const answer = await send(key);
        undecided.delete(hash);
        return answer;
      } catch (error) {
        if (isFinalRefusal(error)) undecided.delete(hash);
        throw error;
      }
    },
    [undecided],
  );
}
