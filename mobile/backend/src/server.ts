import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { startWorker } from './jobs/worker';
import { log } from './log';
import { limitLeftovers } from './middleware/leftovers';
import { migrate } from './migrations';
import { connect } from './models';
import { provideRuntime, type Gateways } from './runtime';
import type { Settings } from './settings';
import { admitSockets } from './sockets/admit';
import { openHub } from './sockets/hub';

export interface RunningServer {
  port: number;
  /** Finishes what is under way, then lets go of everything. */
  stop(): Promise<void>;
}

/** Migrates, then serves the API, pages and sockets. */
export async function startApi(
  settings: Settings,
  gateways: Gateways,
): Promise<RunningServer & { close(): Promise<void> }> {
  log.level = settings.LOG_LEVEL;
  provideRuntime(settings, gateways);
  const database = connect(settings.DATABASE_URL);
  await migrate(settings.DATABASE_URL);

  // Longer than a proxy's idle time, so that the proxy closes a kept connection first.
  const http = createServer({ keepAliveTimeout: 65_000 }, createApp(settings));
  http.prependListener('request', limitLeftovers);
  const hub = openHub(settings.DATABASE_URL, http);
  admitSockets(hub.io);
  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  async function close() {
    if (!http.listening) return;
    // A kept connection turns idle only when its request has been answered.
    const reaper = setInterval(() => http.closeIdleConnections(), 50);
    const closed = once(http.close(), 'close');
    hub.io.engine.close();
    await closed;
    clearInterval(reaper);
  }

  return {
    port: (http.address() as AddressInfo).port,
    close,
    async stop() {
      await close();
      await hub.close();
      await database.close();
    },
  };
}

/** One whole process: the API and a worker for its jobs. Any number can share a database. */
export async function startServer(settings: Settings, gateways: Gateways): Promise<RunningServer> {
  const api = await startApi(settings, gateways);
  const worker = await startWorker(settings.DATABASE_URL);
  return {
    port: api.port,
    async stop() {
      await api.close();
      await worker.stop();
      await api.stop();
    },
  };
}
