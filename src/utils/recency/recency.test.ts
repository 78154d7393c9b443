import { computeRecency, findMainClass } from './recency';
import { buildFlight } from '../../../test/builders';
import { buildLicence, buildRating } from '../../../test/pilotRecords';

const TODAY = '2027-01-08';

test('there is no recency until the licence is known', () => {
  expect(computeRecency([buildFlight()], [buildRating()], TODAY)).toEqual([]);
});

test.each([
  ['ppl', 'sep', 'partFcl'],
  ['ppl', 'tmg', 'partFcl'],
  ['ppl', 'mep', 'check'],
  ['ppl', 'microlightFlexwing', 'national'],
  ['lapl', 'sep', 'lapl'],
  ['nppl', 'sep', 'national'],
  ['nppl', 'microlightThreeAxis', 'national'],
])('a %s flown in class %s follows the %s rule', (licenceType, aircraftClass, rule) => {
  expect(
    computeRecency([buildFlight({ aircraftClass })], [buildLicence({ licenceType })], TODAY),
  ).toMatchObject([{ rule }]);
});

test('a lesson in another class does not make it the main one', () => {
  const flights = [buildFlight({ aircraftClass: 'mep', capacity: 'put' }), buildFlight()];

  const classes = computeRecency(flights, [buildLicence()], TODAY);

  expect(findMainClass(classes).aircraftClass).toBe('sep');
});

test('the classes are those flown in the last 24 months and those with a rating', () => {
  const flights = [
    buildFlight({ aircraftClass: 'tmg' }),
    buildFlight({ aircraftClass: 'mep', date: '2019-05-01' }),
  ];

  const classes = computeRecency(flights, [buildLicence(), buildRating()], TODAY);

  expect(classes.map(({ aircraftClass }) => aircraftClass)).toEqual(['tmg', 'sep']);
});
