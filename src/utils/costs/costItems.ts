/** Flights and expenses in the one shape that the cost summary adds up. */

import { listPayments } from './expenses';
import { type CostLineName, listCostLines } from './flightCost';
import { convertToPence } from './pence';
import { sumBy } from '../collections';
import { countsAsFlightTime } from '../logbook/flights';
import type { Expense, Flight } from '../logbook/records';
import { applyCharges, listUnlinkedCharges } from '../syndicates/charges';
import type { Charge } from '../syndicates/types';
import type { DateRange } from '../time/dateRanges';
import { filterByRange } from '../totals/periods';

export type CostCategory =
  Expense['category'] | 'aircraft' | 'instruction' | 'landingFees' | 'passengers';

const FLIGHT_LINE_CATEGORIES: Record<CostLineName, CostCategory> = {
  aircraftCostGbp: 'aircraft',
  instructionCostGbp: 'instruction',
  landingFeesGbp: 'landingFees',
  fuelCostGbp: 'fuel',
  otherCostGbp: 'other',
  passengerContributionGbp: 'passengers',
};

export interface CostLine {
  category: CostCategory;
  /** Negative for money received. */
  amountPence: number;
}

export type CostSource =
  | { kind: 'flight'; record: Flight }
  | { kind: 'expense'; record: Expense }
  | { kind: 'charge'; record: Charge };

export interface CostItem {
  source: CostSource;
  date: string;
  /** Null for a cost that belongs to no aircraft. */
  registration: string | null;
  flightMinutes: number;
  /** A direct cost grows with flying. The others are fixed costs. */
  isDirect: boolean;
  /** Empty for a flight with no cost recorded. */
  lines: CostLine[];
}

export interface CostFilter {
  range: DateRange;
  category?: CostCategory;
  registration?: string;
}

function createFlightItem(flight: Flight): CostItem {
  return {
    source: { kind: 'flight', record: flight },
    date: flight.date,
    registration: flight.registration,
    flightMinutes: countsAsFlightTime(flight) ? flight.blockMinutes : 0,
    isDirect: true,
    lines: listCostLines(flight).map(({ name, amountGbp }) => ({
      category: FLIGHT_LINE_CATEGORIES[name],
      amountPence: convertToPence(amountGbp),
    })),
  };
}

function listExpenseItems(expense: Expense, today: string): CostItem[] {
  return listPayments(expense, today).map(({ date, amountGbp }) => ({
    source: { kind: 'expense', record: expense },
    date,
    registration: null,
    flightMinutes: 0,
    isDirect: expense.category === 'fuel',
    lines: [{ category: expense.category, amountPence: convertToPence(amountGbp) }],
  }));
}

/** A syndicate flight without a logbook entry. Its meter hours are not flight time. */
function createChargeItem(charge: Charge): CostItem {
  const lines: CostLine[] = [
    { category: 'aircraft', amountPence: convertToPence(charge.costGbp) },
    { category: 'fuel', amountPence: convertToPence(charge.fuelPaidGbp) },
  ];
  return {
    source: { kind: 'charge', record: charge },
    date: charge.date,
    registration: charge.registration,
    flightMinutes: 0,
    isDirect: true,
    lines: lines.filter((line) => line.amountPence !== 0),
  };
}

/** Each of `charges` counts once: in the flights that refer to it, or else as its own item. */
export function listCostItems(
  flights: Flight[],
  expenses: Expense[],
  today: string,
  charges: Charge[] = [],
): CostItem[] {
  return [
    ...applyCharges(flights, charges).map(createFlightItem),
    ...listUnlinkedCharges(charges, flights).map(createChargeItem),
    ...expenses.flatMap((expense) => listExpenseItems(expense, today)),
  ];
}

export function hasCost(item: CostItem): boolean {
  return item.lines.length > 0;
}

export function sumItemPence(item: CostItem): number {
  return sumBy(item.lines, (line) => line.amountPence);
}

/** The items with a cost that match. With a `category`, each keeps only its lines of it. */
export function filterCostItems(
  items: CostItem[],
  { range, category, registration }: CostFilter,
): CostItem[] {
  return filterByRange(items, range)
    .filter((item) => registration === undefined || item.registration === registration)
    .map((item) => ({
      ...item,
      lines: item.lines.filter((line) => !category || line.category === category),
    }))
    .filter(hasCost);
}
