import { formatPence, formatPenceAsWholeGbp } from './pence';
import { type DateRange, getYearRange } from '../time/dateRanges';
import { addDays, addMonths } from '../time/plainDates';
import {
  countCalendarMonths,
  describeMonthsRange,
  getCalendarMonthsRange,
  getTwelveMonthsRange,
  getYear,
  MONTHS_PER_YEAR,
} from '../totals/periods';

export const PERIOD_KINDS = ['month', 'year', 'twelveMonths', 'allTime'] as const;
type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface CostPeriod {
  kind: PeriodKind;
  /** The number of periods before the current one. */
  offset: number;
}

/** The whole of `period`, which may end after `today`. All time starts on `firstDate`. */
export function getPeriodRange(
  { kind, offset }: CostPeriod,
  firstDate: string,
  today: string,
): DateRange {
  switch (kind) {
    case 'month':
      return getCalendarMonthsRange(addMonths(today, -offset), 1);
    case 'year':
      return getYearRange(String(Number(getYear(today)) - offset));
    case 'twelveMonths':
      return getTwelveMonthsRange(today, offset);
    case 'allTime':
      return { startDate: firstDate, endDate: today };
  }
}

/** The period before `range`. For an unfinished period it stops at the same point, to compare fairly. */
export function getPreviousRange(kind: PeriodKind, range: DateRange, today: string): DateRange {
  const monthCount = kind === 'month' ? 1 : MONTHS_PER_YEAR;
  return {
    startDate: addMonths(range.startDate, -monthCount),
    endDate: range.endDate > today ? addMonths(today, -monthCount) : addDays(range.startDate, -1),
  };
}

/** The period of `kind` that contains `date`, or the current one for a future `date`. */
export function findPeriod(kind: PeriodKind, date: string, today: string): CostPeriod {
  const monthOffset = countCalendarMonths({ startDate: date, endDate: today }) - 1;
  const offsets = {
    month: monthOffset,
    year: Number(getYear(today)) - Number(getYear(date)),
    twelveMonths: Math.floor(monthOffset / MONTHS_PER_YEAR),
    allTime: 0,
  };
  return { kind, offset: Math.max(0, offsets[kind]) };
}

/** A month's amounts are shown to the penny, and those of longer periods in whole pounds. */
export function formatPeriodAmount(amountPence: number, { kind }: CostPeriod): string {
  return kind === 'month' ? formatPence(amountPence) : formatPenceAsWholeGbp(amountPence);
}

export function describePeriod(kind: PeriodKind, range: DateRange): string {
  return kind === 'year' ? getYear(range.startDate) : describeMonthsRange(range);
}
