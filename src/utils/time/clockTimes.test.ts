import fc from 'fast-check';

import {
  convertToTimestampMs,
  formatClockTime,
  formatIsoInstant,
  maskClockTime,
} from './clockTimes';

test('UK time agrees with the time zone database around every clock change', () => {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/London',
    timeStyle: 'short',
  });
  const timestampArbitrary = fc
    .tuple(
      fc.integer({ min: 1996, max: 2040 }),
      fc.constantFrom(2, 9),
      fc.integer({ min: 24, max: 31 }),
      fc.nat(2),
    )
    .map(([year, monthIndex, day, hour]) => Date.UTC(year, monthIndex, day, hour));

  fc.assert(
    fc.property(timestampArbitrary, (timestampMs) => {
      expect(formatClockTime(timestampMs, 'uk')).toBe(formatter.format(timestampMs));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['2026-03-29', 30, '2026-03-29T00:30:00Z'],
  ['2026-03-29', 150, '2026-03-29T01:30:00Z'],
  ['2026-10-25', 90, '2026-10-25T00:30:00Z'],
  ['2026-10-25', 120, '2026-10-25T02:00:00Z'],
])('on %s, UK minute %i is %s', (date, minuteOfDay, expected) => {
  expect(formatIsoInstant(convertToTimestampMs(date, minuteOfDay, 'uk'))).toBe(expected);
});

test.each([
  ['0905', '09:05'],
  ['905', '9:05'],
  ['0:905', '09:05'],
  ['09', '09'],
])('typing %s shows %s', (text, expected) => {
  expect(maskClockTime(text)).toBe(expected);
});
