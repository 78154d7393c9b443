import { readFile } from 'node:fs/promises';

import { fillBlockTimes, selectRouteEnd } from './support/flights';
import { expect, type Phone, test } from './support/phone';
import { callApi, createUniqueEmail } from './support/server';
import { addMember, bookNextWeek, createSyndicate, openSyndicate } from './support/syndicates';

async function logFlight(phone: Phone) {
  await phone.selectTab('Flights');
  await phone.pressButton('Log flight');
  await selectRouteEnd(phone, 'From', 'Popham');
  await selectRouteEnd(phone, 'To', 'Sandown');
  await fillBlockTimes(phone, '0905', '1030');
  await expect(phone.getControl('textbox', 'Tacho start')).toHaveValue('100.0');
  await phone.fillField('Tacho end', '101.2');
  await phone.fillField('Fuel paid by me', '40');
  await phone.pressButton('Save flight');
}

async function openPersonalCosts(phone: Phone) {
  await phone.selectTab('Logbook');
  await expect(phone.getControl('button', /Popham → Sandown.*1:25.*£180\.00/)).toHaveCount(1);
  await phone.selectTab('Costs');
}

test('a new member is refused a taken slot, then books the next one', async ({ openPhone }) => {
  const { admin, syndicate } = await createSyndicate();
  const phone = await openPhone({ email: createUniqueEmail(), tab: 'Plans' });
  await phone.pressButton('Syndicates');
  await phone.pressButton('Join with a code');
  await phone.fillField('Invite code', syndicate.inviteCode.toLowerCase());
  await phone.fillField('Your name', 'Ben');
  await phone.pressButton('Join');
  await phone.pressButton('Next week');
  await phone.pressButton('Book from 11:00');
  await phone.fillField('Note', 'Sandown');
  await bookNextWeek(admin, syndicate, 10, 12);

  await phone.pressButton('Confirm booking');

  await expect(phone.getText(/^Slot taken/)).toBeVisible();
  await expect(phone.getText('Amy')).toBeVisible();
  await expect(phone.getControl('textbox', 'End time')).toHaveValue('13:00');

  await phone.fillField('Start time', '1200');
  await phone.pressButton('Confirm booking');

  await expect(phone.getText('12:00–13:00 · Sandown')).toBeVisible();
});

test('a member moves and cancels a booking', async ({ openPhone }) => {
  const { syndicate } = await createSyndicate();
  const phone = await openSyndicate(openPhone, await addMember(syndicate));
  await phone.pressButton('Next week');
  await phone.pressButton('Book');
  await phone.pressButton('Confirm booking');

  await phone.pressButton(/^You 09:00–11:00/);
  await phone.fillField('Start time', '1000');
  await phone.getControl('checkbox', '3 h').click();
  await phone.pressButton('Save booking');
  await phone.pressButton(/^You 10:00–13:00/);
  await phone.pressButton('Cancel booking');
  await phone.pressSheetButton('Cancel booking');

  await expect(phone.getControl('button', 'Book from 11:00')).toBeVisible();
});

test('a flight logged once reaches the statement, logbook and cost summary', async ({
  openPhone,
}) => {
  const phone = await openPhone({ email: createUniqueEmail(), tab: 'Plans' });
  await phone.pressButton('Syndicates');
  await phone.pressButton('Start a syndicate');
  await phone.fillField('Syndicate name', 'Test Group');
  await phone.fillField('Your name', 'Amy');
  await phone.fillField('Registration', 'gtest');
  await phone.fillField('Type', 'C152');
  await phone.fillField('Hourly rate', '150');
  await phone.fillField('Tacho reading', '100');
  await phone.pressButton('Create syndicate');

  await logFlight(phone);

  await phone.selectTab('Costs');
  await expect(phone.getControl('group', 'Due from members £140.00')).toBeVisible();
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Share statement (CSV)');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /Amy,.*,G-TEST,100,101\.2,1\.2,150,180,,40,140/,
  );

  await openPersonalCosts(phone);
  await expect(phone.getControl('button', /^Aircraft time £140/)).toBeVisible();
  await expect(phone.getControl('button', /^Fuel £40/)).toBeVisible();
  await phone.pressButton(/^Spent on flying £180/);
  await expect(phone.getControl('group', /£180\.00$/)).toBeVisible();
});

test('a flight logged offline survives a restart, is sent and follows a correction', async ({
  openPhone,
}) => {
  const { admin, syndicate } = await createSyndicate();
  const logPath = `/syndicates/${syndicate.id}/flights`;
  const listFlights = async () => (await callApi('GET', logPath, { session: admin })).results;
  const phone = await openSyndicate(openPhone, await addMember(syndicate));
  await phone.goOffline();
  await logFlight(phone);
  await expect(phone.getText('Waiting for signal')).toBeVisible();

  await phone.restartApp();
  await openPersonalCosts(phone);
  await phone.goOnline();
  await expect.poll(listFlights).toHaveLength(1);

  const [{ id, billing }] = await listFlights();
  const body = { ...billing.charge, meterEnd: '101.4' };
  await callApi('PUT', `${logPath}/${id}`, { session: admin, body });
  await expect(async () => {
    await phone.returnToForeground();
    await expect(phone.getControl('button', /^Spent on flying £210/)).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
});
