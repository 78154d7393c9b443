import { createFlightFormSchema } from './formSchema';
import { applyFormValues, createFormValues } from './formValues';
import { OXFORD } from '../../../test/airfields';
import { buildFlight } from '../../../test/builders';
import { createAirfieldFinder } from '../logbook/routeEnds';

const findAirfield = createAirfieldFinder([OXFORD]);
const draft = buildFlight({
  departure: 'EGTK',
  arrival: 'EGTK',
  blockMinutes: 0,
  hourlyRateGbp: '150.00',
});
const DUSK_VALUES = {
  ...createFormValues(draft, 'utc', findAirfield),
  date: '2026-12-21',
  offBlocks: '16:00',
  onBlocks: '17:00',
};

function applyChanges(changes) {
  return applyFormValues(draft, { ...DUSK_VALUES, ...changes }, findAirfield);
}

test('00:30 UK summer time is logged on the previous UTC date', () => {
  expect(
    applyChanges({ clockZone: 'uk', date: '2026-07-02', offBlocks: '00:30', onBlocks: '01:30' }),
  ).toMatchObject({ date: '2026-07-01', offBlocksAt: '2026-07-01T23:30:00Z' });
});

test('an on-blocks time before off blocks is on the next day', () => {
  expect(applyChanges({ offBlocks: '23:40', onBlocks: '00:25' }).blockMinutes).toBe(45);
});

test('UK times across the spring clock change give the elapsed time', () => {
  expect(
    applyChanges({ clockZone: 'uk', date: '2026-03-29', offBlocks: '00:30', onBlocks: '02:30' })
      .blockMinutes,
  ).toBe(60);
});

test('a landing after dark moves from the day count to the night count', () => {
  expect(applyChanges({})).toMatchObject({ dayLandingCount: 0, nightLandingCount: 1 });
});

test('typed night time overrides the computed value', () => {
  expect(applyChanges({ night: '0:00' }).nightMinutes).toBe(0);
});

test('a typed cost overrides the computed value', () => {
  expect(applyChanges({ aircraftCostGbp: '99' }).aircraftCostGbp).toBe('99.00');
});

describe.each(['utc', 'uk'])('reopened in %s time', (clockZone) => {
  test.each([
    {},
    { clockZone: 'uk', date: '2026-07-02', offBlocks: '00:30', onBlocks: '01:30' },
    { date: '2026-10-25', offBlocks: '00:40', onBlocks: '01:20' },
    { offBlocks: '', onBlocks: '', duration: '1.1' },
    {
      duration: '0:45',
      night: '0:00',
      nightLandingCount: 0,
      takeoffCount: 2,
      aircraftCostGbp: '0',
    },
  ])('a flight entered as %j saves unchanged', (changes) => {
    const flight = applyChanges(changes);

    expect(
      applyFormValues(flight, createFormValues(flight, clockZone, findAirfield), findAirfield),
    ).toEqual(flight);
  });
});

test.each([
  [{ date: '2027-01-09' }, 'That date is in the future'],
  [{ night: '1:01' }, 'More than the flight time'],
  [{ onBlocks: '16:00' }, 'Must be after off blocks'],
  [{ onBlocks: '25:00' }, 'Enter a 24-hour time, like 0905'],
  [{ takeoff: '15:55' }, 'Must be between off and on blocks'],
  [{ meterStart: '100.0', meterEnd: '99.9' }, 'Must be more than the start'],
  [{ landingFeesGbp: 'ten' }, 'Enter an amount, like 150 or 12.50'],
])('the form refuses %j', (changes, expectedMessage) => {
  const schema = createFlightFormSchema({
    buildFlight: applyChanges,
    today: '2027-01-08',
    requiresAllDetails: true,
  });

  expect(schema.safeParse({ ...DUSK_VALUES, ...changes }).error.issues[0].message).toBe(
    expectedMessage,
  );
});
