import { type DateRange, getYearRange } from '../time/dateRanges';
import { addDays, addMonths } from '../time/plainDates';
import {
  describeMonthsRange,
  getCalendarMonthsRange,
  getTwelveMonthsRange,
  getYear,
  MONTHS_PER_YEAR,
} from '../totals/periods';

export const PERIOD_KINDS = ['month', 'year', 'twelveMonths', 'allTime'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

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

export function describePeriod(kind: PeriodKind, range: DateRange): string {
  return kind === 'year' ? getYear(range.startDate) : describeMonthsRange(range);
}
