import { getDemoEmail } from '../../dev/demoAccounts';
import { SERVER_URL } from '../support/addresses';
import { createOperatedAirfield, openAirfield } from '../support/airfields';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { expect, Phone, test } from '../support/phone';
import { createPpr, fillEmbeddedPprForm, fillPilotDetails, openConsolePage } from '../support/ppr';
import { callApi, createUniqueEmail, fetchMessages, readEmailedCode } from '../support/server';

/** Presses `button`, captures the screen that opens, and leaves it with `exitButton`. */
async function captureVisit(
  phone: Phone,
  button: string | RegExp,
  name: string,
  exitButton = 'Back',
) {
  await phone.pressButton(button);
  await captureScreen(phone, `ppr/${name}`);
  await phone.pressButton(exitButton);
}

test('plans and alerts', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Plans' });
  await phone.getText('PPR confirmed').waitFor();
  await captureScreen(phone, 'ppr/plans');
  await phone.goOffline();
  await phone.returnToForeground();
  await captureScreen(phone, 'ppr/plans-offline');
  await phone.goOnline();
  await captureVisit(phone, /PPR confirmed/, 'confirmed');
  await captureVisit(phone, /^PPR for Kemble/, 'pending');
  await phone.pressButton('My PPRs');
  await captureScreen(phone, 'ppr/list');
  await phone.selectTab('History');
  await captureVisit(phone, /Declined/, 'declined');
  await phone.pressButton('Back');
  await phone.page.evaluate('previewServices.notifications.isPermitted = false');
  await phone.pressButton(/^Alerts/);
  await captureScreen(phone, 'ppr/alerts');
  await captureVisit(phone, 'Alert settings', 'alert-settings');
});

test('pilot forms', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot') });
  await openAirfield(phone, 'Kemble');
  await phone.pressButton('Request PPR');
  await captureScreen(phone, 'ppr/request');
  await phone.pressButton('Send request');
  await captureScreen(phone, 'ppr/request-invalid');
  await scrollScreen(phone);
  await captureScreen(phone, 'ppr/request-end');
  await phone.pressButton('Close');
  await phone.pressButton('Book out');
  await phone.fillField('Endurance', '3:30');
  await captureScreen(phone, 'ppr/book-out');
  await phone.goOffline();
  await phone.pressButton('Send book-out');
  await captureScreen(phone, 'ppr/unconfirmed');
});

test('a book-out that is edited after a lost response, then cancelled', async ({ openPhone }) => {
  const { airfield } = await createOperatedAirfield();
  const phone = await openPhone({ email: createUniqueEmail() });
  await openAirfield(phone, airfield.name);
  await phone.pressButton('Book out');
  await phone.fillField('Endurance', '3:30');
  await fillPilotDetails(phone);
  await phone.page.route(`${SERVER_URL}/api/v1/book-outs`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.pressButton('Send book-out');
  await phone.pressSheetButton('Close');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.fillField('Endurance', '4:00');
  await phone.pressButton('Send book-out');
  await phone.getText('Already sent').waitFor();
  await captureScreen(phone, 'ppr/already-sent');
  await phone.pressSheetButton('Replace it');
  await phone.getText(/^Booked out/).waitFor();
  await phone.selectTab('Plans');
  await captureScreen(phone, 'ppr/booked-out');
  await phone.getText(/^Booked out/).waitFor({ state: 'hidden' });
  await phone.pressButton(/^Book-out at/);
  await captureScreen(phone, 'ppr/book-out-sent');
  await phone.pressButton('Cancel book-out');
  await captureScreen(phone, 'ppr/book-out-cancel');
  await phone.pressSheetButton('Cancel book-out');
  await phone.getText('Cancelled').waitFor();
  await captureScreen(phone, 'ppr/book-out-cancelled');
});

test('guest', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Plans' });
  await captureScreen(phone, 'ppr/plans-guest');
  await captureVisit(phone, 'My PPRs', 'list-guest');
  await captureVisit(phone, 'Alerts', 'alerts-guest');
  for (const [airfieldName, name] of [
    ['Popham', 'request-guest'],
    ['Goodwood', 'no-operator'],
  ]) {
    await phone.selectTab('Airfields');
    await openAirfield(phone, airfieldName);
    await captureVisit(phone, 'Request PPR', name, 'Close');
  }
});

test('operator', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('operator'), tab: 'Account' });
  await phone.pressButton(/Popham/);
  await captureScreen(phone, 'ppr/console');
  await captureVisit(phone, /^Website forms/, 'embed-code');
  await phone.pressButton(/^Today’s traffic/);
  await captureScreen(phone, 'ppr/inbound');
  await captureVisit(phone, 'Add an arrival', 'phoned-arrival', 'Close');
  await phone.selectTab('Outbound');
  await phone.getControl('checkbox', 'G-DMBA Departed').check();
  await captureScreen(phone, 'ppr/outbound');
  await captureVisit(phone, 'Add a departure', 'phoned-departure', 'Close');
  await phone.pressButton('Back');
  await phone.pressButton(/^PPR inbox/);
  await captureScreen(phone, 'ppr/inbox');
  await phone.pressButton(/^G-DMAD/);
  await captureScreen(phone, 'ppr/operator-request');
  await captureVisit(phone, 'Decline', 'decision', 'Close');
  await phone.pressButton('Back');
  await phone.goOffline();
  await phone.returnToForeground();
  await captureScreen(phone, 'ppr/inbox-offline');
});

test('empty states', async ({ openPhone }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const phone = await openPhone({ email: operatorEmail, tab: 'Plans' });
  await captureScreen(phone, 'ppr/plans-empty');
  await captureVisit(phone, 'My PPRs', 'list-empty');
  await captureVisit(phone, /^Alerts/, 'alerts-empty');
  await phone.selectTab('Account');
  await openConsolePage(phone, airfield.name, 'PPR inbox');
  await captureScreen(phone, 'ppr/inbox-empty');
  await phone.pressButton('Back');
  await captureVisit(phone, /^Today’s traffic/, 'traffic-empty');
});

test('embedded forms', async ({ page }) => {
  const { airfield } = await createOperatedAirfield({
    landingFeeGbp: 12,
    briefing: 'Keep clear of the village.',
  });
  const phone = new Phone(page, undefined);
  const email = createUniqueEmail();
  await page.goto(`${SERVER_URL}/embed/${airfield.id}/book-out`);
  await captureScreen(phone, 'ppr/embed-book-out');
  await page.goto(`${SERVER_URL}/embed/${airfield.id}/ppr`);
  await fillEmbeddedPprForm(page, email);
  await page.getByLabel('Departure time').fill('09:00');
  await phone.pressButton('Continue');
  await captureScreen(phone, 'ppr/embed-invalid');
  await phone.getControl('link', 'Departure time').click();
  await page.getByLabel('Departure time').fill('14:00');
  await phone.pressButton('Continue');
  await captureScreen(phone, 'ppr/embed-verification');
  await phone.fillField('Six-digit code', await readEmailedCode(email));
  await phone.pressButton('Send to the airfield');
  await captureScreen(phone, 'ppr/embed-sent');
  await phone.getControl('link', 'Start another').click();
  await fillEmbeddedPprForm(page, email);
  await page.getByLabel('Arrival time').fill('11:15');
  await phone.pressButton('Continue');
  await phone.getControl('textbox', 'Six-digit code').waitFor();
  await phone.fillField('Six-digit code', await readEmailedCode(email));
  await phone.pressButton('Send to the airfield');
  await captureScreen(phone, 'ppr/embed-sent-again');
  await phone.pressButton('Cancel that flight');
  await captureScreen(phone, 'ppr/embed-earlier-cancelled');
});

async function captureLastEmail(page, recipient: string, heading: string, name: string) {
  const fetchLastEmail = async () => (await fetchMessages(recipient))[0].html;
  await expect.poll(fetchLastEmail).toContain(heading);
  await page.setContent(await fetchLastEmail());
  await captureScreen(new Phone(page, undefined), `ppr/${name}`);
}

test('a removed book-out', async ({ openPhone, page }) => {
  const { airfield, operatorEmail } = await createOperatedAirfield();
  const email = createUniqueEmail();
  const pilot = await openPhone({ email });
  await openAirfield(pilot, airfield.name);
  await pilot.pressButton('Book out');
  await fillPilotDetails(pilot);
  await pilot.fillField('Endurance', '3:30');
  await pilot.pressButton('Send book-out');
  const operator = await openPhone({ email: operatorEmail, tab: 'Account' });
  await openConsolePage(operator, airfield.name, 'Today’s traffic');
  await operator.selectTab(/^Outbound/);
  await operator.pressButton('Remove G-ABCD');
  await captureScreen(operator, 'ppr/book-out-removal');
  await operator.pressSheetButton('Remove');
  await pilot.selectTab('Plans');
  await pilot.pressButton('Alerts, 1 new');
  await captureScreen(pilot, 'ppr/book-out-removed-alert');
  await captureVisit(pilot, /Book-out removed/, 'book-out-removed');
  await captureLastEmail(page, email, 'Book-out removed', 'book-out-removed-email');
});

test('email', async ({ page }) => {
  const { airfield, operatorEmail, operatorSession: session } = await createOperatedAirfield();
  const { id } = await createPpr(airfield, session);
  const body = { status: 'confirmed', message: 'Park on the front row, past the pumps.' };
  await callApi('PUT', `/operator/ppr/${id}/decision`, { body, session });
  await captureLastEmail(page, operatorEmail, 'PPR confirmed', 'email');
});
