import { parseCellAmount, parseCellDuration } from './cellFigures';

test.each([
  '1:30',
  '01:30:00',
  '0130',
  '1.5',
  '1,50',
  '1h30',
  '1h 30m',
  '1.5 hrs',
  '90 min',
  '1+30',
  '1:30:00 AM',
])('%s is 90 minutes', (text) => {
  expect(parseCellDuration(text, 'hours')).toBe(90);
});

test.each(['1:75', '-1', '#REF!', 'about 1'])('%s is not a duration', (text) => {
  expect(parseCellDuration(text, 'hours')).toBeNull();
});

test.each(['£1,234.50', '1.234,50', '1 234,5', '1234.50 GBP', '1234.49999999'])(
  '%s is £1,234.50',
  (text) => {
    expect(parseCellAmount(text)).toBe('1234.50');
  },
);

test.each(['1.234', '-20', '€120', '$120'])('%s is not read as pounds', (text) => {
  expect(parseCellAmount(text)).toBeNull();
});
