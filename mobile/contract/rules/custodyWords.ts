import type { Custody, CustodyStage, CustodyStep } from './custody';
import { type OrdererPart, type Party } from './handoff';
import type { Instant } from './time';

/**
 * The app's locale takes these in and the link's page fills them itself, so that all three people
 * read the same account. A sender or recipient may be "you", so neither governs a present-tense verb.
 */
export const CUSTODY_WORDS = {
  finding: 'Finding a courier',
  paused: 'On hold until it is posted again',
  accepted: '{{courier}} accepted',
  released: 'The job was opened to other couriers',
  sender_absent: 'A courier could not find {{sender}}',
  not_as_described: 'A courier said it was not as described',
  to_pick_up: '{{courier}} collects it from {{sender}}',
  picked_up: '{{sender}} handed it to {{courier}}',
  nobody_there: '{{courier}} found nobody at the drop-off',
  to_hand_over: '{{courier}} hands it to {{recipient}}',
  wait_then_leave: '{{courier}} waits for {{recipient}}, then leaves it there',
  wait_then_return: '{{courier}} waits for {{recipient}}, then brings it back',
  to_return: '{{courier}} brings it back to {{sender}}',
  handed_over: '{{courier}} handed it to {{recipient}}',
  left: '{{courier}} left it at the drop-off',
  returned: '{{courier}} brought it back to {{sender}}',
  cancelled: 'Cancelled before pickup',
  expired: 'No courier took it in time',
  closed: 'Quadhop closed the order',

  withSender: 'With {{sender}}',
  withCourier: 'With {{courier}}',
  withRecipient: 'With {{recipient}}',
  atDropoff: 'At the drop-off',
  lastWithCourier: 'Last with {{courier}}',

  you: 'you',
  anyCourier: 'the courier',
  someoneElse: 'someone else',
  ahead: 'About {{time}}',
  current: 'Until {{time}}',
  byCode: '{{time}} · confirmed by code',
  withoutCode: '{{time}} · not confirmed by code',
} as const;

type Phrase = keyof typeof CUSTODY_WORDS;

const HOLDERS: Record<CustodyStage, Phrase> = {
  finding: 'withSender',
  paused: 'withSender',
  collecting: 'withSender',
  carrying: 'withCourier',
  waiting: 'withCourier',
  returning: 'withCourier',
  handed_over: 'withRecipient',
  left: 'atDropoff',
  returned: 'withSender',
  cancelled: 'withSender',
  expired: 'withSender',
  closed: 'lastWithCourier',
};

const BLANKS = { courier: '', sender: '', recipient: '', time: '' };

interface Voice {
  names: Record<Party, string> & { courier?: string };
  /** The end who is reading, if either is. */
  reader: OrdererPart | null;
  fill(phrase: Phrase, values: typeof BLANKS): string;
  clock(instant: Instant): string;
}

export interface CustodyLine extends CustodyStep {
  title: string;
  detail: string | null;
}

export function wordCustody(
  { stage, steps }: Custody,
  { names, reader, fill, clock }: Voice,
): { holder: string; lines: CustodyLine[] } {
  const say = (phrase: Phrase, values?: Partial<typeof BLANKS>) => fill(phrase, { ...BLANKS, ...values });

  function sentence(phrase: Phrase, step?: CustodyStep) {
    const person = (party: Party) => {
      if (step?.party === party && step.noCodeReason === 'someone_else') return say('someoneElse');
      return party === reader ? say('you') : names[party];
    };
    const courier = names.courier ?? say('anyCourier');
    const words = say(phrase, { courier, sender: person('sender'), recipient: person('recipient') });
    return words.charAt(0).toUpperCase() + words.slice(1);
  }

  function detail({ state, at, byCode }: CustodyStep) {
    if (at === null) return null;
    const time = clock(at);
    if (state === 'ahead' || state === 'current') return say(state, { time });
    return byCode === undefined ? time : say(byCode ? 'byCode' : 'withoutCode', { time });
  }

  return {
    holder: sentence(HOLDERS[stage], steps.at(-1)),
    lines: steps.map((step) => ({ ...step, title: sentence(step.kind, step), detail: detail(step) })),
  };
}
