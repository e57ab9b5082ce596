import { isActive, Refusal, type Input } from '@quadhop/contract';
import { transaction } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { notify } from '../notifications/notify';
import { lockOwnOrder } from '../orders/access';
import { recordEvent } from '../orders/history';
import { requirePersonToPerson } from './access';
import { renewHandoff } from './codes';

export const correctContact = (viewer: Viewer, input: Input<'correctContact'>): Promise<void> =>
  transaction(async () => {
    const { party, name, phone } = input;
    const order = await lockOwnOrder(viewer, input.id);
    requirePersonToPerson(order);
    if (!isActive(order.status)) throw new Refusal('wrong_status', { message: 'This order has ended' });

    order.set(`${party}Name`, name).set(`${party}Phone`, phone);
    if (input.detail !== undefined)
      order.set(party === 'sender' ? 'pickupDetail' : 'dropDetail', input.detail || null);
    if (!order.changed()) return;

    // The link may have been texted to the mistyped number.
    if (order.changed(`${party}Phone`) && party !== order.ordererIs) await renewHandoff(order, party);
    await order.save();
    await recordEvent(order, 'contact_corrected', { actor: 'orderer', userId: viewer.id }, { party });
    if (order.courierId) await notify(order.courierId, 'job_corrected', { order });
  });
