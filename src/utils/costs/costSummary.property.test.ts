import Decimal from 'decimal.js';
import fc from 'fast-check';

import { filterCostItems, listCostItems, sumItemPence } from './costItems';
import { PERIOD_KINDS } from './costPeriods';
import { computeCostSummary } from './costSummary';
import { listCostLines } from './flightCost';
import {
  expensesArbitrary,
  flightsArbitrary,
  LAST_DATE,
  PROPERTY_OPTIONS,
} from '../../../test/logbookArbitraries';
import { sumBy } from '../collections';

const periodArbitrary = fc.record({
  kind: fc.constantFrom(...PERIOD_KINDS),
  offset: fc.oneof(fc.nat(2), fc.nat(30)),
});

function checkSummaries(checkSummary) {
  fc.assert(
    fc.property(
      flightsArbitrary,
      expensesArbitrary,
      periodArbitrary,
      (flights, expenses, period) => {
        const items = listCostItems(flights, expenses, LAST_DATE);
        checkSummary(computeCostSummary(items, period, LAST_DATE), items);
      },
    ),
    PROPERTY_OPTIONS,
  );
}

test('the bars of the period add up to the total', () => {
  checkSummaries(({ buckets, range, totalPence }) => {
    const periodBuckets = buckets.filter(
      (bucket) =>
        bucket.range.endDate >= range.startDate && bucket.range.startDate <= range.endDate,
    );

    expect(sumBy(periodBuckets, (bucket) => bucket.directPence + bucket.fixedPence)).toBe(
      totalPence,
    );
  });
});

test('categories add up to the total', () => {
  checkSummaries(({ categories, totalPence }) => {
    expect(sumBy(categories, (line) => line.amountPence)).toBe(totalPence);
  });
});

test('the items behind each category add up to it', () => {
  checkSummaries(({ categories, range }, items) => {
    for (const { category, amountPence } of categories) {
      expect(sumBy(filterCostItems(items, { range, category }), sumItemPence)).toBe(amountPence);
    }
  });
});

test('the items behind each aircraft add up to it', () => {
  checkSummaries(({ aircraft, range }, items) => {
    for (const { registration, totalPence } of aircraft) {
      expect(sumBy(filterCostItems(items, { range, registration }), sumItemPence)).toBe(totalPence);
    }
  });
});

test('the total in pence equals the decimal sum of the flights', () => {
  fc.assert(
    fc.property(flightsArbitrary, (flights) => {
      const { totalPence } = computeCostSummary(
        listCostItems(flights, [], LAST_DATE),
        { kind: 'allTime', offset: 0 },
        LAST_DATE,
      );

      const amounts = flights.flatMap(listCostLines).map((line) => line.amountGbp);
      expect(totalPence).toBe(
        Decimal.sum(0, ...amounts)
          .times(100)
          .toNumber(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
