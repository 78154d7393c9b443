import { addDays, addMonths, countDaysBetween } from './plainDates';
import { getUkDate } from './ukTime';

/** A range of plain dates, both ends included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** `endDate` is one of the `dayCount` days. */
export function getLastDaysRange(endDate: string, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function getLastMonthsRange(endDate: string, monthCount: number): DateRange {
  return { startDate: addMonths(addDays(endDate, 1), -monthCount), endDate };
}

export function getYearRange(year: string): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** The UK dates that a period covers. One that ends at midnight does not cover the next day. */
export function getUkDateRange({
  startsAt,
  endsAt,
}: {
  startsAt: string;
  endsAt: string;
}): DateRange {
  return { startDate: getUkDate(startsAt), endDate: getUkDate(Date.parse(endsAt) - 1) };
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
