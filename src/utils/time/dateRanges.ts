import { addDays, addMonths } from './plainDates';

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
