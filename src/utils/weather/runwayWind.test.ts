import { formatCrosswind, formatHeadwind } from './labels';
import {
  findIntoWindRunway,
  findWorstCrosswind,
  listRunwayWinds,
  suggestRunway,
} from './runwayWind';
import { buildRunway, buildStrip } from '../../../test/airfields';
import { buildWind } from '../../../test/weather';
import { DEFAULT_UNITS } from '../format/units';

const RUNWAYS = buildStrip('06/24');

function buildCurrentWind(directionDeg: number | null, speedKt: number) {
  return { value: buildWind(directionDeg, speedKt), isStale: false };
}

test.each([
  [270, 'Crosswind, right'],
  [210, 'Crosswind, left'],
])('15 kt from %d° is 8 kt across runway 24', (directionDeg, label) => {
  const suggestion = suggestRunway(RUNWAYS, buildCurrentWind(directionDeg, 15));

  expect(suggestion.runway.designator).toBe('24');
  expect(formatCrosswind(suggestion, DEFAULT_UNITS)).toEqual({ label, value: '8', unit: 'kt' });
});

test('the reciprocal runway has a tailwind, with its gust', () => {
  const [runway06] = listRunwayWinds(RUNWAYS, buildWind(270, 15, 22));

  expect(formatHeadwind(runway06, DEFAULT_UNITS)).toEqual({
    label: 'Tailwind',
    value: '13',
    unit: 'kt, gusts 19',
  });
});

test('the side is right across north', () => {
  const suggestion = suggestRunway(buildStrip('17/35'), buildCurrentWind(20, 10));

  expect(formatCrosswind(suggestion, DEFAULT_UNITS).label).toBe('Crosswind, right');
});

test('the true heading is used instead of the designator', () => {
  const suggestion = suggestRunway(
    [buildRunway('24', { trueHeadingDeg: 234 })],
    buildCurrentWind(234, 20),
  );

  expect(formatCrosswind(suggestion, DEFAULT_UNITS)).toEqual({
    label: 'Crosswind',
    value: '0',
    unit: 'kt',
  });
});

test.each([
  ['calm', buildCurrentWind(240, 2)],
  ['variable', buildCurrentWind(null, 3)],
  ['staleWind', { ...buildCurrentWind(240, 15), isStale: true }],
  ['unknownWind', null],
])('no runway is suggested for the reason %s', (expected, wind) => {
  expect(suggestRunway(RUNWAYS, wind)).toBe(expected);
});

test('a closed runway is never suggested', () => {
  const runways = [...buildStrip('06/24', { isClosed: true }), ...buildStrip('18/36')];

  expect(suggestRunway(runways, buildCurrentWind(240, 10)).runway.designator).toBe('18');
});

test('the longer of two parallel runways is suggested', () => {
  const runways = [
    ...buildStrip('06L/24R', { lengthM: 600 }),
    ...buildStrip('06R/24L', { lengthM: 1200 }),
  ];

  expect(suggestRunway(runways, buildCurrentWind(240, 10)).runway.designator).toBe('24L');
});

test('a short parallel strip that is recorded a few degrees nearer the wind is not suggested', () => {
  const runways = [
    buildRunway('26', { trueHeadingDeg: 260, lengthM: 2009 }),
    buildRunway('26R', { trueHeadingDeg: 266, lengthM: 450 }),
  ];

  expect(suggestRunway(runways, buildCurrentWind(290, 15)).runway.designator).toBe('26');
});

test('a one-way strip with a tailwind is not into wind', () => {
  expect(findIntoWindRunway([buildRunway('06')], buildCurrentWind(240, 10))).toBeUndefined();
});

test('the worst crosswind of a day need not come from its strongest wind', () => {
  const winds = [buildWind(240, 25), buildWind(90, 12)];

  expect(findWorstCrosswind(RUNWAYS, winds)).toMatchObject({
    runway: { designator: '06' },
    crosswind: { speedKt: 6 },
  });
});
