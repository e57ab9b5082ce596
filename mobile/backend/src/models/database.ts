import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { Sequelize, Transaction } from 'sequelize';
import { attachModels } from './define';
import { driver, surviveDrops } from './driver';

// Every query inside `transaction` joins it without being told.
const scope = new AsyncLocalStorage<Map<string, unknown>>();
Sequelize.useCLS({
  run: (work: () => void) => scope.run(new Map(), work),
  bind: AsyncLocalStorage.bind,
  get: (key: string) => scope.getStore()?.get(key),
  set: (key: string, value: unknown) => scope.getStore()?.set(key, value),
});

let sequelize: Sequelize | undefined;

export function connect(url: string): Sequelize {
  sequelize = new Sequelize(url, {
    dialectModule: driver,
    logging: false,
    pool: { max: 10, acquire: 10_000 },
  });
  attachModels(sequelize);
  return sequelize;
}

export function database(): Sequelize {
  if (!sequelize) throw new Error('The database is not connected');
  return sequelize;
}

/** A pool for a library that speaks to `pg` itself. Its clients log their own drops. */
export const createPool = (url: string, max: number): pg.Pool =>
  new pg.Pool({ connectionString: url, max }).on('error', () => undefined).on('connect', surviveDrops);

type Effect = () => void;
/** Defined only inside a transaction. */
const pendingEffects = () => scope.getStore()?.get('effects') as Effect[] | undefined;

/**
 * For hot paths and set operations; everything else goes through the models. It runs straight on
 * Sequelize's connection, since `sequelize.query` would add a fifth to a short request's time.
 */
export async function sql<Row extends object>(text: string, ...bind: unknown[]): Promise<Row[]> {
  const current = scope.getStore()?.get('transaction') as { connection: pg.Client } | undefined;
  if (current) return (await current.connection.query(text, bind)).rows;
  const pool = database().connectionManager;
  const client = (await pool.getConnection({ type: 'write' })) as pg.Client;
  try {
    return (await client.query(text, bind)).rows;
  } finally {
    pool.releaseConnection(client);
  }
}

/** Runs `work` in a READ COMMITTED transaction, or in the one already under way. */
export async function transaction<T>(work: () => Promise<T>): Promise<T> {
  if (pendingEffects()) return work();
  const effects: Effect[] = [];
  const result = await database().transaction(() => {
    scope.getStore()?.set('effects', effects);
    return work();
  });
  for (const effect of effects) effect();
  return result;
}

/** Sequelize's own hook of this name also fires when the commit fails. */
export function afterCommit(effect: Effect): void {
  const effects = pendingEffects();
  if (effects) effects.push(effect);
  else effect();
}

/**
 * The row lock that services take, always a user's before an order's.
 * Unlike FOR UPDATE, it lets other transactions insert rows that refer to the locked one.
 */
export const LOCKED = { lock: Transaction.LOCK.NO_KEY_UPDATE };

/** Holds a lock on something that has no row, until the transaction ends. */
export async function lockName(name: string): Promise<void> {
  await sql('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', name);
}
