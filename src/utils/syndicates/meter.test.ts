import { computeGapsById, formatMeterHours } from './meter';

test.each([
  ['3412.60', '3,412.6'],
  ['100.00', '100.0'],
  ['1.25', '1.25'],
])('%s is shown as %s', (hours, expectedText) => {
  expect(formatMeterHours(hours)).toBe(expectedText);
});

test('gaps and overlaps are measured between flights that are not void', () => {
  const gapsById = computeGapsById([
    { id: 'overlap', meterStart: '102.90', meterEnd: '104.00' },
    { id: 'gap', meterStart: '101.30', meterEnd: '103.00' },
    { id: 'void', meterStart: '101.00', meterEnd: '101.30', isVoid: true },
    { id: 'first', meterStart: '100.00', meterEnd: '101.00' },
  ]);

  expect(Object.fromEntries(gapsById)).toEqual({ overlap: -0.1, gap: 0.3, first: 0 });
});
