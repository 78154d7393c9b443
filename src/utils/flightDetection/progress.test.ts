import { advanceProgress, computeFlightStatus, INITIAL_PROGRESS } from './progress';
import { POPHAM_TO_SANDOWN } from '../../../dev/services/replay/sampleFlight';
import { POPHAM } from '../../../test/airfields';
import { buildTrack, DAY_OUT, OUTBOUND_FLIGHT } from '../../../test/tracks';

function reduceProgress(fixes) {
  return fixes.reduce(advanceProgress, INITIAL_PROGRESS);
}

test('the phases follow the flight', () => {
  const phases = [];
  let progress = INITIAL_PROGRESS;
  for (const fix of buildTrack(POPHAM_TO_SANDOWN)) {
    progress = advanceProgress(progress, fix);
    const { phase } = computeFlightStatus(progress, []);
    if (phase !== phases.at(-1)) phases.push(phase);
  }

  expect(phases).toEqual([
    'parked',
    'taxiing',
    'holding',
    'taxiing',
    'departing',
    'airborne',
    'taxiing',
    'landed',
  ]);
});

test.each([
  ['on the ground', 30, 550],
  ['in the air', 303, 1750],
])('the altitude %s is above sea level', (_, fixCount, expectedFt) => {
  const fixes = buildTrack(OUTBOUND_FLIGHT)
    .slice(0, fixCount)
    .map((fix) => ({ ...fix, altitudeM: fix.altitudeM + 50 }));

  expect(computeFlightStatus(reduceProgress(fixes), [POPHAM]).altitudeFt).toBeCloseTo(
    expectedFt,
    -1,
  );
});

test('a cached first fix from elsewhere is no part of the flight', () => {
  const fixes = buildTrack(OUTBOUND_FLIGHT).slice(0, 300);
  const cachedFix = { ...fixes[0], latitude: 51, timestampMs: fixes[0].timestampMs - 1_800_000 };

  expect(reduceProgress([cachedFix, ...fixes])).toEqual(reduceProgress(fixes));
});

test('the trail of a long recording is bounded', () => {
  expect(reduceProgress(buildTrack(DAY_OUT)).trail.samples.length).toBeLessThanOrEqual(600);
});
