import { Refusal, type Me } from '@quadhop/contract';
import { Campus, LOCKED, sql, User, WaitlistEntry } from '../../models';

/** Locks anyone's row, deleted or not. Only inheriting from a deleted account locks two. */
export const lockUser = (id: string): Promise<User> => User.findByPk(id, { ...LOCKED, rejectOnEmpty: true });

/** Locks the caller's row, and refuses if a deletion got there first. */
export async function lockSelf(viewer: { id: string }): Promise<User> {
  const user = await lockUser(viewer.id);
  if (user.deletedAt) throw new Refusal('signed_out');
  return user;
}

export async function readAccount(userId: string) {
  const [user, debts, waitlist] = await Promise.all([
    User.findByPk(userId, { raw: true, rejectOnEmpty: true }),
    sql<Me['debts'][number]>(
      `SELECT d.id, d.order_id AS "orderId", d.amount_cents AS "amountCents", o.orderer_id <> $1 AS inherited
       FROM debts d JOIN orders o ON o.id = d.order_id WHERE d.user_id = $1 AND d.settled_at IS NULL ORDER BY d.seq`,
      userId,
    ),
    WaitlistEntry.findAll({ where: { userId }, raw: true }),
  ]);
  const campus = user.campusId ? await Campus.findByPk(user.campusId, { raw: true }) : null;
  return { user, campus, debts, waitlist };
}
export type Account = Awaited<ReturnType<typeof readAccount>>;
