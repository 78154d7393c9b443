import { t } from '../i18n';
import type { DateRange } from '../time/dateRanges';
import { formatDate } from '../time/plainDates';

/** From the earliest to the latest date of `items`. Null if there are none. */
export function getCoveredRange(items: { date: string }[]): DateRange | null {
  const dates = items.map((item) => item.date).sort();
  const [startDate, endDate] = [dates[0], dates[dates.length - 1]];
  return startDate && endDate ? { startDate, endDate } : null;
}

export function describeDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate);
  return t('logbookExport.dateRange', { start: formatDate(startDate), end: formatDate(endDate) });
}
