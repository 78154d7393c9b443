import {
  findFreePeriod,
  getDaysPeriod,
  getDisplayedInterval,
  listBookedDates,
  listWeekDates,
} from './timeline';
import { buildBooking } from '../../../test/syndicates';
import { MS_PER_HOUR } from '../time/plainDates';

test.each([
  ['2027-03-28', '2027-03-28T00:00:00Z', '2027-03-28T23:00:00Z'],
  ['2027-10-31', '2027-10-30T23:00:00Z', '2027-11-01T00:00:00Z'],
])('%s has the true length of a clock-change day', (date, startsAt, endsAt) => {
  expect(getDaysPeriod(date)).toEqual({ startsAt, endsAt });
});

test.each([
  ['2027-03-28', '2027-03-28T00:30:00Z', 20],
  ['2027-10-31', '2027-10-30T23:30:00Z', 22],
])('the timeline of %s has a row for each elapsed hour', (date, startsAt, expectedHourCount) => {
  const { startMs, endMs } = getDisplayedInterval(date, [{ startsAt, endsAt: `${date}T10:00Z` }]);

  expect((endMs - startMs) / MS_PER_HOUR).toBe(expectedHourCount);
});

test('a booking that ends at UK midnight does not occupy the next day', () => {
  expect(listBookedDates({ startsAt: '2027-06-01T09:00Z', endsAt: '2027-06-02T23:00Z' })).toEqual([
    '2027-06-01',
    '2027-06-02',
  ]);
});

test('a Sunday belongs to the week of the Monday before', () => {
  expect(listWeekDates('2027-01-10')[0]).toBe('2027-01-04');
});

test.each([
  ['ends at the next booking', '09:00', '07:00', '09:00', '10:00'],
  ['starts after the booking in progress', '11:00', '07:00', '12:00', '14:00'],
  ['starts at the next quarter hour from now', '14:00', '14:20', '14:30', '16:30'],
])('a free period %s', (_name, earliest, now, expectedStart, expectedEnd) => {
  const getInstant = (time) => `2027-01-09T${time}:00Z`;

  expect(
    findFreePeriod([buildBooking()], Date.parse(getInstant(earliest)), Date.parse(getInstant(now))),
  ).toEqual({ startsAt: getInstant(expectedStart), endsAt: getInstant(expectedEnd) });
});
