import type { CustodyStage, IfAbsent, Party } from '@quadhop/contract';

interface Facts extends Record<Party | 'orderer' | 'courier', string> {
  reader: Party;
  /** The reader's own end. */
  place: string;
  ifAbsent: IfAbsent;
  /** The timeline's last line, which knows who really took the item. */
  latest: string;
  /** The estimated arrival at the reader's end, or at the drop-off once they have handed it over. */
  arrival: { time: string; minutes: number } | null;
}

interface News {
  headline: string;
  lead: string;
  more: string;
}

/** What the top of a link's page tells its reader at each stage. */
export function linkNews(stage: CustodyStage, facts: Facts): News {
  const { sender, recipient, orderer, courier, reader, place, arrival } = facts;
  const either = (toSender: string, toRecipient: string) => (reader === 'sender' ? toSender : toRecipient);
  const away = arrival ? `${courier} is about ${arrival.minutes} min away` : `${courier} is running late`;
  const due = arrival ? `Due at about ${arrival.time}` : 'It is taking longer than expected';
  const afterWait =
    facts.ifAbsent === 'leave'
      ? 'it is left there'
      : either('it comes back to you', `it goes back to ${sender}`);
  const askOrderer = `Ask ${orderer} if it should be sent again.`;

  const news: Record<CustodyStage, News> = {
    finding: {
      headline: 'Finding a courier',
      lead: either('A student will collect it', 'A student will bring it to you'),
      more: `They will come to ${place}`,
    },
    paused: {
      headline: 'On hold',
      lead: 'The courier could not pick it up',
      more: `${orderer} can post it again or cancel it.`,
    },
    collecting: {
      headline: either('Have it ready', 'Being picked up'),
      lead: either(away, `${courier} is collecting it from ${sender}`),
      more: either(`Coming to ${place}`, `${due} · ${place}`),
    },
    carrying: {
      headline: either(`On its way to ${recipient}`, 'On its way to you'),
      lead: either(`${courier} has it`, away),
      more: either(due, `Coming to ${place}`),
    },
    waiting: {
      headline: either(`Waiting for ${recipient}`, 'Your courier is waiting'),
      lead: either(`${courier} is at the drop-off`, `${courier} is at ${place}`),
      more: `If nobody comes, ${afterWait}.`,
    },
    returning: {
      headline: either('Coming back to you', `Going back to ${sender}`),
      lead: either(`${courier} could not find ${recipient}`, `${courier} could not find you`),
      more: either(`Coming to ${place}`, 'If you are there now, say so below. They may still be near.'),
    },
    handed_over: {
      headline: 'Delivered',
      lead: facts.latest,
      more: either('There is nothing more to do.', `At ${place}`),
    },
    left: {
      headline: either('Left at the drop-off', 'Left for you'),
      lead: either(`Nobody came, so ${courier} left it`, `${courier} left it at ${place}`),
      more: `${orderer} has a photo of where it is.`,
    },
    returned: {
      headline: either('Brought back', 'Returned'),
      lead: facts.latest,
      more: `Nobody came to the drop-off. ${askOrderer}`,
    },
    cancelled: { headline: 'Cancelled', lead: 'No courier is coming', more: askOrderer },
    expired: { headline: 'No courier was found', lead: 'Nobody took the job in time', more: askOrderer },
    closed: {
      headline: 'Not delivered',
      lead: 'Quadhop closed the order after pickup',
      more: `${orderer} can ask Quadhop where the item is.`,
    },
  };
  return news[stage];
}
