import type { PaymentRequest } from '../../mobile/backend/src/gateways/payment.gateway';

/** Cents, except `openHolds`, which counts the holds that are neither captured nor released. */
export interface Totals {
  /** All that was ever authorized: captured + released + what is still open. */
  held: number;
  captured: number;
  refunded: number;
  released: number;
  openHolds: number;
  paidOut: number;
}

interface Party {
  reference: string;
  customer: string;
}

export interface Hold extends Party {
  method: string;
  amountCents: number;
  open: boolean;
  refundableCents: number;
}

const nothing = (): Totals => ({ held: 0, captured: 0, refunded: 0, released: 0, openHolds: 0, paidOut: 0 });

/** Where the money stands, as running totals of the operations that succeeded. */
export class Ledger {
  private readonly holds = new Map<string, Hold>();
  private readonly totals = new Map<string, Totals>();

  order = (reference: string) => this.read(`order ${reference}`);
  customer = (customer: string) => this.read(`customer ${customer}`);
  total = () => this.read('all');
  hold = (key: string): Readonly<Hold> | undefined => this.holds.get(key);

  post(key: string, request: PaymentRequest) {
    if ('method' in request) {
      if (request.kind === 'payout') return this.add(request, { paidOut: request.amountCents });
      this.holds.set(key, { ...request, open: true, refundableCents: 0 });
      return this.add(request, { held: request.amountCents, openHolds: 1 });
    }
    const hold = this.holds.get(request.hold);
    if (hold && request.kind === 'refund') {
      hold.refundableCents -= request.amountCents;
      this.add(hold, { refunded: request.amountCents });
    } else if (hold?.open) {
      const captured = request.kind === 'capture' ? request.amountCents : 0;
      hold.open = false;
      hold.refundableCents = captured;
      this.add(hold, { captured, released: hold.amountCents - captured, openHolds: -1 });
    }
  }

  private read(account: string): Totals {
    return { ...nothing(), ...this.totals.get(account) };
  }

  private add({ reference, customer }: Party, change: Partial<Totals>) {
    for (const account of ['all', `order ${reference}`, `customer ${customer}`]) {
      const totals = this.read(account);
      for (const [name, amount] of Object.entries(change)) totals[name as keyof Totals] += amount;
      this.totals.set(account, totals);
    }
  }
}
