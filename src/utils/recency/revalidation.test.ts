import { describeMissingFlying } from './recencyLabels';
import { computeMissingFlying } from './requirements';
import { computeRevalidation } from './revalidation';
import { buildFlight } from '../../../test/builders';

const TWELVE_CIRCUITS = { dayTakeoffCount: 12, dayLandingCount: 12 };
const ELEVEN_HOURS = { blockMinutes: 660, ...TWELVE_CIRCUITS };
const REFRESHER = { capacity: 'put', trainingMark: 'refresher' };
const FIRST_YEAR = { date: '2026-06-30' };

function computeExperience(flightValues, { rule = 'partFcl', expiryDate = '2027-06-30' } = {}) {
  return computeRevalidation(rule, flightValues.map(buildFlight), expiryDate, '2027-01-08');
}

function getAchieved(name, flightValues) {
  return computeExperience(flightValues).requirements.find(
    (requirement) => requirement.name === name,
  ).achieved;
}

function describeMissing(flightValues, options) {
  return describeMissingFlying(
    computeMissingFlying(computeExperience(flightValues, options).requirements),
  );
}

describe('an SEP rating that expires on 2027-06-30', () => {
  test('15 landings in August 2026 meet the landing requirement', () => {
    const { requirements } = computeExperience([
      { date: '2026-08-10', dayTakeoffCount: 15, dayLandingCount: 15 },
    ]);

    expect(computeMissingFlying(requirements).circuitCount).toBe(0);
  });

  test('12 hours with a refresher meet every requirement', () => {
    expect(computeExperience([ELEVEN_HOURS, REFRESHER])).toMatchObject({
      metUntilDate: '2027-06-30',
      notes: [],
    });
  });

  test('one minute short is not enough', () => {
    expect(
      computeExperience([{ ...ELEVEN_HOURS, blockMinutes: 659 }, REFRESHER]).metUntilDate,
    ).toBeNull();
  });

  test.each([
    ['flightTime', '2025-06-30', 0],
    ['flightTime', '2025-07-01', 60],
    ['commandTime', '2025-07-01', 60],
    ['finalYearTime', '2026-06-30', 0],
    ['finalYearTime', '2026-07-01', 60],
    ['circuits', '2026-06-30', 0],
    ['circuits', '2026-07-01', 1],
  ])('%s counts a flight on %s as %d', (name, date, expected) => {
    expect(getAchieved(name, [{ date }])).toBe(expected);
  });

  test.each([
    ['unmarked dual', [{ capacity: 'put' }], 0],
    ['training given as instructor', [{ ...REFRESHER, capacity: 'instructor' }], 0],
    ['four quarter-hours', Array(4).fill({ ...REFRESHER, blockMinutes: 15 }), 45],
  ])('the refresher counts %s in part or not at all', (_, flightValues, expected) => {
    expect(getAchieved('refresher', flightValues)).toBe(expected);
  });

  test.each([
    [
      '5:00 more',
      [
        { ...REFRESHER, ...TWELVE_CIRCUITS },
        { ...ELEVEN_HOURS, ...FIRST_YEAR },
      ],
    ],
    ['0:25 more with an instructor', [ELEVEN_HOURS, { ...REFRESHER, blockMinutes: 35 }]],
    ['6:00 more as P1', [{ ...ELEVEN_HOURS, capacity: 'put' }, REFRESHER]],
    ['10 more take-offs and landings', [{ blockMinutes: 660 }, REFRESHER]],
    [
      '7:00 more, including 6:00 as P1 and 1:00 with an instructor',
      [{ ...ELEVEN_HOURS, capacity: 'put' }],
    ],
    ['12:00 more, including 6:00 as P1, 1:00 with an instructor and 12 take-offs and landings', []],
  ])('the shortfall reads "%s"', (expected, flightValues) => {
    expect(describeMissing(flightValues)).toBe(expected);
  });

  test.each([
    ['dependsOnP1s', [{ ...ELEVEN_HOURS, capacity: 'p1s' }, REFRESHER]],
    ['firstYearMayCount', [ELEVEN_HOURS, { ...REFRESHER, ...FIRST_YEAR }]],
    ['checkMayCount', [{ capacity: 'p1s', trainingMark: 'test' }]],
    ['refresherNotMarked', [{ capacity: 'put' }]],
  ])('the result carries the note %s', (name, flightValues) => {
    expect(computeExperience(flightValues).notes).toMatchObject([{ name }]);
  });
});

test.each([
  ['2028-06-30', { name: 'finalYearNotStarted', date: '2027-07-01' }],
  ['2028-02-28', { name: 'finalYearNotStarted', date: '2027-03-01' }],
  ['2028-02-29', { name: 'finalYearNotStarted', date: '2027-03-01' }],
  ['2029-02-28', { name: 'periodNotStarted', date: '2027-03-01' }],
])('a rating that expires on %s says when flying starts to count', (expiryDate, note) => {
  expect(computeExperience([], { expiryDate }).notes).toEqual([note]);
});

describe('a microlight rating', () => {
  const options = { rule: 'national' };
  const sevenCommandHours = [
    { blockMinutes: 420, ...TWELVE_CIRCUITS },
    { blockMinutes: 300, capacity: 'put' },
  ];

  test('needs 8 hours in command', () => {
    expect(describeMissing(sevenCommandHours, options)).toBe('1:00 more as P1');
  });

  test('notes that 6 hours in command may be enough', () => {
    expect(computeExperience(sevenCommandHours, options).notes).toEqual([
      { name: 'commandTimeUnconfirmed' },
    ]);
  });

  test('accepts any dual hour of the 24 months', () => {
    expect(
      computeExperience([ELEVEN_HOURS, { capacity: 'put', ...FIRST_YEAR }], options).metUntilDate,
    ).toBe('2027-06-30');
  });
});
