import { createOperatedAirfield, openAirfield } from './support/airfields';
import {
  expireSession,
  refuseConnections,
  respondWithHtml,
  respondWithServerError,
  withholdResponses,
} from './support/faults';
import { expect, type Phone, test } from './support/phone';
import { openScreen, SCREENS } from './support/screens';
import { callApi, createSession, createUniqueEmail, readEmailedCode } from './support/server';
import { createSyndicate, openSyndicate } from './support/syndicates';
import { getDemoEmail } from '../dev/demoAccounts';

const FAULTS = [
  {
    name: 'a stopped server',
    injectFault: refuseConnections,
    expectedBanner: /^Offline – last updated/,
    expectedError: /^No connection to Chocks/,
  },
  {
    name: 'a server slower than 10 s',
    injectFault: withholdResponses,
    expectedBanner: /^Offline – last updated/,
    expectedError: /^Chocks is taking too long/,
  },
  {
    name: 'a 500 response',
    injectFault: respondWithServerError,
    expectedBanner: /^Couldn’t refresh – last updated/,
    expectedError: /^Chocks is having trouble/,
  },
  {
    name: 'an HTML response',
    injectFault: respondWithHtml,
    expectedBanner: /^Couldn’t refresh – last updated/,
    expectedError: /^Chocks is having trouble/,
  },
  {
    name: 'an expired sign-in',
    injectFault: expireSession,
    expectedBanner: /^Sign-in expired – last updated/,
    expectedError: /^Your sign-in has expired/,
  },
];

// Each is in its own tab, so both stay mounted and refresh together.
const STORED_SCREENS = [SCREENS.pprs, SCREENS.contributions];

async function openStoredScreens(openPhone): Promise<Phone> {
  const phone = await openPhone({ email: getDemoEmail('pilot') });
  for (const screen of STORED_SCREENS) {
    await openScreen(phone, screen);
    await phone.getText(screen.content).waitFor();
  }
  return phone;
}

for (const { name, injectFault, expectedBanner, expectedError } of FAULTS) {
  test(`screens keep their data and report ${name}`, async ({ openPhone }) => {
    const phone = await openStoredScreens(openPhone);

    await injectFault(phone);
    await phone.returnToForeground();

    for (const { tab, content } of STORED_SCREENS) {
      await phone.selectTab(tab);
      await expect(phone.getText(expectedBanner)).toBeVisible();
      await expect(phone.getText(content)).toBeVisible();
    }
  });

  test(`a form keeps its input and reports ${name}`, async ({ openPhone }) => {
    const { admin } = await createSyndicate();
    const phone = await openSyndicate(openPhone, admin.profile.email);
    await phone.pressButton('Next week');
    await phone.pressButton('Book from 11:00');
    await phone.fillField('Note', 'Sandown');

    await injectFault(phone);
    await phone.pressButton('Confirm booking');

    await expect(phone.getText(expectedError)).toBeVisible();
    await expect(phone.getControl('textbox', 'Note')).toHaveValue('Sandown');
  });
}

test('a book-out typed before the sign-in expired is sent after a new one', async ({
  openPhone,
}) => {
  const { airfield } = await createOperatedAirfield();
  const email = createUniqueEmail();
  await callApi('PUT', '/account', {
    session: await createSession(email),
    body: { name: 'Amy', phone: '07700 900123' },
  });
  const phone = await openPhone({ email });
  await openAirfield(phone, airfield.name);
  await phone.pressButton('Book out');
  await phone.fillField('Registration', 'G-TEST');
  await phone.fillField('Endurance', '3:30');
  await expireSession(phone);
  await phone.pressButton('Send book-out');

  await phone.pressButton('Sign in');
  await phone.pressButton('Email me a code');
  await phone.getControl('textbox', 'Six-digit code').waitFor();
  await phone.fillField('Six-digit code', await readEmailedCode(email));
  await phone.pressButton('Send book-out');

  await expect(phone.getText(/^Booked out/)).toBeVisible();
});

test('screens keep their data across a restart without the server', async ({ openPhone }) => {
  const phone = await openStoredScreens(openPhone);
  await phone.page.waitForFunction(() => localStorage.queryCache?.includes('Bembridge'));

  await refuseConnections(phone);
  await phone.restartApp();

  for (const screen of [...STORED_SCREENS, SCREENS.flights, SCREENS.airfield]) {
    await openScreen(phone, screen);
    await expect(phone.getText(screen.content)).toBeVisible();
  }
});
