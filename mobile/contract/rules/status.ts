export const ORDER_TYPES = ['dining', 'restaurant', 'kiosk', 'package', 'person_to_person'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

export const ORDER_STATUSES = ['open', 'accepted', 'picked_up', 'delivered', 'cancelled', 'expired'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ACTORS = ['orderer', 'courier', 'operator', 'system'] as const;
export type Actor = (typeof ACTORS)[number];

const MOVES: Record<OrderStatus, Partial<Record<OrderStatus, Actor[]>>> = {
  open: { accepted: ['courier'], cancelled: ['orderer', 'operator'], expired: ['system'] },
  accepted: {
    picked_up: ['courier'],
    cancelled: ['orderer', 'operator'],
    open: ['courier', 'orderer', 'operator'],
  },
  picked_up: { delivered: ['courier'], cancelled: ['operator'] },
  delivered: {},
  cancelled: {},
  expired: {},
};

export const canMove = (from: OrderStatus, to: OrderStatus, actor: Actor): boolean =>
  MOVES[from][to]?.includes(actor) ?? false;

/** Such an order counts against its courier's capacity. */
export const isHeld = (status: OrderStatus): boolean => status === 'accepted' || status === 'picked_up';
export const isActive = (status: OrderStatus): boolean => status === 'open' || isHeld(status);

export const hasItemCost = (type: OrderType): boolean => type !== 'kiosk' && type !== 'person_to_person';

/** Kiosk and package descriptions hold order numbers, so only the assigned courier reads them. */
export const hasPublicDescription = (type: OrderType): boolean => type !== 'kiosk' && type !== 'package';

export const IF_ABSENT = ['leave', 'return'] as const;
export type IfAbsent = (typeof IF_ABSENT)[number];
export const defaultIfAbsent = (type: OrderType): IfAbsent =>
  type === 'person_to_person' ? 'return' : 'leave';

export const OUTCOMES = ['handed_over', 'left', 'returned'] as const;
export type Outcome = (typeof OUTCOMES)[number];
export const outcomeIfAbsent = (choice: IfAbsent): Outcome => (choice === 'leave' ? 'left' : 'returned');

const ORDER_FAULTS = ['place_closed', 'sender_absent', 'not_as_described'] as const;
export const GIVE_BACK_REASONS = [...ORDER_FAULTS, 'cannot_make_it', 'other'] as const;
export type GiveBackReason = (typeof GIVE_BACK_REASONS)[number];

/** The next courier would meet the same problem, so the orderer confirms the order first. */
export const liesWithOrder = (reason: GiveBackReason): boolean =>
  ORDER_FAULTS.some((fault) => fault === reason);
