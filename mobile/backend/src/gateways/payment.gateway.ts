import type { MethodKind } from '@quadhop/contract';

/** What the provider says of a token. It never includes a card or account number. */
export interface PaymentMethodDetails {
  kind: MethodKind;
  /** The user id given when the method was set up. */
  customer: string;
  /** "Visa", or the bank's name. */
  brand: string;
  last4: string;
  /** "08/29" for a card. */
  expires: string | null;
}

/** `hold` is the idempotency key of the authorization. `reference` is the order's id. */
export type PaymentRequest =
  | {
      kind: 'authorize' | 'payout';
      customer: string;
      method: string;
      amountCents: number;
      currency: string;
      reference: string;
    }
  | { kind: 'capture' | 'refund'; hold: string; amountCents: number }
  | { kind: 'release'; hold: string };

export type PaymentOutcome =
  | { status: 'succeeded' | 'pending' | 'unknown' }
  | { status: 'action_required'; actionUrl: string }
  | { status: 'failed'; reason: string };

export interface PaymentGateway {
  /** Gives the provider's page, which ends by going to `returnUrl?token=…`. Throws if unreachable. */
  startSetup(setup: { kind: MethodKind; customer: string; returnUrl: string }): Promise<{ url: string }>;
  /** Null when the provider does not know the token. Throws if unreachable. */
  describeMethod(token: string): Promise<PaymentMethodDetails | null>;
  /** Never throws: a time-out, a 5xx or an unreadable answer is `unknown`, and the key may be repeated. */
  perform(key: string, request: PaymentRequest): Promise<PaymentOutcome>;
  /** The present outcome of an operation that was pending or needed action. Never throws. */
  lookUp(key: string): Promise<PaymentOutcome>;
}
