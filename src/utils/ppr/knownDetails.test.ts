import { findBookingTo, suggestBookOutValues, suggestRepeatValues } from './knownDetails';
import { buildAirfield } from '../../../test/airfields';
import { buildPpr } from '../../../test/pprs';
import { buildBooking } from '../../../test/syndicates';

function buildVisit(name, eta, values = {}) {
  const airfield = { ...buildPpr().airfield, id: name, name, icao: null };
  return buildPpr({ airfield, eta: `2027-01-09T${eta}:00Z`, origin: 'Popham', ...values });
}

const MORNING_MS = Date.parse('2027-01-09T09:00:00Z');

test.each([
  ['Popham', '2027-01-08T09:00:00Z', undefined],
  ['Popham', '2027-01-09T09:00:00Z', 'Thruxton'],
  ['Thruxton', '2027-01-09T11:00:00Z', 'Sywell'],
  ['Sywell', '2027-01-09T15:00:00Z', 'Popham'],
  ['Popham', '2027-01-09T17:00:00Z', undefined],
])('a book-out from %s at %s suggests the destination %s', (airfieldId, now, expected) => {
  const pprs = [buildVisit('Thruxton', '10:00'), buildVisit('Sywell', '13:00')];

  expect(suggestBookOutValues(pprs, airfieldId, Date.parse(now)).destination).toBe(expected);
});

test('a book-out takes the aircraft and the persons on board from the PPR', () => {
  const flight = { registration: 'G-WXYZ', aircraftType: 'DR400', personsOnBoard: 3 };
  const pprs = [buildVisit('Thruxton', '10:00', flight)];

  expect(suggestBookOutValues(pprs, 'Popham', MORNING_MS)).toMatchObject(flight);
});

test('a declined PPR suggests nothing', () => {
  const pprs = [buildVisit('Thruxton', '10:00', { status: 'declined' })];

  expect(suggestBookOutValues(pprs, 'Popham', MORNING_MS)).toEqual({});
});

test('a repeat of a future PPR keeps its times', () => {
  const ppr = buildPpr({ eta: '2027-04-01T09:35:00Z', etd: '2027-04-03T13:00:00Z' });

  expect(suggestRepeatValues(ppr, MORNING_MS)).toMatchObject({
    date: '2027-04-01',
    arrivalTime: '10:35',
    departureTime: '14:00',
    nightCount: 2,
  });
});

test('a repeat of a past PPR keeps only its flight', () => {
  expect(suggestRepeatValues(buildVisit('Thruxton', '08:00'), MORNING_MS)).toEqual({
    registration: 'G-ABCD',
    aircraftType: 'PA-28',
    personsOnBoard: 2,
    origin: 'Popham',
  });
});

test.each([
  ['Lunch at thruxton', true],
  ['egho and back', true],
  ['Circuits', false],
])('the booking note "%s" names Thruxton: %s', (note, expected) => {
  const airfield = buildAirfield({ name: 'Thruxton', icao: 'EGHO' });

  expect(findBookingTo([buildBooking({ note })], airfield) !== undefined).toBe(expected);
});
