import { hasPassed, isHeld, LIMITS, Refusal, WINDOWS } from '@quadhop/contract';
import { selectList, sql, transaction, type User } from '../../models';
import { announceUnlisted } from '../../sockets/announce';
import { isWorking } from '../../sockets/rooms';
import type { Viewer } from '../accounts/sessions';
import { notify } from '../notifications/notify';
import { IS_HELD, lockOrder, type KeyedRequest } from '../orders/access';
import { isRepeat, recordEvent, type By } from '../orders/history';
import { byCourier, requireWorking } from './access';
import { IS_OFFERED } from './read';

const COURIER_FIELDS = ['id', 'campusId', 'courierStatus', 'onDuty', 'acceptsPausedUntil'] as const;
type Courier = Pick<User, (typeof COURIER_FIELDS)[number]>;

/** Without this lock, one courier's simultaneous accepts would each count the same jobs. */
const LOCK_COURIER = `SELECT ${selectList('u', COURIER_FIELDS)} FROM users u
  WHERE u.id = $1 AND u.deleted_at IS NULL FOR NO KEY UPDATE`;

/** Of couriers who race, one finds the order still open. */
const TAKE = `UPDATE orders o SET status = 'accepted', courier_id = $1, accepted_at = $2,
    stalls_at = greatest($2, o.ready_at) + interval '${WINDOWS.stall} milliseconds'
  WHERE o.id = $3 AND o.campus_id = $4 AND ${IS_OFFERED}
    AND (SELECT count(*) FROM orders o WHERE o.courier_id = $1 AND ${IS_HELD}) < ${LIMITS.activeJobs}
  RETURNING ${selectList('o', ['id', 'campusId', 'ordererId', 'courierId'])}`;

const isPaused = (courier: Courier, now: Date) => !hasPassed(courier.acceptsPausedUntil ?? 0, now);

/** Says why the job was not taken, unless this courier already has it. */
async function refuseUnlessTheirs(courier: Courier, id: string, by: By, now: Date): Promise<void> {
  const order = await lockOrder(id);
  if (order.courierId === courier.id && (isHeld(order.status) || (await isRepeat(id, by)))) return;

  requireWorking(courier);
  if (order.campusId !== courier.campusId) throw new Refusal('not_found');
  if (order.ordererId === courier.id) throw new Refusal('own_order');
  if (isPaused(courier, now)) throw new Refusal('accepts_paused');
  if (order.courierId && order.status !== 'cancelled') throw new Refusal('already_taken');
  const offered = await sql(`SELECT 1 FROM orders o WHERE o.id = $3 AND ${IS_OFFERED}`, courier.id, now, id);
  throw new Refusal(offered.length > 0 ? 'at_capacity' : 'job_unavailable');
}

/** The busiest write, so it checks and moves the order in one statement. */
export const acceptJob = (viewer: Viewer, { id, key }: KeyedRequest): Promise<void> =>
  transaction(async () => {
    const [courier] = await sql<Courier>(LOCK_COURIER, viewer.id);
    if (!courier) throw new Refusal('signed_out');
    const now = new Date();
    const by = byCourier(viewer, 'accept', key);

    const mayAccept = isWorking(courier) && !isPaused(courier, now);
    const [order] = mayAccept
      ? await sql<Record<'id' | 'campusId' | 'ordererId' | 'courierId', string>>(
          TAKE,
          courier.id,
          now,
          id,
          courier.campusId,
        )
      : [];
    if (!order) return refuseUnlessTheirs(courier, id, by, now);

    announceUnlisted(order.campusId, id);
    await recordEvent(order, 'accepted', by);
    await notify(order.ordererId, 'order_accepted', { order });
  });
