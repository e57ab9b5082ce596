import { canonicalEmail } from '@quadhop/contract';
import { rateLimiter, spendAllowance } from '../rateLimit';
import { keyedDigest } from '../secrets';

export const addressDigest = (email: string): string => keyedDigest('address', canonicalEmail(email));

/** A guess is paid for before it is looked at, so parallel ones cannot pass the limit. A right one is free. */
export async function limitedGuess<T>(
  name: 'codeTries' | 'passwordTries',
  email: string,
  check: () => Promise<T>,
): Promise<T> {
  await spendAllowance(name, addressDigest(email));
  const right = await check();
  if (right) await rateLimiter(name).reward(addressDigest(email));
  return right;
}
