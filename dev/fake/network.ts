import type { Call, EndpointName } from '@quadhop/contract';
import { EventEmitter } from 'node:events';
import {
  Unreachable,
  type Backend,
  type LiveConnection,
  type LiveState,
} from '../../mobile/frontend/services/backend';
import { answerer } from './answer';
import type { World } from './world';

const ADDRESS = 'https://quadhop.invalid';

/** The way from the app to the fake server, which a test can cut. */
export function createNetwork(world: World) {
  const answer = answerer(world);
  const sockets = new Set<() => void>();
  const repliesToLose = new Set<EndpointName>();
  const received: { name: EndpointName; args: object; userId?: string }[] = [];
  let reachable = true;

  const caller = (token: string) =>
    (async (name: EndpointName, args: object = {}) => {
      if (!reachable) throw new Unreachable();
      received.push({ name, args, userId: world.sessions.get(token)?.me.id });
      const reply = answer(name, args, token);
      if (repliesToLose.delete(name)) throw new Unreachable();
      return reply;
    }) as Call;

  function liveConnection(token: string): LiveConnection {
    const handlers = new EventEmitter().setMaxListeners(0);
    return {
      open(onState) {
        const room = world.sessions.get(token)?.me.id ?? token;
        let state: LiveState | undefined;
        const pass = (name: string, payload: unknown) =>
          state === 'connected' && handlers.emit(name, payload);
        function review() {
          const before = state;
          state = !reachable ? 'dropped' : world.sessions.has(token) ? 'connected' : 'signed_out';
          if (state !== before) onState(state);
        }
        world.events.on(room, pass);
        sockets.add(review);
        review();
        return () => {
          world.events.off(room, pass);
          sockets.delete(review);
        };
      },
      on(name, handler) {
        handlers.on(name, handler);
        return () => void handlers.off(name, handler);
      },
    };
  }

  const backend: Backend = {
    call: caller(''),
    withToken: (token) => ({
      call: caller(token),
      live: liveConnection(token),
      photoSource: (path) => ({ uri: ADDRESS + path, headers: { Authorization: `Bearer ${token}` } }),
    }),
    async readDirectory() {
      const colleges = await backend.call('listCampuses');
      return { etag: JSON.stringify(colleges), colleges };
    },
    isUp: async () => reachable,
    pageUrl: (page) => `${ADDRESS}/${page}`,
  };

  const reviewSockets = () => sockets.forEach((review) => review());

  return {
    backend,
    /** Every call that arrived, oldest first. */
    received,
    reviewSockets,
    setReachable(value: boolean) {
      reachable = value;
      reviewSockets();
    },
    /** The next such call takes effect, but its caller never hears so. */
    loseNextReply: (name: EndpointName) => void repliesToLose.add(name),
  };
}
