import { splitRoute } from './cellTerms';

test.each([
  ['EGHP HAZEL EGHN', ['EGHP', 'HAZEL', 'EGHN']],
  ['eghp-sam-eghn', ['eghp', 'sam', 'eghn']],
  ['EGHP/EGHN', ['EGHP', 'EGHN']],
  ['Popham A/F to Sandown', ['Popham A/F', 'Sandown']],
  ['Popham-Lee-on-Solent', ['Popham', 'Lee-on-Solent']],
  ['OLD SARUM', ['OLD SARUM']],
  ['EGHP local', ['EGHP']],
  ['Popham - Circuits', ['Popham']],
  ['LOCAL', []],
  ['N/A', []],
])('the route %s has the places %j', (route, expected) => {
  expect(splitRoute(route)).toEqual(expected);
});
