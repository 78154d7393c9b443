import { createAirfield, createOperatedAirfield, openAirfield } from '../support/airfields';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { test } from '../support/phone';
import { editResponses } from '../support/responses';
import { openStationScreen, uploadReading } from '../support/weatherStation';

test('weather views', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Popham');
  await phone.getText('26 into wind').waitFor();
  await captureScreen(phone, 'weather/airfield');
  await phone.pressButton('Weather');
  await captureScreen(phone, 'weather/now');
  await phone.pressButton('In plain English');
  await scrollScreen(phone, 480);
  await captureScreen(phone, 'weather/plain-english');
  await phone.selectTab('Today');
  await captureScreen(phone, 'weather/today');
  await scrollScreen(phone);
  await captureScreen(phone, 'weather/today-wind');
  await phone.selectTab('7 days');
  await captureScreen(phone, 'weather/week');
  await phone.pressButton('Back');
  await phone.pressButton(/^Show on/);
  await captureScreen(phone, 'weather/map-card');
});

test('weather states', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Compton Abbas');
  await phone.pressButton('Weather');
  await phone.getText('Suggested runway').waitFor();
  await scrollScreen(phone);
  await captureScreen(phone, 'weather/own-station');

  await editResponses(phone, '/weather/*', (snapshot) => {
    snapshot.station.reading.wind = { directionDeg: 40, speedKt: 2, gustKt: null };
    snapshot.metar.issuedAt = new Date(Date.now() - 100 * 60_000).toISOString();
    snapshot.taf = null;
  });
  await phone.getText(/^Calm/).waitFor();
  await phone.goOffline();
  await phone.returnToForeground();
  await phone.getText(/^Offline/).waitFor();
  await scrollScreen(phone, -5000);
  await captureScreen(phone, 'weather/calm-offline');

  await editResponses(phone, '/weather/*', (snapshot) => {
    snapshot.forecast.fetchedAt = new Date(Date.now() - 300 * 60_000).toISOString();
    snapshot.station = null;
  });
  await phone.getText('This wind is too old to go by').waitFor();
  await captureScreen(phone, 'weather/stale');
  await phone.selectTab('7 days');
  await captureScreen(phone, 'weather/stale-week');
  await phone.selectTab('Now');

  await editResponses(phone, '/weather/*', (snapshot) =>
    Object.assign(snapshot, { forecast: null, station: null }),
  );
  await phone.getText('No forecast just now').waitFor();
  await captureScreen(phone, 'weather/reports-only');
  await phone.selectTab('Today');
  await captureScreen(phone, 'weather/no-forecast');
});

test('weather without runways or elevation', async ({ openPhone }) => {
  const airfield = await createAirfield({ runways: [], elevationFt: null });
  const phone = await openPhone();
  await openAirfield(phone, airfield.name);
  await phone.pressButton('Weather');
  await phone.getText('Suggested runway').waitFor();
  await captureScreen(phone, 'weather/sparse');
});

test('weather station', async ({ openPhone }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const operator = await openPhone({ email: operatorEmail });
  await openStationScreen(operator, airfield.name);
  await operator.getText('Connect a station').waitFor();
  await captureScreen(operator, 'weather/station-empty');
  await operator.pressButton('Connect a station');
  await operator.getText('Station ID').waitFor();
  await captureScreen(operator, 'weather/station-key');
  await uploadReading(operator, 'winddir=250&windspeedmph=12&tempf=45&dewptf=38&baromin=30.1');
  await operator.returnToForeground();
  await operator.getText('Barometer').waitFor();
  await captureScreen(operator, 'weather/station-reading');
  await operator.goOffline();
  await operator.restartApp();
  await openStationScreen(operator, airfield.name);
  await operator.getText(/^Offline – last updated/).waitFor();
  await captureScreen(operator, 'weather/station-offline');
});
