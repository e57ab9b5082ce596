import { LIMITS, MINUTE } from './limits';
import { isActive, type IfAbsent, type OrderStatus } from './status';
import { after, type Instant } from './time';

export const PARTIES = ['sender', 'recipient'] as const;
export type Party = (typeof PARTIES)[number];

/** Which end the orderer is. */
export const ORDERER_PARTS = [...PARTIES, 'neither'] as const;
export type OrdererPart = (typeof ORDERER_PARTS)[number];

export const ITEM_SIZES = ['pocket', 'backpack', 'two_hands'] as const;
export type ItemSize = (typeof ITEM_SIZES)[number];

export const NO_CODE_REASONS = ['no_link', 'no_phone', 'code_refused', 'someone_else'] as const;

export const HANDOFF_CODE = new RegExp(`^\\d{${LIMITS.handoffCodeDigits}}$`);

/** Capitals fit the smallest QR code, which is the easiest to scan off a dim or cracked screen. */
const QR_PREFIX = 'QUADHOP CODE ';

export const codeToQr = (code: string): string => QR_PREFIX + code;

/** Null for any QR code that is not one of ours. */
export function codeFromQr(text: string): string | null {
  const code = text.slice(QR_PREFIX.length);
  return text.startsWith(QR_PREFIX) && HANDOFF_CODE.test(code) ? code : null;
}

/** What a person can tell the courier: how many minutes until they are there. */
export const PRESENCE_MINUTES = [0, 5, 15] as const;

export const END_OF = { sender: 'pickup', recipient: 'dropoff' } as const;

export const otherParty = (party: Party): Party => (party === 'sender' ? 'recipient' : 'sender');

interface Progress {
  status: OrderStatus;
  ifAbsent: IfAbsent;
  waitingSince: Instant | null;
}

/** Nobody was at the drop-off, and the orderer wants the item brought back. */
export const mayComeBack = (order: Progress): boolean =>
  order.status === 'picked_up' && order.waitingSince !== null && order.ifAbsent === 'return';

/** Whether this person may yet meet the courier. */
export const isExpected = (order: Progress, party: Party): boolean =>
  isActive(order.status) && (party === 'recipient' || order.status !== 'picked_up' || mayComeBack(order));

/** When they said that they would be there. */
export const presenceTime = (presence: { at: Instant; inMinutes: number }): Date =>
  after(presence.at, presence.inMinutes * MINUTE);
