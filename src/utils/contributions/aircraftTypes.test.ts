import { combineWithCommonTypes, suggestAircraftTypes } from './aircraftTypes';

function suggestNames(text: string, approvedTypes = []) {
  return suggestAircraftTypes(combineWithCommonTypes(approvedTypes), text).map(({ name }) => name);
}

test.each([
  ['pa28', ['PA-28', 'PA-28R Arrow']],
  ['C152', ['Cessna 152']],
  ['c42', ['Ikarus C42']],
  ["van's rv7", ['Van’s RV-7']],
])('%j suggests %j', (text, expected) => {
  expect(suggestNames(text)).toEqual(expected);
});

test('an approved type that repeats a common one is listed once', () => {
  expect(suggestNames('europa', [{ name: 'EUROPA', aircraftClass: 'sep' }])).toEqual(['Europa']);
});
