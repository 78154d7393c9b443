import { listFlightWarnings } from './flightWarnings';
import { buildFlight } from '../../../test/builders';

function buildTimedFlight(offBlocks, onBlocks) {
  return buildFlight({
    offBlocksAt: `2026-08-10T${offBlocks}:00Z`,
    onBlocksAt: `2026-08-10T${onBlocks}:00Z`,
  });
}

const savedFlight = buildTimedFlight('10:00', '11:00');

test.each([
  [
    'It overlaps another flight in your logbook, from 10:00 to 11:00 UTC.',
    buildTimedFlight('10:59', '12:00'),
  ],
  ['You’re logging P1, but the captain is J Smith.', buildFlight({ captain: 'J Smith' })],
  ['It lasts 23:50.', buildFlight({ blockMinutes: 1430 })],
])('warns: %s', (expected, flight) => {
  expect(listFlightWarnings(flight, [savedFlight], 'Amy Pilot')).toEqual([expected]);
});

test('warns of an overlap with a flight that began the day before', () => {
  const nightFlight = { ...savedFlight, date: '2026-08-09', offBlocksAt: '2026-08-09T23:30:00Z' };

  expect(listFlightWarnings(buildTimedFlight('00:10', '01:00'), [nightFlight], '')).toHaveLength(1);
});

test.each([
  ['a flight that starts as another ends', buildTimedFlight('11:00', '12:00')],
  ['the saved flight itself', savedFlight],
  ['SELF as captain', buildFlight({ captain: 'SELF' })],
  ['the pilot as captain', buildFlight({ captain: 'amy pilot' })],
])('does not warn of %s', (_description, flight) => {
  expect(listFlightWarnings(flight, [savedFlight], 'Amy Pilot')).toEqual([]);
});
