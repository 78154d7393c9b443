import { computeRecency, getPassengerStatus } from './recency';
import { describePassengerStatus, summarisePassengerStatus } from './recencyLabels';
import { buildFlight } from '../../../test/builders';
import {
  buildLicence,
  buildMedical,
  buildQualification,
  buildRating,
} from '../../../test/pilotRecords';

const TODAY = '2027-01-08';
const THREE_CIRCUITS = { dayTakeoffCount: 3, dayLandingCount: 3 };
const NIGHT_TAKEOFF = { dayTakeoffCount: 0, nightTakeoffCount: 1 };
const NIGHT_LANDING = { dayLandingCount: 0, nightLandingCount: 1 };
const NIGHT_CIRCUIT = { ...NIGHT_TAKEOFF, ...NIGHT_LANDING };
const NIGHT_RATING = buildQualification({ name: 'Night rating' });
const SPREAD_CIRCUITS = [{ date: '2027-01-02' }, { date: '2026-12-10' }, { date: '2026-11-20' }];

function computeClasses(
  flightValues,
  { documents = [], licence = buildLicence(), today = TODAY } = {},
) {
  const flights = flightValues.map((values) => buildFlight({ date: '2027-01-02', ...values }));
  return computeRecency(flights, [licence, ...documents], today);
}

function describeStatus(timeOfDay, flightValues, options) {
  return describePassengerStatus(computeClasses(flightValues, options)[0], timeOfDay);
}

describe('by day', () => {
  test('recency lasts 89 days from the third latest circuit', () => {
    expect(getPassengerStatus(computeClasses(SPREAD_CIRCUITS)[0], 'day')).toMatchObject({
      kind: 'current',
      untilDate: '2027-02-17',
    });
  });

  test.each([
    ['2027-02-17', 'Until 17 Feb'],
    ['2027-02-18', 'Needs 1 take-off and landing'],
  ])('on %s it reads "%s"', (today, expected) => {
    expect(describeStatus('day', SPREAD_CIRCUITS, { today })).toBe(expected);
  });

  test.each([
    [2, 3, 'Needs 1 take-off'],
    [3, 1, 'Needs 2 landings'],
    [1, 2, 'Needs 2 take-offs and 1 landing'],
  ])('%d take-offs and %d landings read "%s"', (dayTakeoffCount, dayLandingCount, expected) => {
    expect(describeStatus('day', [{ dayTakeoffCount, dayLandingCount }])).toBe(expected);
  });

  test.each([
    { capacity: 'passenger' },
    { capacity: 'p2' },
    { aircraftClass: 'simulator' },
    { aircraftClass: 'tmg' },
    { aircraftClass: 'microlightThreeAxis' },
    { aircraftClass: null },
    { date: '2027-01-09' },
  ])('circuits with %j do not count for SEP', (values) => {
    expect(describeStatus('day', [{}, { ...THREE_CIRCUITS, ...values }])).toBe(
      'Needs 2 take-offs and landings',
    );
  });

  test('three-axis circuits do not count for flexwings', () => {
    expect(
      describeStatus('day', [
        { aircraftClass: 'microlightFlexwing' },
        { ...THREE_CIRCUITS, aircraftClass: 'microlightThreeAxis' },
      ]),
    ).toBe('Needs 2 take-offs and landings');
  });
});

describe('at night', () => {
  test('the night take-off and the night landing may be on different flights', () => {
    expect(
      getPassengerStatus(computeClasses([NIGHT_TAKEOFF, NIGHT_LANDING, {}])[0], 'night').kind,
    ).toBe('current');
  });

  test('recency ends with the older night circuit', () => {
    expect(
      describeStatus('night', [THREE_CIRCUITS, { ...NIGHT_CIRCUIT, date: '2026-11-20' }], {
        documents: [NIGHT_RATING],
      }),
    ).toBe('Until 17 Feb');
  });

  test('a pilot who has entered no night rating is told that it is needed', () => {
    expect(describeStatus('night', [THREE_CIRCUITS, NIGHT_CIRCUIT])).toBe(
      'Until 1 Apr · Only with a night rating',
    );
  });

  test.each([
    ['SEP (land), day and night, until 1 Apr', [NIGHT_RATING]],
    ['SEP (land), by day, until 1 Apr', []],
  ])('the summary depends on the night rating: %s', (expected, documents) => {
    const [recency] = computeClasses([THREE_CIRCUITS, NIGHT_CIRCUIT], { documents });

    expect(summarisePassengerStatus(recency)).toBe(expected);
  });

  test.each([
    ['Needs 1 night take-off and landing', [THREE_CIRCUITS]],
    ['Needs 1 night take-off and landing', [{}, {}]],
    ['Needs 1 night take-off', [THREE_CIRCUITS, NIGHT_LANDING]],
    ['Needs 1 take-off and landing', [NIGHT_TAKEOFF, NIGHT_LANDING]],
    ['Needs 2 take-offs and landings, including 1 night landing', [NIGHT_TAKEOFF]],
  ])('it reads "%s" after %j', (expected, flightValues) => {
    expect(describeStatus('night', flightValues)).toBe(expected);
  });
});

describe('with three recent circuits', () => {
  test('a student has no recency', () => {
    expect(
      computeClasses([THREE_CIRCUITS], { licence: buildLicence({ licenceType: 'student' }) }),
    ).toEqual([]);
  });

  test.each([
    ['Your medical has expired', buildMedical({ expiryDate: '2027-01-07' })],
    ['Your rating has expired', buildRating({ expiryDate: '2027-01-07' })],
    ['Until 8 Jan, when your medical expires', buildMedical({ expiryDate: TODAY })],
    ['Until 31 Jan, when your rating expires', buildRating({ expiryDate: '2027-01-31' })],
  ])('a document’s expiry reads "%s"', (expected, document) => {
    expect(describeStatus('day', [THREE_CIRCUITS], { documents: [document] })).toBe(expected);
  });

  test.each([buildMedical, buildRating])(
    'a renewed document from %p supersedes an expired one',
    (buildDocument) => {
      expect(
        describeStatus('day', [THREE_CIRCUITS], {
          documents: [buildDocument(), buildDocument({ expiryDate: '2025-01-01' })],
        }),
      ).toBe('Until 1 Apr');
    },
  );

  test('a class flown only under training needs its rating', () => {
    expect(describeStatus('day', [{ ...THREE_CIRCUITS, capacity: 'put' }])).toBe(
      'Needs a rating. If you hold one, add it.',
    );
  });

  test.each([
    ['sep', 'mep', 'needsRating'],
    ['microlightThreeAxis', 'sep', 'needsRating'],
    ['sep', 'microlightThreeAxis', 'current'],
  ])('with only a rating for %s, the status in %s is %s', (ratedClass, aircraftClass, expected) => {
    const [recency] = computeClasses([{ ...THREE_CIRCUITS, aircraftClass }], {
      documents: [buildRating({ aircraftClass: ratedClass })],
    });

    expect(getPassengerStatus(recency, 'day').kind).toBe(expected);
  });

  test('a microlight without a rating is not current once every rating has expired', () => {
    expect(
      describeStatus('day', [{ ...THREE_CIRCUITS, aircraftClass: 'microlightThreeAxis' }], {
        documents: [buildRating({ expiryDate: '2026-12-31' })],
      }),
    ).toBe('Your rating has expired');
  });
});

describe('on a LAPL', () => {
  const flightValues = [
    { capacity: 'put', dayTakeoffCount: 12, dayLandingCount: 12 },
    { date: '2025-06-01', blockMinutes: 660 },
  ];

  test('passengers need the rolling recency too', () => {
    expect(
      describeStatus('day', [THREE_CIRCUITS], { licence: buildLicence({ licenceType: 'lapl' }) }),
    ).toBe('Your LAPL recency isn’t met');
  });

  test.each([
    ['2025-05-01', 'Until 1 Apr'],
    ['2025-07-01', 'Needs 10:00 more as P1 since your licence’s issue date'],
    [null, 'Add your licence’s issue date, or fly 10:00 more as P1'],
  ])('an issue date of %s reads "%s"', (issueDate, expected) => {
    expect(
      describeStatus('day', flightValues, {
        licence: buildLicence({ licenceType: 'lapl', issueDate }),
      }),
    ).toBe(expected);
  });
});
