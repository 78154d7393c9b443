import { describeDimensions, describeHeadings, formatCoordinates, getRunwayName } from './labels';
import { buildRunway, buildStrip } from '../../../test/airfields';
import { DEFAULT_UNITS } from '../format/units';

test('a missing heading is the designator times ten, marked approximate', () => {
  expect(describeHeadings(buildStrip('08/26'))).toBe('approx.\u00a0080/260°');
});

test('a known heading is marked true', () => {
  expect(describeHeadings([buildRunway('08', { trueHeadingDeg: 77 })])).toBe('077°T');
});

test('dimensions follow the runway length unit', () => {
  expect(describeDimensions(buildRunway('08'), { ...DEFAULT_UNITS, runwayLength: 'ft' })).toBe(
    '2,625 × 82 ft',
  );
});

test('minutes that round to 60 carry into the degrees', () => {
  expect(formatCoordinates({ latitude: 51.99999, longitude: -1.2347 })).toBe(
    '52°00.00′N 001°14.08′W',
  );
});

test('parallel runways with one designator are named by their surface', () => {
  const runways = [buildRunway('24'), buildRunway('24', { surface: 'asphalt' })];

  expect(runways.map((runway) => getRunwayName(runway, runways))).toEqual([
    '24 Grass',
    '24 Asphalt',
  ]);
});
