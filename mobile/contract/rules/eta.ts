import { MINUTE, WINDOWS } from './limits';
import { isHeld, type OrderStatus } from './status';
import { after, formatSpan, hasPassed, toMillis, type Instant } from './time';

const WALKING_METERS_PER_MINUTE = 80;
/** Couriers are not tracked, so their walk to the pickup is assumed. */
const WALK_TO_PICKUP = 6 * MINUTE;

export const walkingMinutes = (meters: number): number => meters / WALKING_METERS_PER_MINUTE;

interface Trip {
  status: OrderStatus;
  distanceMeters: number;
  readyAt: Instant | null;
  acceptedAt: Instant | null;
  pickedUpAt: Instant | null;
}

/** Null unless a courier holds the order. What is still to come is at least a minute away. */
export function estimateTimes(trip: Trip, now: Instant): { pickupAt: Date; dropoffAt: Date } | null {
  if (!isHeld(trip.status) || trip.acceptedAt === null) return null;
  const soonest = toMillis(now) + MINUTE;
  const pickup = toMillis(
    trip.pickedUpAt ??
      Math.max(soonest, toMillis(trip.acceptedAt) + WALK_TO_PICKUP, toMillis(trip.readyAt ?? 0)),
  );
  const dropoff = Math.max(soonest, pickup + walkingMinutes(trip.distanceMeters) * MINUTE);
  return { pickupAt: new Date(pickup), dropoffAt: new Date(dropoff) };
}

export const isTooFarAhead = (readyAt: Instant, now: Instant): boolean =>
  toMillis(readyAt) - toMillis(now) > WINDOWS.readyAhead;

export const READY_TOO_FAR = `Choose a ready time within the next ${formatSpan(WINDOWS.readyAhead)}`;

/** When the courier need wait no longer at the drop-off. Null unless they found nobody there. */
export const waitEnd = ({ waitingSince }: { waitingSince: Instant | null }): Date | null =>
  waitingSince === null ? null : after(waitingSince, WINDOWS.nobodyThere);

export function hasWaited(order: { waitingSince: Instant | null }, now: Instant): boolean {
  const end = waitEnd(order);
  return end !== null && hasPassed(end, now);
}
