import {
  formatDistance,
  formatFuelVolume,
  formatPressure,
  formatRunwayLength,
  formatSpeed,
  joinMeasurement,
} from './units';

const UNITS = {
  distance: 'km',
  speed: 'mph',
  runwayLength: 'ft',
  pressure: 'inHg',
  fuel: 'US gal',
};

test.each([
  ['185 km', formatDistance, 100],
  ['3.7 km', formatDistance, 2],
  ['115 mph', formatSpeed, 100],
  ['2,999 ft', formatRunwayLength, 914],
  ['29.92 inHg', formatPressure, 1013.25],
  ['26.4 US gal', formatFuelVolume, 100],
])('a stored value converts to %s', (expected, formatQuantity, value) => {
  expect(joinMeasurement(formatQuantity(value, UNITS))).toBe(expected);
});
