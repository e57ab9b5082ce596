import type { Viewer } from '../accounts/sessions';
import { prepareReturn } from '../handoffs/codes';
import { notify } from '../notifications/notify';
import type { KeyedRequest } from '../orders/access';
import { recordEvent } from '../orders/history';
import { requireMove } from '../orders/move';
import { asCourier } from './access';

export const reportNobodyThere = (viewer: Viewer, input: KeyedRequest): Promise<void> =>
  asCourier(viewer, 'nobodyThere', input, async (order, by) => {
    requireMove(order, 'delivered', by);
    if (order.waitingSince) return;
    await order.update({ waitingSince: new Date() });
    if (order.ifAbsent === 'return') await prepareReturn(order);
    await recordEvent(order, 'nobody_there', by);
    await notify(order.ordererId, 'nobody_there', { order });
  });
