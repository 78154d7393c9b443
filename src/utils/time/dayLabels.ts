import { formatClockTime } from './clockTimes';
import { addDays, formatDate, type Instant } from './plainDates';
import { getUkDate } from './ukTime';
import { joinDetails } from '../format/text';
import { t } from '../i18n';

/** The UK date on which `instant` falls. */
export function formatUkDate(instant: Instant, style?: Parameters<typeof formatDate>[1]): string {
  return formatDate(getUkDate(instant), style);
}

/** `Today`, `Tomorrow` or `Sat 9 Jan`. */
export function formatRelativeDay(date: string, today: string): string {
  if (date === today) return t('common.today');
  return date === addDays(today, 1) ? t('common.tomorrow') : formatDate(date, 'weekdayDayMonth');
}

/** `Sat 9 Jan`, or `Tomorrow · Sat 9 Jan` for today and tomorrow. */
export function describeDay(date: string, today: string): string {
  return joinDetails(
    date === today && t('common.today'),
    date === addDays(today, 1) && t('common.tomorrow'),
    formatDate(date, 'weekdayDayMonth'),
  );
}

/** `Sat 9 Jan · 10:35`, in UK time. */
export function describeUkTime(instant: Instant): string {
  return joinDetails(formatUkDate(instant, 'weekdayDayMonth'), formatClockTime(instant, 'uk'));
}
