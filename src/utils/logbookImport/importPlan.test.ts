import { applyClassChoices, listNewFlightIssues, planImport } from './importPlan';
import { buildAircraft, buildFlight } from '../../../test/builders';
import { importText } from '../../../test/logbookFiles';

const EMPTY_LOGBOOK = { flights: [], fleet: [] };

function listNewFlights(fileFlights, flights) {
  return planImport(fileFlights, { flights, fleet: [] }).newFlights;
}

test('one existing flight is the duplicate of only one of two equal rows', () => {
  expect(listNewFlights([buildFlight(), buildFlight()], [buildFlight()])).toHaveLength(1);
});

test('a later export adds only its new flight', () => {
  const fileFlights = [buildFlight({ remarks: 'second' }), buildFlight({ remarks: 'first' })];

  expect(listNewFlights(fileFlights, [buildFlight({ remarks: 'first' })])).toMatchObject([
    { remarks: 'second' },
  ]);
});

test('registrations are compared without hyphens', () => {
  expect(
    listNewFlights(
      [buildFlight({ registration: 'DEROQ' })],
      [buildFlight({ registration: 'D-EROQ' })],
    ),
  ).toEqual([]);
});

test('a flight rounded to decimal hours is a duplicate of the exact one', () => {
  expect(
    listNewFlights([buildFlight({ blockMinutes: 66 })], [buildFlight({ blockMinutes: 64 })]),
  ).toEqual([]);
});

test('the return leg is not a duplicate of the outbound one', () => {
  expect(
    listNewFlights([buildFlight({ departure: 'EGHN', arrival: 'EGHP' })], [buildFlight()]),
  ).toHaveLength(1);
});

test('an aircraft is created once for each new registration', () => {
  const fileFlights = ['G-TEST', 'G-DEMO', 'G-DEMO', ''].map((registration) =>
    buildFlight({ registration }),
  );

  const { newAircraft } = planImport(fileFlights, { flights: [], fleet: [buildAircraft()] });

  expect(newAircraft).toMatchObject([{ registration: 'G-DEMO', aircraftClass: 'sep' }]);
});

test('a new aircraft takes the rate of its latest flight that has one', () => {
  const fileFlights = [
    buildFlight({ date: '2026-06-01', hourlyRateGbp: '140.00' }),
    buildFlight({ date: '2026-07-01', hourlyRateGbp: '150.00', rateBasis: 'tacho' }),
    buildFlight({ date: '2026-08-01', hourlyRateGbp: null }),
  ];

  expect(planImport(fileFlights, EMPTY_LOGBOOK).newAircraft).toMatchObject([
    { hourlyRateGbp: '150.00', rateBasis: 'tacho' },
  ]);
});

test('the issues of a duplicate are not listed', () => {
  const logbook = importText('Date,Total,Night\n2026-06-14,1,2\n2026-06-15,1,2');
  const plan = planImport(logbook.flights, { flights: [logbook.flights[0]], fleet: [] });

  expect(listNewFlightIssues(logbook, plan)).toMatchObject([{ lineNumber: 3 }]);
});

test('a flight without a class takes that of the existing aircraft', () => {
  const fleet = [buildAircraft({ aircraftClass: 'tmg' })];

  const { newFlights } = planImport([buildFlight({ aircraftClass: null })], { flights: [], fleet });

  expect(newFlights[0].aircraftClass).toBe('tmg');
});

test('a chosen class reaches the new aircraft and its flights', () => {
  const plan = planImport([buildFlight({ aircraftClass: null })], EMPTY_LOGBOOK);

  expect(applyClassChoices(plan, { 'G-TEST': 'tmg' })).toMatchObject({
    newAircraft: [{ aircraftClass: 'tmg' }],
    newFlights: [{ aircraftClass: 'tmg' }],
  });
});
