import { createHash } from 'node:crypto';
import type { PaymentRequest } from '../../mobile/backend/src/gateways/payment.gateway';

/**
 * `error` answers 503, `drop` cuts the connection and `hang` never answers, each before or after the
 * operation is applied. `late` answers "pending", and applies the operation when it is next looked up.
 */
export type Fault = 'decline' | 'late' | `${'error' | 'drop' | 'hang'}_${'before' | 'after'}`;

type Kind = PaymentRequest['kind'];

interface Chance {
  fraction: number;
  seed: number;
  /** By default, all that take no time. */
  faults?: Fault[];
  /** By default, every kind. */
  kinds?: Kind[];
}

const quickFaults: Fault[] = ['decline', 'late', 'error_before', 'error_after', 'drop_before', 'drop_after'];

export class Faults {
  private planned: { kind: Kind | 'any'; fault: Fault; left: number }[] = [];
  private chance?: Chance;
  private draws = 0;

  /** The next `count` operations of a kind meet this fault. Calls queue up; `Infinity` lasts until `clear`. */
  next(kind: Kind | 'any', fault: Fault, count = 1) {
    if (count > 0) this.planned.push({ kind, fault, left: count });
  }

  /** A fraction of operations meet a fault, in an order that the seed decides. */
  random(chance: Chance) {
    this.chance = chance;
    this.draws = 0;
  }

  clear() {
    this.planned = [];
    this.chance = undefined;
  }

  /** The fault that an arriving operation meets. A repeat keeps its result, so only its answer can be lost. */
  take(kind: Kind, isRepeat: boolean): Fault | undefined {
    const fits = (fault: Fault) => !isRepeat || (fault !== 'decline' && fault !== 'late');
    const plan = this.planned.find((each) => [kind, 'any'].includes(each.kind) && fits(each.fault));
    if (plan) {
      plan.left -= 1;
      this.planned = this.planned.filter(({ left }) => left > 0);
      return plan.fault;
    }
    const drawn = this.draw(kind);
    return drawn && fits(drawn) ? drawn : undefined;
  }

  private draw(kind: Kind): Fault | undefined {
    if (!this.chance) return undefined;
    const { fraction, seed, faults = quickFaults, kinds = [kind] } = this.chance;
    const bytes = createHash('sha256').update(`${seed} ${this.draws++}`).digest();
    const struck = kinds.includes(kind) && bytes.readUInt32BE(0) / 2 ** 32 < fraction;
    return struck ? faults[bytes.readUInt32BE(4) % faults.length] : undefined;
  }
}
