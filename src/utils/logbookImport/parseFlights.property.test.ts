import fc from 'fast-check';
import Papa from 'papaparse';

import { FIELD_HEADINGS } from './headings';
import { importBytes, importText } from '../../../test/logbookFiles';
import { COST_LINES } from '../costs/flightCost';
import { createFlight } from '../logbook/flights';
import { AIRCRAFT_CLASSES, CAPACITIES, MAX_TEXT_LENGTHS, RATE_BASES } from '../logbook/records';
import { formatFlightsCsv } from '../logbookExport/flightsCsv';
import { formatIsoInstant } from '../time/clockTimes';
import { addDays } from '../time/plainDates';

fc.configureGlobal({ seed: 4, numRuns: 300 });

const AMOUNT_NAMES = [
  ...COST_LINES,
  'hourlyRateGbp',
  'instructionRateGbp',
  'meterStart',
  'meterEnd',
];
const TEXT_PARTS = [
  ...'=+-@\'",;|\t\n aé😀1',
  'Total',
  'Date',
  'n/a',
  '14/06/2026',
  'Brought forward',
];
const CELL_VALUES = [
  '',
  '2026-06-14',
  '9999-12-31 23:59',
  '24:00',
  '0905',
  '1.5',
  '23:59',
  '-1',
  '99999999',
  '9999999.99',
  'x',
  'ß'.repeat(15),
  `${'a'.repeat(70)}\0`,
];

function buildFields(names, arbitrary) {
  return Object.fromEntries(names.map((name) => [name, arbitrary]));
}

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...TEXT_PARTS), maxLength: 4 })
  .map((text) => text.trim());

const flightArbitrary = fc.tuple(fc.nat(20_000), fc.nat(1440)).chain(([dayIndex, blockMinutes]) => {
  const date = addDays('1970-01-01', dayIndex);
  const instant = fc
    .nat(2 * 86_400 - 1)
    .map((second) => formatIsoInstant(Date.parse(date) + second * 1000));
  return fc
    .record({
      registration: fc.constantFrom('', 'G-TEST', 'N123AB', '=SIM'),
      aircraftClass: fc.constantFrom(null, ...AIRCRAFT_CLASSES),
      capacity: fc.constantFrom(...CAPACITIES),
      rateBasis: fc.constantFrom(...RATE_BASES),
      trainingMark: fc.constantFrom(null, 'refresher', 'test'),
      ...buildFields(['aircraftType', 'departure', 'arrival', 'captain', 'remarks'], textArbitrary),
      ...buildFields(['offBlocksAt', 'takeoffAt', 'landingAt', 'onBlocksAt'], fc.option(instant)),
      ...buildFields(['nightMinutes', 'ifrMinutes', 'instrumentMinutes'], fc.nat(blockMinutes)),
      ...buildFields(
        ['dayTakeoffCount', 'nightTakeoffCount', 'dayLandingCount', 'nightLandingCount'],
        fc.nat(99),
      ),
      ...buildFields(
        AMOUNT_NAMES,
        fc.option(fc.nat(999_999_999).map((pence) => (pence / 100).toFixed(2))),
      ),
    })
    .map((values) => createFlight({ id: '', date, blockMinutes, ...values }));
});

const tableArbitrary = fc
  .subarray(
    Object.values(FIELD_HEADINGS)
      .slice(2)
      .map((headings) => headings.split(' ')[0]),
  )
  .chain((headings) => {
    const cells = fc.tuple(...headings.map(() => fc.constantFrom(...CELL_VALUES)));
    const row = fc.tuple(
      fc.constantFrom('2026-06-14', '31/02/26'),
      fc.constantFrom(...CELL_VALUES),
      cells,
    );
    return fc
      .array(row, { minLength: 1, maxLength: 4 })
      .map((rows) =>
        Papa.unparse([['Date', 'Reg', ...headings], ...rows.map((values) => values.flat())]),
      );
  });

test('export then import gives the same flights', () => {
  fc.assert(
    fc.property(fc.array(flightArbitrary, { minLength: 1, maxLength: 4 }), (flights) => {
      expect(importText(formatFlightsCsv(flights)).flights).toEqual(flights);
    }),
  );
});

test('arbitrary text never throws', () => {
  const text = fc.string({ unit: fc.constantFrom(...TEXT_PARTS, '\r'), size: 'medium' });

  fc.assert(
    fc.property(fc.constantFrom('', 'Date,Total\n'), text, (header, body) => {
      expect(() => importText(header + body)).not.toThrow();
    }),
  );
});

test('arbitrary bytes never throw', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
      expect(() => importBytes(bytes)).not.toThrow();
    }),
  );
});

test('every row is imported or reported', () => {
  fc.assert(
    fc.property(tableArbitrary, (text) => {
      const { flights, issues, summaryLineNumbers, rowCount } = importText(text);
      const skippedCount = issues.filter((issue) => issue.isSkipped).length;

      expect(flights.length + skippedCount + summaryLineNumbers.length).toBe(rowCount);
    }),
  );
});

test('every imported flight is within the limits of the server', () => {
  fc.assert(
    fc.property(tableArbitrary, (text) => {
      for (const flight of importText(text).flights) {
        const { blockMinutes, nightMinutes, ifrMinutes, instrumentMinutes } = flight;
        expect(blockMinutes).toBeLessThanOrEqual(1440);
        expect(Math.max(nightMinutes, ifrMinutes, instrumentMinutes)).toBeLessThanOrEqual(
          blockMinutes,
        );
        expect(
          Object.entries(MAX_TEXT_LENGTHS).filter(
            ([name, limit]) => flight[name].length > limit || flight[name].includes('\0'),
          ),
        ).toEqual([]);
        expect(
          AMOUNT_NAMES.filter((name) => !/^\d{1,7}\.\d\d$/.test(flight[name] ?? '0.00')),
        ).toEqual([]);
      }
    }),
  );
});
