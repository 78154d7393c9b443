import { getDemoEmail } from '../../dev/demoAccounts';
import { createOperatedAirfield, openAirfield } from '../support/airfields';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { test } from '../support/phone';
import { createUniqueEmail } from '../support/server';

const SEARCH_LABEL = 'Airfield name or ICAO code';

test('map, airfield page and join', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot') });
  await phone.getControl('button', 'Details').waitFor();
  await captureScreen(phone, 'airfields/map');
  await phone.page.mouse.click(60, 300, { button: 'right' });
  await captureScreen(phone, 'airfields/map-menu');
  await phone.pressSheetButton('Satellite view');
  await phone.pressButton('My position');
  await captureScreen(phone, 'airfields/map-satellite');
  await phone.pressButton('Details');
  await captureScreen(phone, 'airfields/page');
  await scrollScreen(phone, 680);
  await captureScreen(phone, 'airfields/page-middle');
  await scrollScreen(phone);
  await captureScreen(phone, 'airfields/page-end');
  await phone.pressButton(/^Runway 26/);
  await captureScreen(phone, 'airfields/join-left');
  await phone.selectTab('21 closed');
  await captureScreen(phone, 'airfields/join-right-closed');
});

test('search', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot') });
  await phone.pressButton(SEARCH_LABEL);
  await captureScreen(phone, 'airfields/search-suggestions');
  await phone.fillField(SEARCH_LABEL, 'Zanzibar');
  await captureScreen(phone, 'airfields/search-no-results');
  await phone.fillField(SEARCH_LABEL, 'sand');
  await captureScreen(phone, 'airfields/search-results');
  await phone.selectTab('Range');
  await captureScreen(phone, 'airfields/range');
  await phone.pressButton(/^Lasham/);
  await phone.pressButton(/^09\/27/);
  await captureScreen(phone, 'airfields/join-prohibited');
});

test('guest without a home', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone
    .getControl('button', /^\d+ airfields$/)
    .first()
    .waitFor();
  await captureScreen(phone, 'airfields/map-overview');
  await openAirfield(phone, 'Crumpton Oaks Farm');
  await captureScreen(phone, 'airfields/page-strip');
  await phone.pressButton('Back');
  await phone.selectTab('Range');
  await captureScreen(phone, 'airfields/range-no-origin');
  await phone.goOffline();
  await phone.restartApp();
  await openAirfield(phone, 'Wycombe Air Park');
  await captureScreen(phone, 'airfields/page-offline');
  await phone.pressButton(/^06\/24/);
  await captureScreen(phone, 'airfields/join-generic');
  await phone.page.evaluate(() => localStorage.removeItem('publicAirfields'));
  await phone.restartApp();
  await phone.getControl('button', 'Retry').waitFor();
  await captureScreen(phone, 'airfields/map-no-guide');
});

test('private access', async ({ openPhone }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield({ isPrivate: true });
  const owner = await openPhone({ email: operatorEmail, tab: 'Account' });
  await owner.pressButton(airfield.name);
  await owner.pressButton(/^Private access/);
  await captureScreen(owner, 'airfields/approvals-empty');

  const pilot = await openPhone({ email: createUniqueEmail() });
  await pilot.pressButton(SEARCH_LABEL);
  await pilot.pressButton(/^Have an access code/);
  await pilot.fillField('Access code', airfield.accessCode);
  await pilot.pressButton('Ask for access');
  await captureScreen(pilot, 'airfields/access-request');

  const operator = await openPhone({ email: getDemoEmail('operator'), tab: 'Account' });
  await captureScreen(operator, 'airfields/operator-account');
  await operator.pressButton(/^Larkwhistle/);
  await captureScreen(operator, 'airfields/operator-console');
  await operator.pressButton(/^Private access/);
  await captureScreen(operator, 'airfields/approvals');
});
