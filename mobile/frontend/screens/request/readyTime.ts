import { HOUR, toMillis, type Instant } from '@quadhop/contract';
import { addDays } from 'date-fns/addDays';

/** The picker gives only a time of day. It means the nearest such time, so 12:15 AM chosen at 11:50 PM is tomorrow. */
export function nearestTimeOfDay(picked: Date, now: Instant): Date {
  const today = new Date(now);
  today.setHours(picked.getHours(), picked.getMinutes(), 0, 0);
  const ahead = today.getTime() - toMillis(now);
  return Math.abs(ahead) > 12 * HOUR ? addDays(today, -Math.sign(ahead)) : today;
}
