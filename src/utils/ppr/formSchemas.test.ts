import { bookOutSchema, phonedBookOutSchema, phonedPprSchema, pprSchema } from './formSchemas';
import { suggestDepartureTime } from './formTimes';
import { buildFormValues } from '../../../test/pprs';

function parseAt(schema, values, now = '2027-01-08T12:00:00Z') {
  jest.useFakeTimers({ now: new Date(now) });
  return schema.safeParse(buildFormValues(values));
}

test.each([
  ['winter', { date: '2027-01-09' }, '2027-01-09T10:35:00Z', '2027-01-09T14:00:00Z'],
  ['summer', { date: '2027-04-01' }, '2027-04-01T09:35:00Z', '2027-04-01T13:00:00Z'],
  [
    'the March change',
    { date: '2027-03-27', nightCount: 1 },
    '2027-03-27T10:35:00Z',
    '2027-03-28T13:00:00Z',
  ],
  [
    'the October change',
    { date: '2027-10-30', nightCount: 1 },
    '2027-10-30T09:35:00Z',
    '2027-10-31T14:00:00Z',
  ],
  ['an open departure', { departureTime: '' }, '2027-01-09T10:35:00Z', null],
])('a visit converts to UTC for %s', (_, values, eta, etd) => {
  expect(parseAt(pprSchema, values).data).toMatchObject({ eta, etd });
});

test.each([
  [{ date: '2027-01-08' }, 'arrivalTime', 'That time has already passed'],
  [
    { date: '2027-03-28', arrivalTime: '01:30' },
    'arrivalTime',
    'The clocks go forward then. Pick another time',
  ],
  [{ departureTime: '10:35' }, 'departureTime', 'Leave after you arrive, or add a night'],
  [{ departureTime: '', nightCount: 1 }, 'departureTime', 'Enter the time you’ll leave'],
  [{ phone: ' ' }, 'phone', 'The airfield needs a number to reach you on'],
])('a request with %j is refused', (values, field, message) => {
  expect(parseAt(pprSchema, values).error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  ['2027-01-08T12:00:00Z', '11:50', '2027-01-08T11:50:00Z'],
  ['2027-06-08T22:50:00Z', '00:10', '2027-06-08T23:10:00Z'],
  ['2027-01-09T00:02:00Z', '23:55', '2027-01-08T23:55:00Z'],
  ['2027-01-08T12:00:00Z', '11:00', undefined],
])('a book-out at %s for %s departs at %s', (now, departureTime, expected) => {
  expect(parseAt(bookOutSchema, { departureTime }, now).data?.etd).toBe(expected);
});

test('an endurance typed in minutes is refused', () => {
  expect(parseAt(bookOutSchema, { endurance: '90' }).error.issues).toMatchObject([
    { message: 'Enter hours of fuel, like 3:30' },
  ]);
});

test('a phoned arrival needs only a registration and a time, which may have passed', () => {
  const values = { date: '2027-01-08', pilotName: '', phone: '', origin: '' };
  expect(parseAt(phonedPprSchema, values).data.eta).toBe('2027-01-08T10:35:00Z');
});

test('a phoned departure can be earlier today', () => {
  const values = { departureTime: '09:00', endurance: '' };
  expect(parseAt(phonedBookOutSchema, values).data.etd).toBe('2027-01-08T09:00:00Z');
});

test('a suggested departure is UK time, rounded up to five minutes', () => {
  expect(suggestDepartureTime(Date.parse('2027-06-08T12:01:00Z'), 15)).toBe('13:20');
});
