import { getShortName } from './names';

test.each([
  ['Isle of Wight/Sandown Airport', 'Sandown'],
  ["Land's End / St Just Airport", 'St Just'],
  ['Old Park Farm A/D', 'Old Park Farm A/D'],
  ['Manor Farm/', 'Manor Farm/'],
])('the short name of %j is %j', (name, expected) => {
  expect(getShortName({ name })).toBe(expected);
});
