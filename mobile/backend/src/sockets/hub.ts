import type { Server as HttpServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { LiveEvents } from '@quadhop/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import { Server } from 'socket.io';
import { log } from '../log';
import { createPool } from '../models';
import type { Viewer } from '../services/accounts/sessions';
import { applySteps, type Step } from './steps';

type NoEvents = Record<never, never>;
export type Hub = Server<NoEvents, LiveEvents, { steps(steps: Step[]): void }, Viewer>;

let current: Hub | undefined;

export function hub(): Hub {
  if (!current) throw new Error('The socket hub is not open');
  return current;
}

/** Joins the processes that share this database. Without `http` it only sends, as operator commands do. */
export function openHub(databaseUrl: string, http?: HttpServer): { io: Hub; close(): Promise<void> } {
  // One connection listens and one sends, which keeps events in order.
  const pool = createPool(databaseUrl, 2);
  // The adapter never gives back a listening connection that has dropped.
  const lent = new Set<PoolClient>();
  pool
    .on('acquire', (client) => lent.add(client))
    .on('release', (_error, client) => lent.delete(client))
    .on('connect', (client) =>
      client.on('end', () => setImmediate(() => lent.has(client) && client.release(true))),
    );

  const io: Hub = new Server({
    adapter: createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'A live event was lost') }),
    // Polling would need sticky sessions. Clients send nothing but their token.
    transports: ['websocket'],
    maxHttpBufferSize: 1024,
    serveClient: false,
  });
  io.on('steps', (steps) => applySteps(io, steps));
  if (http) io.attach(http);
  current = io;

  return {
    io,
    async close() {
      // This queues behind whatever is still waiting to be sent.
      await pool.query('SELECT 1').catch(() => undefined);
      await io.of('/').adapter.close();
      // Nor does it give back one that was still connecting, so the pool may never end by itself.
      await Promise.race([pool.end(), setTimeout(1000, undefined, { ref: false })]);
      for (const client of lent) void client.removeAllListeners('end').end();
    },
  };
}
