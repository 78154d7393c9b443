import { getDemoEmail } from '../../dev/demoAccounts';
import { createOperatedAirfield } from '../support/airfields';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import {
  openAirfieldEditor,
  openReview,
  sendForReview,
  uploadPhoto,
} from '../support/contributions';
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
  const phone = await openPhone({ email: getDemoEmail('operator') });
  await openAirfieldEditor(phone, 'Popham');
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

test('an edit conflict', async ({ openPhone }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const firstPhone = await openPhone({ email: operatorEmail });
  const secondPhone = await openPhone({ email: operatorEmail });
  for (const phone of [firstPhone, secondPhone]) {
    await openAirfieldEditor(phone, airfield.name);
    await phone.pressButton(/^Runways/);
  }
  await firstPhone.getControl('switch', '06 closed').click();
  await firstPhone.pressButton('Publish changes');
  await firstPhone.getText('Your page is updated').waitFor();
  await secondPhone.fillField('24 circuit height', '800');
  await secondPhone.pressButton('Publish changes');
  await secondPhone.getText('Someone else edited this').waitFor();
  await captureScreen(secondPhone, 'editing/conflict');
});

test('going public', async ({ openPhone }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield({
    name: 'Ridge Farm',
    latitude: 54.6,
    isPrivate: true,
  });
  const phone = await openPhone({ email: operatorEmail });
  await openAirfieldEditor(phone, airfield.name);
  await phone.getControl('switch', 'Private airfield').click();
  await phone.pressButton('Make public');
  await phone.getText('It needs a review').waitFor();
  await captureScreen(phone, 'editing/publication');
  await phone.fillField('How can we check?', 'Ring the farm after six.');
  await sendForReview(phone);
  await captureScreen(await openReview(openPhone, airfield.name), 'review/publication');
  await captureScreen(phone, 'editing/publication-pending');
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
