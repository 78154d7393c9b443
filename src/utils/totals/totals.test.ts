import fc from 'fast-check';

import { computeTotals, listContributingFlights } from './totals';
import { buildFlight } from '../../../test/builders';
import {
  broughtForwardArbitrary,
  flightsArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/logbookArbitraries';
import { buildBroughtForward } from '../../../test/pilotRecords';
import { formatDuration } from '../format/durations';

test.each([
  ['hoursMinutes', '1:00'],
  ['decimal', '1.0'],
])('three flights of 0:20 in the %s format total %s', (format, expected) => {
  const flights = [1, 2, 3].map(() => buildFlight({ blockMinutes: 20 }));

  expect(formatDuration(computeTotals(flights, []).totalMinutes, format)).toBe(expected);
});

test('P1 time includes P1/S and instructor time', () => {
  const flights = ['p1', 'p1s', 'instructor'].map((capacity) => buildFlight({ capacity }));

  expect(computeTotals(flights, [])).toMatchObject({
    totalMinutes: 180,
    p1Minutes: 180,
    p1sMinutes: 60,
    instructorMinutes: 60,
  });
});

test.each([
  ['simulatorMinutes', { aircraftClass: 'simulator' }],
  ['passengerMinutes', { capacity: 'passenger' }],
])('%s add to no other total', (name, values) => {
  const totals = computeTotals([buildFlight({ nightMinutes: 30, ...values })], []);

  expect(Object.entries(totals).filter(([, value]) => value > 0)).toEqual([[name, 60]]);
});

describe('with 150 hours brought forward as at 2025-12-31', () => {
  test.each([
    ['2025-12-30', 9000],
    ['2025-12-31', 9000],
    ['2026-01-01', 9060],
  ])('an hour flown on %s gives %d minutes', (date, expected) => {
    expect(computeTotals([buildFlight({ date })], [buildBroughtForward()]).totalMinutes).toBe(
      expected,
    );
  });

  test.each([
    ['sep', 9000],
    [null, 9000],
    ['tmg', 9060],
  ])('for SEP only, an earlier hour of class %s gives %d minutes', (aircraftClass, expected) => {
    const flights = [buildFlight({ date: '2025-06-01', aircraftClass })];

    expect(
      computeTotals(flights, [buildBroughtForward({ aircraftClass: 'sep' })]).totalMinutes,
    ).toBe(expected);
  });

  test('the flights behind night time are the later night flights', () => {
    const nightFlight = buildFlight({ nightMinutes: 20 });
    const flights = [
      buildFlight(),
      nightFlight,
      buildFlight({ date: '2025-12-01', nightMinutes: 20 }),
    ];

    expect(listContributingFlights('nightMinutes', flights, [buildBroughtForward()])).toEqual([
      nightFlight,
    ]);
  });
});

test('capacities add up to total time', () => {
  fc.assert(
    fc.property(
      flightsArbitrary,
      fc.array(broughtForwardArbitrary, { maxLength: 2 }),
      (flights, broughtForward) => {
        const totals = computeTotals(flights, broughtForward);

        expect(totals.p1Minutes + totals.p2Minutes + totals.dualMinutes).toBe(totals.totalMinutes);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
