import { Refusal } from '@quadhop/contract';
import { Block, Debt, sql, transaction, type User } from '../../models';
import { announceAccount } from '../../sockets/announce';
import { suspendCourier } from '../couriers/review';
import { extendBlocks } from './blocks';
import { addressDigest } from './tries';
import { lockUser } from './users';

// A debt, unrecovered tip cuts, a suspension and others' blocks follow a person from one account to the next.

/** For a user called `u`. */
const OWES_OR_IS_SUSPENDED = `(u.courier_status = 'suspended' OR u.unrecovered_tip_cut_cents > 0
  OR EXISTS (SELECT FROM debts d WHERE d.user_id = u.id AND d.settled_at IS NULL))`;

export const IS_BURDENED = `(${OWES_OR_IS_SUSPENDED} OR EXISTS (SELECT FROM blocks b WHERE b.blocked_id = u.id))`;

/** Each deleted, burdened user `u`, with the mark `other` of another account that has had one of their addresses. */
const SHARED_ADDRESSES = `users u
  JOIN address_marks own ON own.user_id = u.id AND u.lingering AND ${IS_BURDENED}
  JOIN address_marks other ON other.address_digest = own.address_digest AND other.user_id <> u.id`;

export async function markAddress(user: User): Promise<void> {
  await sql(
    'INSERT INTO address_marks VALUES ($1, $2) ON CONFLICT DO NOTHING',
    user.id,
    addressDigest(user.email),
  );
}

/** The one place that locks two users: always the living heir first, then the deleted account. */
async function inherit(heir: User, deletedId: string): Promise<void> {
  const deleted = await lockUser(deletedId);
  await Debt.update({ userId: heir.id }, { where: { userId: deletedId, settledAt: null } });
  await heir.update({
    unrecoveredTipCutCents: heir.unrecoveredTipCutCents + deleted.unrecoveredTipCutCents,
  });
  if (deleted.courierStatus === 'suspended' && heir.courierStatus !== 'suspended')
    await suspendCourier(heir, 'An earlier account with your email address was suspended.');
  await deleted.update({ courierStatus: 'none', unrecoveredTipCutCents: 0 });
  await extendBlocks(deletedId, heir.id);
  await Block.destroy({ where: { blockedId: deletedId } });
  await sql(
    `INSERT INTO address_marks SELECT $1, address_digest FROM address_marks WHERE user_id = $2 ON CONFLICT DO NOTHING`,
    heir.id,
    deletedId,
  );
  announceAccount(heir);
}

/** Call it when a locked user has just proven the address that is now theirs. */
export async function takeAddress(user: User): Promise<void> {
  const holders = await sql<{ id: string; tied: boolean }>(
    `SELECT u.id, ${OWES_OR_IS_SUSPENDED} AS tied FROM address_marks m JOIN users u ON u.id = m.user_id
     WHERE m.address_digest = $1 AND u.id <> $2 AND u.deleted_at IS NULL`,
    addressDigest(user.email),
    user.id,
  );
  if (holders.some(({ tied }) => tied)) {
    throw new Refusal('email_taken', {
      message:
        'This email is still tied to an account that moved to another address. Sign in with that address',
    });
  }
  // A refusal would tell them that they have been blocked.
  for (const holder of holders) await extendBlocks(holder.id, user.id);
  await markAddress(user);
  await inheritAll(user);
}

async function inheritAll(heir: User): Promise<void> {
  const deleted = await sql<{ id: string }>(
    `SELECT DISTINCT u.id FROM ${SHARED_ADDRESSES} WHERE other.user_id = $1 ORDER BY u.id`,
    heir.id,
  );
  for (const { id } of deleted) await inherit(heir, id);
}

/** A capture can fail, or a tip be cut, after its person has deleted one account and made the next. */
export async function sweepBurdens(): Promise<void> {
  const heirs = await sql<{ id: string }>(`SELECT DISTINCT other.user_id AS id FROM ${SHARED_ADDRESSES}`);
  for (const { id } of heirs) {
    await transaction(async () => {
      const heir = await lockUser(id);
      if (!heir.deletedAt) await inheritAll(heir);
    });
  }
}
