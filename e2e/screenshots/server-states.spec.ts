import { getDemoEmail } from '../../dev/demoAccounts';
import { captureScreen } from '../support/captureScreen';
import { expireSession, respondWithServerError, withholdResponses } from '../support/faults';
import { type Phone, test } from '../support/phone';
import { extendPath, openScreen, SCREENS } from '../support/screens';

const SCREEN_NAMES_BY_ROLE = {
  pilot: ['weather', 'food', 'inbound', 'plans', 'pprs', 'flyIns', 'contributions'],
  member: ['fuel', 'foodSearch', 'alerts', 'alertSettings', 'flyOuts'],
  operator: ['console', 'inbox', 'traffic', 'station', 'privateAccess'],
  moderator: ['reviewQueue'],
};
const FAULTS_BY_STATE = { loading: withholdResponses, error: respondWithServerError };

/** The phone keeps its airfield guide and its session. */
async function restartWithoutCachedResponses(phone: Phone) {
  await phone.page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (/^(queryCache|weather)/.test(key)) localStorage.removeItem(key);
    }
  });
  await phone.restartApp();
}

for (const [role, screenNames] of Object.entries(SCREEN_NAMES_BY_ROLE)) {
  for (const [state, injectFault] of Object.entries(FAULTS_BY_STATE)) {
    test(`${role}: ${state}`, async ({ openPhone }) => {
      const phone = await openPhone({ email: getDemoEmail(role) });
      await phone.getText(SCREENS.map.content).waitFor();
      await injectFault(phone);
      for (const name of screenNames) {
        // Each restart also restarts the timeout of the requests that run at launch.
        await restartWithoutCachedResponses(phone);
        await openScreen(phone, SCREENS[name]);
        await captureScreen(phone, `server-states/${name}-${state}`);
      }
    });
  }
}

for (const [state, injectFault] of Object.entries(FAULTS_BY_STATE)) {
  test(`syndicate: ${state}`, async ({ openPhone }) => {
    const phone = await openPhone({ email: getDemoEmail('pilot') });
    await openScreen(phone, SCREENS.bookings);
    await injectFault(phone);

    for (const segment of ['Bookings', 'Flights', 'Costs']) {
      await restartWithoutCachedResponses(phone);
      await openScreen(phone, extendPath(SCREENS.plans, 'Syndicates', segment));
      await captureScreen(phone, `server-states/syndicate${segment}-${state}`);
    }
  });
}

test('submitting, and an expired sign-in', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot') });
  await openScreen(phone, SCREENS.bookings);
  await phone.getText(SCREENS.bookings.content).waitFor();
  await expireSession(phone);
  await phone.returnToForeground();
  await phone.getText(/^Sign-in expired/).waitFor();
  for (const name of ['account', 'flights', 'plans', 'bookings']) {
    await openScreen(phone, SCREENS[name]);
    await captureScreen(phone, `server-states/${name}-expired`);
  }
  await phone.pressButton('Book');
  await phone.pressButton('Confirm booking');
  await captureScreen(phone, 'server-states/form-expired');
  await withholdResponses(phone);
  await phone.pressButton('Confirm booking');
  await captureScreen(phone, 'server-states/form-submitting');
});
