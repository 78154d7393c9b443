import { createOperatedAirfield, openAirfield } from './support/airfields';
import {
  expireSession,
  refuseConnections,
  removeFaults,
  respondWithHtml,
  respondWithServerError,
  timeOutRequests,
} from './support/faults';
import { FORMS, MOVEMENT_FORMS } from './support/forms';
import { expect, type Phone, test } from './support/phone';
import { openScreen, SCREENS } from './support/screens';
import { callApi, createSession, createUniqueEmail, readEmailedCode } from './support/server';
import { getDemoEmail } from '../dev/demoAccounts';

// Consecutive faults have different messages, so an earlier message cannot satisfy a later check.
const FAULTS = [
  {
    name: 'a stopped server',
    injectFault: refuseConnections,
    expectedBanner: /^Offline – last updated/,
    expectedError: /No connection to Chocks/,
  },
  {
    name: 'a 500 response',
    injectFault: respondWithServerError,
    expectedBanner: /^Couldn’t refresh – last updated/,
    expectedError: /Chocks is having trouble/,
  },
  {
    name: 'a server slower than 10 s',
    injectFault: timeOutRequests,
    expectedBanner: /^Offline – last updated/,
    expectedError: /Chocks is taking too long/,
  },
  {
    name: 'an HTML response',
    injectFault: respondWithHtml,
    expectedBanner: /^Couldn’t refresh – last updated/,
    expectedError: /Chocks is having trouble/,
  },
];
const EXPIRED_SIGN_IN = {
  name: 'an expired sign-in',
  injectFault: expireSession,
  expectedBanner: /^Sign-in expired – last updated/,
  expectedError: /Your sign-in has expired/,
};

/** An expired sign-in does not stop these from refreshing. */
const PUBLIC_SCREEN_NAMES = [
  'airfield',
  'weather',
  'food',
  'fuel',
  'foodSearch',
  'flyIns',
  'flyIn',
  'editor',
  'notices',
];
const SCREEN_NAMES_BY_AREA = {
  airfields: ['airfield', 'weather', 'food', 'fuel', 'foodSearch', 'inbound'],
  plans: [
    'plans',
    'alerts',
    'alertSettings',
    'pprs',
    'ppr',
    'flyIns',
    'flyIn',
    'flyOuts',
    'flyOut',
    'flyOutMembers',
  ],
  syndicates: [
    'bookings',
    'syndicateFlights',
    'syndicateFlight',
    'syndicateCosts',
    'syndicateSettings',
    'syndicates',
  ],
  account: ['settings', 'contributions', 'contribution'],
  operator: [
    'console',
    'inbox',
    'operatorPpr',
    'traffic',
    'editor',
    'notices',
    'station',
    'privateAccess',
  ],
  moderator: ['reviewQueue', 'review'],
};

async function expectScreenToReportFaults(phone: Phone, content: string | RegExp, faults) {
  await phone.getText(content).waitFor();
  for (const { name, injectFault, expectedBanner } of faults) {
    await injectFault(phone);

    // A request that started just before the fault succeeds, and the first refresh reuses it.
    await expect(async () => {
      await phone.returnToForeground();
      await expect(phone.getText(expectedBanner), name).toBeVisible({ timeout: 10_000 });
    }).toPass({ timeout: 20_000 });
    await expect(phone.getText(content), name).toBeVisible();
  }
}

/** An area's screens share one launch, which takes longer than the checks of a screen. */
function openAreaPhone(openPhone, [firstScreenName]: string[]): Promise<Phone> {
  return openPhone({ email: getDemoEmail(SCREENS[firstScreenName].role ?? 'pilot') });
}

async function expectScreensToReportFaults(phone: Phone, screenNames: string[], faults) {
  for (const name of screenNames) {
    await test.step(`the ${name} screen`, async () => {
      await openScreen(phone, SCREENS[name]);
      await expectScreenToReportFaults(phone, SCREENS[name].content, faults);
      await removeFaults(phone);
    });
  }
}

for (const [area, screenNames] of Object.entries(SCREEN_NAMES_BY_AREA)) {
  test(`the ${area} screens keep their data and report each fault`, async ({ openPhone }) => {
    const phone = await openAreaPhone(openPhone, screenNames);
    const accountScreenNames = screenNames.filter((name) => !PUBLIC_SCREEN_NAMES.includes(name));

    await expectScreensToReportFaults(phone, screenNames, FAULTS);
    // This fault is last because the session stays expired.
    await expectScreensToReportFaults(phone, accountScreenNames, [EXPIRED_SIGN_IN]);
  });
}

for (const [formName, form] of Object.entries(FORMS)) {
  test(`the ${formName} form keeps its input and reports each fault`, async ({ openPhone }) => {
    const fields = Object.entries(form.fields);
    const phone = await openPhone({ email: getDemoEmail(form.role ?? 'pilot') });
    await openScreen(phone, form);
    for (const [label, text] of fields) await phone.fillField(label, text);

    for (const { name, injectFault, expectedError } of [...FAULTS, EXPIRED_SIGN_IN]) {
      await injectFault(phone);
      await phone.pressButton(form.submit);

      await expect(phone.getText(expectedError), name).toBeVisible();
      for (const [label, text] of fields)
        await expect(phone.getControl('textbox', label), name).toHaveValue(text);
    }
  });
}

for (const [formName, { button, chip, label, text, submit }] of Object.entries(MOVEMENT_FORMS)) {
  test(`the ${formName} form keeps its input and reports each fault`, async ({ openPhone }) => {
    const phone = await openPhone({ email: getDemoEmail('pilot') });
    await openAirfield(phone, 'Kemble');
    await phone.pressButton(button);
    await phone.getControl('checkbox', chip).click();
    await phone.fillField(label, text);

    for (const { name, injectFault } of FAULTS) {
      await injectFault(phone);
      await phone.pressButton(submit);

      await expect(phone.getText('This may not have arrived'), name).toBeVisible();
      await phone.pressSheetButton('Close');
      await expect(phone.getControl('textbox', label), name).toHaveValue(text);
    }
  });
}

for (const [area, screenNames] of Object.entries(SCREEN_NAMES_BY_AREA)) {
  test(`the ${area} screens keep their data across a restart without the server`, async ({
    openPhone,
  }) => {
    const screens = screenNames.map((name) => SCREENS[name]);
    const phone = await openAreaPhone(openPhone, screenNames);
    for (const screen of screens) {
      await openScreen(phone, screen);
      await phone.getText(screen.content).waitFor();
    }
    await phone.waitUntilCacheIsStored();

    await refuseConnections(phone);
    await phone.restartApp();

    for (const screen of screens) {
      await openScreen(phone, screen);
      await expect(phone.getText(screen.content)).toBeVisible();
    }
  });
}

async function completeSignIn(phone: Phone) {
  await phone.pressButton('Email me a code');
  await phone.getControl('textbox', 'Six-digit code').waitFor();
  await phone.fillField('Six-digit code', await readEmailedCode(phone.session.profile.email));
}

async function fillBookOutForm(openPhone): Promise<Phone> {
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
  return phone;
}

test('a sent book-out keeps its data and reports each fault', async ({ openPhone }) => {
  const phone = await fillBookOutForm(openPhone);
  await phone.pressButton('Send book-out');
  await phone.selectTab('Plans');
  await phone.pressButton(/^Book-out at/);

  await expectScreenToReportFaults(phone, 'G-TEST', [...FAULTS, EXPIRED_SIGN_IN]);
});

test('a book-out typed before the sign-in expired is sent after a new one', async ({
  openPhone,
}) => {
  const phone = await fillBookOutForm(openPhone);
  await expireSession(phone);
  await phone.pressButton('Send book-out');

  await phone.pressButton('Sign in');
  await completeSignIn(phone);
  await phone.pressButton('Send book-out');

  await expect(phone.getText(/^Booked out/)).toBeVisible();
});

test('a sheet keeps its input across a new sign-in', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('moderator') });
  await openScreen(phone, SCREENS.review);
  await phone.pressButton('Reject');
  await phone.fillField(/^Reason/, 'Not in the AIP');
  await expireSession(phone);
  await phone.pressSheetButton('Reject');

  await phone.pressSheetButton('Sign in');
  await completeSignIn(phone);

  await expect(phone.getControl('textbox', /^Reason/)).toHaveValue('Not in the AIP');
});
