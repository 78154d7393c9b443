import { getDemoEmail } from '../../dev/demoAccounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/phone';

test('fly-ins', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Plans' });
  await phone.pressButton('Fly-ins');
  await phone.getText('Breakfast club').waitFor();
  await captureScreen(phone, 'events/list');
  await phone.pressButton(/Homebuilders’ weekend/);
  await captureScreen(phone, 'events/detail');
  await phone.pressButton('Back');
  await phone.selectTab('Calendar');
  await captureScreen(phone, 'events/calendar');
  await phone.pressButton('Post a fly-in');
  await captureScreen(phone, 'events/form');
  await phone.pressButton('Send for review');
  await captureScreen(phone, 'events/form-invalid');
  await phone.pressButton('Close');
  await phone.selectTab('List');
  await phone.goOffline();
  await phone.returnToForeground();
  await captureScreen(phone, 'events/offline');
});

test('no fly-ins', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Plans' });
  await phone.page.route('**/events?*', (route) => route.fulfill({ json: { results: [] } }));
  await phone.pressButton('Fly-ins');
  await phone.returnToForeground();
  await phone.getText('No fly-ins yet').waitFor();
  await captureScreen(phone, 'events/empty');
});
