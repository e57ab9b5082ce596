import {
  after,
  estimateTimes,
  formatCents,
  hasPassed,
  liesWithOrder,
  MINUTE,
  minutesUntil,
  WINDOWS,
  type EventKind,
  type EventView,
  type OrderSummary,
} from '@quadhop/contract';
import { spotLabel } from '@/components/places/spot';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { i18n } from '@/locales';
import { nameOf } from '@/screens/handoff/people';
import { formatTime } from '@/services/time';

interface Turn {
  text: string;
  tone: Tone;
  icon: IconName;
}

/** Lists have no history, and show the strip of active orders only, which can do without it. */
type Order = OrderSummary & { events?: EventView[] };

/** Past this, "About 1 min away" would be a promise that nothing supports. */
const ESTIMATE_GRACE = 10 * MINUTE;

const t = i18n.getFixedT(null, 'order');

export const courierName = (order: OrderSummary): string => order.courier?.firstName ?? t('yourCourier');

export const lastEvent = ({ events = [] }: Order, kind: EventKind) =>
  events.filter((event) => event.kind === kind).at(-1);

/** Null when the orderer is the one who gets it. */
const recipientOf = (order: Order) =>
  order.type === 'person_to_person' && order.ordererIs !== 'recipient' ? nameOf(order, 'recipient') : null;

function whileOpen(order: Order, now: number): Turn {
  if (hasPassed(order.expiresAt, now)) return { tone: 'neutral', icon: 'clock', text: t('turn.expiring') };
  if (order.pausedFor) {
    return {
      tone: 'warning',
      icon: 'pause-circle',
      text: t('turn.paused', { reason: t(`giveBack.${order.pausedFor}`) }),
    };
  }
  const release = lastEvent(order, 'released');
  const again = release?.actor === 'courier' ? 'givenBack' : 'reopened';
  return {
    tone: 'info',
    icon: 'search',
    text: t(`turn.${release ? again : 'open'}`, { count: minutesToExpiry(order, now) }),
  };
}

/** The screen's clock may be a tick behind the server's, which must not read as more time than there is. */
const minutesLeft = (deadline: Date | string, window: number, now: number) =>
  Math.min(minutesUntil(deadline, now), window / MINUTE);

export const minutesToExpiry = (order: OrderSummary, now: number): number =>
  minutesLeft(order.expiresAt, WINDOWS.openOrder, now);

function whileNobodyIsThere(order: Order, since: string, now: number): Turn {
  const about = { name: courierName(order), place: spotLabel(order.dropoff) };
  const recipient = recipientOf(order);
  const count = minutesLeft(after(since, WINDOWS.nobodyThere), WINDOWS.nobodyThere, now);
  const sentences = [
    recipient ? t('turn.waitingFor', { ...about, recipient }) : t('turn.waitingForYou', about),
    count > 0 ? t(`turn.${order.ifAbsent}In`, { count }) : t(`turn.${order.ifAbsent}Now`),
  ];
  return { tone: 'warning', icon: 'bell', text: sentences.join(' ') };
}

function whileHeld(order: Order, now: number): Turn {
  const about = { name: courierName(order), goods: t(`goods.${order.type}`), place: order.pickup.name };
  const carrying = order.status === 'picked_up';
  if (order.waitingSince) return whileNobodyIsThere(order, order.waitingSince, now);
  if (order.costAnswer === 'waiting' && order.costAskedCents !== null) {
    return {
      tone: 'warning',
      icon: 'dollar-sign',
      text: t('turn.costAsked', { ...about, amount: formatCents(order.costAskedCents) }),
    };
  }
  if (order.stalled) {
    return {
      tone: 'warning',
      icon: 'clock',
      text: t(carrying ? 'turn.stalledAfterPickup' : 'turn.stalledBeforePickup', about),
    };
  }
  if (!carrying && order.readyAt && !hasPassed(order.readyAt, now)) {
    return {
      tone: 'info',
      icon: 'clock',
      text: t('turn.readyLater', { ...about, time: formatTime(order.readyAt) }),
    };
  }
  const first = estimateTimes(order, order.createdAt);
  if (first && hasPassed(after(carrying ? first.dropoffAt : first.pickupAt, ESTIMATE_GRACE), now)) {
    return { tone: 'info', icon: 'clock', text: t(carrying ? 'turn.late' : 'turn.lateToPickup', about) };
  }
  const count = Math.round(((estimateTimes(order, now)?.dropoffAt.getTime() ?? now) - now) / MINUTE);
  return {
    tone: 'info',
    icon: 'navigation',
    text: t(carrying ? 'turn.onTheWay' : 'turn.toPickup', { ...about, count }),
  };
}

function onceDelivered(order: Order): Turn {
  const about = {
    name: courierName(order),
    time: formatTime(lastEvent(order, 'delivered')?.at ?? order.deliveredAt ?? order.createdAt),
  };
  if (order.outcome === 'left') {
    return {
      tone: 'warning',
      icon: 'map-pin',
      text: t('turn.left', { ...about, place: spotLabel(order.dropoff) }),
    };
  }
  if (order.outcome === 'returned') {
    return {
      tone: 'warning',
      icon: 'corner-up-left',
      text: t('turn.returned', { ...about, place: order.pickup.name }),
    };
  }
  const recipient = recipientOf(order);
  const handed = recipient ? t('turn.handedTo', { ...about, recipient }) : t('turn.handedToYou', about);
  const toOther = lastEvent(order, 'delivered')?.noCodeReason === 'someone_else';
  return { tone: 'success', icon: 'check-circle', text: toOther ? t('turn.handedToOther', about) : handed };
}

function onceCancelled(order: Order): Turn {
  if (lastEvent(order, 'cancelled')?.actor === 'operator')
    return { tone: 'warning', icon: 'x-circle', text: t('turn.closed') };
  const cents = order.receipt?.feeCents;
  const text = cents ? t('turn.cancelledCharged', { amount: formatCents(cents) }) : t('turn.cancelledFree');
  return { tone: 'neutral', icon: 'x-circle', text };
}

/** What is happening to an order, and whose turn it is. */
export function turnOf(order: Order, now: number): Turn {
  switch (order.status) {
    case 'open':
      return whileOpen(order, now);
    case 'accepted':
    case 'picked_up':
      return whileHeld(order, now);
    case 'delivered':
      return onceDelivered(order);
    case 'cancelled':
      return onceCancelled(order);
    case 'expired':
      return {
        tone: 'neutral',
        icon: 'clock',
        text: t(wasLeftPaused(order) ? 'turn.expiredPaused' : 'turn.expired'),
      };
  }
}

export const needsAttention = (order: OrderSummary): boolean =>
  !!order.pausedFor || !!order.waitingSince || order.stalled || order.costAnswer === 'waiting';

function wasLeftPaused({ events = [] }: Order): boolean {
  const reason = events
    .filter(({ kind }) => kind === 'released' || kind === 'confirmed')
    .at(-1)?.giveBackReason;
  return !!reason && liesWithOrder(reason);
}

const STATUS_TONES = {
  open: 'info',
  accepted: 'info',
  picked_up: 'info',
  delivered: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
} as const;

export function statusOf(order: OrderSummary): { label: string; tone: Tone } {
  if (order.status === 'open' && order.pausedFor) return { label: t('status.paused'), tone: 'warning' };
  if (order.outcome === 'returned') return { label: t('status.returned'), tone: 'warning' };
  if (order.outcome === 'left') return { label: t('status.left'), tone: 'success' };
  return { label: t(`status.${order.status}`), tone: STATUS_TONES[order.status] };
}
