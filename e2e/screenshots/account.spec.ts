import { getDemoEmail } from '../../dev/demoAccounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/phone';

test('first run and sign-in', async ({ openPhone }) => {
  const phone = await openPhone({ isFirstRun: true });
  await phone.getText('Chocks').waitFor();
  await captureScreen(phone, 'account/welcome');
  await phone.pressButton('Accept and continue');
  await phone.selectTab('Account');
  await captureScreen(phone, 'account/guest');
  await phone.pressButton(/^My aircraft/);
  await captureScreen(phone, 'account/aircraft-empty');
  await phone.pressButton('Back');
  await phone.pressButton('Sign in');
  await phone.pressButton('Email me a code');
  await captureScreen(phone, 'account/sign-in-invalid');
  await phone.fillField('Email address', 'amy@example.com');
  await phone.pressButton('Email me a code');
  await phone.fillField('Six-digit code', '000000');
  await captureScreen(phone, 'account/sign-in-wrong-code');
});

test('account pages', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Account' });
  await phone.getText('Logbook backed up').waitFor();
  await captureScreen(phone, 'account/signed-in');
  for (const [name, label] of Object.entries({
    settings: /^Settings/,
    about: /^About/,
    deletion: /^Delete account/,
  })) {
    await phone.pressButton(label);
    await captureScreen(phone, `account/${name}`);
    await phone.pressButton('Back');
  }
  await phone.pressButton('Edit profile');
  await captureScreen(phone, 'account/profile');
  await phone.pressButton('Close');
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'account/sign-out');
  await phone.pressButton('Cancel');
  await phone.pressButton(/^My aircraft/);
  await captureScreen(phone, 'account/aircraft');
  await phone.pressButton(/^G-DEMO/);
  await captureScreen(phone, 'account/aircraft-form');
});
