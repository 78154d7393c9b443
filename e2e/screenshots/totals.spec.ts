import { getDemoEmail } from '../../dev/demoAccounts';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { test } from '../support/phone';

test('brought-forward totals', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await phone.selectTab('Totals');
  await captureScreen(phone, 'totals/empty');
  await phone.pressButton(/^Bring totals forward/);
  await captureScreen(phone, 'totals/brought-forward-empty');
  await phone.pressButton('Enter totals');
  await phone.fillField('P1', '12148:20');
  await phone.fillField('Dual', '266.5');
  await phone.fillField('Night', '20000');
  await phone.pressButton('Save totals');
  await captureScreen(phone, 'totals/form-invalid');
  await phone.fillField('Night', '2000');
  await phone.pressButton('Save totals');
  await captureScreen(phone, 'totals/brought-forward');
});

test('totals', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.getText('Current for passengers').waitFor();
  await captureScreen(phone, 'totals/card');
  await phone.pressButton('Hours by month');
  await captureScreen(phone, 'totals/summary');
  await scrollScreen(phone, 560);
  await captureScreen(phone, 'totals/summary-middle');
  await scrollScreen(phone);
  await captureScreen(phone, 'totals/summary-end');
  await phone.pressButton(/^\d+ airfields/);
  await captureScreen(phone, 'totals/airfields');
});
