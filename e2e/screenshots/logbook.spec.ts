import { randomUUID } from 'node:crypto';

import { getDemoEmail } from '../../dev/demoAccounts';
import { buildFlight } from '../../test/builders';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { respondWithServerError, withholdResponses } from '../support/faults';
import { createPilot, editRemarks, fillBlockTimes, waitUntilBackedUp } from '../support/flights';
import { test } from '../support/phone';
import { openScreen, SCREENS } from '../support/screens';
import { createSession } from '../support/server';

test('empty logbook', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await captureScreen(phone, 'logbook/empty');
  await phone.pressButton('Add a flight');
  await phone.pressButton('Save flight');
  await captureScreen(phone, 'logbook/form-invalid');
  await phone.getControl('checkbox', 'Pick a date').click();
  await captureScreen(phone, 'logbook/form-date');
});

test('flights', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.getText('Popham → Sandown').waitFor();
  await captureScreen(phone, 'logbook/flights');
  await phone.getText('Popham → Sandown').click();
  await phone.getText(/flown$/).waitFor();
  await captureScreen(phone, 'logbook/detail');
  await scrollScreen(phone);
  await captureScreen(phone, 'logbook/detail-end');
  await phone.pressButton('Back');
  await phone.pressButton('Search flights');
  await phone.page.getByRole('searchbox').fill('compton');
  await captureScreen(phone, 'logbook/search');
  await phone.page.getByRole('searchbox').fill('Le Touquet');
  await captureScreen(phone, 'logbook/search-no-results');
});

test('flight form', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.getText('Popham → Sandown').waitFor();
  await phone.pressButton('Add a flight');
  await phone.getControl('checkbox', /^G-TEST/).click();
  await phone.pressButton('To');
  await captureScreen(phone, 'logbook/form-airfield');
  await phone.pressSheetButton(/^Sandown/);
  await fillBlockTimes(phone, '0905', '0955');
  await captureScreen(phone, 'logbook/form');
  await phone.selectTab('P/UT');
  await phone.pressButton(/^Cost/);
  await scrollScreen(phone);
  await captureScreen(phone, 'logbook/form-cost');
  await phone.pressButton(/^More details/);
  await scrollScreen(phone);
  await captureScreen(phone, 'logbook/form-details');
});

async function addReturnFlight(phone, onBlocks: string) {
  await phone.getText('Popham → Sandown').click();
  await phone.pressButton('Return flight');
  await fillBlockTimes(phone, '0905', onBlocks);
  await phone.pressButton('Save flight');
  await phone.getControl('button', 'Save flight').waitFor({ state: 'hidden' });
}

test('sync conflict', async ({ openPhone }) => {
  const email = await createPilot({ flight: [buildFlight()] });
  const phone = await openPhone({ email, tab: 'Logbook' });
  await phone.getText('Popham → Sandown').waitFor();
  await phone.goOffline();
  await editRemarks(phone, 'Smooth over the Solent');
  await editRemarks(await openPhone({ email, tab: 'Logbook' }), 'Bumpy on final');
  await phone.goOnline();
  await phone.getText('Two versions').waitFor();
  await captureScreen(phone, 'logbook/conflict-banner');
  await phone.pressButton('Review');
  await captureScreen(phone, 'logbook/conflict');
  await phone.pressButton('Keep this');
  await captureScreen(phone, 'logbook/conflict-resolved');
});

test('one flight entered on two phones', async ({ openPhone }) => {
  const email = await createPilot({ flight: [buildFlight()] });
  const offlinePhone = await openPhone({ email, tab: 'Logbook' });
  await offlinePhone.getText('Popham → Sandown').waitFor();
  await offlinePhone.goOffline();
  await addReturnFlight(offlinePhone, '0955');
  const onlinePhone = await openPhone({ email, tab: 'Logbook' });
  await addReturnFlight(onlinePhone, '1000');
  await waitUntilBackedUp(onlinePhone);
  await offlinePhone.goOnline();
  await openScreen(offlinePhone, SCREENS.flights);
  await offlinePhone.pressButton('Review');
  await captureScreen(offlinePhone, 'logbook/duplicate');
  await offlinePhone.pressButton('Keep as two flights');
  await offlinePhone.pressButton('Back');
  await captureScreen(offlinePhone, 'logbook/duplicate-kept');
});

test('first download', async ({ openPhone }) => {
  const phone = await openPhone();
  await withholdResponses(phone);
  const session = { ...(await createSession()), installationId: randomUUID() };
  await phone.page.evaluate(
    (json) => localStorage.setItem('secure:session', json),
    JSON.stringify(session),
  );
  await phone.restartApp();
  await phone.selectTab('Logbook');
  await captureScreen(phone, 'logbook/loading');
  await respondWithServerError(phone);
  await phone.restartApp();
  await phone.selectTab('Logbook');
  await phone.getControl('button', 'Retry').waitFor();
  await captureScreen(phone, 'logbook/download-failed');
});

test('a flight with long details', async ({ openPhone }) => {
  const flight = buildFlight({
    arrival: 'Upper Longmeadow Farm Strip',
    aircraftType: 'Cessna 152 Aerobat (long range)',
    capacity: 'put',
    captain: 'Alexandra Featherstonehaugh',
    trainingMark: 'refresher',
    nightMinutes: 20,
    nightLandingCount: 2,
    blockMinutes: 500,
    trackId: randomUUID(),
  });
  const phone = await openPhone({ email: await createPilot({ flight: [flight] }), tab: 'Logbook' });
  await phone.pressButton(/Longmeadow/);
  await phone.getControl('button', 'Retry').waitFor();
  await captureScreen(phone, 'logbook/detail-track-missing');
  await scrollScreen(phone);
  await captureScreen(phone, 'logbook/detail-long');
  await phone.goOffline();
  await phone.pressButton('Edit flight');
  await phone.pressButton('Save flight');
  await captureScreen(phone, 'logbook/form-warning');
  await phone.pressButton('Save anyway');
  await phone.pressButton('Back');
  await captureScreen(phone, 'logbook/saved-offline');
  await phone.pressButton(/Longmeadow/);
  await phone.pressButton('Delete flight');
  await captureScreen(phone, 'logbook/deleted');
});

test('full backup', async ({ openPhone }) => {
  const flight = buildFlight();
  const phone = await openPhone({ email: await createPilot({ flight: [flight] }), tab: 'Logbook' });
  const json = { accepted: [], conflicts: [], rejected: [], overQuotaIds: [flight.id] };
  await phone.page.route('**/logbook/changes', (route) => route.fulfill({ json }));
  await editRemarks(phone, 'Smooth');
  await phone.getText('Your backup is full').waitFor();
  await captureScreen(phone, 'logbook/backup-full');
});
