import { getDemoEmail } from '../../dev/demoAccounts';
import { buildFlight } from '../../test/builders';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { createPilot, editRemarks, fillBlockTimes } from '../support/flights';
import { test } from '../support/phone';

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
});
