import fc from 'fast-check';

import { computeBreakdown, DIMENSIONS } from './breakdowns';
import { computeTotals } from './totals';
import { buildFlight } from '../../../test/builders';
import {
  broughtForwardArbitrary,
  flightsArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/logbookArbitraries';
import { buildBroughtForward } from '../../../test/pilotRecords';
import { sumBy } from '../collections';

test('spellings of one type form one group', () => {
  const flights = ['C152', 'PA-28', 'pa28'].map((aircraftType) => buildFlight({ aircraftType }));

  expect(computeBreakdown('type', flights, []).groups).toMatchObject([
    { label: 'PA-28', minutes: 120 },
    { label: 'C152', minutes: 60 },
  ]);
});

test('a class includes the hours brought forward for it', () => {
  const breakdown = computeBreakdown(
    'class',
    [buildFlight()],
    [buildBroughtForward({ aircraftClass: 'sep' })],
  );

  expect(breakdown).toMatchObject({
    groups: [{ label: 'SEP (land)', minutes: 9060 }],
    remainingMinutes: 0,
  });
});

test('a flight within the brought-forward hours moves its time to its own year', () => {
  const breakdown = computeBreakdown(
    'year',
    [buildFlight({ date: '2025-06-01' })],
    [buildBroughtForward()],
  );

  expect(breakdown).toMatchObject({
    groups: [{ label: '2025', minutes: 60 }],
    remainingMinutes: 8940,
  });
});

test.each(DIMENSIONS)('the breakdown by %s adds up to total time', (dimension) => {
  fc.assert(
    fc.property(flightsArbitrary, broughtForwardArbitrary, (flights, record) => {
      const { groups, remainingMinutes } = computeBreakdown(dimension, flights, [record]);

      expect(sumBy(groups, (group) => group.minutes) + remainingMinutes).toBe(
        computeTotals(flights, [record]).totalMinutes,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
