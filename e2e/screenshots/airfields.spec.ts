import { getDemoEmail } from '../../dev/demoAccounts';
import { createOperatedAirfield, openAirfield } from '../support/airfields';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { withholdResponses } from '../support/faults';
import { test } from '../support/phone';
import { setLocationStatus } from '../support/replay';
import { callApi, createUniqueEmail } from '../support/server';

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
  await phone.getControl('checkbox', 'Favourites').click();
  await captureScreen(phone, 'airfields/map-no-favourites');
  await phone.pressButton('Clear');
  await openAirfield(phone, 'Crumpton Oaks Farm');
  await captureScreen(phone, 'airfields/page-strip');
  await phone.pressButton('Back');
  await phone.selectTab('Range');
  await captureScreen(phone, 'airfields/range-no-origin');
  await setLocationStatus(phone, 'denied');
  await phone.returnToForeground();
  await phone.getControl('button', 'Open Settings').waitFor();
  await captureScreen(phone, 'airfields/range-denied');
  await phone.getControl('checkbox', 'Airfield').click();
  await phone.fillField(SEARCH_LABEL, 'Stornoway');
  await captureScreen(phone, 'airfields/range-origin-sheet');
  await phone.pressSheetButton(/^Stornoway/);
  await phone.getText('Nothing within 25 nm').waitFor();
  await captureScreen(phone, 'airfields/range-no-results');
  await phone.pressButton('Widen');
  await phone.goOffline();
  await phone.restartApp();
  await openAirfield(phone, 'Wycombe Air Park');
  await captureScreen(phone, 'airfields/page-offline');
  await phone.pressButton(/^06\/24/);
  await captureScreen(phone, 'airfields/join-unknown');
  await phone.selectTab('Right hand');
  await captureScreen(phone, 'airfields/join-generic');
  await phone.page.evaluate(() => localStorage.removeItem('publicAirfields'));
  await phone.restartApp();
  await phone.getControl('button', 'Retry').waitFor();
  await captureScreen(phone, 'airfields/map-no-guide');
  await withholdResponses(phone);
  await phone.pressButton('Retry');
  await captureScreen(phone, 'airfields/map-loading');
});

test('a known circuit without a known join', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('admin') });
  await openAirfield(phone, 'Larkwhistle Meadow');
  await captureScreen(phone, 'airfields/page-private');
  await phone.pressButton(/^Runway 22/);
  await captureScreen(phone, 'airfields/join-known-circuit');
});

test('private access as a guest', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton(SEARCH_LABEL);
  await phone.getText('Where to?').waitFor();
  await captureScreen(phone, 'airfields/search-empty');
  await phone.pressButton(/^Have an access code/);
  await captureScreen(phone, 'airfields/access-signed-out');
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
  await pilot.fillField('Access code', 'ZZZZ');
  await pilot.pressButton('Ask for access');
  await captureScreen(pilot, 'airfields/access-invalid');
  await pilot.fillField('Access code', 'ZZZZ9999');
  await pilot.pressButton('Ask for access');
  await pilot.getText(/^No private airfield has that code/).waitFor();
  await captureScreen(pilot, 'airfields/access-unknown-code');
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

test('an airfield that becomes private', async ({ openPhone }) => {
  const { airfield, operatorSession: session } = await createOperatedAirfield();
  const phone = await openPhone();
  await openAirfield(phone, airfield.name);
  await callApi('PATCH', `/operator/airfields/${airfield.id}`, {
    session,
    body: { isPrivate: true },
  });
  await phone.waitUntilRequestsEnd();
  await phone.returnToForeground();
  await phone.getText('Airfield not available').waitFor();
  await captureScreen(phone, 'airfields/unavailable');
});
