import { computeQfeHpa, getCurrentTaf, getCurrentWind, getMetarProvenance } from './currentWeather';
import { POPHAM } from '../../../test/airfields';
import {
  buildForecast,
  buildMetar,
  buildObservation,
  buildSnapshot,
  WEATHER_NOW_MS,
} from '../../../test/weather';

test.each([
  [1020, 300, 1010],
  [1020, 550, 1002],
  [1020, 0, 1020],
  [1020, null, null],
  [null, 300, null],
])('QNH %p at %p ft is QFE %p', (qnhHpa, elevationFt, expected) => {
  expect(computeQfeHpa(qnhHpa, elevationFt)).toBe(expected);
});

test.each([
  ['2027-01-08T10:30:00Z', false],
  ['2027-01-08T10:29:00Z', true],
])('at noon, a report of %s is stale: %p', (issuedAt, expected) => {
  expect(getMetarProvenance(buildMetar({ issuedAt }), WEATHER_NOW_MS).isStale).toBe(expected);
});

test('a stored TAF stops being current when it expires', () => {
  expect(getCurrentTaf(buildSnapshot(), Date.parse('2027-01-08T21:00:00Z'))).toBeNull();
});

test.each([
  ['another airfield’s METAR', {}, 'forecast', 270],
  ['its own METAR', { metar: buildMetar({ icao: 'EGHP' }) }, 'observed', 280],
  [
    'its own stale METAR',
    { metar: buildMetar({ icao: 'EGHP', issuedAt: '2027-01-08T10:20:00Z' }) },
    'forecast',
    270,
  ],
  ['its own station', { station: buildObservation('2027-01-08T11:58:00Z') }, 'observed', 250],
  [
    'a station that has stopped',
    { station: buildObservation('2027-01-08T11:30:00Z') },
    'forecast',
    270,
  ],
])('an airfield with %s chooses the right wind', (_, values, source, directionDeg) => {
  expect(getCurrentWind(buildSnapshot(values), POPHAM, WEATHER_NOW_MS)).toMatchObject({
    source,
    value: { directionDeg },
  });
});

test('when every source is stale, the wind is the newest of them', () => {
  const snapshot = buildSnapshot({
    metar: buildMetar({ icao: 'EGHP', issuedAt: '2027-01-08T09:20:00Z' }),
    station: buildObservation('2027-01-08T11:39:00Z'),
    forecast: buildForecast({ fetchedAt: '2027-01-08T10:29:00Z' }),
  });

  expect(getCurrentWind(snapshot, POPHAM, WEATHER_NOW_MS)).toMatchObject({
    time: '2027-01-08T11:39:00Z',
    isStale: true,
  });
});
