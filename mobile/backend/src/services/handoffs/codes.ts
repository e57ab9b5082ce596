import {
  LIMITS,
  PARTIES,
  Refusal,
  type EventDetails,
  type HandoffProof,
  type Party,
} from '@quadhop/contract';
import { Handoff, type Order } from '../../models';
import { tell } from '../../sockets/announce';
import { notify } from '../notifications/notify';
import { randomDigits } from '../secrets';
import { newLink } from './links';

function newCode(order: Order, former?: string): string | null {
  const code = order.useCodes ? randomDigits(LIMITS.handoffCodeDigits) : null;
  return code === former ? newCode(order, former) : code;
}

/** An ended order loses the hand-off of a person who deletes their account. */
const findHandoff = (order: Order, party: Party) =>
  Handoff.findOne({ where: { orderId: order.id, party }, rejectOnEmpty: new Refusal('not_found') });

export const triesLeft = (wrongTries: string[]): number => LIMITS.handoffCodeTries - wrongTries.length;

export async function createHandoffs(order: Order): Promise<void> {
  await Handoff.bulkCreate(
    PARTIES.map((party) => ({ orderId: order.id, party, code: newCode(order), ...newLink() })),
  );
}

/** The courier has seen the sender's first code, so bringing the item back needs another. */
export async function prepareReturn(order: Order): Promise<void> {
  await Handoff.update(
    { code: newCode(order), wrongTries: [], presence: null },
    { where: { orderId: order.id, party: 'sender' } },
  );
}

/** Whoever had the old link has read its code and could answer for this person, so all three go together. */
export async function renewHandoff(order: Order, party: Party): Promise<void> {
  const handoff = await findHandoff(order, party);
  await handoff.update({
    ...newLink(),
    linkOpenedAt: null,
    presence: null,
    code: handoff.code && newCode(order, handoff.code),
    wrongTries: [],
  });
}

/** Each courier gets their own five tries. */
export async function resetTries(order: Order): Promise<void> {
  if (order.useCodes) await Handoff.update({ wrongTries: [] }, { where: { orderId: order.id } });
}

/**
 * Checks a hand-off on a locked order, and gives what its event should record.
 * A wrong code's refusal is returned, not thrown: its transaction has to commit the spent try.
 */
export async function checkHandoff(
  order: Order,
  party: Party,
  { key, proof }: { key: string; proof?: HandoffProof },
): Promise<EventDetails | Refusal> {
  if (!order.useCodes) return {};
  if (!proof) throw new Refusal('code_required');
  const handoff = await findHandoff(order, party);

  if ('noCodeReason' in proof) {
    await notify(order.ordererId, 'no_code', { order });
  } else if (triesLeft(handoff.wrongTries) === 0) {
    throw new Refusal('code_locked');
  } else if (proof.code !== handoff.code) {
    const wrongTries = [...new Set(handoff.wrongTries).add(`${key}:${proof.code}`)];
    await handoff.update({ wrongTries });
    tell([order.courierId], 'order:changed', { id: order.id });
    const left = triesLeft(wrongTries);
    return new Refusal(left > 0 ? 'wrong_code' : 'code_locked', { triesLeft: left });
  }
  await handoff.update({ code: null });
  return 'code' in proof
    ? { party, byCode: true }
    : { party, byCode: false, noCodeReason: proof.noCodeReason };
}
