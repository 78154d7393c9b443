import { computeAircraftCost, computeFlightCost } from './flightCost';
import { buildFlight } from '../../../test/builders';

test.each([
  ['192.50', { blockMinutes: 77 }],
  ['50.01', { blockMinutes: 30, hourlyRateGbp: '100.01' }],
  [
    '102.50',
    { rateBasis: 'airborne', takeoffAt: '2026-08-10T10:54:00Z', landingAt: '2026-08-10T11:35:00Z' },
  ],
  ['180.00', { rateBasis: 'tacho', meterStart: '100.00', meterEnd: '101.20' }],
  [null, { rateBasis: 'hobbs', meterStart: '100.00' }],
  [null, { hourlyRateGbp: null }],
])('the aircraft cost is %s for %j', (expected, values) => {
  expect(computeAircraftCost(buildFlight({ hourlyRateGbp: '150.00', ...values }))).toBe(expected);
});

test("a flight's cost is its lines less the passengers' contribution", () => {
  expect(
    computeFlightCost(
      buildFlight({
        aircraftCostGbp: '135.10',
        landingFeesGbp: '15.20',
        passengerContributionGbp: '50.00',
      }),
    ),
  ).toBe('100.30');
});

test('a flight without cost lines has an unknown cost', () => {
  expect(computeFlightCost(buildFlight())).toBeNull();
});
