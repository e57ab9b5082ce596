import { Refusal } from '@quadhop/contract';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { database, sql } from '../models';

/** How many calls each caller may make in `duration` seconds. */
export const ALLOWANCES = {
  writes: { points: 240, duration: 60 },
  uploads: { points: 120, duration: 3600 },
  /** By IP address, which a whole campus may share. */
  signedOut: { points: 1200, duration: 60 },
};

export type Allowance = (typeof ALLOWANCES)['writes'];

/** Counts in PostgreSQL, outside any transaction, so that every process sees it and no rollback undoes it. */
export const rateLimiter = (name: string, allowance: Allowance): RateLimiterPostgres =>
  new RateLimiterPostgres({
    ...allowance,
    keyPrefix: name,
    storeClient: database(),
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

/** Call it before a transaction, never inside one: it takes a connection of its own. */
export async function spend(limiter: RateLimiterPostgres, caller: string): Promise<void> {
  await limiter.consume(caller).catch((error: unknown) => {
    if (!(error instanceof RateLimiterRes)) throw error;
    const minutes = Math.max(1, Math.ceil(error.msBeforeNext / 60_000));
    throw new Refusal('rate_limited', { message: `Too many tries. Try again in ${minutes} min` });
  });
}

export const spendAllowance = (name: keyof typeof ALLOWANCES, caller: string): Promise<void> =>
  spend(rateLimiter(name, ALLOWANCES[name]), caller);

export async function sweepRateLimits(): Promise<void> {
  await sql('DELETE FROM rate_limits WHERE expire < $1', Date.now());
}
