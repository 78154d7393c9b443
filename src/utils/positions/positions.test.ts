import { applyPositionEvent, convertToReport } from './positions';
import { buildFix, buildPosition } from '../../../test/flyOuts';

const KNOWN = buildPosition({ recordedAt: '2027-01-08T12:00:00Z' });

function applyPosition(position) {
  return applyPositionEvent([KNOWN], { aircraftId: KNOWN.aircraftId, position });
}

test('a report is in feet and knots', () => {
  expect(convertToReport(buildFix())).toMatchObject({
    altitudeFt: 2500,
    speedKt: 90,
    trackDeg: 180,
  });
});

test('unknown readings stay unknown', () => {
  expect(
    convertToReport(buildFix({ altitudeM: null, speedMps: null, trackDeg: null })),
  ).toMatchObject({ altitudeFt: null, speedKt: null, trackDeg: null });
});

test('a newer position replaces the known one', () => {
  const newer = buildPosition({ recordedAt: '2027-01-08T12:00:00.500000Z' });

  expect(applyPosition(newer)).toEqual([newer]);
});

test('a late position is ignored', () => {
  expect(applyPosition(buildPosition({ recordedAt: '2027-01-08T11:59:45Z' }))).toEqual([KNOWN]);
});

test('a null position removes the aircraft', () => {
  expect(applyPosition(null)).toEqual([]);
});
