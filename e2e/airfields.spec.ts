import { createOperatedAirfield, openAirfield, searchForAirfield } from './support/airfields';
import { expect, test } from './support/phone';
import { createUniqueEmail } from './support/server';

test('search and airfield pages work offline after the first sync', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone
    .getControl('button', /^\d+ airfields$/)
    .first()
    .waitFor();
  await phone.goOffline();
  await phone.restartApp();

  await searchForAirfield(phone, 'EG');
  await expect(phone.getControl('heading', /^\d{3} airfields$/)).toBeVisible();
  await phone.pressButton(/^Alderney/);

  await expect(phone.getText('877 × 18 m')).toBeVisible();
  await expect(phone.getText(/^Offline – last updated/)).toBeVisible();
});

test('the app opens on the home airfield, with the map behind it', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Compton Abbas');
  await phone.pressButton('Set as home');

  await phone.restartApp();

  await expect(phone.getControl('heading', 'Compton Abbas')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getControl('button', 'Details')).toBeVisible();
});

test('a private airfield is found only between approval and revocation', async ({ openPhone }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield({ isPrivate: true });
  const airfieldName = new RegExp(`^${airfield.name}`);
  const pilot = await openPhone({ email: createUniqueEmail() });
  await searchForAirfield(pilot, airfield.name);
  await expect(pilot.getText('No airfield found')).toBeVisible();

  await pilot.pressButton(/^Have an access code/);
  await pilot.fillField('Access code', airfield.accessCode.toLowerCase());
  await pilot.pressButton('Ask for access');
  await pilot.getText('Request sent to the airfield').waitFor();
  await pilot.pressButton('Close');
  const operator = await openPhone({ email: operatorEmail, tab: 'Account' });
  await operator.pressButton(airfieldName);
  await operator.pressButton(/^Private access/);
  await operator.pressButton('Approve');
  await operator.getText(/now has access$/).waitFor();
  await pilot.returnToForeground();
  await expect(pilot.getControl('button', airfieldName)).toBeVisible();

  await operator.pressButton(/^Revoke /);
  await operator.pressSheetButton('Revoke');
  await operator.getText(/has no access$/).waitFor();
  await pilot.returnToForeground();
  await expect(pilot.getText('No airfield found')).toBeVisible();
});

test('a long press on the map starts a range search from that point', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Oban');
  await phone.pressButton('Show on map');
  await phone.getControl('button', 'Details').waitFor();

  await phone.getControl('group', 'Map of airfields').click({ button: 'right' });
  await phone.pressSheetButton('Range from this point');

  await expect(phone.getControl('button', /^Oban EGEO .* nm \d{3}°T$/)).toBeVisible();
});
