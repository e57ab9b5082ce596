import {
  Refusal,
  type CampusView,
  type EarningView,
  type EndpointName,
  type Input,
  type LiveEvents,
  type LocationView,
  type Me,
  type MessageView,
  type NotificationView,
  type OrderView,
  type Output,
  type PlaceView,
} from '@quadhop/contract';
import { EventEmitter } from 'node:events';

export interface User {
  me: Me;
  password?: string;
  pushToken?: string;
  locations: LocationView[];
  notifications: NotificationView[];
  earnings: EarningView[];
  photoIds: Set<string>;
}

export interface Order {
  view: OrderView;
  campus: CampusView;
  orderer: User;
  checkoutKey: string;
  courier?: User;
  messages: (Omit<MessageView, 'mine'> & { sender: User })[];
  stars: Map<User, number>;
}

/** All that the fake server knows. Lists are newest first. */
export class World {
  campuses: CampusView[] = [];
  places: PlaceView[] = [];
  users = new Set<User>();
  orders: Order[] = [];
  sessions = new Map<string, User>();
  /** By canonical address. */
  codes = new Map<string, string>();
  signUps = new Map<string, Input<'signUp'>>();
  /** Each user's live events, under their id. */
  events = new EventEmitter();

  tell<N extends keyof LiveEvents>(user: User | undefined, name: N, ...args: Parameters<LiveEvents[N]>) {
    if (user) queueMicrotask(() => this.events.emit(user.me.id, name, ...args));
  }
}

export interface Caller {
  world: World;
  /** Reading it refuses a call that has no session. */
  user: User;
  token: string;
}

export type Routes = { [N in EndpointName]?: (input: Input<N>, caller: Caller) => Output<N> };

export const DONE = { ok: true } as const;

export const now = () => new Date().toISOString();

export function found<T>(value: T | undefined): T {
  if (value === undefined) throw new Refusal('not_found');
  return value;
}

export function paged<T>(rows: T[], { cursor = 0, limit }: { cursor?: number; limit: number }) {
  const end = cursor + limit;
  return { items: rows.slice(cursor, end), next: end < rows.length ? end : null };
}

export function campusOf({ me }: User): CampusView {
  if (!me.campus) throw new Refusal('campus_required');
  return me.campus;
}
