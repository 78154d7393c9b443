import { paginateLogbook } from './printPages';
import { buildFlight } from '../../../test/builders';
import { buildBroughtForward } from '../../../test/pilotRecords';

const RANGE = { startDate: '2026-01-01', endDate: '2026-12-31' };

function buildFlights(count, values) {
  return Array.from({ length: count }, () => buildFlight(values));
}

test('a page carries the total of the pages before it', () => {
  expect(paginateLogbook(buildFlights(20), [], RANGE)[1]).toMatchObject({
    pageTotals: { totalMinutes: 240 },
    earlierTotals: { totalMinutes: 960 },
    runningTotals: { totalMinutes: 1200, singleEngineMinutes: 1200, dayLandingCount: 20 },
  });
});

test('the first page starts from the paper totals and the flights before the period', () => {
  const flights = [buildFlight({ date: '2025-08-10' }), buildFlight()];
  const broughtForward = [buildBroughtForward({ asAtDate: '2024-12-31' })];

  expect(paginateLogbook(flights, broughtForward, RANGE)[0].earlierTotals.totalMinutes).toBe(9060);
});

test('a flight that the paper totals include is printed but not added', () => {
  const [page] = paginateLogbook(
    [buildFlight()],
    [buildBroughtForward({ asAtDate: '2026-12-31' })],
    RANGE,
  );

  expect(page.entries).toHaveLength(1);
  expect(page.runningTotals.totalMinutes).toBe(9000);
});

test('simulator time is totalled apart from flight time', () => {
  const [page] = paginateLogbook([buildFlight({ aircraftClass: 'simulator' })], [], RANGE);

  expect(page.pageTotals).toMatchObject({ totalMinutes: 0, simulatorMinutes: 60 });
});

test('long remarks move the following flights to the next page', () => {
  const flights = [buildFlight({ remarks: 'x'.repeat(4000) }), ...buildFlights(15)];

  expect(paginateLogbook(flights, [], RANGE).map((page) => page.entries.length)).toEqual([6, 10]);
});
