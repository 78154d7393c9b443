import { describeHours } from './labels';
import type { Syndicate } from './types';
import { t } from '../i18n';
import { countDaysBetween, formatDate } from '../time/plainDates';

const WARNING_HOURS = 5;
const WARNING_DAYS = 14;

/** Null unless the next check is overdue or near, by hours or by date. */
export function getCheckWarning(
  { hoursToCheck, checkDueDate }: Pick<Syndicate, 'hoursToCheck' | 'checkDueDate'>,
  today: string,
): { isOverdue: boolean; message: string } | null {
  const hoursLeft = Number(hoursToCheck ?? Infinity);
  const daysLeft = checkDueDate ? countDaysBetween(today, checkDueDate) : Infinity;
  const values = {
    hours: hoursToCheck && describeHours(Math.abs(hoursLeft)),
    date: checkDueDate && formatDate(checkDueDate),
  };
  if (hoursLeft < 0) return { isOverdue: true, message: t('syndicates.check.hoursOver', values) };
  if (daysLeft < 0) return { isOverdue: true, message: t('syndicates.check.dateOver', values) };
  if (hoursLeft <= WARNING_HOURS)
    return { isOverdue: false, message: t('syndicates.check.hoursNear', values) };
  if (daysLeft <= WARNING_DAYS)
    return { isOverdue: false, message: t('syndicates.check.dateNear', values) };
  return null;
}
