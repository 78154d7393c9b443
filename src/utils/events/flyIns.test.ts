import { eventSchema } from './eventForm';
import { describeCountdown, describeDuration, listComingFlyIns } from './flyIns';
import { SANDOWN } from '../../../test/airfields';
import { buildEvent } from '../../../test/contributions';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');
const FORM_VALUES = {
  airfieldId: SANDOWN.id,
  title: 'Summer fly-in',
  description: '',
  startDate: '2027-06-12',
  startTime: '1000',
  endDate: '2027-06-12',
  endTime: '1600',
};

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

function listFlyIns(startsAt: string, endsAt: string) {
  return listComingFlyIns([buildEvent({ startsAt, endsAt })], [SANDOWN], undefined, NOW_MS);
}

test('a stored event that has ended is omitted', () => {
  expect(listFlyIns('2027-06-01T08:00:00Z', '2027-06-01T12:00:00Z')).toEqual([]);
});

test.each([
  ['2027-06-12T15:00:00Z', '10:00–16:00'],
  ['2027-06-12T23:00:00Z', '10:00–00:00'],
  ['2027-06-13T15:00:00Z', '2 days'],
])('a summer event until %s is described as %s', (endsAt, expected) => {
  expect(describeDuration(listFlyIns('2027-06-12T09:00:00Z', endsAt)[0])).toBe(expected);
});

test.each([
  ['2027-06-01T09:00:00Z', 'On now'],
  ['2027-06-01T17:00:00Z', 'Today'],
  ['2027-06-01T23:30:00Z', 'Tomorrow'],
  ['2027-06-12T09:00:00Z', 'In 11 days'],
])('the countdown to %s is %s', (startsAt, expected) => {
  expect(describeCountdown(listFlyIns(startsAt, '2027-06-13T00:00:00Z')[0], NOW_MS)).toBe(expected);
});

test('the form converts UK summer time to UTC', () => {
  expect(eventSchema.parse(FORM_VALUES)).toMatchObject({
    startsAt: '2027-06-12T09:00:00Z',
    endsAt: '2027-06-12T15:00:00Z',
  });
});

test.each([
  [{ endTime: '0900' }, 'It must end after it starts'],
  [{ endDate: '2027-06-30' }, 'A fly-in can last up to 14 days'],
])('the form refuses %j', (values, expected) => {
  const { error } = eventSchema.safeParse({ ...FORM_VALUES, ...values });

  expect(error.issues[0].message).toBe(expected);
});
