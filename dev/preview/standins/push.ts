import type { PushGateway, PushHandler, PushMessage } from '@/services/pushGateway';

function channel() {
  const handlers = new Set<PushHandler>();
  return {
    send: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
    listen(handler: PushHandler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

const arrivals = channel();
const taps = channel();
const shown: PushMessage[] = [];
const token = `preview-${Math.random().toString(36).slice(2)}`;

const gateway: PushGateway = {
  async register() {
    console.info(`Push: registered ${token}`);
    return token;
  },
  onMessage: arrivals.listen,
  onTap: taps.listen,
  async show(message) {
    console.info(`Push: ${message.title}`);
    shown.push(message);
  },
  async clear() {
    shown.length = 0;
  },
};

/** Logs registrations, and emits an arrival or a tap on demand. It also runs on a phone. */
export const pushStandIn = { ...gateway, emit: arrivals.send, tap: taps.send, shown };
