import { reduceFixes } from './detector';
import { listLegs } from './legs';
import { buildLegTrack } from './legTrack';
import { convertToSamples } from './samples';
import { POPHAM_STRIP } from '../../../dev/services/replay/sampleFlight';
import { buildTrack, planLocalFlight, planTouchAndGo } from '../../../test/tracks';
import { computePathLengthNm } from '../geo/coordinates';

const CIRCUITS = buildTrack(planLocalFlight(planTouchAndGo(POPHAM_STRIP)));

function thinTrack(fixes, altitudeOffsetM = null) {
  return buildLegTrack(
    listLegs(reduceFixes(fixes), [])[0],
    convertToSamples(fixes),
    altitudeOffsetM,
  );
}

test('every landing is marked', () => {
  expect(thinTrack(CIRCUITS).filter((point) => point.isLanding)).toHaveLength(2);
});

test('thinning keeps 97% of the distance flown', () => {
  expect(computePathLengthNm(thinTrack(CIRCUITS)) / computePathLengthNm(CIRCUITS)).toBeGreaterThan(
    0.97,
  );
});

test('altitudes are corrected to sea level', () => {
  const ellipsoidalTrack = CIRCUITS.map((fix) => ({ ...fix, altitudeM: fix.altitudeM + 50 }));

  expect(thinTrack(ellipsoidalTrack, 50)[0].altitudeFt).toBe(550);
});

test('four hours of turns stay under 1,000 points', () => {
  const fixes = buildTrack(planLocalFlight([{ durationS: 14_400, turnDeg: 86_400 }]));

  expect(thinTrack(fixes).length).toBeLessThan(1000);
});
