import { createAirfield, createOperatedAirfield, openAirfield } from './support/airfields';
import { expect, test } from './support/phone';
import { openStationScreen, uploadReading } from './support/weatherStation';

// The server's end-to-end settings fix the present weather at 270/15G22 and QNH 1020.
async function openWeather(openPhone) {
  const airfield = await createAirfield({ elevationFt: 300 });
  const phone = await openPhone();
  await openAirfield(phone, airfield.name);
  await phone.pressButton('Weather');
  return { phone, airfield };
}

test('wind 270/15 suggests runway 24 with 8 kt of crosswind', async ({ openPhone }) => {
  const { phone } = await openWeather(openPhone);

  await expect(phone.getControl('group', 'Suggested runway 24')).toBeVisible();
  await expect(phone.getControl('group', 'Crosswind, right 8 kt, gusts 11').first()).toBeVisible();
});

test('QNH 1020 at 300 ft gives QFE 1010', async ({ openPhone }) => {
  const { phone } = await openWeather(openPhone);

  await expect(phone.getControl('group', 'QFE estimate 1010 hPa')).toBeVisible();
});

test('the last snapshot is shown after a restart without signal', async ({ openPhone }) => {
  const { phone, airfield } = await openWeather(openPhone);
  await phone.getText('Suggested runway').waitFor();

  await phone.goOffline();
  await phone.restartApp();
  await openAirfield(phone, airfield.name);
  await phone.pressButton('Weather');

  await expect(phone.getText('270° 15 kt, gusting 22')).toBeVisible();
  await expect(phone.getText(/^Offline – last updated .*\d\d:\d\d$/)).toBeVisible();
});

test('a reading from the operator’s station becomes the pilot’s wind', async ({ openPhone }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const operator = await openPhone({ email: operatorEmail });
  await openStationScreen(operator, airfield.name);
  await operator.pressButton('Connect a station');
  await uploadReading(operator, 'winddir=50&windspeedmph=11.5');

  const pilot = await openPhone();
  await openAirfield(pilot, airfield.name);

  await expect(pilot.getText('06 into wind')).toBeVisible();
});
