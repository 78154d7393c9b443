import { createAirfield } from './support/airfields';
import {
  approveContribution,
  openReview,
  publishProposal,
  sendForReview,
} from './support/contributions';
import { expect, type Phone, test } from './support/phone';
import { callApi, createUniqueEmail } from './support/server';
import { getDemoEmail } from '../dev/demoAccounts';
import { MS_PER_DAY } from '../src/utils/time/plainDates';

function countNotifications({ page }: Phone, eventTitle: string) {
  return page.evaluate(
    (expectedTitle) =>
      window.previewServices.notifications.shown.filter(({ title }) => title === expectedTitle)
        .length,
    `New fly-in: ${eventTitle}`,
  );
}

test('a posted fly-in joins the calendar after approval', async ({ openPhone }) => {
  const airfield = await createAirfield();
  const title = `Meet at ${airfield.name}`;
  const pilot = await openPhone({ email: createUniqueEmail(), tab: 'Plans' });
  await pilot.pressButton('Fly-ins');
  await pilot.pressButton('Post a fly-in');
  await pilot.fillField('Name of the fly-in', title);
  await pilot.pressButton('Airfield');
  await pilot.fillField('Airfield name or ICAO code', airfield.name);
  await pilot.pressSheetButton(new RegExp(`^${airfield.name}`));
  await pilot.pressButton('Starts');
  await pilot.pressSheetButton('Next month');
  await pilot.getControl('radio', / 15 /).click();
  await pilot.fillField('Start time', '1000');
  await pilot.fillField('End time', '1600');
  await sendForReview(pilot);

  await approveContribution(await openReview(openPhone, title));

  const guest = await openPhone({ tab: 'Plans', timezoneId: 'America/New_York' });
  await guest.pressButton('Fly-ins');
  await guest.selectTab('Calendar');
  await guest.pressButton('Next month');
  await guest.getControl('radio', / 15 /).click();
  await guest.pressButton(new RegExp(`${title} 10:00–16:00`));
  const calendarFile = guest.page
    .context()
    .waitForEvent('response', (response) => response.url().endsWith('.ics'));
  await guest.pressButton('Add to calendar');
  expect((await calendarFile).headers()['content-type']).toBe('text/calendar; charset=utf-8');
});

test('an approved fly-in alerts only the pilots who have the alert on', async ({ openPhone }) => {
  const airfield = await createAirfield();
  const subscriber = await openPhone({ email: createUniqueEmail(), tab: 'Account' });
  const optedOutPilot = await openPhone({ email: createUniqueEmail(), tab: 'Account' });
  await optedOutPilot.pressButton(/^Settings/);
  await optedOutPilot.getControl('switch', 'New fly-ins').click();
  const { session } = optedOutPilot;
  await expect
    .poll(() => callApi('GET', '/alerts/settings', { session }))
    .toMatchObject({ events: false });

  await publishProposal({
    kind: 'event',
    airfieldId: airfield.id,
    title: airfield.name,
    description: '',
    startsAt: new Date(Date.now() + 100 * MS_PER_DAY),
    endsAt: new Date(Date.now() + 101 * MS_PER_DAY),
  });

  await expect.poll(() => countNotifications(subscriber, airfield.name)).toBe(1);
  expect(JSON.stringify(await callApi('GET', '/alerts', { session }))).not.toContain(airfield.name);
  expect(await countNotifications(optedOutPilot, airfield.name)).toBe(0);
});

test('fly-ins are readable offline, with their distance from home', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Plans' });
  await phone.getControl('button', /^Breakfast club .* from home$/).waitFor();
  // The query cache is written to storage after a delay.
  await phone.page.waitForFunction(() => localStorage.queryCache?.includes('Breakfast club'));
  await phone.goOffline();
  await phone.restartApp();

  await phone.selectTab('Plans');
  await phone.pressButton('Fly-ins');
  await phone.pressButton(/Breakfast club/);

  await expect(phone.getControl('group', 'From home 33 nm')).toBeVisible();
  await expect(phone.getText(/^Offline – last updated/)).toBeVisible();
});
