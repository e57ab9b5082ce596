import { isRefusal, type Call, type SignedIn } from '@quadhop/contract';
import type { QueryClient } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Image } from 'expo-image';
import { openAccount, type Account, type Ending } from './account';
import type { Backend } from './backend';
import { noticingOffline } from './connection';
import type { Device } from '@/services/device';
import { observable, type Observable } from './observable';
import { createQueryClient } from './queryCache';
import { queryKey } from './queryKeys';
import { slotStorage, storageArea, type SlotStorage } from './storage';

export type SessionState =
  | { status: 'starting' }
  /** There is a token, but only the server knows whose. `error` is why it has not said. */
  | { status: 'asking'; error?: unknown }
  | { status: 'signedOut'; queries: QueryClient; ending: Ending | null }
  | { status: 'signedIn'; account: Account };

export interface Session extends Observable<SessionState> {
  backend: Backend;
  /** Without a token. */
  call: Call;
  /** For the little that belongs to no account. */
  deviceStorage: SlotStorage;
  /** Takes up the stored sign-in, from the cache if it can. */
  restore(): Promise<void>;
  signIn(signedIn: SignedIn): Promise<void>;
  /** Works offline too. */
  signOut(): Promise<void>;
  /** The server no longer knows the token. */
  expire(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** Whose each token is, by its digest, so that the right cache opens with no connection. */
const owners = storageArea('owner');
const digest = (token: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, token);

interface SignIn {
  token: string;
  account?: Account;
}

export function createSession(device: Device, backend: Backend): Session {
  const { get, set, subscribe } = observable<SessionState>({ status: 'starting' });
  // Kept from one sign-in to the next, so that a late save from the first cannot undo the second's.
  const work = new Map<string, SlotStorage>();
  let current: SignIn | null = null;

  const showSignedOut = (ending: Ending | null) =>
    set({ status: 'signedOut', queries: createQueryClient(), ending });

  async function end(signIn: SignIn | null, ending: Ending) {
    current = null;
    showSignedOut(ending);
    await Promise.allSettled([
      device.tokens.clear(),
      device.push.clear(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      signIn?.account?.close(ending),
      signIn && digest(signIn.token).then(owners.removeItem),
    ]);
  }

  async function open(signIn: SignIn, id: string) {
    const storage = work.get(id) ?? slotStorage(storageArea(`work:${id}`));
    work.set(id, storage);
    signIn.account ??= await openAccount({
      id,
      server: backend.withToken(signIn.token),
      storage,
      photos: device.photos,
      // A late answer to an earlier sign-in must not end this one.
      onExpired: () => signIn === current && void end(signIn, 'expired'),
    });
    return signIn.account;
  }

  async function enter(signIn: SignIn, me: SignedIn['me']) {
    await owners.setItem(await digest(signIn.token), me.id);
    const account = await open(signIn, me.id);
    account.queries.setQueryData(queryKey('getMe'), me);
    if (signIn === current) set({ status: 'signedIn', account });
  }

  async function resume(signIn: SignIn) {
    const id = await owners.getItem(await digest(signIn.token));
    const account = id === null ? null : await open(signIn, id);
    if (account?.queries.getQueryData(queryKey('getMe'))) return set({ status: 'signedIn', account });
    set({ status: 'asking' });
    await enter(signIn, await noticingOffline(backend.withToken(signIn.token).call)('getMe'));
  }

  return {
    get,
    subscribe,
    backend,
    call: noticingOffline(backend.call),
    deviceStorage: slotStorage(storageArea('device')),

    async restore() {
      if (get().status === 'asking') set({ status: 'asking' });
      try {
        const token = await device.tokens.get();
        if (token === null) return showSignedOut(null);
        current ??= { token };
        await resume(current);
      } catch (error) {
        if (isRefusal(error, 'signed_out')) await end(current, 'expired');
        else set({ status: 'asking', error });
      }
    },

    async signIn({ token, me }) {
      await device.tokens.set(token);
      current = { token };
      await enter(current, me);
    },

    async signOut() {
      // If this does not arrive, the token is still forgotten here and lapses on the server.
      if (current)
        backend
          .withToken(current.token)
          .call('signOut')
          .catch(() => undefined);
      await end(current, 'signed_out');
    },

    async expire() {
      if (current) await end(current, 'expired');
    },

    async deleteAccount() {
      // The server may report the sign-in as ended before it answers this call.
      const signIn = current;
      await signIn?.account?.call('deleteMe');
      await end(signIn, 'deleted');
    },
  };
}
