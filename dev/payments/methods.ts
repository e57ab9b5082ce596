import { randomUUID } from 'node:crypto';
import type { MethodKind } from '@quadhop/contract';

export type Behavior = 'works' | 'declined' | 'needs_confirmation' | 'capture_fails' | 'payouts_fail';

interface TestMethod {
  behavior: Behavior;
  brand: string;
  last4: string;
  effect: string;
}

export const CARD_EXPIRY = '08/34';

export const testMethods: Record<MethodKind, TestMethod[]> = {
  card: [
    { behavior: 'works', brand: 'Visa', last4: '4242', effect: 'always works' },
    { behavior: 'declined', brand: 'Visa', last4: '0002', effect: 'is declined' },
    { behavior: 'needs_confirmation', brand: 'Mastercard', last4: '3155', effect: 'needs confirming' },
    { behavior: 'capture_fails', brand: 'Visa', last4: '0341', effect: 'holds, then fails to pay' },
  ],
  payout_account: [
    { behavior: 'works', brand: 'Sandbox Bank', last4: '6789', effect: 'always works' },
    { behavior: 'payouts_fail', brand: 'Sandbox Bank', last4: '1113', effect: 'payouts fail' },
  ],
};

export const findTestMethod = (kind: MethodKind, behavior: unknown) =>
  testMethods[kind].find((method) => method.behavior === behavior);

/** A token describes itself, so a database's saved cards work with any sandbox. */
export function issueToken(wanted: { kind: MethodKind; customer: string; behavior?: Behavior }): string {
  const { kind, customer, behavior = 'works' } = wanted;
  if (!findTestMethod(kind, behavior)) throw new Error(`No test ${kind} has the behavior "${behavior}"`);
  return ['tok', kind, behavior, randomUUID(), customer].join('.');
}

export function readToken(token: string) {
  const [, kind, behavior, , ...customer] = token.split('.');
  if (kind !== 'card' && kind !== 'payout_account') return undefined;
  const method = findTestMethod(kind, behavior);
  if (!method || customer.length === 0) return undefined;
  const { brand, last4 } = method;
  const expires = kind === 'card' ? CARD_EXPIRY : null;
  return { behavior, details: { kind, customer: customer.join('.'), brand, last4, expires } };
}
