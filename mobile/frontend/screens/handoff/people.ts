import { firstName, type OrderCore, type OrderSummary, type Party } from '@quadhop/contract';
import { i18n } from '@/locales';

type Named = Pick<OrderCore, 'senderName' | 'recipientName'>;

/** A name is gone once the job has ended for its courier. */
export const nameOf = (order: Named, party: Party): string =>
  firstName(order[`${party}Name`] ?? '') || i18n.t(`handoff:party.${party}`);

/** "Jordan to Alex" */
export const routeOfPeople = (order: Named & Pick<OrderSummary, 'ordererIs'>): string =>
  i18n.t(`handoff:route.${order.ordererIs ?? 'neither'}`, {
    sender: nameOf(order, 'sender'),
    recipient: nameOf(order, 'recipient'),
  });

export const handoffOf = <Handoff extends { party: Party }>(order: { handoffs: Handoff[] }, party: Party) =>
  order.handoffs.find((handoff) => handoff.party === party);
