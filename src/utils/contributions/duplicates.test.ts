import { findNearDuplicates } from './duplicates';
import { POPHAM, SANDOWN } from '../../../test/airfields';
import { computeDestination } from '../geo/coordinates';

test.each([
  [1, { name: 'Coxford Down' }, ['EGHP']],
  [3, { name: 'Coxford Down' }, []],
  [10, { name: 'popham airstrip' }, ['EGHP']],
  [60, { name: 'Popham' }, []],
  [60, { name: 'Coxford Down', icao: 'eghp' }, ['EGHP']],
])('%d nm from Popham, %j may duplicate %j', (distanceNm, values, expected) => {
  const candidate = { ...computeDestination(POPHAM, 0, distanceNm), ...values };

  expect(findNearDuplicates([POPHAM, SANDOWN], candidate).map(({ icao }) => icao)).toEqual(
    expected,
  );
});

test('an airfield does not duplicate itself', () => {
  expect(findNearDuplicates([POPHAM], POPHAM)).toEqual([]);
});

test('two airfields without a code are not duplicates', () => {
  const candidate = { ...computeDestination(POPHAM, 0, 60), name: 'Coxford Down', icao: null };

  expect(findNearDuplicates([{ ...POPHAM, icao: null }], candidate)).toEqual([]);
});
