import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createOperatedAirfield, openAirfield } from './support/airfields';
import { expect, type Phone, test } from './support/phone';
import { createPpr, fillEmbeddedPprForm, fillPilotDetails, openConsolePage } from './support/ppr';
import { createUniqueEmail, fetchMessages, readEmailedCode } from './support/server';
import type { LocalNotification } from '../src/state/device/notifications';
import { formatClockTime } from '../src/utils/time/clockTimes';

/** An operator on `pageTitle` of a new airfield's console, and a pilot on the map. */
async function openBothPhones(openPhone, pageTitle: string) {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const operator: Phone = await openPhone({ email: operatorEmail, tab: 'Account' });
  await openConsolePage(operator, airfield.name, pageTitle);
  const pilot: Phone = await openPhone({ email: createUniqueEmail() });
  return { airfield, operator, pilot };
}

/** Omits fly-in alerts, which other tests broadcast to every user. */
async function listPprNotifications({ page }: Phone) {
  const shown = await page.evaluate<LocalNotification[]>('previewServices.notifications.shown');
  return shown.filter(({ target }) => target.screen === 'Ppr');
}

async function readLastSubject({ session }: Phone) {
  return (await fetchMessages(session.profile.email))[0].subject;
}

test('an accepted request is confirmed on screen, by email and by one alert', async ({
  openPhone,
}) => {
  const { airfield, operator, pilot } = await openBothPhones(openPhone, 'PPR inbox');
  await openAirfield(pilot, airfield.name);
  await pilot.pressButton('Request PPR');
  await pilot.getControl('checkbox', 'Tomorrow').click();
  await pilot.fillField('Arrive', '1035');
  await fillPilotDetails(pilot);
  await pilot.pressButton('From');
  await pilot.page.getByRole('dialog').getByRole('searchbox').fill('EGHN');
  await pilot.pressSheetButton(/^Sandown/);
  await pilot.getControl('button', 'Send request').dblclick();
  await expect(pilot.getText('PPR pending')).toBeVisible();

  await operator.pressButton('Accept');
  await operator.fillField('Message to the pilot', 'Park by the <b>pumps</b>');
  await operator.pressButton('Accept G-ABCD');

  await expect(pilot.getText('PPR confirmed')).toBeVisible();
  await expect(pilot.getText('“Park by the <b>pumps</b>”')).toBeVisible();
  await expect.poll(() => readLastSubject(pilot)).toContain(`PPR confirmed: ${airfield.name}`);
  await expect.poll(() => listPprNotifications(pilot)).toMatchObject([{ title: 'PPR confirmed' }]);
});

test('a decline reaches the pilot’s alerts with its reason', async ({ openPhone }) => {
  const { airfield, operator, pilot } = await openBothPhones(openPhone, 'PPR inbox');
  await createPpr(airfield, pilot.session);
  await pilot.selectTab('Plans');

  await operator.pressButton('Decline');
  await operator.pressButton('Parking is full.');
  await operator.pressButton('Decline G-ABCD');

  await pilot.pressButton(/^Alerts, \d+ new/);
  await pilot.pressButton(/^PPR declined/);
  await expect(pilot.getText('“Parking is full.”')).toBeVisible();
});

test('a cancellation reaches the operator', async ({ openPhone }) => {
  const { airfield, operator, pilot } = await openBothPhones(openPhone, 'PPR inbox');
  await createPpr(airfield, pilot.session);

  await pilot.selectTab('Plans');
  await pilot.pressButton(/PPR pending/);
  await pilot.pressButton('Cancel PPR');
  await pilot.pressSheetButton('Cancel PPR');

  await expect(operator.getText('Cancelled')).toBeVisible();
  await expect.poll(() => readLastSubject(operator)).toContain('PPR cancelled: G-ABCD');
});

test('a book-out joins the outbound traffic and is ticked off', async ({ openPhone }) => {
  const { airfield, operator, pilot } = await openBothPhones(openPhone, 'Today’s traffic');
  await operator.selectTab('Outbound');
  await openAirfield(pilot, airfield.name);

  await pilot.pressButton('Book out');
  await pilot.fillField('Endurance', '3.5');
  await fillPilotDetails(pilot);
  // The suggested time is tomorrow in the last minutes of the day.
  await pilot.fillField('Depart', formatClockTime(Date.now(), 'uk'));
  await pilot.pressButton('Send book-out');

  await expect(operator.getText(/Local · Endurance 3:30/)).toBeVisible();
  await operator.getControl('checkbox', 'G-ABCD Departed').click();
  await expect(operator.getControl('group', 'Still to depart 0 of 1')).toBeVisible();
});

test('the embed code takes a request on another site', async ({ openPhone, page }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const operator = await openPhone({ email: operatorEmail, tab: 'Account' });
  await openConsolePage(operator, airfield.name, 'Website forms');
  const embedCode = await operator.getText(/^<iframe/).textContent();
  const website = createServer((_, response) =>
    response.setHeader('Content-Type', 'text/html').end(embedCode),
  );
  await once(website.listen(0, 'localhost'), 'listening');
  // The server is at 127.0.0.1, which is a different site from localhost.
  await page.goto(`http://localhost:${(website.address() as AddressInfo).port}`);
  website.close();

  const form = page.frameLocator('iframe');
  const email = createUniqueEmail();
  await fillEmbeddedPprForm(form, email);
  await form.getByRole('button', { name: 'Continue' }).click();
  await form.getByText('Check your email').waitFor();
  await form.getByLabel('Six-digit code').fill(await readEmailedCode(email));
  await form.getByRole('button', { name: 'Send to the airfield' }).click();

  await expect(form.getByText('Request sent, not yet confirmed')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
  await operator.pressButton('Back');
  await operator.pressButton(/^PPR inbox/);
  await expect(operator.getText('G-WEBB')).toBeVisible();
});
