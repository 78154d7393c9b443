import { buildAircraft, buildFlight } from '../test/builders';
import { addAircraft, createPilot, fillBlockTimes, selectRouteEnd } from './support/flights';
import { expect, test } from './support/phone';

const ROUTE = 'Popham → Sandown';

async function openLogbook(openPhone, { flights = [buildFlight()], timezoneId } = {}) {
  const email = await createPilot({ aircraft: [buildAircraft()], flight: flights });
  const phone = await openPhone({ email, tab: 'Logbook', timezoneId });
  await phone.getText(ROUTE).waitFor();
  return phone;
}

test('a guest logs a first flight and sees its cost', async ({ openPhone }) => {
  const phone = await openPhone({ isFirstRun: true });
  await phone.pressButton('Accept and continue');
  await phone.selectTab('Logbook');

  await phone.pressButton('Add a flight');
  await addAircraft(phone, { registration: 'gabcd' });
  await selectRouteEnd(phone, 'From', 'Popham');
  await selectRouteEnd(phone, 'To', 'Fairoaks');
  await fillBlockTimes(phone, '1354', '1511');
  await phone.pressButton('Save flight');

  await expect(
    phone.getControl('button', /Popham → Fairoaks G-ABCD.* 1:17 £192\.50/),
  ).toBeVisible();
});

test('a usual flight takes five taps and eight digits', async ({ openPhone }) => {
  const phone = await openLogbook(openPhone);

  await phone.pressButton('Add a flight');
  await phone.pressButton('To');
  await phone.pressSheetButton(/^Popham/);
  await phone.getControl('textbox', 'Off blocks').click({ delay: 300 });
  await phone.page.keyboard.type('09050955', { delay: 150 });
  await phone.pressButton('Save flight');

  await expect(phone.getControl('button', /Sandown → Popham.* 0:50 £125\.00/)).toBeVisible();
});

test('"Save and add another" departs from the saved arrival', async ({ openPhone }) => {
  const phone = await openLogbook(openPhone);
  await phone.pressButton('Add a flight');
  await selectRouteEnd(phone, 'To', 'Thruxton');
  await phone.pressButton('Just enter a duration');
  await phone.fillField('Flight time', '1.1');

  await phone.pressButton('Save and add another');

  await expect(phone.getControl('button', 'From EGHO Thruxton')).toBeVisible();
});

test('a return flight typed in UK time is stored in UTC', async ({ openPhone }) => {
  const phone = await openLogbook(openPhone, { flights: [buildFlight({ date: '2026-07-02' })] });
  await phone.getText(ROUTE).click();
  await phone.pressButton('Return flight');
  await phone.pressButton('Times in UTC');

  await fillBlockTimes(phone, '0030', '0130');
  await expect(phone.getText('Logged as 1 Jul, 23:30 UTC')).toBeVisible();
  await phone.pressButton('Save flight');
  await phone.pressButton('Back');
  await phone.getText('Sandown → Popham').click();

  await expect(phone.getText(/^Wednesday 1 July 2026/)).toBeVisible();
  await expect(phone.getControl('group', 'Off blocks 23:30 Z')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a flight keeps its date in ${timezoneId}`, async ({ openPhone }) => {
    const phone = await openLogbook(openPhone, { timezoneId });

    await phone.getText(ROUTE).click();
    await phone.pressButton('Edit flight');
    await phone.pressButton('Save flight');

    await expect(phone.getText(/^Monday 10 August 2026/)).toBeVisible();
  });
}

test('Undo restores a deleted flight', async ({ openPhone }) => {
  const phone = await openLogbook(openPhone);
  await phone.getText(ROUTE).click();
  await phone.pressButton('Delete flight');
  await phone.getText('Your first flight goes here').waitFor();

  await phone.pressButton('Undo');

  await expect(phone.getText(ROUTE)).toBeVisible();
});

test('a filter totals only the flights that it shows', async ({ openPhone }) => {
  const lessons = [1, 2, 3].map(() => buildFlight({ capacity: 'put', blockMinutes: 20 }));
  const phone = await openLogbook(openPhone, { flights: [buildFlight(), ...lessons] });

  await phone.pressButton('Search flights');
  await phone.getControl('checkbox', 'Role').click();
  await phone.getControl('radio', 'P/UT').click();

  await expect(phone.getControl('group', 'Time 1:00')).toBeVisible();
});
