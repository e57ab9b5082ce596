import { Refusal, type Input } from '@quadhop/contract';
import { Rating, transaction } from '../../models';
import { tell } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import { findSharedOrder } from './access';

export const rateOrder = (viewer: Viewer, { id, stars, comment }: Input<'rateOrder'>): Promise<void> =>
  transaction(async () => {
    const { status, otherId } = await findSharedOrder(viewer, id);
    if (status !== 'delivered' || !otherId)
      throw new Refusal('wrong_status', { message: 'You can rate after the delivery' });

    const ratee = await lockUser(otherId);
    const earlier = await Rating.findOne({ where: { orderId: id, raterId: viewer.id } });
    if (earlier?.stars === stars) return;
    if (earlier) throw new Refusal('wrong_status', { message: 'You have already rated this order' });

    await Rating.create({
      orderId: id,
      raterId: viewer.id,
      rateeId: ratee.id,
      stars,
      comment: (!ratee.deletedAt && comment) || null,
    });
    await ratee.update({ ratingSum: ratee.ratingSum + stars, ratingCount: ratee.ratingCount + 1 });
    tell([viewer.id], 'order:changed', { id });
  });
