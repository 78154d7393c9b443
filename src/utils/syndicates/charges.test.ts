import fc from 'fast-check';

import { applyCharges, deductCreditFromFuel, estimateCharge } from './charges';
import { buildFlight } from '../../../test/builders';
import { buildCharge, buildSyndicate } from '../../../test/syndicates';
import { listCostItems } from '../costs/costItems';
import { sumFlightCosts } from '../costs/flightCost';

const buildLeg = (values = {}) => buildFlight({ syndicateFlightId: 'charge', ...values });
const listLines = (flights, charges) =>
  listCostItems(flights, [], '2027-01-08', charges).flatMap((item) => item.lines);

test('an estimate rounds half a penny up', () => {
  const syndicate = buildSyndicate({ hourlyRateGbp: '100.05' });

  const charge = estimateCharge(syndicate, buildCharge({ meterEnd: '100.10', fuelPaidGbp: '0' }));

  expect(charge.costGbp).toBe('10.01');
});

test.each([
  ['replaces the typed cost of its entry', [buildLeg({ aircraftCostGbp: '999.00' })]],
  ['counts without an entry', []],
])('a charge %s', (_name, flights) => {
  expect(listLines(flights, [buildCharge()])).toEqual([
    { category: 'aircraft', amountPence: 14000 },
    { category: 'fuel', amountPence: 4000 },
  ]);
});

test('a void charge without an entry costs nothing', () => {
  expect(listLines([], [buildCharge({ isVoid: true })])).toEqual([]);
});

test('a void charge clears the aircraft cost of its entry', () => {
  const entry = buildLeg({ aircraftCostGbp: '140.00', landingFeesGbp: '15.00' });

  expect(sumFlightCosts(applyCharges([entry], [buildCharge({ isVoid: true })]))).toBe('15.00');
});

test('legs share a charge by block time', () => {
  const legs = [buildLeg({ blockMinutes: 60 }), buildLeg({ blockMinutes: 20 })];

  expect(applyCharges(legs, [buildCharge()])).toMatchObject([
    { aircraftCostGbp: '105.00', fuelCostGbp: '30.00' },
    { aircraftCostGbp: '35.00', fuelCostGbp: '10.00' },
  ]);
});

test('the shares of any legs add up to the charge', () => {
  const durations = fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(durations, (minutes) => {
      const legs = minutes.map((blockMinutes) => buildLeg({ blockMinutes }));
      const charged = applyCharges(legs, [buildCharge({ fuelPaidGbp: '233.33' })]);
      expect(sumFlightCosts(charged)).toBe('180.00');
    }),
    { seed: 1 },
  );
});

test('tacho time never replaces flight time', () => {
  expect(applyCharges([buildLeg({ blockMinutes: 85 })], [buildCharge()])[0].blockMinutes).toBe(85);
});

test('a stored credit is deducted from the fuel', () => {
  const [flight] = applyCharges([buildLeg()], [buildCharge({ fuelPaidGbp: '200.00' })]);

  expect(deductCreditFromFuel(flight)).toMatchObject({
    aircraftCostGbp: '0.00',
    fuelCostGbp: '180.00',
  });
});
