import { endpoints, isRefusal, Me, type Call } from '@quadhop/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { SignedInBackend } from './backend';
import { noticingOffline } from './connection';
import type { PhotoFiles } from './photoFiles';
import { openAccountCache } from './queryCache';
import { queryKey } from './queryKeys';
import { storageArea, type SlotStorage } from './storage';

export type Ending = 'expired' | 'signed_out' | 'deleted';

/** All that the app holds for one signed-in person. */
export interface Account extends SignedInBackend {
  id: string;
  queries: QueryClient;
  /** Drafts and the offline queue. */
  storage: SlotStorage;
  /** An expired sign-in keeps everything; signing out drops the cache; deletion leaves nothing. */
  close(ending: Ending): Promise<void>;
}

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

interface Opening {
  id: string;
  server: SignedInBackend;
  storage: SlotStorage;
  photos: PhotoFiles;
  onExpired(): void;
}

export async function openAccount({ id, server, storage, photos, onExpired }: Opening): Promise<Account> {
  const cacheArea = storageArea(`cache:${id}`);
  const { queries, stop } = await openAccountCache(cacheArea);

  function showMe(me: Me) {
    const filters = { queryKey: queryKey('getMe') };
    queries.setQueryData(filters.queryKey, me);
    // A read that began before the write would undo it.
    if (queries.isFetching(filters)) void queries.invalidateQueries(filters);
  }

  const send = noticingOffline(server.call);
  const call: Call = async (name, ...args) => {
    try {
      const answer = await send(name, ...args);
      if (name !== 'getMe' && endpoints[name].output === Me) showMe(answer as Me);
      return answer;
    } catch (error) {
      if (isRefusal(error, 'signed_out')) onExpired();
      throw error;
    }
  };

  async function close(ending: Ending) {
    stop();
    if (ending === 'expired') return;
    await cacheArea.wipe();
    if (ending === 'signed_out') return;
    // Any id in a draft or the queue may be a kept photo's key.
    const ids = (await storage.wipe()).flatMap((text) => text.match(UUID) ?? []);
    await Promise.allSettled(ids.map((key) => photos.remove(key)));
  }

  return { ...server, id, call, queries, storage, close };
}
