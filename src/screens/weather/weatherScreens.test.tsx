import { screen } from '@testing-library/react-native';

import { buildStrip, POPHAM } from '../../../test/airfields';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { startServer } from '../../../test/server/startServer';
import {
  buildConditions,
  buildForecast,
  buildHour,
  buildMetar,
  buildObservation,
  buildSnapshot,
  buildTaf,
  buildWind,
} from '../../../test/weather';

const STALE_FORECAST = buildForecast({ fetchedAt: '2027-01-08T07:00:00Z' });
const WINDY_DAY = {
  date: '2027-01-09',
  weatherCode: 61,
  minTemperatureC: 1,
  maxTemperatureC: 6,
  daylightWinds: [buildWind(110, 14)],
};

async function selectPin(snapshotValues = {}, airfieldValues = {}) {
  const server = startServer({
    airfields: [{ ...POPHAM, runways: buildStrip('08/26'), ...airfieldValues }],
  });
  server.addRoute('get', '/weather/{airfieldId}', () => buildSnapshot(snapshotValues));
  await renderApp({ server });
  await pressButton('Popham');
}

async function openWeather(snapshotValues = {}, airfieldValues = {}) {
  await selectPin(snapshotValues, airfieldValues);
  await pressButton('Details');
  await pressButton('Weather');
  await screen.findByText('METAR');
}

test('the map card gives the wind with its gust, source and age', async () => {
  await selectPin();

  expect(await screen.findByLabelText('Forecast · 12 min ago 270/15G22 kt')).toBeOnTheScreen();
});

test('the airfield page marks no runway for a stale wind', async () => {
  await selectPin({ forecast: STALE_FORECAST });
  await pressButton('Details');
  await screen.findByText('Forecast 270/15G22 kt · 5 h ago');

  expect(screen.queryByText('26 into wind')).toBeNull();
});

test('a stale wind favours no runway', async () => {
  await openWeather({ forecast: STALE_FORECAST });

  expect(screen.getByLabelText('Suggested runway None')).toBeOnTheScreen();
  expect(screen.queryByText('Headwind')).toBeNull();
});

test('a stale wind stays visible with its age', async () => {
  await openWeather({
    forecast: STALE_FORECAST,
    station: buildObservation('2027-01-08T11:15:00Z'),
  });

  expect(screen.getByLabelText('Wind on the runway plan: 250° 9 kt')).toBeOnTheScreen();
  expect(screen.getAllByText('Stale · Observed · 45 min ago')).toHaveLength(2);
});

test('a calm wind refers the pilot to the published runway', async () => {
  await openWeather({
    forecast: buildForecast({ conditions: buildConditions({ wind: buildWind(90, 2) }) }),
  });

  expect(screen.getByText('Calm – use the published runway')).toBeOnTheScreen();
});

test('the QNH of the airfield’s own METAR is not called an estimate', async () => {
  await openWeather({ metar: buildMetar({ icao: 'EGHP' }) });

  expect(screen.getByLabelText('QNH 1020 hPa')).toBeOnTheScreen();
});

test('a station’s pressure does not replace the QNH', async () => {
  await openWeather({ station: buildObservation('2027-01-08T11:58:00Z') });

  expect(screen.getByLabelText('Barometer 1003 hPa')).toBeOnTheScreen();
  expect(screen.getByLabelText('QNH estimate 1020 hPa')).toBeOnTheScreen();
});

test('an old METAR is marked stale', async () => {
  await openWeather({ metar: buildMetar({ issuedAt: '2027-01-08T10:20:00Z' }) });

  expect(screen.getByText('Stale · 100 min ago')).toBeOnTheScreen();
});

test('a TAF from another station gives its own distance', async () => {
  await openWeather({
    taf: { ...buildTaf(), icao: 'EGLF', stationName: 'Farnborough', longitude: -0.776 },
  });

  expect(screen.getByText('Issued 60 min ago · Farnborough · 17 nm east')).toBeOnTheScreen();
});

test('reports remain when there is no forecast', async () => {
  await openWeather({ forecast: null });

  expect(screen.getByText('No forecast just now')).toBeOnTheScreen();
  expect(screen.getByText('Odiham · 11 nm east')).toBeOnTheScreen();
});

test('missing cloud and thermal data is not shown as a clear, still day', async () => {
  await openWeather({ forecast: buildForecast({ hours: [buildHour('2027-01-08T13:00:00Z')] }) });

  await pressControl('tab', 'Today');

  expect(screen.getAllByText(/^No (cloud|thermal) forecast is available/)).toHaveLength(2);
});

test('the lowest ceiling ignores hours that have passed', async () => {
  const hours = [
    buildHour('2027-01-08T09:00:00Z', { cloudLevels: [{ heightFt: 400, coverPercent: 100 }] }),
    buildHour('2027-01-08T14:00:00Z', { cloudLevels: [{ heightFt: 1200, coverPercent: 100 }] }),
  ];
  await openWeather({ forecast: buildForecast({ hours }) });

  await pressControl('tab', 'Today');

  expect(screen.getByText('Ceiling 1,200 ft or lower at 14:00')).toBeOnTheScreen();
});

test('the wind of an hour that has passed is not listed', async () => {
  const hours = [
    buildHour('2027-01-08T09:00:00Z', { wind: buildWind(90, 10) }),
    buildHour('2027-01-08T14:00:00Z', { wind: buildWind(270, 10) }),
  ];
  await openWeather({ forecast: buildForecast({ hours }) });

  await pressControl('tab', 'Today');

  expect(screen.getByText(/^on \d\d$/)).toHaveTextContent('on 26');
});

test('a day of the week gives its best runway', async () => {
  await openWeather({ forecast: buildForecast({ days: [WINDY_DAY] }) });

  await pressControl('tab', '7 days');

  expect(screen.getByText('7 kt')).toBeOnTheScreen();
  expect(screen.getByText('on 08')).toBeOnTheScreen();
});

test.each(['Today', '7 days'])('%s names no runway for a stale forecast', async (view) => {
  const hours = [buildHour('2027-01-08T14:00:00Z', { wind: buildWind(110, 14) })];
  await openWeather({ forecast: { ...STALE_FORECAST, hours, days: [WINDY_DAY] } });

  await pressControl('tab', view);

  await screen.findByText('110/14 kt');
  expect(screen.queryByText('on 08')).toBeNull();
});

test('a webcam image is shown', async () => {
  await openWeather({}, { webcamUrl: 'https://popham.example/cam.jpg' });

  expect(screen.getByLabelText('Webcam').props.source.uri).toBe('https://popham.example/cam.jpg');
});
