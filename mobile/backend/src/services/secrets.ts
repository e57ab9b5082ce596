import { createCipheriv, createDecipheriv, createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { runtime } from '../runtime';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const randomDigits = (count: number): string => String(randomInt(10 ** count)).padStart(count, '0');

/** For looking up a random token without storing it. */
export const digest = (token: string): string => hash('sha256', token, 'base64url');

const hmac = (secret: string, text: string) => createHmac('sha256', secret).update(text).digest();

/** For a guessable value, such as an address: a copy of the database is not enough to test guesses. */
export const keyedDigest = (purpose: string, value: string): string =>
  hmac(runtime().settings.SECRET_KEY, `${purpose}:${value}`).toString('base64url');

export function seal(text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', hmac(runtime().settings.SECRET_KEY, 'seal'), iv);
  const body = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64url');
}

/** Throws if it was sealed under another secret. */
export function unseal(sealed: string, secret = runtime().settings.SECRET_KEY): string {
  const bytes = Buffer.from(sealed, 'base64url');
  const decipher = createDecipheriv('aes-256-gcm', hmac(secret, 'seal'), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)), decipher.final()]).toString();
}
