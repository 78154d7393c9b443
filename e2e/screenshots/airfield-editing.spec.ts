import { getDemoEmail } from '../../dev/demoAccounts';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { uploadPhoto } from '../support/contributions';
import { test } from '../support/phone';

const SECTION_LABELS = {
  runways: /^Runways/,
  radio: /^Radio/,
  briefing: /^Joining/,
  ppr: /^PPR/,
  fees: /^Fees/,
  facilities: /^Fuel/,
  contact: /^Contact/,
  identity: /^Name/,
};

test('page editing', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('operator'), tab: 'Account' });
  await phone.pressButton(/^Popham/);
  await phone.pressButton(/^Edit the page/);
  await captureScreen(phone, 'editing/sections');
  await uploadPhoto(phone);
  await captureScreen(phone, 'editing/photo');
  for (const [name, label] of Object.entries(SECTION_LABELS)) {
    await phone.pressButton(label);
    await captureScreen(phone, `editing/${name}`);
    await phone.pressButton('Close');
  }
  await scrollScreen(phone);
  await captureScreen(phone, 'editing/settings');
  await phone.pressButton(/^Runways/);
  await phone.getControl('textbox', 'Length (m)').first().fill('9');
  await phone.fillField('08 circuit height', '80');
  await phone.pressButton('Publish changes');
  await captureScreen(phone, 'editing/runways-invalid');
});

test('notices', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('operator'), tab: 'Account' });
  await phone.pressButton(/^Sandown/);
  await phone.pressButton(/^Notices/);
  await captureScreen(phone, 'editing/notices-empty');
  await phone.pressButton('Post a notice');
  await phone.fillField('Notice', 'No Avgas until the next delivery');
  await phone.getControl('checkbox', '3 days').click();
  await phone.goOffline();
  await phone.pressButton('Publish notice');
  await captureScreen(phone, 'editing/notice-offline');
  await phone.goOnline();
  await phone.pressButton('Publish notice');
  await phone.getText('Notice published').waitFor();
  await captureScreen(phone, 'editing/notices');
});
