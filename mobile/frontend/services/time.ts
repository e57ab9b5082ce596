import { DAY, HOUR, MINUTE, toMillis, type Instant } from '@quadhop/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '@/locales';

/** "12:14 PM" */
export const formatTime = (instant: Instant): string => format(instant, 'p');

/** "Today", "Yesterday", "Mon, Nov 2" or "Nov 2, 2025" */
export function formatDay(instant: Instant, now: Instant = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo === 0) return i18n.t('time.today');
  if (daysAgo === 1) return i18n.t('time.yesterday');
  if (daysAgo === -1) return i18n.t('time.tomorrow');
  return format(instant, isSameYear(instant, now) ? 'EEE, MMM d' : 'PP');
}

/** "Today, 12:14 PM" */
export const formatDayAndTime = (instant: Instant, now: Instant = Date.now()): string =>
  i18n.t('time.dayAndTime', { day: formatDay(instant, now), time: formatTime(instant) });

/** "Just now", "5 min ago", "3 h ago", and then the day. */
export function formatAgo(instant: Instant, now: Instant): string {
  const span = toMillis(now) - toMillis(instant);
  if (span < MINUTE) return i18n.t('time.justNow');
  if (span < HOUR) return i18n.t('time.minutesAgo', { count: Math.floor(span / MINUTE) });
  if (span < DAY) return i18n.t('time.hoursAgo', { count: Math.floor(span / HOUR) });
  return formatDay(instant, now);
}

/** "4:05", stopping at "0:00". */
export function formatCountdown(deadline: Instant, now: Instant): string {
  const seconds = Math.max(0, Math.ceil((toMillis(deadline) - toMillis(now)) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
