import { computeNightFigures } from './night';
import { OXFORD } from '../../../test/airfields';

const TROMSO = { latitude: 69.68, longitude: 18.92 };

function computeLocalFlight(position, offBlocksAt, onBlocksAt, values = {}) {
  return computeNightFigures({
    from: position,
    to: position,
    offBlocksAt,
    onBlocksAt,
    takeoffAt: null,
    landingAt: null,
    takeoffCount: 1,
    landingCount: 1,
    ...values,
  });
}

test('night starts 30 minutes after sunset', () => {
  expect(computeLocalFlight(OXFORD, '2026-12-21T16:00Z', '2026-12-21T17:00Z')).toEqual({
    nightMinutes: 33,
    nightTakeoffCount: 0,
    nightLandingCount: 1,
  });
});

test('night ends 30 minutes before sunrise', () => {
  expect(computeLocalFlight(OXFORD, '2026-12-21T07:30Z', '2026-12-21T07:50Z')).toMatchObject({
    nightTakeoffCount: 1,
    nightLandingCount: 0,
  });
});

test('a flight across midnight is all night', () => {
  expect(computeLocalFlight(OXFORD, '2026-12-21T23:30Z', '2026-12-22T00:30Z').nightMinutes).toBe(
    60,
  );
});

test('the midnight sun gives no night', () => {
  expect(computeLocalFlight(TROMSO, '2026-06-21T22:00Z', '2026-06-21T23:00Z').nightMinutes).toBe(0);
});

test('the polar night is all night', () => {
  expect(computeLocalFlight(TROMSO, '2026-12-21T10:00Z', '2026-12-21T11:00Z').nightMinutes).toBe(
    60,
  );
});

test('a landing far to the west can be by day after night has fallen at the departure', () => {
  const to = { latitude: 50.1, longitude: -5.67 };

  expect(
    computeLocalFlight(OXFORD, '2026-12-21T14:45Z', '2026-12-21T16:45Z', { to }).nightLandingCount,
  ).toBe(0);
});

test('circuits into dusk split between day and night', () => {
  expect(
    computeLocalFlight(OXFORD, '2026-12-21T16:00Z', '2026-12-21T17:00Z', {
      takeoffCount: 6,
      landingCount: 6,
    }),
  ).toMatchObject({ nightTakeoffCount: 3, nightLandingCount: 4 });
});
