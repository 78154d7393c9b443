import { getDemoEmail } from '../../dev/demoAccounts';
import { openAirfield } from '../support/airfields';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { test } from '../support/phone';
import { editResponses } from '../support/responses';

test('food and fuel', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Popham');
  await phone.pressButton('Food');
  await phone.getText('Within a mile').waitFor();
  await captureScreen(phone, 'food/main');
  await phone.getText(/^Café/).click();
  await captureScreen(phone, 'food/venue');
  await phone.pressSheetButton('Close');
  await phone.pressButton('Back');

  await phone.goOffline();
  await phone.pressButton('Fuel');
  await captureScreen(phone, 'fuel/unavailable');
  await phone.goOnline();
  await phone.getText('Cheapest E5').waitFor();
  await captureScreen(phone, 'fuel/main');
  await phone.getText('E5').click();
  await captureScreen(phone, 'fuel/forecourt');

  await phone.waitUntilCacheIsStored();
  await phone.goOffline();
  await phone.restartApp();
  await openAirfield(phone, 'Popham');
  await phone.pressButton('Fuel');
  await phone.getText('Cheapest E5').waitFor();
  await captureScreen(phone, 'fuel/offline');
});

test('no food', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('admin') });
  await openAirfield(phone, 'Larkwhistle Meadow');
  await phone.pressButton('Food');
  await phone.getText('Bring sandwiches').waitFor();
  await captureScreen(phone, 'food/empty');
});

test('more food than is listed, and no fuel', async ({ openPhone }) => {
  const phone = await openPhone();
  await openAirfield(phone, 'Popham');
  await editResponses(phone, '/hospitality?*', (body) => (body.airfields[0].venueCount = 64));
  await editResponses(phone, '/fuel-prices/*', (body) => (body.forecourts = []));
  await phone.pressButton('Food');
  await phone.getText(/^The nearest \d+ of 64 places/).waitFor();
  await scrollScreen(phone);
  await captureScreen(phone, 'food/truncated');
  await phone.pressButton('Back');
  await phone.pressButton('Fuel');
  await phone.getText('No forecourts nearby').waitFor();
  await captureScreen(phone, 'fuel/empty');
});

test('search tabs', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot') });
  await phone.getControl('button', 'Details').waitFor();
  await phone.pressButton('Describe an airfield');
  await captureScreen(phone, 'describe/main');
  await phone.pressButton(/^Grass with/);
  await phone.getText('From Popham').waitFor();
  await captureScreen(phone, 'describe/results');
  await phone.fillField('Describe an airfield', 'grass over 3000 m by the sea');
  await phone.pressButton('Search');
  await phone.getText('No airfield matches').waitFor();
  await captureScreen(phone, 'describe/no-match');
  await phone.fillField('Describe an airfield', 'somewhere sunny');
  await phone.pressButton('Search');
  await captureScreen(phone, 'describe/not-understood');
  await phone.selectTab('Food');
  await phone.getText('Nearest first').waitFor();
  await captureScreen(phone, 'food/search');

  await phone.waitUntilCacheIsStored();
  await phone.goOffline();
  await phone.restartApp();
  await phone.pressButton('Back');
  await phone.pressButton('Describe an airfield');
  await phone.pressButton(/^Grass with/);
  await captureScreen(phone, 'describe/offline');
  await phone.selectTab('Food');
  await phone.getText('Nearest first').waitFor();
  await captureScreen(phone, 'food/search-offline');
});
