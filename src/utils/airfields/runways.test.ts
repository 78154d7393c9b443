import { layOutRunwayPlan } from './runwayPlan';
import { getStripName, listStrips, orientStrip } from './runways';
import { buildRunway, buildStrip } from '../../../test/airfields';

test('left and right ends pair with their reciprocals', () => {
  expect(listStrips(buildStrip('25L/07L/07R/25R')).map(getStripName)).toEqual([
    '07L/25R',
    '07R/25L',
  ]);
});

test('parallel runways with the same designators pair by surface', () => {
  const runways = [
    buildRunway('08'),
    ...buildStrip('08/26', { surface: 'asphalt' }),
    buildRunway('26'),
  ];

  const surfaces = listStrips(runways)
    .flat()
    .map(({ surface }) => surface);

  expect(surfaces).toEqual(['grass', 'grass', 'asphalt', 'asphalt']);
});

test('a one-way grass runway does not take an end of its hard parallel', () => {
  const runways = [buildRunway('08'), ...buildStrip('08/26', { surface: 'asphalt' })];

  const names = listStrips(runways).map((strip) => `${getStripName(strip)} ${strip[0].surface}`);

  expect(names).toEqual(['08 grass', '08/26 asphalt']);
});

test('ends of different lengths are listed separately', () => {
  const runways = [buildRunway('08', { lengthM: 900 }), buildRunway('26', { lengthM: 600 })];

  expect(listStrips(runways).map(getStripName)).toEqual(['08', '26']);
});

test('the longest open strip comes first', () => {
  const runways = [
    ...buildStrip('03/21', { lengthM: 2000, isClosed: true }),
    ...buildStrip('14', { lengthM: 400 }),
    ...buildStrip('18/36', { lengthM: 900 }),
  ];

  expect(listStrips(runways).map(getStripName)).toEqual(['18/36', '14', '03/21']);
});

test('a strip is oriented with its landing end first', () => {
  expect(getStripName(orientStrip(buildStrip('08/26'), 1))).toBe('26/08');
});

test('the plan draws a left runway left of its parallel', () => {
  const placements = layOutRunwayPlan(buildStrip('07L/25R/07R/25L'));

  const offsets = placements.map(({ strip, lateralOffset }) => [
    strip[0].designator,
    lateralOffset,
  ]);

  expect(Object.fromEntries(offsets)).toEqual({ '07L': -0.5, '07R': 0.5 });
});
