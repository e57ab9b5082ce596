import { LIMITS, type Input } from '@quadhop/contract';
import { Op } from 'sequelize';
import { Release } from '../../models';
import { tell } from '../../sockets/announce';
import type { Viewer } from '../accounts/sessions';
import { campusCalendar } from '../calendar';
import { releaseOrder } from '../orders/release';
import { fileReport } from '../reports/file';
import { asCourier } from './access';

/** Every accept shows a courier private details, so giving back too many pauses them for the day. */
export const giveBack = (viewer: Viewer, input: Input<'giveBack'>): Promise<void> =>
  asCourier(viewer, 'giveBack', input, async (order, by, courier) => {
    await releaseOrder(order, by, input.reason);

    const { today, tomorrow } = await campusCalendar(order.campusId);
    const count = await Release.count({
      where: { courierId: courier.id, actor: 'courier', createdAt: { [Op.gte]: today } },
    });
    if (count !== LIMITS.giveBacksPerDay) return;
    await courier.update({ acceptsPausedUntil: tomorrow });
    await fileReport({ kind: 'give_backs', aboutUserId: courier.id });
    tell([courier.id], 'account:changed');
  });
