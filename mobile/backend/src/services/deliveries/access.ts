import { isHeld, Refusal, toMillis } from '@quadhop/contract';
import { Release, transaction, type Order, type User } from '../../models';
import type { Member } from '../../sockets/rooms';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { lockOrder, type KeyedRequest } from '../orders/access';
import { isRepeat, type By } from '../orders/history';

/** Only an approved courier who is switched on may see and take open jobs. */
export function requireWorking(user: Member): void {
  if (user.courierStatus !== 'approved') throw new Refusal('not_courier');
  if (!user.onDuty) throw new Refusal('off_duty');
}

/** A former courier learns that the job is over; anyone else learns nothing. */
export async function notYourJob(courierId: string, orderId: string): Promise<Refusal> {
  return new Refusal((await Release.count({ where: { orderId, courierId } })) ? 'job_ended' : 'not_found');
}

export const byCourier = (viewer: Viewer, action: string, key: string): By => ({
  actor: 'courier',
  userId: viewer.id,
  requestKey: `${action}:${key}`,
});

/**
 * Runs a courier's action on a job that they hold, once for its key, with both rows locked.
 * An action that returns a refusal has its changes committed before the refusal is thrown.
 */
export async function asCourier(
  viewer: Viewer,
  action: string,
  { id, key }: KeyedRequest,
  act: (order: Order, by: By, courier: User) => Promise<unknown>,
): Promise<void> {
  const result = await transaction(async () => {
    const courier = await lockSelf(viewer);
    const order = await lockOrder(id);
    const by = byCourier(viewer, action, key);
    if (await isRepeat(id, by)) return null;
    if (order.courierId !== viewer.id) throw await notYourJob(viewer.id, id);
    if (!isHeld(order.status))
      throw new Refusal('job_ended', { message: `This job was already ${order.status}` });
    return act(order, by, courier);
  });
  if (result instanceof Refusal) throw result;
}

/** A phone's clock is believed only between the job's last move and now. */
export function tapTime(order: Order, tappedAt: string | undefined): Date {
  const now = Date.now();
  const lastMove = toMillis(order.waitingSince ?? order.pickedUpAt ?? order.acceptedAt ?? now);
  return new Date(Math.min(now, Math.max(lastMove, toMillis(tappedAt ?? now))));
}
