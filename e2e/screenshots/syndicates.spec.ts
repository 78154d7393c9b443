import { getDemoEmail } from '../../dev/demoAccounts';
import { buildFlight } from '../../test/builders';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { createPilot } from '../support/flights';
import { getRelativeDate } from '../support/logbookViews';
import { test } from '../support/phone';
import { callApi, createUniqueEmail } from '../support/server';
import { addMember, bookNextWeek, createSyndicate, openSyndicate } from '../support/syndicates';

const DEMO_NAME = 'Demo Flying Group';

test('no syndicate', async ({ openPhone }) => {
  const guest = await openPhone({ tab: 'Plans' });
  await guest.pressButton('Syndicates');
  await captureScreen(guest, 'syndicates/signed-out');
  const phone = await openPhone({ email: createUniqueEmail(), tab: 'Plans' });
  await phone.pressButton('Syndicates');
  await captureScreen(phone, 'syndicates/empty');
  await phone.pressButton('Join with a code');
  await phone.fillField('Invite code', 'abcd2345');
  await phone.fillField('Your name', 'Ben');
  await phone.pressButton('Join');
  await captureScreen(phone, 'syndicates/join-refused');
  await phone.pressButton('Close');
  await phone.pressButton('Start a syndicate');
  await phone.pressButton('Create syndicate');
  await captureScreen(phone, 'syndicates/form-invalid');
});

test('bookings', async ({ openPhone }) => {
  const phone = await openSyndicate(openPhone, getDemoEmail('member'), DEMO_NAME);
  await captureScreen(phone, 'syndicates/bookings');
  await phone.pressButton(/^Demo Admin/);
  await captureScreen(phone, 'syndicates/booking-of-another');
  await phone.pressSheetButton('Close');
  await phone.pressButton(/show the month$/);
  await captureScreen(phone, 'syndicates/month');
  await phone.pressSheetButton('Close');
  await phone.pressButton('Syndicate settings');
  await phone.pressButton('Join or start another');
  await captureScreen(phone, 'syndicates/list');
});

test('flights and costs', async ({ openPhone }) => {
  const phone = await openSyndicate(openPhone, getDemoEmail('pilot'), DEMO_NAME);
  await phone.selectTab('Costs');
  await captureScreen(phone, 'syndicates/costs');
  await phone.selectTab('Flights');
  await captureScreen(phone, 'syndicates/flights');
  await phone.getText('You').click();
  await captureScreen(phone, 'syndicates/flight');
  await phone.pressButton(/Popham → Sandown/);
  await phone.getText('Flight cost').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'syndicates/entry');
  await phone.pressButton('Edit flight');
  await captureScreen(phone, 'syndicates/entry-form');
});

test('admin', async ({ openPhone }) => {
  const phone = await openSyndicate(openPhone, getDemoEmail('admin'), DEMO_NAME);
  await phone.selectTab('Costs');
  await phone.pressButton('Earlier');
  await phone.pressButton(/^Demo Member/);
  await scrollScreen(phone, 200);
  await captureScreen(phone, 'syndicates/costs-admin');
  await phone.pressButton('Syndicate settings');
  await captureScreen(phone, 'syndicates/settings');
  await phone.pressButton(/^Demo Member/);
  await captureScreen(phone, 'syndicates/member');
  await phone.pressSheetButton('Close');
  await phone.pressButton('Edit syndicate');
  await captureScreen(phone, 'syndicates/form');
});

test('crowded day', async ({ openPhone }) => {
  const name = 'The North Hampshire Vintage Taildragger Group';
  const { admin, syndicate } = await createSyndicate({ name, checkDueDate: getRelativeDate(7) });
  await bookNextWeek(admin, syndicate, 9, 9.5, { note: 'Engine run' });
  await bookNextWeek(admin, syndicate, 9.5, 10.5);
  await bookNextWeek(admin, syndicate, 12, 60, { kind: 'maintenance', note: 'Annual' });
  const phone = await openSyndicate(openPhone, admin.profile.email, name);
  await phone.pressButton('Next week');
  await captureScreen(phone, 'syndicates/crowded');
  await phone.pressButton(/^You 09:30/);
  await captureScreen(phone, 'syndicates/booking-form');
  await phone.pressButton('Close');
  await phone.pressButton('Book from 11:00');
  await phone.getControl('checkbox', '2 h').click();
  await phone.pressButton('Confirm booking');
  await captureScreen(phone, 'syndicates/slot-taken');
  await phone.pressButton('Close');
  await phone.pressSheetButton('Discard');
  await phone.selectTab('Flights');
  await captureScreen(phone, 'syndicates/flights-empty');
  await phone.selectTab('Costs');
  await captureScreen(phone, 'syndicates/costs-empty');
  await phone.pressButton('Syndicate settings');
  await phone.pressButton('Revoke code');
  await phone.pressSheetButton('Revoke code');
  await captureScreen(phone, 'syndicates/code-revoked');
  await phone.pressButton('Leave syndicate');
  await phone.pressSheetButton('Leave syndicate');
  await phone.getControl('button', 'Syndicates').waitFor();
});

test('removed member', async ({ openPhone }) => {
  const { admin, syndicate } = await createSyndicate();
  const phone = await openSyndicate(openPhone, await addMember(syndicate));
  await phone.goOffline();
  await phone.selectTab('Costs');
  await captureScreen(phone, 'syndicates/costs-error');
  await phone.goOnline();
  const memberPath = `/syndicates/${syndicate.id}/members/${phone.session.profile.id}`;
  await callApi('DELETE', memberPath, { session: admin });
  await phone.getText('You’re not in this syndicate').waitFor();
  await captureScreen(phone, 'syndicates/removed');
});

test('logging and correcting', async ({ openPhone }) => {
  const date = getRelativeDate(0);
  const flight = [buildFlight({ date }), buildFlight({ date, departure: 'EGHN', arrival: 'EGHP' })];
  const { syndicate } = await createSyndicate();
  const email = await addMember(syndicate, await createPilot({ flight }));
  const phone = await openSyndicate(openPhone, email);
  await phone.selectTab('Flights');
  await phone.getText('No flights yet').waitFor();
  await phone.pressButton('Log flight');
  await captureScreen(phone, 'syndicates/which-flight');
  await phone.pressSheetButton(/Popham → Sandown/);
  await phone.fillField('Tacho start', '100.3');
  await phone.fillField('Tacho end', '102.1');
  await phone.fillField('Fuel litres', '20');
  await captureScreen(phone, 'syndicates/log-entries');
  await phone.pressButton(/^Paid £40/);
  await phone.goOffline();
  await phone.pressButton('Save flight');
  await phone.returnToForeground();
  await captureScreen(phone, 'syndicates/offline');
  await phone.goOnline();
  await phone.getText('Waiting for signal').waitFor({ state: 'detached' });
  await phone.getText('You').click();
  await phone.pressButton('Correct flight');
  await phone.fillField('Tacho start', '100');
  await captureScreen(phone, 'syndicates/correction');
  await phone.pressButton('Save correction');
  await captureScreen(phone, 'syndicates/corrected');
  await phone.pressButton('Back');
  await phone.pressButton('Log flight');
  await phone.fillField('Tacho end', '103');
  await captureScreen(phone, 'syndicates/new-entry');
});
