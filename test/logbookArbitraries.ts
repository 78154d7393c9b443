import fc from 'fast-check';

import { buildFlight } from './builders';
import { buildBroughtForward, buildExpense } from './pilotRecords';
import { EXPENSE_CATEGORIES, RECURRENCES } from '../src/utils/costs/expenses';
import { COST_LINES } from '../src/utils/costs/flightCost';
import { compareNewestFirst } from '../src/utils/logbook/flights';
import { AIRCRAFT_CLASSES, CAPACITIES } from '../src/utils/logbook/records';
import { addDays } from '../src/utils/time/plainDates';

/** No generated date is later than this. */
export const LAST_DATE = '2028-03-31';
export const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };

const dateArbitrary = fc.nat(1100).map((dayCount) => addDays(LAST_DATE, -dayCount));
const amountArbitrary = fc.nat(999_999_999).map((pence) => (pence / 100).toFixed(2));
const classArbitrary = fc.constantFrom(null, ...AIRCRAFT_CLASSES);

const flightArbitrary = fc
  .record({
    date: dateArbitrary,
    registration: fc.constantFrom('G-ABCD', 'G-TEST', ''),
    aircraftType: fc.constantFrom('PA-28', 'PA28', 'C42', ''),
    aircraftClass: classArbitrary,
    capacity: fc.constantFrom(...CAPACITIES),
    blockMinutes: fc.integer({ min: 1, max: 1440 }),
    ...Object.fromEntries(
      COST_LINES.map((name) => [name, fc.option(amountArbitrary, { freq: 2 })]),
    ),
  })
  .map(buildFlight);

/** Newest first. */
export const flightsArbitrary = fc
  .array(flightArbitrary, { maxLength: 40, size: 'max' })
  .map((flights) => flights.sort(compareNewestFirst));

export const expensesArbitrary = fc.array(
  fc
    .record({
      date: dateArbitrary,
      endDate: fc.option(dateArbitrary),
      amountGbp: amountArbitrary,
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      recurrence: fc.constantFrom(...RECURRENCES),
      amountChanges: fc.array(fc.record({ fromDate: dateArbitrary, amountGbp: amountArbitrary }), {
        maxLength: 1,
      }),
    })
    .map(buildExpense),
  { maxLength: 5 },
);

export const broughtForwardArbitrary = fc
  .record({
    asAtDate: dateArbitrary,
    aircraftClass: classArbitrary,
    p1Minutes: fc.integer({ min: 60_000, max: 600_000 }),
    p2Minutes: fc.nat(60_000),
    dualMinutes: fc.nat(60_000),
  })
  .map(buildBroughtForward);
