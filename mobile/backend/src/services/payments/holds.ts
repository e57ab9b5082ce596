import { randomUUID } from 'node:crypto';
import { isRefusal, Refusal } from '@quadhop/contract';
import { LOCKED, lockName, PaymentOperation, transaction, User, type HoldPurpose } from '../../models';
import { releaseHold } from './operations';
import { runOperationsNow } from './run';

/** What a request wants held, and what it does once it has the hold. */
export interface Charge {
  amountCents: number;
  /** Left out at checkout, where the hold comes first and gives the order its id. */
  orderId?: string;
  use(hold: PaymentOperation): Promise<void>;
}

interface Attempt {
  userId: string;
  purpose: HoldPurpose;
  key: string;
}

const requestKeyOf = ({ purpose, key }: Attempt) => `${purpose}:${key}`;

/** The hold that an attempt went on to use. */
export const findClaimedHold = (attempt: Attempt): Promise<PaymentOperation | null> =>
  PaymentOperation.findOne({
    where: { userId: attempt.userId, requestKey: requestKeyOf(attempt), claim: 'claimed' },
  });

export const dropUnclaimedHold = (id: string): Promise<void> =>
  transaction(async () => {
    const hold = await PaymentOperation.findOne({ where: { id, claim: 'open' }, ...LOCKED });
    await hold?.update({ claim: 'dropped' });
    if (hold && hold.status !== 'failed') await releaseHold(hold);
  });

/** After a change of card, a repeated request must neither charge the old card nor hear of its decline. */
export async function dropUnclaimedHolds(userId: string): Promise<void> {
  for (const { id } of await PaymentOperation.findAll({
    where: { userId, claim: 'open' },
    attributes: ['id'],
  }))
    await dropUnclaimedHold(id);
}

function refusalFor({ status, actionUrl }: PaymentOperation): Refusal {
  if (status === 'failed') return new Refusal('card_declined');
  return actionUrl ? new Refusal('action_required', { actionUrl }) : new Refusal('payment_pending');
}

/**
 * Runs a request that may need money held: records the attempt, authorizes, then uses the hold.
 * `plan` runs in a transaction before and after authorizing, since anything may change in between;
 * it gives null when it has done the work without a hold. A repeat of the key finds the same hold,
 * and the sweep releases any that is never used.
 */
export async function withHold<C extends Charge | null>(
  attempt: Attempt,
  plan: () => Promise<C>,
): Promise<PaymentOperation | Extract<C, null>>;
export async function withHold(
  attempt: Attempt,
  plan: () => Promise<Charge | null>,
): Promise<PaymentOperation | null> {
  const { userId, purpose } = attempt;
  const requestKey = requestKeyOf(attempt);
  const findHold = () =>
    PaymentOperation.findOne({ where: { userId, requestKey, claim: ['open', 'claimed'] }, ...LOCKED });

  const step = (authorized?: PaymentOperation) =>
    transaction(async () => {
      await lockName(`${userId}:${requestKey}`);
      const hold = await findHold();
      if (hold?.claim === 'claimed') return hold;
      if (authorized && hold?.status !== 'succeeded') throw refusalFor(hold ?? (await authorized.reload()));

      const charge = await plan();
      if (hold && hold.amountCents === charge?.amountCents) {
        if (hold.status === 'succeeded') await charge.use(await hold.update({ claim: 'claimed' }));
        return hold;
      }
      if (hold) await dropUnclaimedHold(hold.id);
      if (!charge) return null;
      if (authorized) throw new Refusal('payment_pending');
      const card = (await User.findByPk(userId, { attributes: ['card'], raw: true }))?.card;
      if (!card) throw new Refusal('card_required');

      const { amountCents, orderId = randomUUID() } = charge;
      return PaymentOperation.create({
        kind: 'authorize',
        purpose,
        queueId: orderId,
        orderId,
        userId,
        amountCents,
        methodToken: card.token,
        requestKey,
        claim: 'open',
        dueAt: new Date(),
      });
    });

  try {
    const hold = await step();
    if (hold?.claim !== 'open') return hold;
    await runOperationsNow(hold.queueId);
    return await step(hold);
  } catch (error) {
    if (isRefusal(error) && !isRefusal(error, 'payment_pending', 'action_required')) {
      await transaction(async () => {
        const hold = await findHold();
        if (hold) await dropUnclaimedHold(hold.id);
      });
    }
    throw error;
  }
}

/** For a charge that the user waits on: resolves once the hold's capture has succeeded. */
export async function confirmCapture(hold: PaymentOperation): Promise<void> {
  await runOperationsNow(hold.queueId);
  const capture = await PaymentOperation.findOne({
    where: { holdId: hold.id, kind: 'capture' },
    rejectOnEmpty: true,
  });
  if (capture.status !== 'succeeded') throw refusalFor(capture);
}
