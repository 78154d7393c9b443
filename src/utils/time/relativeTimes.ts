import { formatClockTime } from './clockTimes';
import { formatDate, type Instant } from './plainDates';
import { getUkDate } from './ukTime';

/** `09:12` in UK time, with the date when `updatedAt` is not on the day of `now`. */
export function formatUpdateTime(updatedAt: Instant, now: Instant): string {
  const time = formatClockTime(updatedAt, 'uk');
  const date = getUkDate(updatedAt);
  return date === getUkDate(now) ? time : `${formatDate(date, 'dayMonth')} ${time}`;
}
