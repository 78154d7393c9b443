import {
  listControlsWithoutRole,
  listDrawingsWithoutText,
  listSeriousViolations,
} from './support/accessibility';
import { expect, type Phone, test } from './support/phone';
import { openScreen, SCREENS } from './support/screens';
import { getDemoEmail } from '../dev/demoAccounts';

const AUDITS = [
  { role: 'pilot', screenNames: ['map', 'airfield', 'join', 'weather', 'forecast'] },
  { role: 'pilot', screenNames: ['fly', 'flights', 'costs', 'recency', 'totals'] },
  { role: 'member', screenNames: ['plans', 'bookings', 'flyOut'] },
  { role: 'admin', screenNames: ['syndicateSettings'] },
  { role: 'operator', screenNames: ['console', 'inbox', 'traffic'] },
  { role: 'moderator', screenNames: ['account', 'reviewQueue', 'review'] },
] as const;

async function listAccessibilityFaults(phone: Phone) {
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  // Only the colours differ between the themes.
  const darkViolations = await listSeriousViolations(phone, ['color-contrast']);
  await phone.page.emulateMedia({ colorScheme: 'light' });
  return [
    ...darkViolations,
    ...(await listSeriousViolations(phone)),
    ...(await listControlsWithoutRole(phone)),
    ...(await listDrawingsWithoutText(phone)),
  ];
}

test('guest: the first run is accessible', async ({ openPhone }) => {
  const phone = await openPhone({ isFirstRun: true });
  await phone.getText('Accept and continue').waitFor();

  expect(await listAccessibilityFaults(phone)).toEqual([]);
});

for (const { role, screenNames } of AUDITS) {
  test(`${role}: no accessibility fault on ${screenNames.join(', ')}`, async ({ openPhone }) => {
    const phone = await openPhone({ email: getDemoEmail(role) });

    for (const name of screenNames) {
      await openScreen(phone, SCREENS[name]);
      await phone.getText(SCREENS[name].content).waitFor();

      expect.soft(await listAccessibilityFaults(phone), name).toEqual([]);
    }
  });
}
