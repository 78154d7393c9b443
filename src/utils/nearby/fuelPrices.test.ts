import { convertToTitleCase, formatFuelPrice, sortByE5Price } from './fuelPrices';

test('the cheapest order ranks only plausible E5 prices', () => {
  const forecourts = [
    { name: 'Typo', prices: [{ grade: 'E5', pencePerLitre: '1.4590', isPlausible: false }] },
    { name: 'E10', prices: [{ grade: 'E10', pencePerLitre: '139.9', isPlausible: true }] },
    { name: 'Dear', prices: [{ grade: 'E5', pencePerLitre: '170.9', isPlausible: true }] },
    { name: 'Cheap', prices: [{ grade: 'E5', pencePerLitre: '159.9', isPlausible: true }] },
  ];

  expect(sortByE5Price(forecourts).map(({ name }) => name)).toEqual([
    'Cheap',
    'Dear',
    'Typo',
    'E10',
  ]);
});

test.each([
  ['166.0000', '166.0'],
  ['1.4590', '1.459'],
])('the price %s is shown unrounded as %s', (pencePerLitre, expected) => {
  expect(formatFuelPrice({ pencePerLitre }).value).toBe(expected);
});

test('an upper-case name keeps its abbreviations', () => {
  expect(convertToTitleCase("BP SAINSBURY'S A303")).toBe("BP Sainsbury's A303");
});
