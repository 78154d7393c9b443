import { computeLaplRecency } from './laplRecency';
import { buildFlight } from '../../../test/builders';
import { addDays } from '../time/plainDates';

const TODAY = '2027-01-08';
const SOLO_HOURS = buildFlight({ blockMinutes: 720, dayTakeoffCount: 12, dayLandingCount: 12 });

test('recency ends when the first requirement drops out of the 24 months', () => {
  const lesson = buildFlight({ date: '2025-03-15', capacity: 'put' });

  expect(computeLaplRecency([SOLO_HOURS, lesson], TODAY).metUntilDate).toBe('2027-03-14');
});

test('recency needs an hour with an instructor', () => {
  expect(computeLaplRecency([SOLO_HOURS], TODAY).metUntilDate).toBeNull();
});

test.each([
  ['p1s', '2028-08-09'],
  ['put', null],
])('a check flown as %s gives recency until %s', (capacity, expected) => {
  expect(
    computeLaplRecency([buildFlight({ capacity, trainingMark: 'test' })], TODAY).metUntilDate,
  ).toBe(expected);
});

test.each(['2024-02-29', '2026-02-28', '2026-03-01', '2026-12-31'])(
  'flying on %s lapses the day after the date shown',
  (date) => {
    const flights = [{ ...SOLO_HOURS, date, capacity: 'put' }];
    const { metUntilDate } = computeLaplRecency(flights, date);

    const laterResults = [0, 1].map(
      (dayCount) => computeLaplRecency(flights, addDays(metUntilDate, dayCount)).metUntilDate,
    );

    expect(laterResults).toEqual([metUntilDate, null]);
  },
);
