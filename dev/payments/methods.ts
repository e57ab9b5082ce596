import { randomUUID } from 'node:crypto';
import type { MethodKind } from '../../mobile/backend/src/gateways/payment.gateway';

export type Behaviour = 'works' | 'declined' | 'needs_confirmation' | 'capture_fails' | 'payouts_fail';

interface TestMethod {
  behaviour: Behaviour;
  brand: string;
  last4: string;
  effect: string;
}

export const CARD_EXPIRY = '08/34';

export const testMethods: Record<MethodKind, TestMethod[]> = {
  card: [
    { behaviour: 'works', brand: 'Visa', last4: '4242', effect: 'always works' },
    { behaviour: 'declined', brand: 'Visa', last4: '0002', effect: 'is declined' },
    { behaviour: 'needs_confirmation', brand: 'Mastercard', last4: '3155', effect: 'needs confirming' },
    { behaviour: 'capture_fails', brand: 'Visa', last4: '0341', effect: 'holds, then fails to pay' },
  ],
  payout_account: [
    { behaviour: 'works', brand: 'Sandbox Bank', last4: '6789', effect: 'always works' },
    { behaviour: 'payouts_fail', brand: 'Sandbox Bank', last4: '1113', effect: 'payouts fail' },
  ],
};

export const findTestMethod = (kind: MethodKind, behaviour: unknown) =>
  testMethods[kind].find((method) => method.behaviour === behaviour);

/** A token describes itself, so a database's saved cards work with any sandbox. */
export function issueToken(wanted: { kind: MethodKind; customer: string; behaviour?: Behaviour }): string {
  const { kind, customer, behaviour = 'works' } = wanted;
  if (!findTestMethod(kind, behaviour)) throw new Error(`No test ${kind} has the behaviour "${behaviour}"`);
  return ['tok', kind, behaviour, randomUUID(), customer].join('.');
}

export function readToken(token: string) {
  const [, kind, behaviour, , ...customer] = token.split('.');
  if (kind !== 'card' && kind !== 'payout_account') return undefined;
  const method = findTestMethod(kind, behaviour);
  if (!method || customer.length === 0) return undefined;
  const { brand, last4 } = method;
  const expires = kind === 'card' ? CARD_EXPIRY : null;
  return { behaviour, details: { kind, customer: customer.join('.'), brand, last4, expires } };
}
