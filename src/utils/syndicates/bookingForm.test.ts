import { createBookingSchema } from './bookingForm';

function parseBooking(start: string, end: string, existing = undefined) {
  const [startDate, startTime] = start.split(' ');
  const [endDate, endTime] = end.split(' ');
  const values = { startDate, startTime, endDate, endTime, kind: 'flight', note: '' };
  return createBookingSchema(Date.parse('2027-01-08T12:00Z'), existing).safeParse(values);
}

test.each([
  ['2027-03-27 10:00', '2027-03-28 10:00', '2027-03-27T10:00:00Z', '2027-03-28T09:00:00Z'],
  ['2027-10-30 10:00', '2027-10-31 10:00', '2027-10-30T09:00:00Z', '2027-10-31T10:00:00Z'],
])('%s to %s keeps its local times across the clock change', (start, end, startsAt, endsAt) => {
  expect(parseBooking(start, end).data).toMatchObject({ startsAt, endsAt });
});

test.each([
  ['2027-03-28 01:30', '2027-03-28 10:00', 'The clocks go forward, so there’s no such time'],
  ['2027-01-09 25:00', '2027-01-09 10:00', 'Enter a 24-hour time, like 0905'],
  ['2027-01-09 10:00', '2027-01-09 10:00', 'Must be after the start'],
  ['2027-01-08 09:00', '2027-01-08 11:00', 'That time has passed'],
  ['2027-01-09 10:00', '2027-06-09 10:00', 'Book up to 90 days at a time'],
])('%s to %s is refused with "%s"', (start, end, message) => {
  expect(parseBooking(start, end).error.issues).toMatchObject([{ message }]);
});

test('a booking can be shortened to a time that has passed', () => {
  const existing = { startsAt: '2027-01-08T09:00:00Z', endsAt: '2027-01-08T17:00:00Z' };

  expect(parseBooking('2027-01-08 09:00', '2027-01-08 11:00', existing).success).toBe(true);
});
