import { isRefusal, type Call, type College, type LiveEvents, type Refusal } from '@quadhop/contract';

export type ServerPage = 'privacy' | 'terms' | 'contact';

export type LiveState = 'connected' | 'dropped' | 'signed_out';

export interface LiveConnection {
  /** Connects, and keeps reconnecting until the returned function is called. */
  open(onState: (state: LiveState) => void): () => void;
  /** Returns a function that stops listening. Handlers outlive reconnects. */
  on<N extends keyof LiveEvents>(name: N, handler: LiveEvents[N]): () => void;
}

/** What expo-image takes as `source`. */
export interface PhotoSource {
  uri: string;
  headers: Record<string, string>;
}

/** Bound to one token for good, so that work begun for one account is never sent as the next. */
export interface SignedInBackend {
  call: Call;
  live: LiveConnection;
  photoSource(path: string): PhotoSource;
}

export interface Directory {
  etag: string;
  colleges: College[];
}

/** Quadhop's server. Its calls reject with a `Refusal` or an `Unreachable`. */
export interface Backend {
  /** Without a token. */
  call: Call;
  withToken(token: string): SignedInBackend;
  /** Gives back `known` itself, without a download, if no college has changed since. */
  readDirectory(known?: Directory): Promise<Directory>;
  /** Never rejects. */
  isUp(): Promise<boolean>;
  pageUrl(page: ServerPage): string;
}

/** No answer came from the server, so the call may or may not have taken effect. */
export class Unreachable extends Error {
  constructor() {
    super('The server did not answer');
  }
}

/** The server has decided against the action. After any other failure, repeat it with the same key. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  isRefusal(error) &&
  !isRefusal(
    error,
    'signed_out',
    'rate_limited',
    'internal',
    'unavailable',
    'action_required',
    'payment_pending',
    'provider_unreachable',
  );
