import type { PaymentRequest } from '../../mobile/backend/src/gateways/payment.gateway';
import { type Journal, openJournal } from './journal';
import { Ledger } from './ledger';
import { readToken } from './methods';

const MINIMUM_CHARGE_CENTS = 50;

type Result =
  { status: 'succeeded' | 'pending' } | { status: 'action_required' } | { status: 'failed'; reason: string };

export interface Operation {
  key: string;
  request: PaymentRequest;
  result: Result;
}

const failed = (reason: string): Result => ({ status: 'failed', reason });
const succeeded: Result = { status: 'succeeded' };
const cardDeclined = failed('The card was declined.');
const payoutRefused = failed('The bank refused the payout.');
const voided = failed('The authorization was released.');

/** The sandbox's rules and memory, apart from HTTP. */
export class Bank {
  readonly ledger = new Ledger();
  readonly operations = new Map<string, Operation>();
  private readonly releasedKeys = new Set<string>();
  private readonly journal?: Journal<Operation>;

  constructor(ledgerFile?: string) {
    if (!ledgerFile) return;
    this.journal = openJournal(ledgerFile);
    for (const entry of this.journal.past) this.remember(entry);
  }

  perform(key: string, request: PaymentRequest): Operation {
    const operation = this.record({ key, request, result: this.decide(key, request) });
    if (request.kind === 'release') this.conclude(request.hold, ['pending', 'action_required'], voided);
    return operation;
  }

  decline(key: string, request: PaymentRequest): Operation {
    return this.record({ key, request, result: request.kind === 'payout' ? payoutRefused : cardDeclined });
  }

  postpone(key: string, request: PaymentRequest): Operation {
    return this.record({ key, request, result: { status: 'pending' } });
  }

  /** Looking up a postponed operation carries it out. */
  lookUp(key: string): Operation | undefined {
    const operation = this.operations.get(key);
    return operation?.result.status === 'pending' ? this.perform(key, operation.request) : operation;
  }

  /** The cardholder's answer on the confirmation page. */
  confirm(key: string, approved: boolean) {
    this.conclude(key, ['action_required'], approved ? succeeded : failed('The payment was not confirmed.'));
  }

  close() {
    this.journal?.close();
  }

  private decide(key: string, request: PaymentRequest): Result {
    if (request.kind === 'release') return succeeded;
    const isCharge = request.kind === 'authorize' || request.kind === 'capture';
    if (isCharge && request.amountCents < MINIMUM_CHARGE_CENTS) return failed('The least charge is $0.50.');

    if ('method' in request) {
      const method = readToken(request.method);
      const kind = request.kind === 'payout' ? 'payout_account' : 'card';
      if (method?.details.kind !== kind || method.details.customer !== request.customer) {
        return failed('The payment method was not recognized.');
      }
      if (request.currency.toUpperCase() !== 'USD') return failed('Only US dollars are supported.');
      // A release may overtake an authorization that was held up on its way.
      if (this.releasedKeys.has(key)) return voided;
      if (method.behavior === 'declined') return cardDeclined;
      if (method.behavior === 'payouts_fail') return payoutRefused;
      return method.behavior === 'needs_confirmation' ? { status: 'action_required' } : succeeded;
    }

    const hold = this.ledger.hold(request.hold);
    if (!hold) return failed('There is no such hold.');
    if (request.kind === 'refund') {
      return request.amountCents > hold.refundableCents
        ? failed('That is more than was captured.')
        : succeeded;
    }
    if (!hold.open) return failed('The hold was already captured or released.');
    if (request.amountCents > hold.amountCents) return failed('That is more than was held.');
    return readToken(hold.method)?.behavior === 'capture_fails' ? cardDeclined : succeeded;
  }

  private conclude(key: string, waiting: Result['status'][], result: Result) {
    const operation = this.operations.get(key);
    if (operation && waiting.includes(operation.result.status)) this.record({ ...operation, result });
  }

  private record(entry: Operation): Operation {
    this.journal?.append(entry);
    this.remember(entry);
    return entry;
  }

  private remember(entry: Operation) {
    this.operations.set(entry.key, entry);
    if (entry.result.status !== 'succeeded') return;
    this.ledger.post(entry.key, entry.request);
    if (entry.request.kind === 'release') this.releasedKeys.add(entry.request.hold);
  }
}
