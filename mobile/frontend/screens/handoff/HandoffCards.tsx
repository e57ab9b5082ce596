import { isExpected, isHeld, PARTIES, type OrderView, type Party } from '@quadhop/contract';
import { useState } from 'react';
import { ContactSheet } from './ContactSheet';
import { CustodyCard } from './CustodyCard';
import { LinksCard } from './LinksCard';
import { OwnCodeCard } from './OwnCodeCard';
import { PresenceCard } from './PresenceCard';
import { SendBackCard } from './SendBackCard';

/** What Order Detail adds for a person-to-person order. */
export function HandoffCards({ order }: { order: OrderView }) {
  const [correcting, setCorrecting] = useState<Party | null>(null);
  if (order.type !== 'person_to_person') return null;

  const own = PARTIES.find((party) => party === order.ordererIs && isExpected(order, party));
  const next = order.handoffs.find(({ party }) => party === (order.pickedUpAt ? 'recipient' : 'sender'));
  const nextIsUnaware = isHeld(order.status) && next?.party !== own && !next?.linkOpenedAt;
  // Passing on the links comes first until a courier is found, and while the friend they meet next has not looked.
  const linksFirst = (order.status === 'open' && !order.pausedFor) || nextIsUnaware;
  const links = <LinksCard key="links" order={order} onCorrect={setCorrecting} />;

  return (
    <>
      {linksFirst && links}
      {own && <OwnCodeCard order={order} party={own} />}
      {own && <PresenceCard order={order} party={own} onCorrect={() => setCorrecting(own)} />}
      <CustodyCard order={order} />
      {order.outcome && order.outcome !== 'returned' && <SendBackCard order={order} />}
      {!linksFirst && links}
      {correcting && <ContactSheet order={order} party={correcting} onClose={() => setCorrecting(null)} />}
    </>
  );
}
