import { formatDuration, parseDuration } from './durations';

test.each([
  ['1:05', 65],
  ['1.1', 66],
  ['1,1', 66],
  [' .5 ', 30],
  [':45', 45],
  ['2', 120],
  ['1:75', null],
  ['-1', null],
  ['', null],
])('parseDuration(%j) is %s', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test.each([
  [65, 'hoursMinutes', '1:05'],
  [60, 'decimal', '1.0'],
  [87, 'decimal', '1.5'],
])('%i minutes as %s is %s', (minutes, format, expected) => {
  expect(formatDuration(minutes, format)).toBe(expected);
});
