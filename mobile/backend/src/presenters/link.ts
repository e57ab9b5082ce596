import { tz } from '@date-fns/tz';
import {
  CUSTODY_WORDS,
  custodyOf,
  END_OF,
  firstName,
  isExpected,
  isRoomNumber,
  mayComeBack,
  minutesUntil,
  presenceTime,
  wordCustody,
  type CustodyStage,
  type Instant,
  type OrderCore,
  type Party,
  type Spot,
} from '@quadhop/contract';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { Link } from '../services/handoffs/links';
import type { DetailRow } from '../services/orders/views';
import { linkNews } from './linkWords';
import { presentCore } from './order';

/** Endings with no progress to draw and no courier to meet. */
const CALLED_OFF: CustodyStage[] = ['cancelled', 'expired', 'closed'];

const LAST_STEP = { handed_over: 'Delivered', left: 'Left', returned: 'Returned' };

function presentSteps({ status, outcome }: OrderCore) {
  const steps = [
    { status: 'open', label: 'Posted', icon: 'send' },
    { status: 'accepted', label: 'Accepted', icon: 'user' },
    { status: 'picked_up', label: 'Picked up', icon: 'bag' },
    { status: 'delivered', label: LAST_STEP[outcome ?? 'handed_over'], icon: 'flag' },
  ];
  const current = outcome ? steps.length : steps.findIndex((step) => step.status === status);
  return steps.map(({ label, icon }, index) =>
    index < current
      ? { label, icon: 'check', state: 'done' }
      : { label, icon, state: index === current ? 'current' : 'ahead' },
  );
}

const placeName = ({ name, detail }: Spot) =>
  detail ? `${name}, ${isRoomNumber(detail) ? 'room ' : ''}${detail}` : name;

function codeTitle(order: OrderCore, party: Party) {
  if (party === 'recipient') return 'Show this when you have the item';
  return mayComeBack(order) ? 'Show this new code when you have it back' : 'Show this when you hand it over';
}

/** All that a link shows. It has no price and no phone, and of the other end only a first name. */
export function presentLink(link: Link, row: DetailRow) {
  const now = Date.now();
  const zone = { in: tz(link.timeZone) };
  const clock = (at: Instant) => format(at, isSameDay(at, now, zone) ? 'p' : 'EEE p', zone);

  const { party: reader } = link;
  const order = presentCore(row);
  const expected = isExpected(order, reader);
  const own = expected ? row.handoffs.find((handoff) => handoff.party === reader) : undefined;
  const names = {
    orderer: firstName(link.ordererName),
    sender: firstName(order.senderName ?? ''),
    recipient: firstName(order.recipientName ?? ''),
    courier: firstName(row.other?.name ?? '') || undefined,
  };

  const custody = custodyOf(row, now);
  const timeline = wordCustody(custody, {
    names,
    reader,
    clock,
    fill: (phrase, values) =>
      CUSTODY_WORDS[phrase].replace(/{{(\w+)}}/g, (_, name: keyof typeof values) => values[name]),
  });
  const calledOff = CALLED_OFF.includes(custody.stage);
  const ahead = custody.steps.filter((step) => step.state === 'ahead');
  const arrivesAt = ahead.at(reader === 'sender' ? 0 : -1)?.at;

  return {
    ...linkNews(custody.stage, {
      ...names,
      courier: names.courier ?? 'The courier',
      reader,
      place: placeName(order[END_OF[reader]]),
      latest: timeline.lines.at(-1)?.title ?? '',
      ifAbsent: order.ifAbsent,
      arrival: arrivesAt ? { time: clock(arrivesAt), minutes: minutesUntil(arrivesAt, now) } : null,
    }),
    orderer: names.orderer,
    item: order.description,
    calledOff,
    steps: calledOff ? [] : presentSteps(order),
    courier: names.courier && !calledOff ? { name: names.courier, hasPhoto: !!link.courierPhotoId } : null,
    code: own?.code ? { title: codeTitle(order, reader), digits: own.code } : null,
    expected,
    told: own?.presence && { here: own.presence.inMinutes === 0, time: clock(presenceTime(own.presence)) },
    note: own?.presence?.note ?? '',
    ...timeline,
    updated: clock(now),
  };
}
