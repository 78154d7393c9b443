import { parseCellDate, parseCellTime } from './cellDates';

const OPTIONS = { dateOrder: 'dayFirst', today: '2027-01-08' };

test.each([
  '2025-06-04',
  '2025/6/4',
  '20250604',
  '04/06/2025',
  '4.6.25',
  '4-Jun-25',
  '04JUN25',
  'Wednesday, 4th June 2025',
  'June 4, 2025',
  '2025-06-04T00:00:00',
  '04/06/2025 09:05',
  '45812',
])('%s is 4 June 2025', (text) => {
  expect(parseCellDate(text, OPTIONS)).toBe('2025-06-04');
});

test.each(['29/02/2025', '04/13/2025', '4 Jun', '04/06/0025', 'soon'])(
  '%s is not a date',
  (text) => {
    expect(parseCellDate(text, OPTIONS)).toBeNull();
  },
);

test('a two-digit year far ahead is in the last century', () => {
  expect(parseCellDate('04/06/89', OPTIONS)).toBe('1989-06-04');
});

test.each([
  '1305',
  '13:05',
  '13.05',
  '13:05:00',
  '1:05 PM',
  '1305Z',
  '1305.0',
  '0.545138889',
  '2025-06-04 13:05',
])('%s is 13:05', (text) => {
  expect(parseCellTime(text, OPTIONS).secondOfDay).toBe(47_100);
});

test.each(['25:00', '13:65', '9'])('%s is not a clock time', (text) => {
  expect(parseCellTime(text, OPTIONS)).toBeNull();
});
