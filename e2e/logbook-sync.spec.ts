import { buildAircraft, buildFlight } from '../test/builders';
import { createPilot, editRemarks, fillBlockTimes, selectRouteEnd } from './support/flights';
import { expect, test } from './support/phone';
import { readEmailedCode } from './support/server';

const ROUTE = 'Popham → Sandown';

let email;

test.beforeEach(async () => {
  email = await createPilot({ aircraft: [buildAircraft()], flight: [buildFlight()] });
});

async function openOfflinePhone(openPhone) {
  const phone = await openPhone({ email, tab: 'Logbook' });
  await phone.getText(ROUTE).waitFor();
  await phone.goOffline();
  return phone;
}

test('a flight saved offline survives a restart and reaches a second phone', async ({
  openPhone,
}) => {
  const phone = await openOfflinePhone(openPhone);
  await phone.pressButton('Add a flight');
  await selectRouteEnd(phone, 'To', 'Thruxton');
  await fillBlockTimes(phone, '0905', '0955');
  await phone.pressButton('Save flight');
  await phone.getText('Flight saved').waitFor();

  await phone.restartApp();
  await phone.selectTab('Logbook');
  await phone.getText('Saved on this phone').waitFor();
  await phone.goOnline();
  await phone.getText('Saved on this phone').waitFor({ state: 'hidden' });

  const secondPhone = await openPhone({ email, tab: 'Logbook' });
  await expect(secondPhone.getText('Sandown → Thruxton')).toBeVisible();
});

test('edits of one flight on two phones keep both versions', async ({ openPhone }) => {
  const phone = await openOfflinePhone(openPhone);
  const secondPhone = await openPhone({ email, tab: 'Logbook' });
  await editRemarks(phone, 'Smooth');
  await editRemarks(secondPhone, 'Bumpy');
  await secondPhone.getText('Saved on this phone').waitFor({ state: 'hidden' });

  await phone.goOnline();
  await phone.pressButton('Review');

  await expect(phone.getText('Smooth')).toBeVisible();
  await expect(phone.getText('Bumpy')).toBeVisible();
});

test('signing out warns of a change that is not backed up', async ({ openPhone }) => {
  const phone = await openOfflinePhone(openPhone);
  await editRemarks(phone, 'Smooth');

  await phone.selectTab('Account');
  await phone.pressButton('Sign out');

  await expect(phone.getText(/^1 change hasn’t been backed up/)).toBeVisible();
});

test('signing in after deleting the account starts an empty profile', async ({ openPhone }) => {
  const phone = await openPhone({ email, tab: 'Account' });
  await phone.pressButton('Edit profile');
  await phone.fillField('Name', 'Amy Pilot');
  await phone.pressButton('Save profile');
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');

  await phone.pressButton('Sign in');
  await phone.fillField('Email address', email);
  await phone.pressButton('Email me a code');
  await phone.getText('Check your email').waitFor();
  await phone.fillField('Six-digit code', await readEmailedCode(email));
  await phone.getText('Logbook backed up').waitFor();

  await expect(phone.getText('Add your name')).toBeVisible();
  await phone.selectTab('Logbook');
  await expect(phone.getText('Your first flight goes here')).toBeVisible();
});
