import { parseAircraftClass, parseCapacity, splitRoute } from './cellTerms';

test.each([
  ['EGHP HAZEL EGHN', ['EGHP', 'HAZEL', 'EGHN']],
  ['eghp-sam-eghn', ['eghp', 'sam', 'eghn']],
  ['EGHP/EGHN', ['EGHP', 'EGHN']],
  ['Popham A/F to Sandown', ['Popham A/F', 'Sandown']],
  ['Popham-Lee-on-Solent', ['Popham', 'Lee-on-Solent']],
  ['LFAT EDKA', ['LFAT', 'EDKA']],
  ['LOWW LOWS', ['LOWW', 'LOWS']],
  ['KSFO OSI KHAF', ['KSFO', 'OSI', 'KHAF']],
  ['OLD SARUM', ['OLD SARUM']],
  ['LONG MYND', ['LONG MYND']],
  ['OLD PARK FARM local', ['OLD PARK FARM']],
  ['bolt head', ['bolt head']],
  ['EGHP local', ['EGHP']],
  ['Popham - Circuits', ['Popham']],
  ['LOCAL', []],
  ['N/A', []],
])('the spreadsheet route %s has the places %j', (route, expected) => {
  expect(splitRoute(route, { name: 'spreadsheet' })).toEqual(expected);
});

test('an app’s route may hold codes of any kind', () => {
  expect(splitRoute('SFO 1B9', { name: 'myflightbook' })).toEqual(['SFO', '1B9']);
});

test('a class in full-width letters is recognised', () => {
  expect(parseAircraftClass('ＳＥＰ')).toBe('sep');
});

test('a role in full-width letters is recognised', () => {
  expect(parseCapacity('Ｐ／ＵＴ')).toBe('put');
});
