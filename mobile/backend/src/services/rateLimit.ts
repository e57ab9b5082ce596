import { DAY, HOUR, LIMITS, MINUTE, Refusal } from '@quadhop/contract';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { database, sql } from '../models';

const per = (span: number, points: number) => ({ points, duration: span / 1000 });

/** Every rate limit. Each counts by account, unless it says otherwise. */
export const ALLOWANCES = {
  writes: per(MINUTE, 240),
  uploads: per(HOUR, 120),
  /** Each is a mail to the operator. */
  reports: per(HOUR, 10),
  /** Entering a student ID tests whether it is taken, and applying mails the operator. */
  application: per(DAY, 20),

  // By email address, with or without an account, so reaching one tells nothing about who has one.
  codeMails: per(HOUR, LIMITS.codeMailsPerHour),
  codeTries: per(HOUR, LIMITS.signInCodeTriesPerHour),
  passwordTries: per(HOUR, LIMITS.passwordTriesPerHour),

  // By IP address, which a whole campus may share.
  signedOut: per(MINUTE, 1200),
  suggestions: per(DAY, 15),
  /** Enough for 500 open pages. */
  linkVisits: per(MINUTE, 6000),

  // By link.
  linkReads: per(MINUTE, 120),
  /** Each alerts two people. */
  linkAnswers: per(10 * MINUTE, 10),
};

type Allowance = keyof typeof ALLOWANCES;

/** Counts in PostgreSQL, outside any transaction, so that every process sees it and no rollback undoes it. */
export const rateLimiter = (name: Allowance): RateLimiterPostgres =>
  new RateLimiterPostgres({
    ...ALLOWANCES[name],
    keyPrefix: name,
    storeClient: database(),
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

/** Call it before a transaction, never inside one: it takes a connection of its own. */
export async function spendAllowance(name: Allowance, caller: string): Promise<void> {
  await rateLimiter(name)
    .consume(caller)
    .catch((error: unknown) => {
      if (!(error instanceof RateLimiterRes)) throw error;
      const minutes = Math.max(1, Math.ceil(error.msBeforeNext / MINUTE));
      throw new Refusal('rate_limited', { message: `Too many tries. Try again in ${minutes} min` });
    });
}

export async function sweepRateLimits(): Promise<void> {
  await sql('DELETE FROM rate_limits WHERE expire < $1', Date.now());
}
