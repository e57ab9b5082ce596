import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './server';

/** One server for a vitest file, usable from its first `beforeAll` on. */
export function useServer(options?: Parameters<typeof startTestServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterEach(() => server.sandbox.faults.clear());
  afterAll(() => server.close());
  return server;
}
