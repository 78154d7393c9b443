import { getDemoEmail } from '../../dev/demoAccounts';
import { buildBroughtForward } from '../../test/pilotRecords';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { openLogbookView } from '../support/logbookViews';
import { test } from '../support/phone';

test('brought-forward totals', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await phone.selectTab('Totals');
  await captureScreen(phone, 'totals/empty');
  await phone.pressButton(/^Bring totals forward/);
  await phone.fillField('P1', '12148:20');
  await phone.fillField('Dual', '266.5');
  await phone.fillField('Night', '20000');
  await phone.pressButton('Save totals');
  await captureScreen(phone, 'totals/form-invalid');
  await phone.fillField('Night', '2000');
  await phone.pressButton('Save totals');
  await phone.selectTab('Flights');
  await captureScreen(phone, 'totals/card');
  await phone.pressButton(/^Total time/);
  await captureScreen(phone, 'totals/brought-forward');
  await phone.pressButton('Edit Whole logbook');
  await phone.pressButton('Remove these totals');
  await captureScreen(phone, 'totals/brought-forward-empty');
});

test('overlapping totals', async ({ openPhone }) => {
  const phone = await openLogbookView(openPhone, 'Totals', {
    broughtForward: [
      buildBroughtForward({ aircraftClass: 'sep', dualMinutes: 1200 }),
      buildBroughtForward(),
    ],
  });
  await phone.getControl('button', 'Review').waitFor();
  await captureScreen(phone, 'totals/overlap-banner');
  await phone.pressButton('Review');
  await captureScreen(phone, 'totals/overlap');
});

test('totals', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.getText('Current for passengers').waitFor();
  await phone.pressButton('Hours by month');
  await captureScreen(phone, 'totals/summary');
  await scrollScreen(phone, 560);
  await captureScreen(phone, 'totals/summary-middle');
  await scrollScreen(phone);
  await captureScreen(phone, 'totals/summary-end');
  await phone.pressButton(/^\d+ airfields/);
  await captureScreen(phone, 'totals/airfields');
});
