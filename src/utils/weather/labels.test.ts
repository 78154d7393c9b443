import { describeSource, formatVisibility, formatWindCode } from './labels';
import { buildWind, WEATHER_NOW_MS } from '../../../test/weather';
import { DEFAULT_UNITS, joinMeasurement } from '../format/units';

test.each([
  [9999, '10+ km'],
  [9900, '9 km'],
  [4990, '4,950 m'],
  [0, '0 m'],
])('a visibility of %d m is shown as %s', (visibilityM, expected) => {
  expect(joinMeasurement(formatVisibility(visibilityM))).toBe(expected);
});

test.each([
  [buildWind(0, 15, 22), 'kt', '360/15G22 kt'],
  [buildWind(90, 15, 22), 'mph', '090/17G25 mph'],
  [buildWind(null, 4), 'kt', 'VRB/4 kt'],
  [buildWind(0, 0), 'kt', '0 kt'],
])('%j in %s is %s', (wind, speed, expected) => {
  expect(joinMeasurement(formatWindCode(wind, { ...DEFAULT_UNITS, speed }))).toBe(expected);
});

test.each([
  ['2027-01-08T12:00:30Z', 'Observed · just now'],
  ['2027-01-08T10:25:00Z', 'Observed · 95 min ago'],
  ['2027-01-08T07:00:00Z', 'Observed · 5 h ago'],
  ['2027-01-05T07:00:00Z', 'Observed · 3 days ago'],
])('at noon, %s is described as "%s"', (time, expected) => {
  expect(describeSource({ source: 'observed', time }, WEATHER_NOW_MS)).toBe(expected);
});
