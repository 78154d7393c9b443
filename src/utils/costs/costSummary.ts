import {
  type CostCategory,
  type CostItem,
  type CostLine,
  hasCost,
  sumItemPence,
} from './costItems';
import { type CostPeriod, getPeriodRange, getPreviousRange } from './costPeriods';
import { computeHourlyPence } from './pence';
import { groupBy, sumBy } from '../collections';
import type { Flight } from '../logbook/records';
import type { DateRange } from '../time/dateRanges';
import {
  type Bucket,
  countCalendarMonths,
  filterByRange,
  getTwelveMonthsRange,
  MONTHS_PER_YEAR,
  splitByMonth,
  splitByYear,
} from '../totals/periods';

interface CostTotals {
  totalPence: number;
  directPence: number;
  fixedPence: number;
  flightMinutes: number;
  /** Both hourly costs cover the flights that have a cost and flight time. Null without any. */
  directHourlyPence: number | null;
  allInHourlyPence: number | null;
}

type CostBucket = Bucket<CostItem> & CostTotals;
type AircraftCosts = CostTotals & { registration: string };

export interface CostSummary extends CostTotals {
  period: CostPeriod;
  range: DateRange;
  /** The average over the months from the first recorded cost to today. */
  monthlyPence: number;
  hasEarlierItems: boolean;
  /** Null if nothing was recorded in the period before. */
  previousTotalPence: number | null;
  buckets: CostBucket[];
  /** Largest first, like `aircraft`. */
  categories: CostLine[];
  aircraft: AircraftCosts[];
  flightsWithoutCost: Flight[];
}

/** A landing fee alone does not cost a flight whose hourly rate still lacks its readings. */
function isCosted(item: CostItem): boolean {
  const { kind, record } = item.source;
  const lacksReadings =
    kind === 'flight' && record.hourlyRateGbp !== null && record.aircraftCostGbp === null;
  return hasCost(item) && !lacksReadings;
}

/** False for a simulator session, a passenger flight and a syndicate charge without an entry. */
function countsInHourlyCost(item: CostItem): boolean {
  return item.source.kind === 'expense' || (item.flightMinutes > 0 && isCosted(item));
}

function computeCostTotals(items: CostItem[]): CostTotals {
  let directPence = 0;
  let fixedPence = 0;
  let flightMinutes = 0;
  let costedMinutes = 0;
  let excludedPence = 0;
  for (const item of items) {
    const itemPence = sumItemPence(item);
    if (item.isDirect) directPence += itemPence;
    else fixedPence += itemPence;
    flightMinutes += item.flightMinutes;
    if (countsInHourlyCost(item)) costedMinutes += item.flightMinutes;
    else excludedPence += itemPence;
  }
  const totalPence = directPence + fixedPence;
  return {
    totalPence,
    directPence,
    fixedPence,
    flightMinutes,
    directHourlyPence: computeHourlyPence(directPence - excludedPence, costedMinutes),
    allInHourlyPence: computeHourlyPence(totalPence - excludedPence, costedMinutes),
  };
}

function sumByCategory(items: CostItem[]): CostLine[] {
  const amounts = new Map<CostCategory, number>();
  for (const item of items) {
    for (const { category, amountPence } of item.lines) {
      amounts.set(category, (amounts.get(category) ?? 0) + amountPence);
    }
  }
  return [...amounts]
    .map(([category, amountPence]) => ({ category, amountPence }))
    .filter((line) => line.amountPence !== 0)
    .sort((first, second) => second.amountPence - first.amountPence);
}

function sumByAircraft(items: CostItem[]): AircraftCosts[] {
  return [...groupBy(items.filter(hasCost), (item) => item.registration)]
    .flatMap(([registration, group]) =>
      registration === null ? [] : [{ registration, ...computeCostTotals(group) }],
    )
    .sort((first, second) => second.totalPence - first.totalPence);
}

/** A single month is charted among 12, and a range of more than 12 months by year. */
function splitForChart(
  items: CostItem[],
  period: CostPeriod,
  range: DateRange,
  today: string,
): Bucket<CostItem>[] {
  if (period.kind === 'month') {
    return splitByMonth(
      items,
      getTwelveMonthsRange(today, Math.floor(period.offset / MONTHS_PER_YEAR)),
    );
  }
  return countCalendarMonths(range) > MONTHS_PER_YEAR
    ? splitByYear(items, range)
    : splitByMonth(items, range);
}

export function listFlightsWithoutCost(items: CostItem[]): Flight[] {
  return items
    .filter((item) => item.flightMinutes > 0 && !isCosted(item))
    .flatMap(({ source }) => (source.kind === 'flight' ? [source.record] : []));
}

function findFirstDate(items: CostItem[], today: string): string {
  return items.reduce((date, item) => (item.date < date ? item.date : date), today);
}

function countRecordedMonths(range: DateRange, firstCostDate: string, today: string): number {
  const startDate = firstCostDate > range.startDate ? firstCostDate : range.startDate;
  const endDate = today < range.endDate ? today : range.endDate;
  return Math.max(1, countCalendarMonths({ startDate, endDate }));
}

export function computeCostSummary(
  allItems: CostItem[],
  period: CostPeriod,
  today: string,
): CostSummary {
  const firstDate = findFirstDate(allItems, today);
  const range = getPeriodRange(period, firstDate, today);
  const items = filterByRange(allItems, range);
  const previousItems = filterByRange(allItems, getPreviousRange(period.kind, range, today));
  const totals = computeCostTotals(items);
  const firstCostDate = findFirstDate(allItems.filter(hasCost), today);
  return {
    ...totals,
    period,
    range,
    monthlyPence: Math.round(totals.totalPence / countRecordedMonths(range, firstCostDate, today)),
    hasEarlierItems: firstDate < range.startDate,
    previousTotalPence: previousItems.some(hasCost) ? sumBy(previousItems, sumItemPence) : null,
    buckets: splitForChart(allItems, period, range, today).map((bucket) => ({
      ...bucket,
      ...computeCostTotals(bucket.items),
    })),
    categories: sumByCategory(items),
    aircraft: sumByAircraft(items),
    flightsWithoutCost: listFlightsWithoutCost(items),
  };
}
