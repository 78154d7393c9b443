/** The calendar periods that hours and costs are summed and charted over. */

import { groupBy } from '../collections';
import { t } from '../i18n';
import { type DateRange, getYearRange, isInRange } from '../time/dateRanges';
import { addDays, addMonths, formatDate, getMonthKey } from '../time/plainDates';

export const MONTHS_PER_YEAR = 12;

/** The month or year that one bar of a chart stands for. */
export interface Bucket<Item> {
  title: string;
  axisLabel: string;
  range: DateRange;
  items: Item[];
}

export function filterByRange<Item extends { date: string }>(
  items: Item[],
  range: DateRange,
): Item[] {
  return items.filter((item) => isInRange(item.date, range));
}

export function getYear(date: string): string {
  return date.slice(0, 4);
}

/** The `monthCount` whole months that end with the month of `date`. */
export function getCalendarMonthsRange(date: string, monthCount: number): DateRange {
  const nextMonthStart = addMonths(getMonthKey(date), 1);
  return {
    startDate: addMonths(nextMonthStart, -monthCount),
    endDate: addDays(nextMonthStart, -1),
  };
}

/** The 12 calendar months that end `yearOffset` years before the month of `today`. */
export function getTwelveMonthsRange(today: string, yearOffset: number): DateRange {
  return getCalendarMonthsRange(addMonths(today, -yearOffset * MONTHS_PER_YEAR), MONTHS_PER_YEAR);
}

/** Counts a partly covered month as one. */
export function countCalendarMonths({ startDate, endDate }: DateRange): number {
  const getMonthIndex = (date: string): number =>
    Number(getYear(date)) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
  return getMonthIndex(endDate) - getMonthIndex(startDate) + 1;
}

/** `Feb 2026 to Jan 2027`, or the full name of a single month. */
export function describeMonthsRange(range: DateRange): string {
  if (countCalendarMonths(range) === 1) return formatDate(range.startDate, 'monthYear');
  const [start, end] = [range.startDate, range.endDate].map(
    (date) => `${formatDate(date, 'month').slice(0, 3)} ${getYear(date)}`,
  );
  return t('totals.monthsRange', { start, end });
}

export function splitByMonth<Item extends { date: string }>(
  items: Item[],
  range: DateRange,
): Bucket<Item>[] {
  const itemsByMonth = groupBy(filterByRange(items, range), (item) => getMonthKey(item.date));
  return Array.from({ length: countCalendarMonths(range) }, (_, index) => {
    const date = addMonths(range.startDate, index);
    const title = formatDate(date, 'monthYear');
    return {
      title,
      axisLabel: title.charAt(0),
      range: getCalendarMonthsRange(date, 1),
      items: itemsByMonth.get(getMonthKey(date)) ?? [],
    };
  });
}

export function splitByYear<Item extends { date: string }>(
  items: Item[],
  range: DateRange,
): Bucket<Item>[] {
  const itemsByYear = groupBy(items, (item) => getYear(item.date));
  const firstYear = Number(getYear(range.startDate));
  return Array.from({ length: Number(getYear(range.endDate)) - firstYear + 1 }, (_, index) => {
    const year = String(firstYear + index);
    return {
      title: year,
      axisLabel: `’${year.slice(2)}`,
      range: getYearRange(year),
      items: itemsByYear.get(year) ?? [],
    };
  });
}
