import { searchAirfields } from './search';
import { buildAirfield } from '../../../test/airfields';

const AIRFIELDS = [
  { name: 'Eghampton Farm Airstrip', town: 'Popham' },
  { name: 'Popham Airfield', icao: 'EGHP', town: 'Winchester, Hampshire' },
  { name: 'Compton Abbas Aerodrome', icao: 'EGHA' },
  { name: "Land's End Airport", icao: 'EGHC' },
  { name: 'Ynys Môn Airstrip' },
  { name: 'Brighton City Airport', icao: 'EGKA', searchKeywords: ['Shoreham Airport'] },
  { name: 'Sandon Farm Airstrip' },
  { name: 'Isle of Wight/Sandown Airport', icao: 'EGHN' },
].map(buildAirfield);

function searchNames(query) {
  return searchAirfields(AIRFIELDS, query).map(({ name }) => name);
}

test.each([
  ['an exact code', ' egha ', 'Compton Abbas Aerodrome'],
  ['a town', 'winch', 'Popham Airfield'],
  ['another name', 'shoreham', 'Brighton City Airport'],
  ['words in any order', 'abbas compton', 'Compton Abbas Aerodrome'],
  ['no apostrophe', 'LANDS END', "Land's End Airport"],
  ['a curly apostrophe', 'land’s', "Land's End Airport"],
  ['no accent', 'mon', 'Ynys Môn Airstrip'],
  ['no space', 'comptonabbas', 'Compton Abbas Aerodrome'],
  ['a stray space', 'pop ham', 'Popham Airfield'],
  ['swapped letters in a code', 'egak', 'Brighton City Airport'],
])('%s finds the airfield first', (_, query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each([0, 1, 2, 3, 4, 5])('any single typo at index %i is tolerated', (index) => {
  const [head, tail] = ['compton'.slice(0, index), 'compton'.slice(index)];
  const tails = [`x${tail}`, `x${tail.slice(1)}`, tail.slice(1), tail[1] + tail[0] + tail.slice(2)];

  for (const typedTail of tails) {
    expect(searchNames(head + typedTail)).toEqual(['Compton Abbas Aerodrome']);
  }
});

test.each(['cxmptxn', 'cxmpton abbxs', '', '???'])('%j finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('a name ranks above a town', () => {
  expect(searchNames('popham')).toEqual(['Popham Airfield', 'Eghampton Farm Airstrip']);
});

test('an exact spelling ranks above a typo', () => {
  expect(searchNames('sandon')).toEqual(['Sandon Farm Airstrip', 'Isle of Wight/Sandown Airport']);
});

test('an existing code is not read as a typo of other codes', () => {
  expect(searchNames('EGHP')).toEqual(['Popham Airfield']);
});
