import { estimateFlyingPence } from './usualRate';
import { buildFlight } from '../../../test/builders';

const TWO_HOURS = { totalMinutes: 120, instructorMinutes: 0 };

test('an estimate uses aircraft and fuel costs, but no landing fees', () => {
  const flights = [
    buildFlight({ aircraftCostGbp: '100.00', fuelCostGbp: '50.00', landingFeesGbp: '20.00' }),
  ];

  expect(estimateFlyingPence(flights, TWO_HOURS)).toBe(30_000);
});

test('an estimate adds instruction for the dual time only', () => {
  const flights = [
    buildFlight({ aircraftCostGbp: '150.00' }),
    buildFlight({ aircraftCostGbp: '150.00', instructionCostGbp: '48.00' }),
  ];

  expect(estimateFlyingPence(flights, { totalMinutes: 120, instructorMinutes: 30 })).toBe(32_400);
});

test('an estimate ignores rates older than the last ten flights', () => {
  const recentFlights = Array.from({ length: 10 }, () =>
    buildFlight({ aircraftCostGbp: '200.00' }),
  );

  expect(
    estimateFlyingPence([...recentFlights, buildFlight({ aircraftCostGbp: '50.00' })], TWO_HOURS),
  ).toBe(40_000);
});

test('there is no estimate without an aircraft cost', () => {
  expect(estimateFlyingPence([buildFlight({ fuelCostGbp: '200.00' })], TWO_HOURS)).toBeNull();
});
