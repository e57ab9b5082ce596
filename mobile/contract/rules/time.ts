import { DAY, HOUR, MINUTE } from './limits';

/** A moment as the server (Date), the wire (ISO text) or a clock (milliseconds) holds it. */
export type Instant = Date | string | number;

export const toMillis = (instant: Instant): number => new Date(instant).getTime();

export const after = (start: Instant, span: number): Date => new Date(toMillis(start) + span);

/** A deadline has passed at its own instant. */
export const hasPassed = (deadline: Instant, now: Instant): boolean => toMillis(now) >= toMillis(deadline);

export const minutesUntil = (deadline: Instant, now: Instant): number =>
  Math.max(0, Math.ceil((toMillis(deadline) - toMillis(now)) / MINUTE));

/** One of `WINDOWS` in a sentence: "45 minutes", "an hour", "24 hours", "30 days". */
export function formatSpan(span: number): string {
  if (span === HOUR) return 'an hour';
  if (span > DAY && span % DAY === 0) return `${span / DAY} days`;
  return span % HOUR === 0 ? `${span / HOUR} hours` : `${span / MINUTE} minutes`;
}
