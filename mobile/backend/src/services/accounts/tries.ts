import { canonicalEmail, HOUR, LIMITS } from '@quadhop/contract';
import { rateLimiter, spend } from '../rateLimit';
import { keyedDigest } from '../secrets';

// Limits count by address, with or without an account, so reaching one tells nothing about who has one.

const PER_HOUR = {
  codeMails: LIMITS.codeMailsPerHour,
  codeTries: LIMITS.signInCodeTriesPerHour,
  passwordTries: LIMITS.passwordTriesPerHour,
};

export const addressDigest = (email: string): string => keyedDigest('address', canonicalEmail(email));

export const hourly = (name: keyof typeof PER_HOUR) =>
  rateLimiter(name, { points: PER_HOUR[name], duration: HOUR / 1000 });

/** A guess is paid for before it is looked at, so parallel ones cannot pass the limit. A right one is free. */
export async function limitedGuess<T>(
  name: 'codeTries' | 'passwordTries',
  email: string,
  check: () => Promise<T>,
): Promise<T> {
  const limiter = hourly(name);
  await spend(limiter, addressDigest(email));
  const right = await check();
  if (right) await limiter.reward(addressDigest(email));
  return right;
}
