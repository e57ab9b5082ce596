import { HOUR, toMillis, type Instant } from '@quadhop/contract';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

/** The picker gives only a time of day. It means the nearest such time, so 12:15 AM chosen at 11:50 PM is tomorrow. */
export function nearestTimeOfDay(picked: Date, now: Instant): Date {
  const today = set(now, {
    hours: picked.getHours(),
    minutes: picked.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
  const ahead = today.getTime() - toMillis(now);
  return Math.abs(ahead) > 12 * HOUR ? addDays(today, -Math.sign(ahead)) : today;
}
