import { listCostItems } from './costItems';
import { computeCostSummary } from './costSummary';
import { buildFlight } from '../../../test/builders';
import { buildExpense } from '../../../test/pilotRecords';
import { buildCharge } from '../../../test/syndicates';

const TODAY = '2027-01-08';
const PAID_FLIGHT = buildFlight({ aircraftCostGbp: '150.00' });

function summariseCosts({
  flights = [],
  expenses = [],
  charges = [],
  kind = 'twelveMonths',
  offset = 0,
}) {
  return computeCostSummary(
    listCostItems(flights, expenses, TODAY, charges),
    { kind, offset },
    TODAY,
  );
}

test.each([
  ['month', 0, '2027-01-01', '2027-01-31'],
  ['month', 11, '2026-02-01', '2026-02-28'],
  ['year', 1, '2026-01-01', '2026-12-31'],
  ['twelveMonths', 0, '2026-02-01', '2027-01-31'],
  ['twelveMonths', 1, '2025-02-01', '2026-01-31'],
  ['allTime', 0, '2026-08-10', '2027-01-08'],
])('the period %s at offset %d runs from %s to %s', (kind, offset, startDate, endDate) => {
  expect(summariseCosts({ flights: [PAID_FLIGHT], kind, offset }).range).toEqual({
    startDate,
    endDate,
  });
});

test('fixed costs raise only the all-in cost per hour', () => {
  expect(summariseCosts({ flights: [PAID_FLIGHT], expenses: [buildExpense()] })).toMatchObject({
    directHourlyPence: 15_000,
    allInHourlyPence: 24_500,
  });
});

test('fuel by the can is a direct cost', () => {
  expect(summariseCosts({ expenses: [buildExpense({ category: 'fuel' })] })).toMatchObject({
    directPence: 9500,
    fixedPence: 0,
  });
});

test('a flight with no cost lowers no cost per hour', () => {
  expect(
    summariseCosts({ flights: [PAID_FLIGHT, buildFlight()], expenses: [buildExpense()] }),
  ).toMatchObject({
    directHourlyPence: 15_000,
    allInHourlyPence: 24_500,
    aircraft: [{ directHourlyPence: 15_000 }],
  });
});

test('a flight with a landing fee but no tacho readings lowers no cost per hour', () => {
  const flight = buildFlight({
    rateBasis: 'tacho',
    hourlyRateGbp: '150.00',
    landingFeesGbp: '15.00',
  });

  expect(summariseCosts({ flights: [PAID_FLIGHT, flight] }).directHourlyPence).toBe(15_000);
});

test('flights with no cost are listed, except those as a passenger', () => {
  const flight = buildFlight();

  expect(
    summariseCosts({ flights: [PAID_FLIGHT, flight, buildFlight({ capacity: 'passenger' })] })
      .flightsWithoutCost,
  ).toEqual([flight]);
});

test('a flight that cost £0 lowers the cost per hour', () => {
  expect(
    summariseCosts({ flights: [PAID_FLIGHT, buildFlight({ aircraftCostGbp: '0.00' })] })
      .directHourlyPence,
  ).toBe(7500);
});

test.each([{ capacity: 'passenger' }, { aircraftClass: 'simulator' }])(
  'the cost of an entry with %j raises no cost per hour',
  (values) => {
    const flights = [PAID_FLIGHT, buildFlight({ aircraftCostGbp: '80.00', ...values })];

    expect(summariseCosts({ flights })).toMatchObject({
      directHourlyPence: 15_000,
      allInHourlyPence: 15_000,
    });
  },
);

test('a syndicate charge without a logbook entry raises no cost per hour', () => {
  const charge = buildCharge({
    date: '2026-08-11',
    registration: 'G-TEST',
    costGbp: '140.00',
    fuelPaidGbp: '40.00',
  });

  expect(summariseCosts({ flights: [PAID_FLIGHT], charges: [charge] }).aircraft).toMatchObject([
    { totalPence: 33_000, directHourlyPence: 15_000 },
  ]);
});

test('a year of flights and repeating expenses gives exact figures', () => {
  const flights = [
    buildFlight({ blockMinutes: 77, aircraftCostGbp: '192.50', landingFeesGbp: '17.35' }),
    buildFlight({ blockMinutes: 50, aircraftCostGbp: '125.00', passengerContributionGbp: '62.49' }),
  ];
  const expenses = [
    // £95 on 31 October and 30 November, then £99.99 on 31 December.
    buildExpense({
      date: '2026-10-31',
      recurrence: 'monthly',
      amountChanges: [{ fromDate: '2026-12-01', amountGbp: '99.99' }],
    }),
    buildExpense({ date: '2024-02-29', recurrence: 'yearly', amountGbp: '610.00' }),
    buildExpense({ date: '2026-05-01', category: 'fuel', amountGbp: '41.07' }),
  ];

  expect(summariseCosts({ flights, expenses, kind: 'year', offset: 1 })).toMatchObject({
    directPence: 31_343,
    fixedPence: 89_999,
    totalPence: 121_342,
    directHourlyPence: 14_808,
    allInHourlyPence: 57_327,
    monthlyPence: 10_112,
    previousTotalPence: 61_000,
  });
});

test('the cost per hour is unknown without flights', () => {
  expect(summariseCosts({ expenses: [buildExpense()] }).allInHourlyPence).toBeNull();
});

test('passengers’ contributions are subtracted', () => {
  expect(
    summariseCosts({ flights: [{ ...PAID_FLIGHT, passengerContributionGbp: '49.99' }] }).totalPence,
  ).toBe(10_001);
});

test('the monthly average starts at the first recorded cost', () => {
  expect(
    summariseCosts({ flights: [PAID_FLIGHT, buildFlight({ date: '2020-01-01' })] }).monthlyPence,
  ).toBe(2500);
});

test('an unfinished year is compared with the same part of the year before', () => {
  const expenses = [buildExpense({ date: '2026-01-08' }), buildExpense({ date: '2026-01-09' })];

  expect(summariseCosts({ expenses, kind: 'year' }).previousTotalPence).toBe(9500);
});

test('a finished month is compared with the whole of a longer month before', () => {
  expect(
    summariseCosts({ expenses: [buildExpense({ date: '2026-10-31' })], kind: 'month', offset: 2 })
      .previousTotalPence,
  ).toBe(9500);
});

test('there is no comparison with a period that has no costs', () => {
  expect(
    summariseCosts({ flights: [PAID_FLIGHT, buildFlight({ date: '2025-08-10' })] })
      .previousTotalPence,
  ).toBeNull();
});

test('more than 12 months are charted by year', () => {
  const { buckets } = summariseCosts({
    expenses: [buildExpense({ date: '2025-05-01' })],
    kind: 'allTime',
  });

  expect(buckets.map((bucket) => bucket.title)).toEqual(['2025', '2026', '2027']);
});
