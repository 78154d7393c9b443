import { formatGbp, parseAmount } from './money';

test.each([
  ['150', '150.00'],
  ['£1,234.5', '1234.50'],
  ['1,234', '1234.00'],
  ['12,50', '12.50'],
  ['1.234', null],
  ['-5', null],
  ['1e3', null],
  ['10000000', null],
])('parseAmount(%j) is %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  ['1234567.5', '£1,234,567.50'],
  ['1.005', '£1.01'],
  ['-40', '−£40.00'],
  ['-0.00', '£0.00'],
])('formatGbp(%j) is %s', (amount, expected) => {
  expect(formatGbp(amount)).toBe(expected);
});
