import { applyAircraftRates } from './missingCosts';
import { buildAircraft, buildFlight } from '../../../test/builders';

test('a flight is costed at its aircraft’s rate', () => {
  expect(applyAircraftRates([buildFlight({ blockMinutes: 50 })], [buildAircraft()])).toMatchObject([
    { hourlyRateGbp: '150.00', aircraftCostGbp: '125.00' },
  ]);
});

test.each([{ registration: 'G-ABCD' }, { hourlyRateGbp: null }, { rateBasis: 'tacho' }])(
  'an aircraft with %j costs no flight',
  (values) => {
    expect(applyAircraftRates([buildFlight()], [buildAircraft(values)])).toEqual([]);
  },
);
